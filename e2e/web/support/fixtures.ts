import { test as base, expect } from '@playwright/test';
import { startBackend, type Backend, type BackendOptions } from '../../../dev/backend';
import { serveBlankTiles } from '../../../test/chromium';
import { hasRealData } from '../../../test/real-data';
import { createDriver, type Driver } from '../../acceptance/driver';
import { browserDevice } from './browser-device';
import { builtDir } from './built-dir';

interface Fixtures {
  /** The invented sample unless a test says `{ origin: 'recordings' }` or gives its own `rows`. */
  backendOptions: Partial<BackendOptions>;
  /** The real proxy, new for each test, serving the built web app. */
  backend: Backend;
  app: Driver;
}

export const test = base.extend<Fixtures>({
  backendOptions: [{}, { option: true }],

  async backend({ backendOptions: { origin = 'sample', ...options } }, provide) {
    base.skip(origin === 'recordings' && !hasRealData, 'DATA_DIR holds no real data');
    const geoDir = builtDir(origin === 'sample' ? 'sample/geo' : 'real-geo');
    const backend = await startBackend({ origin, geoDir, webDir: builtDir('web'), ...options });
    await provide(backend);
    await backend.close();
  },

  baseURL: ({ backend }, provide) => provide(backend.url),

  async context({ context }, provide) {
    const uncaught: string[] = [];
    context.on('weberror', (error) => uncaught.push(String(error.error().stack)));
    await serveBlankTiles(context);
    await provide(context);
    expect(uncaught).toEqual([]);
  },

  app: ({ page }, provide) => provide(createDriver(browserDevice(page))),
});

export { expect };
