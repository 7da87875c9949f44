import { cross, range } from 'd3-array';
import { expect, test } from 'vitest';
import { createHttpSource } from '@/data/http-source';
import { callsTo, contentOf } from '../test/proxy/client';
import { between, rowsFor } from '../test/proxy/country';
import { startProxy } from '../test/proxy/start-proxy';
import { DEFAULT_TIMINGS } from './timings';

/** Twenty quarters that touch six years. */
const QUARTERS = between('2020Q2', '2025Q1');

test('500 clients make the same cold search at once, and each prefecture-year is fetched once', async () => {
  const { search, standIn } = await startProxy({ timings: { patienceMs: 60_000 } });
  standIn.delayMs = 500;
  const codes = ['13105', '14105'];
  const quarters = between('2023Q4', '2024Q1');

  const clients = Array.from({ length: 500 }, () => Promise.all(codes.map((code) => search(code, quarters))));

  expect(await Promise.all(clients)).toEqual(Array(500).fill(codes.map((code) => rowsFor(code, quarters))));
  expect(callsTo(standIn).sort()).toEqual(['13/2023', '13/2024', '14/2023', '14/2024']);
});

test("the app's retries collect a cold search of three prefectures that outlasts one request", async () => {
  const scale = 0.1;
  const callGapMs = DEFAULT_TIMINGS.callGapMs * scale;
  const { url, standIn, logged } = await startProxy({
    timings: { callGapMs, patienceMs: DEFAULT_TIMINGS.patienceMs * scale },
  });
  standIn.delayMs = 2000 * scale;
  const codes = cross(range(101, 108), ['11', '13', '14'], (town, prefecture) => prefecture + town).slice(
    0,
    20,
  );
  const source = createHttpSource(url);

  const found = await Promise.all(
    codes.flatMap((municipalityCode) =>
      QUARTERS.map((quarter) =>
        source.getRecords({ origin: 'mlit', category: '01', municipalityCode, quarter }),
      ),
    ),
  );

  expect(found.map(contentOf)).toEqual(codes.flatMap((code) => rowsFor(code, QUARTERS)));
  expect(logged).toContainEqual(expect.objectContaining({ status: 503 }));
  expect(standIn.calls).toHaveLength(18);
});
