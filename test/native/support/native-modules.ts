// Fakes the edge of each native module. All the JavaScript on this side of it is what ships.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { cleanup } from '@testing-library/react-native/pure';
import axios, { AxiosError } from 'axios';
import { AppState, Dimensions, Linking } from 'react-native';
import { deviceStorage } from '@/data/device-storage';
import { createSqliteStorage } from '@/data/storage/sqlite-storage';
import { createWasmSqlite } from '../../storage/wasm-sqlite';
import { phone as mockPhone, newPhone } from './phone';

jest.mock('expo-sqlite', () => ({}));

jest.mock('expo-sharing', () => ({ shareAsync: async (uri) => void mockPhone.sharedFiles.push(uri) }));

jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: mockPhone.language }] }));

jest.mock('expo-location', () => {
  const fixAt = (place) => place && { coords: { latitude: place.lat, longitude: place.lng } };
  return {
    Accuracy: { Balanced: 3 },
    getForegroundPermissionsAsync: async () => mockPhone.permission,
    async requestForegroundPermissionsAsync() {
      mockPhone.permissionDialogs++;
      return (mockPhone.permission = { granted: mockPhone.allowsLocation, canAskAgain: false });
    },
    getLastKnownPositionAsync: async () => fixAt(mockPhone.recentFix),
    getCurrentPositionAsync: async (options) => fixAt(await mockPhone.findFix(options)),
  };
});

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `propertypricemap://${path}`,
  getLinkingURL: () => mockPhone.link,
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  dispatchCommand: (_view, name, values) => mockPhone.events.emit('command', name, values),
}));

// Node has these, and a phone cannot be counted on to.
for (const name of ['crypto', 'BroadcastChannel', 'FinalizationRegistry']) delete globalThis[name];
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  delete Intl[name];

const display = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: display, screen: display });

function listen(name, listener) {
  const { events } = mockPhone;
  events.on(name, listener);
  return { remove: () => events.off(name, listener) };
}
AppState.addEventListener = listen;
Linking.addEventListener = listen;
Linking.getInitialURL = async () => mockPhone.link;

// Only the proxy is really asked.
const send = axios.getAdapter('http');
axios.defaults.adapter = async (config) => {
  const url = axios.getUri(config);
  mockPhone.requests.push(url);
  const isForProxy = url.startsWith(`${process.env.TEST_PROXY_URL}/`);
  if (!mockPhone.isOnline || !(isForProxy || mockPhone.hasTiles))
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  return isForProxy ? send({ ...config, proxy: false }) : { status: 200, config };
};

// The app runs in real time against a real server, so React renders by itself, as on a phone.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

const disks = mkdtempSync(join(tmpdir(), 'price-map-phones-'));
let complaints: unknown[][];

beforeEach(() => {
  Object.assign(mockPhone, newPhone());
  // A fresh install: an empty folder, and no file left open.
  deviceStorage.rxStorage = createSqliteStorage(createWasmSqlite(mkdtempSync(join(disks, 'phone-'))));
  complaints = [];
  for (const level of ['warn', 'error'] as const)
    jest.spyOn(console, level).mockImplementation((...message) => complaints.push(message));
});

afterEach(async () => {
  await cleanup();
  expect(complaints).toEqual([]);
});

afterAll(() => rmSync(disks, { recursive: true }));
