import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { quarterOf, quartersOf } from '@/domain/quarter';
import { encodeRows } from '@/domain/row-table';
import { loadMunicipalitySales } from '@/features/sales/municipality-sales';
import { categoryOf, readRecording, recordingsDir } from '../../../dev/recordings';
import { hasRealData } from '../../../test/real-data';
import { buildRealGeography } from '../../../test/real-geography';
import { answerQuestion } from './answer-question';
import { BLANK_QUESTION } from './check-form';

describe.skipIf(!hasRealData)('on real data', () => {
  const [KAWAGUCHI, KAKOGAWA] = ['11203', '28210'];
  let built;
  beforeAll(async () => void (built = await buildRealGeography([KAWAGUCHI, KAKOGAWA])), 120_000);
  afterAll(() => built.remove());

  async function ask(municipalityCode, district, isKept = () => true) {
    const period = { from: quarterOf(2020, 1), to: quarterOf(2026, 1) };
    const replies = quartersOf(period).map((quarter) =>
      readRecording(recordingsDir(), municipalityCode.slice(0, 2), quarter),
    );
    const rows = replies
      .flat()
      .filter((row) => row.MunicipalityCode === municipalityCode && categoryOf(row) === '01' && isKept(row));
    const quarters = replies.map(({ length }, at) => ({
      quarter: period.from + at,
      state: length > 0 ? 'ready' : 'unpublished',
    }));
    const services = { ...built, fetchCache: { load: async () => ({ table: encodeRows(rows), quarters }) } };
    const history = await loadMunicipalitySales(
      services,
      { origin: 'recordings', category: '01', municipalityCode },
      period,
    );
    return answerQuestion(built.geography, history, {
      ...BLANK_QUESTION,
      municipalityCode,
      district,
      type: 'land',
      landAreaSqm: 120,
    });
  }

  test('a district with no sale is priced from its neighbours, as of its prefecture’s newest quarter', async () => {
    const { answer } = await ask(KAWAGUCHI, '上青木', (row) => row.DistrictName !== '上青木');
    expect(answer).toMatchObject({ kind: 'estimate', districtSaleCount: 0, asOf: quarterOf(2025, 4) });
  });

  test('a town that MLIT files under a wider name counts as that district', async () => {
    expect((await ask(KAKOGAWA, '加古川町中津')).district.name).toBe('加古川町');
  });
});
