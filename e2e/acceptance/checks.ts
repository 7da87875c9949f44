import assert from 'node:assert/strict';
import type { LatLng } from '@/geography/types';
import { numberIn, type Driver } from './driver';

export const NERIMA = { lat: 35.745, lng: 139.62, zoom: 14 };
const KANTO = { lat: 35.9, lng: 139.7, zoom: 8 };
const TOKYO_STATION = { lat: 35.681, lng: 139.767 };

async function searchNerima(app: Driver) {
  await app.launch();
  await app.showArea(NERIMA);
  return app.search();
}

async function singlePins(app: Driver) {
  return app.eventually(async () => {
    const pins = (await app.pins()).filter(({ isMerged }) => !isMerged);
    assert.ok(pins.length >= 3, 'too few districts have a pin of their own');
    return pins;
  });
}

async function showOnlyCondominiums(app: Driver) {
  await app.press('open-filter');
  await app.choose('Used condominium');
  await app.press('apply-filter');
}

const pinsAddUp = (app: Driver) =>
  app.eventually(async () => {
    const total = (await app.pins()).reduce((sum, { count }) => sum + count, 0);
    assert.equal(total, await app.resultCount());
    return total;
  });

const isCentredOn = (app: Driver, place: LatLng, zoom: number) =>
  app.eventually(async () => {
    const camera = await app.camera();
    assert.equal(Math.round(camera.zoom), zoom);
    assert.ok(Math.hypot(camera.lat - place.lat, camera.lng - place.lng) < 360 / 2 ** zoom);
  });

/** The product's acceptance checks, by name. Each platform runs all of them. */
export const ACCEPTANCE_CHECKS: Record<string, (app: Driver) => Promise<void>> = {
  async '1. Fresh install, location allowed'(app) {
    const location = { lat: 35.63, lng: 139.65 };
    await app.launch({ location });
    await isCentredOn(app, location, 14);
    await app.see('Pan and tap Search this area');
    assert.equal((await app.shadingColours()).length, 0);
    assert.equal((await app.texts('my-location')).length, 1);
  },

  async '2. Map over one ward'(app) {
    assert.ok((await searchNerima(app)) > 100);
    await pinsAddUp(app);
    await app.eventually(async () => assert.ok((await app.shadingColours()).length > 1));
  },

  async '3. Results shown'(app) {
    const before = await searchNerima(app);
    await showOnlyCondominiums(app);
    await app.eventually(async () => assert.ok((await pinsAddUp(app)) < before));
    for (const pin of await singlePins(app)) {
      assert.equal(await app.openPin(pin), pin.count);
      await app.textOf('transaction-row');
      for (const row of await app.texts('transaction-row')) assert.match(row, /Condominium/);
      assert.equal((await app.texts('type-summary')).length, 0);
      await app.returnToMap();
    }
  },

  async '4. Price filter'(app) {
    await app.launch();
    await app.press('open-filter');
    await app.type('priceMin', '5000');
    assert.equal(await app.isEnabled('apply-filter'), true);
    await app.type('priceMax', '3000');
    await app.see('The minimum is above the maximum.');
    assert.equal(await app.isEnabled('apply-filter'), false);
  },

  async '5. Colouring'(app) {
    await searchNerima(app);
    await app.eventually(async () => assert.ok((await app.shadingColours()).length > 1));
    const [colours, requests] = [await app.shadingColours(), await app.requestCount()];
    await app.press('open-colouring');
    for (const label of ['Maximum', 'Classes: increase', 'Classes: increase', 'Quantile'])
      await app.choose(label);
    await app.returnToMap();

    await app.see('Maximum price per m²');
    assert.equal((await app.texts('legend-class')).length, 7);
    await app.eventually(async () =>
      assert.ok((await app.shadingColours()).some((now) => !colours.includes(now))),
    );
    assert.ok(requests > 0);
    assert.equal(await app.requestCount(), requests);
  },

  async '6. Pin tapped'(app) {
    await searchNerima(app);
    await showOnlyCondominiums(app);
    await pinsAddUp(app);
    await app.openPin((await singlePins(app))[0]!);
    await app.openFirstRow();
    const price = numberIn(await app.textOf('detail-price'));
    const area = numberIn(await app.textOf('detail-floorArea'));
    assert.ok(price > 0 && area > 0);
    assert.equal(numberIn(await app.textOf('detail-pricePerTsubo')), Math.round(price / (area / 3.30579)));
    assert.equal(await app.textOf('detail-landShape'), '—');
  },

  async '7. Detail open'(app) {
    await searchNerima(app);
    await app.openPin((await singlePins(app))[0]!);
    await app.openFirstRow();
    const price = await app.textOf('detail-price');
    await app.press('star');
    await app.type('note', 'near station');
    await app.returnToMap();

    await app.press('open-saved');
    await app.see(price);
    await app.see('near station');
    await app.press('delete-saved');
    await app.press('confirm-delete');
    await app.see('No saved transactions yet');
    assert.equal((await app.texts('transaction-row')).length, 0);
  },

  async '8. Cached ward, airplane mode'(app) {
    const count = await searchNerima(app);
    await app.waitUntilCached();
    // Searching elsewhere first means that the ward must come from storage, not from the screen.
    await app.showArea({ ...TOKYO_STATION, zoom: 15 });
    await app.press('search-area');
    await app.eventually(async () => assert.notEqual(await app.resultCount(), count));

    await app.showArea(NERIMA);
    await app.goOffline();
    await app.press('search-area');
    await app.see('Offline – showing cached results');
    await app.eventually(async () => assert.equal(await pinsAddUp(app), count));
  },

  async '9. Map zoomed to a whole region'(app) {
    await app.launch();
    await app.showArea(KANTO);
    await app.press('search-area');
    await app.see('Zoom in to search');
    assert.equal(await app.requestCount(), 0);
  },

  async '10. Location denied'(app) {
    await app.launch();
    await isCentredOn(app, TOKYO_STATION, 10);
    assert.equal((await app.texts('my-location')).length, 0);
  },

  async '11. Preset saved as "Tokyo condos"'(app) {
    const choices = [
      'Used condominium',
      '5 years',
      '2LDK',
      '4LDK+',
      'RC',
      'Homes',
      'Residential 1',
      'Contract prices',
    ];
    const typed = Object.entries({
      ...{
        priceMin: '3000',
        priceMax: '8000',
        floorAreaMin: '50',
        floorAreaMax: '85.5',
        ageMin: '0',
        ageMax: '25',
      },
      ...{ landAreaMin: '10', landAreaMax: '200', roadWidthMin: '6' },
    });
    await app.launch();
    await app.press('open-filter');
    for (const label of ['More', ...choices]) await app.choose(label);
    for (const [field, text] of typed) await app.type(field, text);
    await app.press('save-as');
    await app.type('name', 'Tokyo condos');
    await app.press('save-name');

    await app.press('reset-filter');
    for (const label of choices) assert.equal(await app.isChosen(label), false, label);
    for (const [field] of typed) assert.equal(await app.typedText(field), '');

    await app.choose('Tokyo condos');
    for (const label of choices) assert.equal(await app.isChosen(label), true, label);
    for (const [field, text] of typed) assert.equal(await app.typedText(field), text);
  },
};
