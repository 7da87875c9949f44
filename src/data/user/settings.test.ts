import { expect, test } from 'vitest';
import { NO_FILTER } from '@/domain/filter';
import { createBrokenDevice, createPhone, DEVICES } from '../../../test/storage/devices';
import { launch } from '../../../test/storage/user-data-rig';
import { openUserData } from '../open-stores';

const DEFAULTS = {
  language: 'device',
  areaUnit: 'sqm',
  defaultSchemeId: null,
  analyticsConsent: false,
  lastCamera: null,
  lastMeta: null,
};
const lastCamera = { lat: 35.74, lng: 139.62, zoom: 13 };

test.each(DEVICES)('settings on $device are there as soon as the store opens', async ({ createDevice }) => {
  const storage = createDevice();
  const { settings } = await launch(storage);
  expect(settings.get()).toEqual(DEFAULTS);
  await settings.update({ language: 'ja', defaultSchemeId: 'gone', lastCamera });
  await settings.update({ defaultSchemeId: null, language: undefined });

  const restarted = await openUserData(storage);
  expect(restarted.settings.get()).toEqual({ ...DEFAULTS, language: 'ja', lastCamera });
  await restarted.close();
});

test('an unreadable setting has its default, and the others stay', async () => {
  const storage = createPhone();
  const { settings } = await launch(storage);
  await settings.update({
    language: 'fr',
    analyticsConsent: 'true',
    lastCamera: { lat: 1 },
    areaUnit: 'tsubo',
  });
  expect((await launch(storage)).settings.get()).toEqual({ ...DEFAULTS, areaUnit: 'tsubo' });
});

test('settings that did not change keep their identity', async () => {
  const { settings } = await launch(createPhone());
  await settings.update({ lastCamera });
  const before = settings.get();
  await settings.update({ lastCamera: { ...lastCamera } });
  expect(settings.get()).toBe(before);
  await settings.update({ language: 'en' });
  expect(settings.get().lastCamera).toBe(before.lastCamera);
});

test('without storage, settings hold in memory, lists are empty and every write rejects', async () => {
  const { settings, presets } = await launch(createBrokenDevice());
  await expect(settings.update({ language: 'ja' })).rejects.toThrow();
  await expect(settings.update({ lastCamera })).rejects.toThrow();
  expect(settings.get()).toEqual({ ...DEFAULTS, language: 'ja', lastCamera });
  await expect(presets.add('Lost', NO_FILTER)).rejects.toThrow();
  expect(presets.get()).toEqual([]);
});
