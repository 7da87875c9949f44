import { readFile } from 'node:fs/promises';
import { range } from 'd3-array';
import Papa from 'papaparse';
import { quarterOf } from '@/domain/quarter';
import { readRecording, recordingsDir } from '../../dev/recordings';
import { sampleNewestQuarter, sampleRows } from '../../dev/sample/transactions';
import { numberIn } from '../acceptance/driver';
import { expect, test } from './support/fixtures';

async function exportFile(page) {
  const download = page.waitForEvent('download', { timeout: 120_000 });
  await page.getByTestId('export-csv').filter({ visible: true }).click();
  const text = await readFile(await (await download).path(), 'utf8');
  const { data, errors } = Papa.parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true });
  expect(errors).toEqual([]);
  expect(text[0]).toBe('\ufeff');
  return { name: (await download).suggestedFilename(), rows: data };
}

test.describe('on real data', () => {
  test.use({ backendOptions: { origin: 'recordings' } });

  test('Nerima’s land sales on roads of 6 m or more become a file in five taps', async ({ app, page }) => {
    await page.goto('/?lat=35.74&lng=139.62&zoom=13&from=2024Q2&to=2026Q1');
    await app.search();
    await app.press('result-count');
    await page.getByRole('radio', { name: /^Nerima/ }).click();
    await app.choose('Land');
    await app.choose('Road 6 m+');
    const { rows } = await exportFile(page);

    const expected = range(quarterOf(2024, 2), quarterOf(2026, 2))
      .flatMap((quarter) => readRecording(recordingsDir(), '13', quarter))
      .filter((row) => row.Municipality === '練馬区' && row.PriceCategory === '不動産取引価格情報')
      .filter((row) => row.Type === '宅地(土地)' && Number(row.Breadth) >= 6)
      .map((row) => [
        row.Period,
        row.DistrictName,
        Number(row.TradePrice),
        Math.min(Number(row.Area), 2000),
        Number(row.Breadth),
      ]);
    const written = rows.map((row) => [
      `${row.Year}年第${row.Quarter}四半期`,
      row.District,
      row['Price (JPY)'],
      row['Land area (m²)'],
      row['Road width (m)'],
    ]);
    expect(expected.length).toBeGreaterThan(100);
    expect(written.sort()).toEqual(expected.sort());
    for (const { Source } of rows) expect(Source).toContain('国土交通省 不動産情報ライブラリ');
  });
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('a district’s file has its list’s rows, and calls invented ones invented', async ({ app, page }) => {
    await page.goto('/area/13120/菊森');
    const count = numberIn(await app.textOf('area-count'));
    const { name, rows } = await exportFile(page);
    expect(name).toMatch(/菊森_\d{4}Q\d-\d{4}Q\d\.csv$/);
    expect(rows).toHaveLength(count);
    for (const row of rows) {
      expect(row).toMatchObject({
        地区: '菊森',
        '取引総額（円）': expect.any(Number),
        出典: expect.stringContaining('架空'),
      });
    }
  });
});

test('the saved list is exported with its notes as text, and links that open', async ({ app, page }) => {
  await page.goto('/area/13120/菊森');
  await app.openFirstRow();
  const price = await app.textOf('detail-price');
  await app.type('note', '=1+1\n駅近, "南向き"');
  await app.returnToMap();
  await app.press('open-saved');
  const { rows } = await exportFile(page);
  expect(rows).toMatchObject([{ Note: '\'=1+1\n駅近, "南向き"', 'Price (JPY)': numberIn(price) }]);

  await app.press('delete-saved');
  await app.press('confirm-delete');
  await app.see('No saved transactions yet');
  await page.goto(rows[0].Link);
  expect(await app.textOf('detail-price')).toBe(price);
});

test('a partial result says so in the file’s name and in every row', async ({ app, page }) => {
  await page.goto('/area/13120');
  const count = numberIn(await app.textOf('area-count'));
  await app.goOffline();
  await app.choose('Widen to five years');
  await expect(page.getByTestId('area-count')).toContainText('partial');
  const { name, rows } = await exportFile(page);
  expect(name).toMatch(/_partial\.csv$/);
  expect(rows).toHaveLength(count);
  expect(
    rows.filter((row) => !/^Nerima-ku 練馬区 \(\d{4} Q\d – /.test(row['Missing from this file'])),
  ).toEqual([]);
});

test.describe('with 100,000 rows', () => {
  const WARDS = range(13101, 13121).map(String);
  function manyRows(prefecture, quarter) {
    if (quarter <= sampleNewestQuarter() - 8) return [];
    const some = sampleRows(prefecture, quarter)
      .filter((row) => row.PriceCategory === '不動産取引価格情報')
      .slice(0, 625);
    return WARDS.flatMap((MunicipalityCode) =>
      some.map((row) => ({ ...row, MunicipalityCode, DistrictName: '本町' })),
    );
  }
  test.use({ backendOptions: { rows: manyRows } });

  test('the export shows its progress, can be cancelled, and writes them all', async ({ app, page }) => {
    const downloads = [];
    page.on('download', (download) => downloads.push(download));
    await page.goto(`/?municipalities=${WARDS}`);
    await expect(page.getByTestId('result-count')).toHaveText('100,000 transactions', { timeout: 90_000 });
    await app.press('result-count');
    await app.press('export-csv');
    // From inside the page, which can only happen if the export leaves it free to answer.
    await page.waitForFunction(() => {
      const button = document.querySelector('[aria-label^="Cancel the export"]:not([aria-label*="(0%"])');
      button?.click();
      return !!button;
    });
    await expect(page.getByRole('button', { name: 'Export as CSV' })).toBeVisible();

    expect((await exportFile(page)).rows.length).toBe(100_000);
    expect(downloads).toHaveLength(1);
  });
});
