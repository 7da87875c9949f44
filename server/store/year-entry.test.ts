import { group } from 'd3-array';
import { describe, expect, test } from 'vitest';
import { categoryOf, readRecording, recordingsDir } from '../../dev/recordings';
import { withoutBlanks } from '../../test/proxy/client';
import { writeCodeIndex } from '../../test/proxy/code-index';
import { between } from '../../test/proxy/country';
import { scratchDir, startProxy, startStandIn } from '../../test/proxy/start-proxy';
import { hasRealData } from '../../test/real-data';

const QUARTER = between('2024Q2');
const ROW = { MunicipalityCode: '01101', TradePrice: '32000000', Period: '2024年第2四半期' };

async function serve(rows, codes = ['01101']) {
  const geoDir = await scratchDir();
  await writeCodeIndex(geoDir, codes);
  const standIn = await startStandIn((_prefecture, quarter) => (quarter === QUARTER[0] ? rows : []));
  return startProxy({ geoDir, standIn });
}

test('identical rows are all kept, and older spellings pass as they are', async () => {
  const rows = [ROW, ROW, { ...ROW, Period: '令和6年第２四半期', Area: '2,000㎡以上', BuildingYear: ' ' }];
  expect(await (await serve(rows)).search('01101', QUARTER)).toEqual([rows]);
});

test('a lost leading zero is mended, and numbers and nulls become strings', async () => {
  const { search } = await serve([
    { ...ROW, MunicipalityCode: '1101' },
    { ...ROW, MunicipalityCode: 1101, TradePrice: 32000000, Remarks: null },
  ]);
  expect(await search('01101', QUARTER)).toEqual([[ROW, ROW]]);
});

test('a row with no readable period goes with a published quarter of its year', async () => {
  const undated = { ...ROW, Period: '不明' };
  const { search, stats } = await serve([undated, ROW]);
  expect(await search('01101', between('2024Q1', '2024Q3'))).toEqual([[], [ROW, undated], 'unpublished']);
  expect((await stats()).upstream.undatedRows).toBe(1);
});

test('rows that fit nowhere are counted and logged, and do not fail their neighbours', async () => {
  const strays = [
    { MunicipalityCode: '' },
    { MunicipalityCode: '13101' },
    { MunicipalityCode: '01999' },
    { PriceCategory: '新しい区分' },
    { Period: '2019年第1四半期' },
  ];
  const { search, stats, logged } = await serve([ROW, ...strays.map((stray) => ({ ...ROW, ...stray }))]);

  expect(await search('01101', QUARTER)).toEqual([[ROW]]);
  expect((await stats()).upstream).toMatchObject({ rows: 6, unplacedRows: 5 });
  const warnings = logged.filter(({ msg }) => msg === 'Some rows cannot be served');
  expect(warnings.map(({ rows, reason }) => `${rows}: ${reason}`)).toEqual([
    '2: no municipality of this prefecture',
    '1: 01999 is not in the geography',
    '1: unknown price category',
    '1: another year',
  ]);
});

test("a former ward's rows are found under today's ward and under their own", async () => {
  const row = { ...ROW, MunicipalityCode: '22131' };
  const { search } = await serve([row], ['22131', '22138']);
  expect([await search('22138', QUARTER), await search('22131', QUARTER)]).toEqual([[[row]], [[row]]]);
});

describe.skipIf(!hasRealData)('on real rows', () => {
  test('every row of a Tokyo quarter comes through unchanged', async () => {
    const rows = readRecording(recordingsDir(), '13', QUARTER[0]);
    const byCode = group(rows, (row) => row.MunicipalityCode, categoryOf);
    const { search, stats } = await serve(rows, [...byCode.keys()]);

    for (const [code, byCategory] of byCode) {
      for (const [category, expected] of byCategory) {
        expect(await search(code, QUARTER, category)).toEqual([expected.map(withoutBlanks)]);
      }
    }
    expect((await stats()).upstream).toMatchObject({ calls: 1, rows: rows.length, unplacedRows: 0 });
  });
});
