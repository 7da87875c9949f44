import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { NO_FILTER } from '@/domain/filter';
import { periodEnding, quartersOf } from '@/domain/quarter';
import { FLOOR_PLANS, STRUCTURES, USES, ZONES } from '@/domain/vocabulary';
import { buildSampleGeography } from '../../dev/backend';
import { categoryOf, listRecordings, readRecording, recordingsDir } from '../../dev/recordings';
import { sampleNewestQuarter, sampleRows } from '../../dev/sample/transactions';
import { hasHermes, runOnHermes } from '../hermes';
import { hasRealData } from '../real-data';
import { buildRealGeography } from '../real-geography';
import workOutMap from './work-out-map';

const filters = [
  {},
  { floorPlans: FLOOR_PLANS.slice(2), ageMax: 30, floorAreaMin: 40 },
  { structures: STRUCTURES.slice(0, 4), uses: USES.slice(0, 2), ageMin: 10, priceMax: 90_000_000 },
  { zones: ZONES.slice(0, 8), landAreaMin: 80, roadWidthMin: 4, marketOnly: true },
].map((conditions) => ({ ...NO_FILTER, ...conditions }));
const typedPrices = ['５０００', ' 5,000 ', '5000万', '1.2億', '１億２０００万円', '5千', 'abc', ''];

async function expectParity(geoDir, origin, codes, allRows) {
  const municipalities = codes.map((municipalityCode) => ({
    scope: { origin, category: '01', municipalityCode },
    rows: allRows.filter((row) => row.MunicipalityCode === municipalityCode && categoryOf(row) === '01'),
  }));
  // Hermes cannot read files, so it is handed those that Node turned out to need.
  const files = {};
  const reading = new Proxy(files, {
    get: (_, path) => (files[path] ??= readFileSync(join(geoDir, path), 'utf8')),
  });
  const onNode = await workOutMap({ files: reading, municipalities, filters, typedPrices });
  const onHermes = await runOnHermes(join(import.meta.dirname, 'work-out-map.ts'), {
    files,
    municipalities,
    filters,
    typedPrices,
  });

  for (const { selection } of onNode.searches[0].shadings) expect(selection.rows.length).toBeGreaterThan(0);
  expect(onHermes).toEqual(JSON.parse(JSON.stringify(onNode)));
}

describe.skipIf(!hasHermes)(
  'Hermes gives the same transactions, districts, statistics and classes as Node',
  () => {
    test('on the sample', async () => {
      const dir = mkdtempSync(join(tmpdir(), 'hermes-parity-'));
      onTestFinished(() => rmSync(dir, { recursive: true }));
      const rows = quartersOf(periodEnding(sampleNewestQuarter(), 4)).flatMap((quarter) =>
        sampleRows('13', quarter),
      );
      await expectParity(await buildSampleGeography(dir), 'sample', ['13120', '13108'], rows);
    });

    // Ōme has farmland and forest, and Chiyoda and Shinjuku have names that are spelt in several ways.
    test.skipIf(!hasRealData)('on real sales', { timeout: 300_000 }, async () => {
      const { dir, remove } = await buildRealGeography(['13']);
      onTestFinished(remove);
      const rows = listRecordings(recordingsDir())
        .filter(({ prefecture }) => prefecture === '13')
        .slice(-4)
        .flatMap(({ quarter }) => readRecording(recordingsDir(), '13', quarter));
      await expectParity(dir, 'recordings', ['13104', '13101', '13205'], rows);
    });
  },
);
