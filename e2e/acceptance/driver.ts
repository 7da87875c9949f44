import assert from 'node:assert/strict';
import type { Device } from './device';

export interface SeenPin {
  label: string;
  count: number;
  isMerged: boolean;
}

export const numberIn = (text = ''): number => Number(/\d[\d,.]*/.exec(text)?.[0].replace(/,/g, ''));

export type Driver = ReturnType<typeof createDriver>;

/** What a person does with the app, in terms of any device. */
export function createDriver(device: Device) {
  const { eventually } = device;

  const see = (text: string) =>
    eventually(async () => assert.ok(await device.shows(text), `"${text}" is not shown`));

  const textOf = (testID: string) =>
    eventually(async () => {
      const [text] = await device.texts(testID);
      assert.ok(text, `${testID} is not shown`);
      return text;
    });

  const pins = async (): Promise<SeenPin[]> =>
    (await device.pinLabels()).map((label) => ({
      label,
      count: numberIn(label.split(': ').pop()),
      isMerged: label.includes(' more: '),
    }));

  /** Waits until the search is over and has left nothing out. */
  const resultCount = () =>
    eventually(async () => {
      const [text = ''] = await device.texts('result-count');
      assert.match(text, /^[\d,]+ transactions?$/);
      assert.ok(await device.shows('Search this area'));
      return numberIn(text);
    });

  async function returnToMap() {
    await device.press('close');
    await see('Search this area');
  }

  return {
    ...device,
    see,
    textOf,
    pins,
    resultCount,
    async search() {
      await device.press('search-area');
      return resultCount();
    },
    async openPin({ label }: SeenPin) {
      await device.pressPin(label);
      return numberIn(await textOf('area-count'));
    },
    async openFirstRow() {
      await device.press('transaction-row');
      await textOf('detail-price');
    },
    returnToMap,
    /** Settings gives the cache's size only once its writes have ended. */
    async waitUntilCached() {
      await device.press('open-settings');
      await eventually(async () => assert.ok(numberIn(await textOf('cache-size')) > 0));
      await returnToMap();
    },
  };
}
