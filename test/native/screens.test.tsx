import { Text } from 'react-native';
import { nativeApp, screens } from './support/native-app';
import { onMap } from './support/native-map';
import { phone } from './support/phone';

const AREA = `area/13120/${encodeURIComponent('菊森')}`;

describe('A link', () => {
  test.each(['propertypricemap://', 'https://prices.example/'])(
    'at %s launches into its list, over the map',
    async (origin) => {
      phone.link = origin + AREA;
      const app = nativeApp();
      await app.launch();
      await app.textOf('transaction-row');
      await app.returnToMap();
      expect(await app.resultCount()).toBeGreaterThan(100);
      expect((await app.camera()).zoom).toBeCloseTo(14);
    },
  );

  test('to a view moves the one map, and closes what lay over it', async () => {
    const app = nativeApp();
    await app.launch();
    await app.press('open-settings');
    await app.openLink('propertypricemap://?lat=35.74&lng=139.62&zoom=13');
    await app.eventually(async () => expect(await app.camera()).toMatchObject({ lat: 35.74, lng: 139.62 }));
    expect([screens().length, onMap('map').length]).toEqual([1, 1]);
  });

  test('to nowhere offers the map', async () => {
    const app = nativeApp();
    await app.launch();
    await app.openLink('propertypricemap://no/such/page');
    await app.choose('Go to the map');
    await app.see('Search this area');
  });
});

test('A screen that crashes can be tried again, or left for the map', async () => {
  console.error.mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('Broken');
    return <Text>Mended</Text>;
  }
  const app = nativeApp({ './fragile.tsx': { default: Fragile } });
  await app.launch();
  await app.openLink('propertypricemap://fragile');
  await app.see('Something went wrong');
  await app.choose('Go to the map');
  await app.see('Search this area');

  await app.openLink('propertypricemap://fragile');
  await app.see('Something went wrong');
  isBroken = false;
  await app.choose('Retry');
  await app.see('Mended');
});
