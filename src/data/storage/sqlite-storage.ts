import {
  categorizeBulkWriteRows,
  ensureRxStorageInstanceParamsAreCorrect,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  now,
  RXDB_VERSION,
  type EventBulk,
  type PreparedQuery,
  type RxDocumentData,
  type RxStorage,
  type RxStorageChangeEvent,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type StringKeys,
} from 'rxdb/plugins/core';
import { Subject } from 'rxjs';
import { SqliteFile, type SqliteConnection, type SqliteModule } from './sqlite-file';

function createInstance<T>(
  file: SqliteFile,
  { databaseName, collectionName, schema }: RxStorageInstanceCreationParams<T, unknown>,
): RxStorageInstance<T, unknown, unknown> {
  const primaryKey = getPrimaryFieldOfPrimaryKey(schema.primaryKey) as StringKeys<T>;
  const idOf = (document: RxDocumentData<T>) => document[primaryKey] as string;
  const changes = new Subject<EventBulk<RxStorageChangeEvent<T>, unknown>>();

  async function select(connection: SqliteConnection, where: string, ...parameters: string[]) {
    // One damaged row must not hide the others.
    const sql = `SELECT json FROM documents WHERE ${where} AND json_valid(json)`;
    const rows = await connection.getAllAsync<{ json: string }>(sql, parameters);
    return rows.map(({ json }) => JSON.parse(json) as RxDocumentData<T>);
  }

  const selectByIds = (connection: SqliteConnection, ids: string[]) =>
    select(connection, 'id IN (SELECT value FROM json_each(?))', JSON.stringify(ids));

  const put = (connection: SqliteConnection, documents: RxDocumentData<T>[]) =>
    connection.withTransactionAsync(async () => {
      for (const document of documents) {
        const row = [idOf(document), Number(document._deleted), document._meta.lwt, JSON.stringify(document)];
        await connection.runAsync('INSERT OR REPLACE INTO documents VALUES (?, ?, ?, ?)', row);
      }
    });

  async function query({ query }: PreparedQuery<T>) {
    const all = await file.run((connection) => select(connection, 'TRUE'));
    const matching = all.filter(getQueryMatcher(schema, query)).sort(getSortComparator(schema, query));
    return { documents: matching.slice(query.skip).slice(0, query.limit) };
  }

  const instance: RxStorageInstance<T, unknown, unknown> = {
    databaseName,
    collectionName,
    schema,
    internals: {},
    options: {},
    query,
    count: async (prepared) => ({ count: (await query(prepared)).documents.length, mode: 'fast' }),
    changeStream: () => changes.asObservable(),
    getAttachmentData: () => Promise.reject(new Error('This storage keeps no attachments.')),

    bulkWrite: (writes, context) =>
      file.run(async (connection) => {
        const ids = writes.map(({ document }) => idOf(document));
        const stored = new Map((await selectByIds(connection, ids)).map((found) => [idOf(found), found]));
        const { bulkInsertDocs, bulkUpdateDocs, newestRow, eventBulk, errors } = categorizeBulkWriteRows(
          instance,
          primaryKey,
          stored,
          writes,
          context,
        );
        if (newestRow) {
          const accepted = [...bulkInsertDocs, ...bulkUpdateDocs].map(({ document }) => document);
          await put(connection, accepted);
          const checkpoint = { id: idOf(newestRow.document), lwt: newestRow.document._meta.lwt };
          if (eventBulk.events.length > 0) changes.next({ ...eventBulk, checkpoint });
        }
        return { error: errors };
      }),

    async findDocumentsById(ids, withDeleted) {
      const found = await file.run((connection) => selectByIds(connection, ids));
      return found.filter((document) => withDeleted || !document._deleted);
    },

    async cleanup(minimumDeletedTime) {
      const sql = 'DELETE FROM documents WHERE deleted AND written_at < ?';
      await file.run((connection) => connection.runAsync(sql, [now() - minimumDeletedTime]));
      return true;
    },

    close: () => file.close().finally(() => changes.complete()),
    remove: () => file.delete().finally(() => changes.complete()),
  };
  return instance;
}

/** An RxStorage with a file for each collection. Queries scan: the app reads by id, or everything. */
export function createSqliteStorage(sqlite: SqliteModule): RxStorage<unknown, unknown> {
  const files: Record<string, SqliteFile> = {};
  return {
    name: 'expo-sqlite',
    rxdbVersion: RXDB_VERSION,
    async createStorageInstance(params) {
      ensureRxStorageInstanceParamsAreCorrect(params);
      const name = `${params.databaseName}.${params.collectionName}.${params.schema.version}.db`;
      return createInstance((files[name] ??= new SqliteFile(sqlite, name)), params);
    },
  };
}
