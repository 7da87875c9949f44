import { closeSync, openSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import sqlite from 'node-sqlite3-wasm';
import type { SqliteModule } from '@/data/storage/sqlite-file';

/**
 * The part of expo-sqlite that the app uses, on real SQLite files in `directory`. It keeps that
 * module's ways: a transaction is a bare BEGIN and COMMIT on the shared connection, and deleting a
 * file that is open or missing fails. It uses no timers, so it works under fake ones.
 */
export function createWasmSqlite(directory: string): SqliteModule {
  const openFiles = new Map<object, string>();
  return {
    async openDatabaseAsync(name) {
      closeSync(openSync(join(directory, name), 'a'));
      const database = new sqlite.Database(join(directory, name));
      openFiles.set(database, name);
      // Tests lose no power, and need not wait for the disk.
      try {
        database.exec('PRAGMA synchronous = OFF');
      } catch {
        // A damaged file opens, and fails at its first statement.
      }
      return {
        execAsync: async (sql) => database.exec(sql),
        runAsync: async (sql, parameters) => database.run(sql, parameters),
        getAllAsync: async (sql, parameters) => database.all(sql, parameters) as never[],
        async withTransactionAsync(task) {
          database.exec('BEGIN');
          try {
            await task();
            database.exec('COMMIT');
          } finally {
            if (database.inTransaction) database.exec('ROLLBACK');
          }
        },
        async closeAsync() {
          database.close();
          openFiles.delete(database);
        },
      };
    },

    async deleteDatabaseAsync(name) {
      if ([...openFiles.values()].includes(name)) throw new Error(`${name} is open.`);
      rmSync(join(directory, name));
    },
  };
}
