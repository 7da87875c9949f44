import { execFileSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { by, device, element, waitFor } from 'detox';
import type { Device } from '../acceptance/device';
import type { startGateway } from './gateway';

const { APP_ID = 'jp.propertypricemap.app' } = process.env;
const PATIENCE_MS = 30_000;

async function eventually<T>(check: () => Promise<T>, deadline = Date.now() + PATIENCE_MS): Promise<T> {
  if (Date.now() > deadline) return check();
  return check().catch(() => sleep(200).then(() => eventually(check, deadline)));
}

/** Detox rejects when nothing matches. */
async function attributesOf(matcher) {
  const found = await element(matcher)
    .getAttributes()
    .catch(() => ({ elements: [] }));
  return 'elements' in found ? found.elements : [found];
}

/** The first match, scrolled into view. */
async function reach(matcher) {
  const target = element(matcher).atIndex(0);
  await waitFor(target).toExist().withTimeout(PATIENCE_MS);
  try {
    await waitFor(target).toBeVisible().withTimeout(1000);
  } catch {
    await element(by.id('page')).scrollTo('top');
    await waitFor(target).toBeVisible().whileElement(by.id('page')).scroll(150, 'down', 0.5, 0.3);
  }
  return target;
}

/** Detox sets permissions on iOS only, and grants them all on Android. */
function refuseLocationOnAndroid() {
  const manage = (...command: string[]) => execFileSync('adb', ['-s', device.id, 'shell', 'pm', ...command]);
  for (const accuracy of ['FINE', 'COARSE']) {
    const permission = `android.permission.ACCESS_${accuracy}_LOCATION`;
    manage('revoke', APP_ID, permission);
    manage('set-permission-flags', APP_ID, permission, 'user-set', 'user-fixed');
  }
}

const probe = async () => JSON.parse((await attributesOf(by.id('map-probe')))[0].text);

const showArea: Device['showArea'] = ({ lat, lng, zoom }) =>
  device.openURL({ url: `propertypricemap://?lat=${lat}&lng=${lng}&zoom=${zoom}` });

export function detoxDevice(gateway: ReturnType<typeof startGateway>): Device {
  const pinPositions = new Map();
  return {
    async launch({ location } = {}) {
      await device.uninstallApp();
      await device.installApp();
      Object.assign(gateway, { isOnline: true, paths: [] });
      if (location) await device.setLocation(location.lat, location.lng);
      else if (device.getPlatform() === 'android') refuseLocationOnAndroid();
      await device.launchApp({
        newInstance: true,
        permissions: { location: location ? 'inuse' : 'never' },
        languageAndLocale: { language: 'en', locale: 'en' },
      });
      await reach(by.id('search-area'));
    },
    goOffline: async () => void (gateway.isOnline = false),
    requestCount: async () => gateway.paths.filter((path) => path.startsWith('/api/transactions/')).length,

    showArea,
    camera: async () => (await probe()).camera,
    shadingColours: async () => (await probe()).colours,
    async pinLabels() {
      const { pins } = await probe();
      for (const { label, position } of pins) pinPositions.set(label, position);
      return pins.map(({ label }) => label);
    },
    // A tap lands in the middle of the map, so the pin is brought there.
    async pressPin(label) {
      await showArea({ ...(await probe()).camera, ...pinPositions.get(label) });
      await element(by.id('map')).tap();
    },

    press: async (testID) => (await reach(by.id(testID))).tap(),
    choose: async (label) => (await reach(by.label(label))).tap(),
    isChosen: async (label) =>
      (await attributesOf(by.label(label))).some(({ value }) => /\bchecked/.test(value)),
    isEnabled: async (testID) =>
      device.getPlatform() === 'ios'
        ? (await attributesOf(by.id(testID).and(by.traits(['notEnabled'])))).length === 0
        : (await attributesOf(by.id(testID)))[0].enabled,
    type: async (testID, text) => (await reach(by.id(testID))).replaceText(text),
    typedText: async (testID) => (await attributesOf(by.id(testID)))[0].text ?? '',
    texts: async (testID) =>
      (await attributesOf(by.id(testID))).map(({ text, label }) => text ?? label ?? ''),
    shows: async (text) => (await attributesOf(by.text(text))).length > 0,
    eventually,
  };
}
