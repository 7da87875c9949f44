import { Platform } from 'react-native';
import { NERIMA } from '../../e2e/acceptance/checks';
import { nativeApp, screens } from './support/native-app';
import { onMap } from './support/native-map';
import { phone } from './support/phone';

const SETAGAYA = { lat: 35.63, lng: 139.65 };
const CENTRAL_TOKYO = { lat: 35.6812, lng: 139.7671, zoom: 10 };

let app;
beforeEach(() => void (app = nativeApp()));

const isAt = ({ lat, lng, zoom }) =>
  app.eventually(async () => expect(await app.camera()).toEqual({ lat, lng, zoom: expect.closeTo(zoom) }));

async function searchNerima() {
  await app.launch();
  await app.showArea(NERIMA);
  await app.search();
  await app.eventually(async () => expect((await app.shadingColours()).length).toBeGreaterThan(1));
}

describe('The native map', () => {
  test('recolours without remounting a shape or a pin, or sending an outline again', async () => {
    await searchNerima();
    const mounted = () => [
      ...['district', 'border', 'pin'].flatMap(onMap),
      ...onMap('district').map(({ props }) => props.coordinates),
    ];
    const [before, colours] = [mounted(), await app.shadingColours()];
    await app.press('open-colouring');
    await app.choose('Classes: increase');
    await app.eventually(async () => expect(await app.shadingColours()).not.toEqual(colours));
    expect(mounted().filter((now, index) => now === before[index]).length).toBe(before.length);
  });

  test('mounts no shape outside the view, and no pin that tracks its view', async () => {
    await searchNerima();
    expect(new Set(onMap('pin').map((pin) => pin.parent.props.tracksViewChanges))).toEqual(new Set([false]));
    await app.showArea({ ...CENTRAL_TOKYO, zoom: 15 });
    await app.eventually(() => expect(['district', 'border'].flatMap(onMap).length).toBe(0));
  });

  test('opens one list for a press on a pin, and the same one for its ground', async () => {
    await searchNerima();
    const pin = (await app.pins()).find(({ isMerged }) => !isMerged);
    const { latitude, longitude } = onMap('pin').find(({ props }) => props['aria-label'] === pin.label).parent
      .props.coordinate;
    expect(await app.openPin(pin)).toBe(pin.count);
    expect(screens().length).toBe(2);
    await app.eventually(() => expect(onMap('selected').length).toBeGreaterThan(0));

    await app.returnToMap();
    await app.pressGround({ lat: latitude, lng: longitude });
    expect(await app.textOf('area-count')).toContain(String(pin.count));
  });

  test('zooms into a merged pin, and does not open the district beneath it', async () => {
    await searchNerima();
    await app.showArea({ ...NERIMA, zoom: 11 });
    await app.pressPin((await app.pins()).find(({ isMerged }) => isMerged).label);
    expect((await app.camera()).zoom).toBeGreaterThan(11.9);
    expect(screens().length).toBe(1);
  });

  test('draws shading and pins with no tiles, and says so', async () => {
    phone.hasTiles = false;
    await app.launch();
    await app.seeToast('Map tiles unavailable');
    await app.showArea(NERIMA);
    await app.search();
    await app.eventually(async () => expect((await app.shadingColours()).length).toBeGreaterThan(1));
    expect((await app.pins()).length).toBeGreaterThan(3);
  });

  test('stays attached beneath a page on Android', async () => {
    await app.launch();
    await app.press('open-settings');
    const presentations = screens().map(({ props }) => props.stackPresentation);
    expect(presentations).toEqual(['push', Platform.OS === 'android' ? 'transparentModal' : 'push']);
  });
});

describe('Location', () => {
  test('that is refused is not asked for again, and works once allowed in the system settings', async () => {
    await app.launch();
    await app.restart();
    await app.comeToFront();
    expect(phone.permissionDialogs).toBe(1);
    expect(await app.texts('my-location')).toEqual([]);

    Object.assign(phone, { permission: { granted: true }, findFix: async () => SETAGAYA });
    await app.comeToFront();
    await app.press('my-location');
    await isAt({ ...SETAGAYA, zoom: 14 });
    expect(onMap('map')[0].props.showsUserLocation).toBe(true);
  });

  test('that is switched off leaves Tokyo, and is brought up only when the button is pressed', async () => {
    Object.assign(phone, { allowsLocation: true, findFix: jest.fn(phone.findFix) });
    await app.launch();
    await app.press('my-location');
    await app.seeToast('Could not find your location. Check that location is switched on.');
    await isAt(CENTRAL_TOKYO);
    expect(phone.findFix.mock.calls.map(([options]) => options.mayShowUserSettingsDialog)).toEqual([
      false,
      true,
    ]);
  });

  test('that comes slowly does not pull the map from where the person has taken it', async () => {
    let arrive;
    Object.assign(phone, {
      allowsLocation: true,
      findFix: () => new Promise((resolve) => (arrive = resolve)),
    });
    await searchNerima();
    arrive(SETAGAYA);
    await app.eventually(() => expect(onMap('map')[0].props.showsUserLocation).toBe(true));
    await isAt(NERIMA);
  });

  test('that is recent centres the map without a wait for a new fix', async () => {
    Object.assign(phone, { allowsLocation: true, recentFix: SETAGAYA });
    await app.launch();
    await isAt({ ...SETAGAYA, zoom: 14 });
  });

  test('that is abroad leaves Tokyo, and says why', async () => {
    await app.launch({ location: { lat: 51.5, lng: -0.12 } });
    await app.press('my-location');
    await app.seeToast('You are outside the area that this map covers.');
    await isAt(CENTRAL_TOKYO);
  });
});
