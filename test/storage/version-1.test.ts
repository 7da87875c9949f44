import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test } from 'vitest';
import { createPhone } from './devices';
import { at, period } from './invented-rows';
import { everythingIn, FLAT, launch, notesIn } from './user-data-rig';

/** SQL dumps of a phone's files, as version 1 wrote them. Every later version must open them: never edit these. */
const DUMPS = join(import.meta.dirname, 'version-1');

test('a version 1 store opens whole, and can be written to', async () => {
  const phone = createPhone();
  for (const dump of readdirSync(DUMPS)) {
    const connection = await phone.sqlite.openDatabaseAsync(basename(dump, '.sql'));
    await connection.execAsync(readFileSync(join(DUMPS, dump), 'utf8'));
    await connection.closeAsync();
  }

  const app = await launch(phone);
  expect(everythingIn(app)).toMatchObject({
    settings: {
      language: 'ja',
      areaUnit: 'tsubo',
      defaultSchemeId: app.schemes.get()[0].id,
      analyticsConsent: true,
      lastCamera: { lat: 35.74, lng: 139.62, zoom: 13 },
      lastMeta: { origin: 'sample', newestQuarter: at('2026Q1') },
    },
    presets: [
      {
        name: 'Tokyo condos',
        value: {
          types: ['condominium'],
          floorPlans: ['2LDK'],
          priceMax: 50e6,
          period: period('2024Q2', '2026Q1'),
        },
      },
    ],
    schemes: [{ name: '七段階', value: { classes: 7, scaleType: 'quantile' } }],
    // The same row must still get the same id, or its star would go out.
    savedTransactions: [{ id: FLAT.id, snapshot: FLAT, note: '駅近 🏠' }],
    priceChecks: [
      { note: 'second viewing', snapshot: { question: { floorAreaSqm: 60 }, estimate: { price: 48e6 } } },
    ],
  });

  await app.savedTransactions.save(FLAT.id, FLAT, 'sold');
  expect(notesIn(await launch(phone))).toEqual(['sold']);
});
