import { deepEqual } from 'rxdb/plugins/core';
import { boolean, number, object, string, type ObjectSchema, type Schema } from 'yup';
import { ORIGINS } from '@/domain/mlit-row';
import type { Settings, UserData } from '../user-data-types';
import type { LiveCollection } from './live-collection';

/** Each setting is a document, so that two tabs can change different ones. */
export interface StoredSetting {
  id: string;
  value: unknown;
}

const between = (min: number, max: number) => number().min(min).max(max).required();

const SETTINGS: ObjectSchema<Settings> = object({
  language: string<Settings['language']>().oneOf(['device', 'ja', 'en']).default('device'),
  areaUnit: string<Settings['areaUnit']>().oneOf(['sqm', 'tsubo']).default('sqm'),
  defaultSchemeId: string().nullable().default(null),
  analyticsConsent: boolean().default(false),
  lastCamera: object({ lat: between(-90, 90), lng: between(-180, 180), zoom: between(0, 30) })
    .nullable()
    .default(null),
  lastMeta: object({
    origin: string().oneOf(ORIGINS).required(),
    newestQuarter: number().integer().required(),
  })
    .nullable()
    .default(null),
});

const DEFAULT_SETTINGS = SETTINGS.getDefault() as Settings;

/** A setting that is missing, or that this version cannot read, has its default. */
function settingsOf(stored: StoredSetting[], previous: Settings): Settings {
  const fields = Object.entries(SETTINGS.fields) as [keyof Settings, Schema][];
  const entries = fields.map(([name, field]) => {
    const found = stored.find(({ id }) => id === name)?.value;
    const value =
      found !== undefined && field.isValidSync(found, { strict: true }) ? found : field.getDefault();
    // Unchanged values keep their identity, so that nothing renders again for them.
    return [name, deepEqual(value, previous[name]) ? previous[name] : value];
  });
  const settings = Object.fromEntries(entries) as Settings;
  return deepEqual(settings, previous) ? previous : settings;
}

export function createSettings(collection: LiveCollection<StoredSetting>): UserData['settings'] {
  /** Changes that could not be stored still hold until the app closes. */
  const unstored = new Map<string, StoredSetting>();
  let settings = DEFAULT_SETTINGS;
  const view = collection.view(
    (stored) => (settings = settingsOf([...unstored.values(), ...stored], settings)),
  );

  return {
    get: () => view.get() ?? DEFAULT_SETTINGS,
    subscribe: view.subscribe,
    async update(change) {
      const changed = Object.entries(change)
        .filter(([, value]) => value !== undefined)
        .map(([id, value]) => ({ id, value }));
      for (const setting of changed) unstored.set(setting.id, setting);
      await collection.write(
        ...changed.map((setting) => ({ id: setting.id, initial: setting, patch: setting })),
      );
      for (const setting of changed) {
        if (unstored.get(setting.id) === setting) unstored.delete(setting.id);
      }
    },
  };
}
