import PQueue from 'p-queue';

export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: (string | number)[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: (string | number)[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

/** The part of expo-sqlite that the app uses. */
export interface SqliteModule {
  openDatabaseAsync(name: string): Promise<SqliteConnection>;
  deleteDatabaseAsync(name: string): Promise<void>;
}

/** `auto_vacuum` gives the space of deleted rows back to the system. */
const SET_UP = `
  PRAGMA auto_vacuum = FULL;
  CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    deleted INTEGER NOT NULL,
    written_at REAL NOT NULL,
    json TEXT NOT NULL
  );`;

/**
 * The file of one collection, opened on demand. It keeps SQLite's default rollback journal, with
 * which, unlike WAL, a file on a full disk can still be read.
 */
export class SqliteFile {
  /** One task at a time: an expo-sqlite transaction takes in every statement sent while it is open. */
  private readonly queue = new PQueue({ concurrency: 1 });
  private connection?: SqliteConnection;
  private isSetUp = false;

  constructor(
    private readonly sqlite: SqliteModule,
    private readonly name: string,
  ) {}

  run<T>(task: (connection: SqliteConnection) => Promise<T>): Promise<T> {
    return this.queue.add(async () => {
      const connection = await this.connect();
      if (!this.isSetUp) {
        const tables = await connection.getAllAsync('SELECT name FROM sqlite_master', []);
        if (tables.length === 0) await connection.execAsync(SET_UP);
        this.isSetUp = true;
      }
      return task(connection);
    });
  }

  close(): Promise<void> {
    return this.queue.add(() => this.disconnect());
  }

  /** Needs no free space and no readable file, as SQL's `DELETE` would. */
  delete(): Promise<void> {
    return this.queue.add(async () => {
      // expo-sqlite refuses to delete a file that is missing, or one that is open.
      await this.connect();
      await this.disconnect();
      await this.sqlite.deleteDatabaseAsync(this.name);
    });
  }

  private async connect() {
    return (this.connection ??= await this.sqlite.openDatabaseAsync(this.name));
  }

  private async disconnect() {
    const { connection } = this;
    this.connection = undefined;
    this.isSetUp = false;
    await connection?.closeAsync();
  }
}
