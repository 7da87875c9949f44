import { expect, type Page } from '@playwright/test';
import { mean, rollup } from 'd3-array';
import sharp from 'sharp';
import { unproject } from '@/geography/viewport';
import type { Device } from '../../acceptance/device';

/** Fewer pixels than this of one colour are an edge, not a fill. */
const FILL_PIXELS = 1500;

async function colouredFills(page: Page): Promise<string[]> {
  const style = '#root * { visibility: hidden !important } #root canvas { visibility: visible !important }';
  const pixels = await sharp(await page.screenshot({ style }))
    .removeAlpha()
    .raw()
    .toBuffer();
  const colours = Array.from({ length: pixels.length / 3 }, (_, index) => pixels.readUIntBE(index * 3, 3));
  const isGrey = (colour: number) => Math.abs((colour >> 16) - (colour & 0xff)) < 24;
  return Array.from(
    rollup(
      colours,
      ({ length }) => length,
      (colour) => colour,
    ),
  )
    .filter(([colour, count]) => count > FILL_PIXELS && !isGrey(colour))
    .map(([colour]) => colour.toString(16));
}

export function browserDevice(page: Page): Device {
  const context = page.context();
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));

  const inFront = page.locator(':not([inert] *)').filter({ visible: true });
  const byId = (testID: string) => page.getByTestId(testID).and(inFront);
  const byLabel = (name: string) =>
    (['button', 'checkbox', 'radio'] as const)
      .map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((either, other) => either.or(other))
      .and(inFront);

  async function open(path: string) {
    await page.goto(path);
    await byId('search-area').waitFor();
  }

  return {
    async launch({ location } = {}) {
      await context.grantPermissions(location ? ['geolocation'] : []);
      if (location) await context.setGeolocation({ latitude: location.lat, longitude: location.lng });
      await open('/');
    },
    goOffline: () => context.setOffline(true),
    requestCount: async () => requests.filter((url) => url.includes('/api/transactions/')).length,

    showArea: ({ lat, lng, zoom }) => open(`/?lat=${lat}&lng=${lng}&zoom=${zoom}`),
    // From the base tiles last asked for, as the address does not hold a view that is centred on the device.
    async camera() {
      const tiles = requests.flatMap((url) => [
        /pale\/(\d+)\/(\d+)\/(\d+)/.exec(url)?.slice(1).map(Number) ?? [],
      ]);
      const zoom = Math.max(...tiles.map(([z = 0]) => z));
      const middle = (axis: number) =>
        ((mean(
          tiles.filter(([z]) => z === zoom),
          (tile) => tile[axis],
        )! +
          0.5) *
          256) /
        2 ** zoom;
      return { ...unproject(middle(1), middle(2)), zoom };
    },
    shadingColours: () => colouredFills(page),
    pinLabels: () => page.getByTestId('pin').evaluateAll((pins) => pins.map((pin) => pin.ariaLabel!)),
    // By keyboard, which reaches a pin that lies beneath a control too.
    pressPin: (label) => page.getByLabel(label, { exact: true }).press('Enter'),

    press: (testID) => byId(testID).first().click(),
    choose: (label) => byLabel(label).click(),
    isChosen: (label) => byLabel(label).isChecked(),
    isEnabled: (testID) => byId(testID).isEnabled(),
    type: (testID, text) => byId(testID).fill(text),
    typedText: (testID) => byId(testID).inputValue(),
    texts: (testID) => byId(testID).allInnerTexts(),
    shows: async (text) => (await page.getByText(text, { exact: true }).and(inFront).count()) > 0,
    async eventually<T>(check: () => Promise<T>) {
      let result: T;
      await expect(async () => void (result = await check())).toPass({
        timeout: 30_000,
        intervals: [50, 100, 250],
      });
      return result!;
    },
  };
}
