import { addRxPlugin, createRxDatabase, fillWithDefaultSettings, now, randomToken } from 'rxdb/plugins/core';
import { RxDBMigrationSchemaPlugin } from 'rxdb/plugins/migration-schema';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createPhone, DEVICES } from './devices';

addRxPlugin(RxDBMigrationSchemaPlugin);

const SCHEMA = {
  version: 0,
  primaryKey: 'key',
  type: 'object',
  properties: { key: { type: 'string', maxLength: 40 }, size: { type: 'number' }, text: { type: 'string' } },
  required: ['key'],
};

const stored = (key, fields = {}) => ({
  key,
  _deleted: false,
  _attachments: {},
  _meta: { lwt: now() },
  _rev: `1-${randomToken()}`,
  ...fields,
});

async function openInstance(storage, databaseName = randomToken(), collectionName = 'things') {
  const instance = await storage.createStorageInstance({
    databaseName,
    collectionName,
    databaseInstanceToken: randomToken(),
    schema: fillWithDefaultSettings(SCHEMA),
    options: {},
    multiInstance: false,
    devMode: false,
  });
  const write = async (...writes) => (await instance.bulkWrite(writes, 'test')).error;
  return { instance, write };
}

async function openThings(storage, name, creator = { schema: SCHEMA }) {
  const database = await createRxDatabase({ name, storage, multiInstance: false });
  onTestFinished(() => database.close());
  return (await database.addCollections({ things: creator })).things;
}

const MEMORY = { device: "RxDB's memory", createDevice: () => ({ rxStorage: getRxStorageMemory() }) };

describe.each([MEMORY, ...DEVICES])('$device storage', ({ createDevice }) => {
  test('gives back any text as it was written', async () => {
    const { instance, write } = await openInstance(createDevice().rxStorage);
    const document = stored(`豊玉北 '"?`, { text: `𠮷野家 🏠 \0 \ud83c '); DROP TABLE documents; --` });
    expect(await write({ document })).toEqual([]);
    expect(await instance.findDocumentsById([document.key, 'missing'], false)).toEqual([document]);
  });

  test('refuses a write over another revision, and takes the rest of the batch', async () => {
    const { instance, write } = await openInstance(createDevice().rxStorage);
    const [first, other] = [stored('a'), stored('b')];
    await write({ document: first });
    const conflict = [{ status: 409, documentId: 'a', documentInDb: first }];
    expect(await write({ document: stored('a') }, { document: other })).toMatchObject(conflict);
    expect(await write({ document: stored('a'), previous: stored('a') })).toMatchObject(conflict);
    expect(await instance.findDocumentsById(['a', 'b'], false)).toEqual([first, other]);
  });

  test('lets only one of several simultaneous writes win', async () => {
    const { write } = await openInstance(createDevice().rxStorage);
    const errors = await Promise.all([1, 2, 3].map(() => write({ document: stored('a') })));
    expect(errors.flat()).toHaveLength(2);
  });

  test('reports each change, with its context and checkpoint', async () => {
    const { instance, write } = await openInstance(createDevice().rxStorage);
    const bulks = [];
    instance.changeStream().subscribe((bulk) => bulks.push(bulk));
    const states = [stored('a'), stored('a', { _rev: '2-x' }), stored('a', { _rev: '3-x', _deleted: true })];
    for (const [index, document] of states.entries()) await write({ document, previous: states[index - 1] });
    expect(bulks).toMatchObject(
      ['INSERT', 'UPDATE', 'DELETE'].map((operation, index) => ({
        context: 'test',
        checkpoint: { id: 'a', lwt: states[index]._meta.lwt },
        events: [{ operation, documentId: 'a' }],
      })),
    );
  });

  test('keeps a deleted document until a clean-up finds it old enough', async () => {
    const { instance, write } = await openInstance(createDevice().rxStorage);
    const _meta = { lwt: now() - 60_000 };
    const [kept, deleted] = [stored('a', { _meta }), stored('b', { _meta, _deleted: true })];
    await write({ document: kept }, { document: deleted });
    expect(await instance.findDocumentsById(['a', 'b'], false)).toEqual([kept]);
    await instance.cleanup(3_600_000);
    expect(await instance.findDocumentsById(['a', 'b'], true)).toEqual([kept, deleted]);
    await instance.cleanup(0);
    expect(await instance.findDocumentsById(['a', 'b'], true)).toEqual([kept]);
  });

  test('keeps a closed collection, and forgets a removed one', async () => {
    const [{ rxStorage }, name] = [createDevice(), randomToken()];
    for (const [ending, count] of Object.entries({ close: 1, remove: 0 })) {
      const { instance, write } = await openInstance(rxStorage, name, ending);
      expect(await write({ document: stored('a') })).toEqual([]);
      await instance[ending]();
      const reopened = await openInstance(rxStorage, name, ending);
      expect(await reopened.instance.findDocumentsById(['a'], true)).toHaveLength(count);
    }
  });

  test('selects, sorts, skips, limits and counts', async () => {
    const things = await openThings(createDevice().rxStorage, randomToken());
    await things.bulkInsert([3, 1, 6, 4, 2, 5].map((size) => ({ key: `k${size}`, size })));
    await things.bulkRemove(['k5']);
    const found = await things
      .find({ selector: { size: { $gt: 1 } }, sort: [{ size: 'desc' }], skip: 1, limit: 2 })
      .exec();
    expect(found.map(({ size }) => size)).toEqual([4, 3]);
    expect(await things.count().exec()).toBe(5);
  });

  test('carries documents through a schema migration', async () => {
    const [{ rxStorage }, name] = [createDevice(), randomToken()];
    const before = await openThings(rxStorage, name);
    await before.bulkInsert(Array.from({ length: 25 }, (_, size) => ({ key: `k${size}`, size })));
    await before.database.close();
    const after = await openThings(rxStorage, name, {
      schema: { ...SCHEMA, version: 1 },
      migrationStrategies: { 1: (thing) => ({ ...thing, text: 'migrated' }) },
    });
    expect(await after.find({ selector: { text: 'migrated' } }).exec()).toHaveLength(25);
  });
});

test('SQLite stores and reports nothing of a batch that fills the disk, and works on afterwards', async () => {
  const { rxStorage, sqlite } = createPhone();
  const opening = vi.spyOn(sqlite, 'openDatabaseAsync');
  const { instance, write } = await openInstance(rxStorage);
  await write({ document: stored('a') });
  await opening.mock.settledResults[0].value.execAsync('PRAGMA max_page_count = 8');
  const onChange = vi.fn();
  instance.changeStream().subscribe(onChange);

  const tooBig = stored('c', { text: 'x'.repeat(100_000) });
  await expect(write({ document: stored('b') }, { document: tooBig })).rejects.toThrow('disk is full');
  expect(onChange).not.toHaveBeenCalled();
  await write({ document: stored('d') });
  expect(await instance.findDocumentsById(['a', 'b', 'c', 'd'], true)).toMatchObject([
    { key: 'a' },
    { key: 'd' },
  ]);
});
