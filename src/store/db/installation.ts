import type { Connection } from './connection';
import type { Environment } from './store';

/** A folder of the app's own. A file in it is written whole or not at all. */
export interface Folder {
  list(): Promise<string[]>;
  read(name: string): Promise<Uint8Array>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
}

/** One version of the app on one device: all that start-up, backups and job files need of either. */
export interface Installation extends Environment {
  migrations: readonly string[];
  openDatabase(): Promise<Connection>;
  /** The database's bytes without SQLite, which may be unable to read them. */
  readDatabaseFile(): Promise<Uint8Array>;
  deleteDatabaseFile(): Promise<void>;
  /** A database in memory, apart from the live one: empty, or made of these bytes. */
  openScratch(image?: Uint8Array): Promise<Connection>;
  sha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
  snapshots: Folder;
}
