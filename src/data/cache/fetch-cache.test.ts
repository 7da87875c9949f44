import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createCacheRig, expectedRows, rowsIn } from '../../../test/storage/cache-rig';
import { createPhone } from '../../../test/storage/devices';
import { at, NERIMA, period, ward } from '../../../test/storage/invented-rows';

const HOUR = 60 * 60 * 1000;
const DAY = 24 * HOUR;
const START = Date.parse('2026-08-01T00:00:00Z');

let source, cache;
beforeEach(() => {
  vi.setSystemTime(START);
  const rig = createCacheRig(createPhone());
  [source, cache] = [rig.source, rig.openCache()];
});
afterEach(() => vi.useRealTimers());

/** The quarters that a load at `time` asks the source for. */
async function askedAt(time, wanted, scope = NERIMA) {
  vi.setSystemTime(time);
  source.asked = [];
  await cache.load(scope, wanted);
  await cache.written();
  return source.asked;
}

describe('what is fetched', () => {
  test('a wider period fetches only the quarters that are missing', async () => {
    await askedAt(START, period('2025Q1', '2025Q2'));
    expect(await askedAt(START, period('2024Q4', '2025Q3'))).toEqual(['2024Q4', '2025Q3']);
  });

  test.each([{ origin: 'mlit' }, { category: '02' }, { municipalityCode: '13101' }])(
    'rows of one scope never answer for %o',
    async (difference) => {
      const other = { ...NERIMA, ...difference };
      await askedAt(START, period('2025Q1'));
      expect(rowsIn(await cache.load(other, period('2025Q1')))).toEqual(
        expectedRows(other, period('2025Q1')),
      );
      expect(await askedAt(START, period('2025Q1'))).toEqual([]);
    },
  );

  test('any mix of loads, at once or in turn, gives each the rows of its own period in order', async () => {
    const load = fc.tuple(fc.integer({ min: 1, max: 2 }), fc.nat(8), fc.nat(5));
    const property = fc.asyncProperty(
      fc.array(fc.array(load, { maxLength: 4 }), { maxLength: 4 }),
      async (rounds) => {
        await cache.clear();
        for (const round of rounds) {
          const checks = round.map(async ([number, offset, extra]) => {
            const wanted = { from: at('2022Q1') + offset, to: at('2022Q1') + offset + extra };
            expect(rowsIn(await cache.load(ward(number), wanted))).toEqual(
              expectedRows(ward(number), wanted),
            );
          });
          await Promise.all(checks);
        }
      },
    );
    await fc.assert(property, { numRuns: 30 });
  });

  test('an aborted load rejects, even when all of it is cached', async () => {
    await askedAt(START, period('2025Q1'));
    const controller = new AbortController();
    const loading = cache.load(NERIMA, period('2025Q1'), { signal: controller.signal });
    controller.abort();
    await expect(loading).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe('expiry', () => {
  test('the current year is kept for 1 day, and earlier quarters for 30', async () => {
    const wanted = period('2025Q4', '2026Q1');
    await askedAt(START, wanted);
    expect(await askedAt(START + DAY - 1, wanted)).toEqual([]);
    expect(await askedAt(START + DAY, wanted)).toEqual(['2026Q1']);
    expect(await askedAt(START + 30 * DAY - 1, wanted)).toEqual(['2026Q1']);
    expect(await askedAt(START + 30 * DAY, wanted)).toEqual(['2025Q4']);
  });

  test.each([
    ['2026-12-31T14:59:00Z', ['2026Q2']],
    ['2026-12-31T15:00:00Z', []],
  ])('the year turns at midnight in Japan: two days after %s, %j is fetched again', async (time, asked) => {
    await askedAt(Date.parse(time), period('2026Q2'));
    expect(await askedAt(Date.parse(time) + 2 * DAY, period('2026Q2'))).toEqual(asked);
  });

  test('an unpublished quarter is asked for again after an hour, and one with no sales is not', async () => {
    source.rowsPerQuarter = 0;
    source.answers['2025Q4'] = { status: 'unpublished' };
    const wanted = period('2025Q3', '2025Q4');
    expect((await cache.load(NERIMA, wanted)).quarters).toMatchObject([
      { state: 'ready' },
      { state: 'unpublished' },
    ]);
    expect(await askedAt(START + HOUR - 1, wanted)).toEqual([]);
    expect(await askedAt(START + HOUR, wanted)).toEqual(['2025Q4']);
  });

  test('a refetched quarter replaces its old rows', async () => {
    await askedAt(START, period('2025Q4', '2026Q1'));
    source.rowsPerQuarter = 5;
    await askedAt(START + DAY, period('2025Q4', '2026Q1'));
    expect(rowsIn(await cache.load(NERIMA, period('2025Q4', '2026Q1')))).toEqual([
      ...expectedRows(NERIMA, period('2025Q4'), 3),
      ...expectedRows(NERIMA, period('2026Q1'), 5),
    ]);
  });

  test('rows fetched while the clock ran ahead are fetched again, once', async () => {
    await askedAt(START + 400 * DAY, period('2025Q1'));
    expect(await askedAt(START, period('2025Q1'))).toEqual(['2025Q1']);
    expect(await askedAt(START, period('2025Q1'))).toEqual([]);
  });
});

describe('failures', () => {
  test('a failed quarter leaves the others usable, and is all that the next load asks for', async () => {
    source.answers['2025Q2'] = { status: 'failed', reason: 'server' };
    const loaded = await cache.load(NERIMA, period('2025Q1', '2025Q2'));
    expect(loaded.quarters).toEqual([
      { quarter: at('2025Q1'), state: 'ready' },
      { quarter: at('2025Q2'), state: 'error', reason: 'server' },
    ]);
    expect(rowsIn(loaded)).toEqual(expectedRows(NERIMA, period('2025Q1')));
    expect(await askedAt(START, period('2025Q1', '2025Q2'))).toEqual(['2025Q2']);
  });

  test('expired rows are shown with their date when nothing fresher can be had', async () => {
    await askedAt(START, period('2025Q1'));
    source.answers['2025Q1'] = { status: 'failed', reason: 'timeout' };
    await askedAt(START + 40 * DAY, period('2025Q1', '2025Q2'));
    const loaded = await cache.load(NERIMA, period('2025Q1'));
    expect(loaded.quarters).toEqual([
      { quarter: at('2025Q1'), state: 'expired', reason: 'timeout', fetchedAt: START },
    ]);
    expect(rowsIn(loaded)).toEqual(expectedRows(NERIMA, period('2025Q1')));
  });

  test("rows from an old copy on the proxy show that copy's date, and are asked for again", async () => {
    const fetchedAt = START - 240 * DAY;
    source.answers['2025Q1'] = {
      ...(await source.getRecords({ ...NERIMA, quarter: at('2025Q1') })),
      fetchedAt,
    };
    const { quarters } = await cache.load(NERIMA, period('2025Q1'));
    expect(quarters).toMatchObject([{ state: 'expired', fetchedAt }]);
    expect(await askedAt(START, period('2025Q1'))).toEqual(['2025Q1']);
  });

  test('offline, a quarter that may have been published since counts as missing', async () => {
    source.answers['2026Q2'] = { status: 'unpublished' };
    await askedAt(START, period('2025Q4', '2026Q2'));
    vi.setSystemTime(START + 2 * DAY);
    source.isOffline = true;
    const { quarters } = await cache.load(NERIMA, period('2025Q3', '2026Q2'));
    expect(quarters).toMatchObject([
      { state: 'error', reason: 'offline' },
      { state: 'ready' },
      { state: 'expired', reason: 'offline' },
      { state: 'error', reason: 'offline' },
    ]);
  });
});
