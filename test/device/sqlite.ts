// expo-sqlite's native module, on real SQLite files. Only its async half: the app uses no other.
import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { backup, DatabaseSync } from '@photostructure/sqlite';

import { device } from './state';

const DISK_FULL = 'Error code 13: database or disk is full';
const directory = path.join(tmpdir(), `estimates-device-${randomUUID()}`);
const scratchFile = () => path.join(directory, randomUUID());
const openDatabases = new Set<NativeDatabase>();

export const isDatabaseIdle = () => [...openDatabases].every(({ running }) => running === 0);

// A stopped process gets no answers, and neither does an app that a test has closed.
const silence = () => new Promise(() => {});

class NativeDatabase {
  running = 0;

  constructor(databasePath, options, image) {
    mkdirSync(directory, { recursive: true });
    this.file = databasePath === ':memory:' ? scratchFile() : databasePath;
    if (image) writeFileSync(this.file, image);
    this.sqlite = new DatabaseSync(this.file, { enableForeignKeyConstraints: false });
    if (!image) this.sqlite.exec('PRAGMA synchronous = OFF');
    this.onDisk = databasePath !== ':memory:';
    openDatabases.add(this);
  }

  async use(work) {
    if (this.stopped) return silence();
    const full = this.onDisk && device.diskFull;
    this.running++;
    try {
      // A full disk has no room for the journal, so every write fails, however small.
      if (full !== Boolean(this.full)) this.sqlite.exec(`PRAGMA query_only = ${full}`);
      this.full = full;
      return await work(this.sqlite);
    } catch (error) {
      if (full && error.message.includes('readonly database')) throw new Error(DISK_FULL);
      throw new Error(`Error code ${(error.errcode ?? 1) & 0xff}: ${error.message}`);
    } finally {
      this.running--;
    }
  }

  async initAsync() {}

  isInTransactionAsync() {
    return this.use((sqlite) => sqlite.isTransaction);
  }

  execAsync(source) {
    return this.use((sqlite) => sqlite.exec(source));
  }

  prepareAsync(statement, source) {
    return this.use((sqlite) => {
      statement.prepared = sqlite.prepare(source);
      statement.prepared.setReturnArrays(true);
      statement.columnNames = Array.from(statement.prepared.columns(), ({ name }) => name);
    });
  }

  serializeAsync() {
    return this.use(async (sqlite) => {
      const copy = scratchFile();
      await backup(sqlite, copy);
      return new Uint8Array(readFileSync(copy));
    });
  }

  closeAsync() {
    openDatabases.delete(this);
    return this.use((sqlite) => sqlite.close());
  }
}

const fromSqlite = (value) => (ArrayBuffer.isView(value) ? new Uint8Array(value) : value);

class NativeStatement {
  runAsync(database, primitives, blobs, positional) {
    const named = { ...primitives, ...blobs };
    return database.use((sqlite) => {
      const rows = this.prepared.all(...(positional ? Object.values(named) : [named]));
      this.rows = Array.from(rows, (row) => Array.from(row, fromSqlite));
      return {
        ...sqlite.prepare('SELECT changes() changes, last_insert_rowid() lastInsertRowId').get(),
        firstRowValues: this.rows.shift() ?? [],
      };
    });
  }

  async stepAsync() {
    return this.rows.shift() ?? null;
  }

  async getAllAsync() {
    return this.rows.splice(0);
  }

  async getColumnNamesAsync() {
    return this.columnNames;
  }

  async finalizeAsync() {}
}

/** Ends every connection as a killed process does: open transactions are lost. */
export function stopDatabases() {
  for (const database of openDatabases) {
    database.stopped = true;
    database.sqlite.close();
  }
  openDatabases.clear();
}

export function eraseDatabases() {
  stopDatabases();
  rmSync(directory, { recursive: true, force: true });
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: directory,
  ensureDatabasePathExistsAsync: async () => {},
  deleteDatabaseAsync: async (file) => rmSync(file),
  async backupDatabaseAsync(destination, destinationName, source) {
    if (destination.onDisk && device.diskFull) throw new Error(DISK_FULL);
    await source.use((sqlite) => backup(sqlite, destination.file));
  },
};
