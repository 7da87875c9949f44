import { writeFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createCacheRig } from '../../../test/storage/cache-rig';
import {
  createBrowser,
  createPhone,
  DEVICES,
  failWrite,
  holdWrites,
  inAnotherTab,
  withWriteHook,
} from '../../../test/storage/devices';
import { NERIMA, period } from '../../../test/storage/invented-rows';
import { FLAT, launch, notesIn } from '../../../test/storage/user-data-rig';
import { Documents } from '../storage/documents';
import { applyChange } from './change';

const type = (app, note) => app.savedTransactions.save(FLAT.id, FLAT, note);
const soon = (read) => expect.poll(read, { timeout: 20_000 });

async function fillCache(storage) {
  const cache = createCacheRig(storage).openCache();
  await cache.load(NERIMA, period('2024Q1'));
  await cache.written();
  return cache;
}

test('any run of stars, notes and removals shows at once and is stored in order', async () => {
  const step = fc.record({ action: fc.constantFrom('star', 'remove', '', 'a', 'b'), waits: fc.boolean() });
  const property = fc.asyncProperty(fc.array(step), async (steps) => {
    const storage = createPhone();
    const app = await launch(storage);
    let expected = [];
    for (const { action, waits } of steps) {
      const note = action === 'star' ? undefined : action;
      const written = action === 'remove' ? app.savedTransactions.remove(FLAT.id) : type(app, note);
      expected = action === 'remove' ? [] : [note ?? expected[0] ?? ''];
      expect(notesIn(app)).toEqual(expected);
      if (waits) await written;
    }
    expect(notesIn(await launch(storage))).toEqual(expected);
  });
  await fc.assert(property, { numRuns: 15 });
});

describe.each(DEVICES)('on $device', ({ createDevice }) => {
  test('typing faster than the disk never shows an older note, and builds no backlog', async () => {
    const storage = withWriteHook(createDevice());
    const app = await launch(storage);
    const release = holdWrites(storage);
    const writes = vi.spyOn(storage, 'beforeWrite');
    type(app, 'n');
    await soon(() => writes.mock.calls).toHaveLength(1);
    const typed = ['ne', 'nea', 'near'].map((note) => type(app, note));
    const shown = new Set();
    app.savedTransactions.subscribe(() => shown.add(notesIn(app)[0]));
    release();
    await Promise.all(typed);
    expect([...shown]).toEqual(['near']);
    expect(writes).toHaveBeenCalledTimes(2);
  });

  test('a failed write rejects and is taken back, and the next one is stored', async () => {
    const storage = withWriteHook(createDevice());
    const app = await launch(storage);
    await type(app, 'kept');
    storage.beforeWrite = failWrite;
    await expect(type(app, 'refused')).rejects.toThrow('disk is full');
    expect(notesIn(app)).toEqual(['kept']);
    storage.beforeWrite = () => {};
    await type(app, 'later');
    expect(notesIn(await launch(storage))).toEqual(['later']);
  });

  test('a note takes the place of the cache on a full disk, but the map position does not', async () => {
    const storage = withWriteHook(createDevice());
    const [app, cache] = [await launch(storage), await fillCache(storage)];
    storage.beforeWrite = async () => (await cache.sizeInBytes()) > 0 && failWrite();
    await expect(app.settings.update({ lastCamera: { lat: 35, lng: 139, zoom: 9 } })).rejects.toThrow();
    await type(app, 'near station');
    expect(notesIn(await launch(storage))).toEqual(['near station']);
  });

  test('clearing the cache leaves notes alone', async () => {
    const storage = createDevice();
    await type(await launch(storage), 'near station');
    await (await fillCache(storage)).clear();
    expect(notesIn(await launch(storage))).toEqual(['near station']);
  });
});

test('a damaged cache leaves notes alone', async () => {
  const phone = createPhone();
  await fillCache(phone);
  const [cacheFile] = phone.files();
  await type(await launch(phone), 'near station');
  writeFileSync(cacheFile, 'junk'.repeat(5000));
  await fillCache(phone);
  expect(notesIn(await launch(phone))).toEqual(['near station']);
});

test('one damaged entry hides no other', async () => {
  const phone = createPhone();
  const app = await launch(phone);
  await Promise.all([type(app, 'kept'), app.savedTransactions.save('damaged', FLAT, 'lost')]);
  await app.close();
  const file = await phone.sqlite.openDatabaseAsync('user-data.transactions.1.db');
  await file.runAsync(`UPDATE documents SET json = '{"id":' WHERE id = 'damaged'`, []);
  await file.closeAsync();
  expect(notesIn(await launch(phone))).toEqual(['kept']);
});

test('a list that cannot be read says so, and takes no write that could replace a note', async () => {
  const phone = createPhone();
  await type(await launch(phone), 'precious');
  const read = vi.spyOn(Documents.prototype, 'all').mockRejectedValue(new Error('disk I/O error'));
  const app = await launch(phone);
  read.mockRestore();
  expect(app.savedTransactions.isUnreadable()).toBe(true);
  await expect(type(app, 'x')).rejects.toThrow('could not be read');
  expect(notesIn(await launch(phone))).toEqual(['precious']);
});

test('a note that the browser refused is stored at the next start', async () => {
  const browser = createBrowser();
  const full = withWriteHook(browser);
  const app = await launch(full);
  full.beforeWrite = failWrite;
  await expect(type(app, 'near station')).rejects.toThrow();
  expect(notesIn(await launch(browser))).toEqual(['near station']);
});

test('a change replayed from a journal yields to one stored meanwhile', () => {
  const stored = { note: 'near station', changedAt: 2 };
  const replayed = { initial: stored, patch: { note: 'near' }, changedAt: 1, isReplayed: true };
  expect(applyChange(stored, replayed)).toBe(stored);
});

describe('with two tabs', () => {
  async function launchTwo() {
    const browser = createBrowser();
    return { browser, tabs: [await launch(browser), await launch(inAnotherTab(browser))] };
  }

  test('each follows what the other saves and removes', async () => {
    const { tabs } = await launchTwo();
    await type(tabs[0], 'sunny');
    await soon(() => notesIn(tabs[1])).toEqual(['sunny']);
    await tabs[1].savedTransactions.remove(FLAT.id);
    await soon(() => notesIn(tabs[0])).toEqual([]);
  });

  test('different settings changed at once are both kept', async () => {
    const { tabs } = await launchTwo();
    await Promise.all([
      tabs[0].settings.update({ language: 'ja' }),
      tabs[1].settings.update({ areaUnit: 'tsubo' }),
    ]);
    for (const tab of tabs) await soon(tab.settings.get).toMatchObject({ language: 'ja', areaUnit: 'tsubo' });
  });

  test.each([[[undefined, 'sunny']], [['sunny', undefined]]])(
    'a star in one and a note in the other keep the note: %j',
    async (notes) => {
      const { browser, tabs } = await launchTwo();
      await Promise.all(tabs.map((tab, index) => type(tab, notes[index])));
      for (const tab of tabs) await soon(() => notesIn(tab)).toEqual(['sunny']);
      expect(notesIn(await launch(browser))).toEqual(['sunny']);
    },
  );
});

describe('a tab that closes while typing', () => {
  /** The last keystroke's write never reaches IndexedDB. */
  async function typeAndClose(browser) {
    const storage = withWriteHook(browser);
    const tab = await launch(storage);
    await type(tab, 'near st');
    onTestFinished(holdWrites(storage));
    type(tab, 'near station');
  }

  test('has its note stored at the next start', async () => {
    const browser = createBrowser();
    await typeAndClose(browser);
    expect(notesIn(await launch(browser))).toEqual(['near station']);
    await soon(() => browser.journal.length).toBe(0);
    expect(notesIn(await launch(browser))).toEqual(['near station']);
  });

  test('never undoes a later note, even if a crash brings its journal back', async () => {
    const browser = createBrowser();
    await typeAndClose(browser);
    const key = browser.journal.key(0);
    const left = browser.journal.getItem(key);
    await type(await launch(browser), 'far from station');
    browser.journal.setItem(key, left);
    expect(notesIn(await launch(browser))).toEqual(['far from station']);
  });
});

test('a full or damaged journal stops nothing', async () => {
  const browser = createBrowser();
  browser.journal.setItem('unstored/transactions/x', '[{"id":');
  browser.journal.setItem = () => {
    throw new Error('The quota has been exceeded.');
  };
  await type(await launch(browser), 'near station');
  expect(notesIn(await launch(browser))).toEqual(['near station']);
});
