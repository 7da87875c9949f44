import { act } from '@testing-library/react-native/pure';
import { File } from 'expo-file-system';
import { BackHandler, DeviceEventEmitter, Platform, StyleSheet, Text } from 'react-native';
import { numberIn } from '../../e2e/acceptance/driver';
import { findAll, labelOf, nativeApp, screens } from './support/native-app';
import { onMap } from './support/native-map';
import { phone } from './support/phone';

const KIKUMORI = encodeURIComponent('菊森');
const AREA = `area/13120/${KIKUMORI}`;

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
    await app.openLink('https://prices.example/?lat=35.6&lng=139.7&zoom=15');
    await app.eventually(async () => expect(await app.camera()).toMatchObject({ lat: 35.6, lng: 139.7 }));
    expect(screens().length).toBe(1);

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

/** Goes by styles, as nothing is laid out here. */
function expectFitForThumbs() {
  const heightOf = ({ props }) => {
    const { height = 0, minHeight = 0 } = StyleSheet.flatten(props.style) ?? {};
    return Math.max(height, minHeight) || 0;
  };
  const controls = findAll(({ type, props }) => type === 'TextInput' || !!props.onClick);
  const isSmall = (control) =>
    control.queryAll((part) => heightOf(part) >= 44, { includeSelf: true }).length === 0;
  expect(controls.length).toBeGreaterThan(0);
  expect(controls.filter((control) => !labelOf(control)).map(({ props }) => props.testID)).toEqual([]);
  expect(controls.filter(isSmall).map(labelOf)).toEqual([]);
}

test('Every screen opens, with a label and 44 points of height for each control', async () => {
  const app = nativeApp();
  await app.launch();
  for (const [link, testID] of [
    [AREA, 'transaction-row'],
    [`${AREA}?view=trend`, 'area-count'],
    ['ranking', 'ranking-count'],
    [`compare?districts=${encodeURIComponent('13120/菊森,13120/小春町')}`, 'compared-district'],
    [`check?municipalityCode=13120&district=${KIKUMORI}&floorAreaSqm=70&buildingYear=2005`, 'estimate'],
    ...['filter', 'colouring', 'saved', 'settings'].map((route) => [route, 'page']),
  ]) {
    await app.openLink(`propertypricemap://${link}`);
    await app.textOf(testID);
    expectFitForThumbs();
    await app.returnToMap();
  }
  expectFitForThumbs();
});

test('A place found by name is searched', async () => {
  const app = nativeApp();
  await app.launch();
  await app.press('open-place-search');
  await app.type('place-query', '練馬区菊森');
  await app.press('place');
  expect(await app.resultCount()).toBeGreaterThan(100);
  await app.eventually(async () => expect((await app.pinLabels()).join()).toContain('菊森'));
});

test('A long list mounts only its first rows, and exports them all to the share sheet', async () => {
  phone.link = 'propertypricemap://area/13120';
  const app = nativeApp();
  await app.launch();
  await app.textOf('transaction-row');
  const count = numberIn(await app.textOf('area-count'));
  expect((await app.texts('transaction-row')).length).toBeLessThan(count / 10);

  await app.press('export-csv');
  await app.eventually(() => expect(phone.sharedFiles).toHaveLength(1));
  expect((await new File(phone.sharedFiles[0]).text()).trim().split('\n')).toHaveLength(1 + count);
});

test('A saved note and the last view outlast a restart, in the language of the phone', async () => {
  const app = nativeApp();
  await app.launch();
  await app.openLink(`propertypricemap://${AREA}`);
  await app.openFirstRow();
  await app.press('star');
  await app.type('note', '駅から近い');
  expectFitForThumbs();
  await app.returnToMap();
  const camera = await app.camera();

  phone.language = 'ja';
  await app.restart();
  await app.eventually(async () => expect(await app.camera()).toEqual(camera));
  expect(await app.textOf('search-area')).toContain('検索');
  await app.press('open-saved');
  await app.see('駅から近い');
});

if (Platform.OS === 'android') {
  test("Android's back button closes one screen at a time, and then leaves the app", async () => {
    phone.link = `propertypricemap://${AREA}`;
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    const app = nativeApp();
    await app.launch();
    await app.openFirstRow();
    for (const [screenCount, exitCount] of [
      [2, 0],
      [1, 0],
      [1, 1],
    ]) {
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
      expect([screens().length, exitApp.mock.calls.length]).toEqual([screenCount, exitCount]);
    }
  });
}
