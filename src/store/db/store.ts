import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Instant } from '@/domain/numbers/calendar-date';

import { Changes, FORGET_CHANGES, notedChanges, startNotingChanges } from './changes';
import { type Connection, inTransaction, type SqlValue, storable } from './connection';
import { asStoreError } from './errors';

export type Database = SqliteRemoteDatabase;

export interface Environment {
  now: () => Instant;
  newId: () => string;
}

/** What a write works with. Everything in one transaction happens at the same instant. */
export interface Transaction {
  db: Database;
  now: Instant;
  newId: () => string;
}

export type Read<Args extends unknown[], Result> = (db: Database, ...args: Args) => Promise<Result>;
export type Write<Args extends unknown[], Result> = (
  tx: Transaction,
  ...args: Args
) => Promise<Result>;

/** Told which write was committed, so that its author can tell its own from others. */
type CommitListener = (write: unknown, changes: Changes) => void;

/**
 * The one gate to the database. There is a single connection, so a statement that skipped the queue
 * would join someone else's transaction and be lost with it.
 */
export class Store {
  private readonly db: Database;
  private readonly listeners = new Set<CommitListener>();
  private queue: Promise<unknown> = Promise.resolve();
  private isNotingChanges = false;
  /** Where the job that is running wants its statements listed. */
  private trace: string[] | undefined;

  constructor(
    private readonly connection: Connection,
    readonly environment: Environment,
    /** Ends every write, in its transaction, to bring up to date what follows from other records. */
    private readonly follow: Write<[], void>,
  ) {
    this.db = databaseOn(connection, (statement) => this.trace?.push(statement));
  }

  read<Args extends unknown[], Result>(read: Read<Args, Result>, ...args: Args): Promise<Result> {
    return this.enqueue(() => read(this.db, ...args));
  }

  /** Adds each statement that the read makes to `trace`, for `Changes` to be asked about. */
  readTraced<Result>(read: Read<[], Result>, trace: string[]): Promise<Result> {
    return this.enqueue(() => {
      this.trace = trace;
      return read(this.db).finally(() => (this.trace = undefined));
    });
  }

  /** Runs a write whole or not at all. */
  write<Args extends unknown[], Result>(
    write: Write<Args, Result>,
    ...args: Args
  ): Promise<Result> {
    const { connection, db, environment } = this;
    return this.commit(write, async () => {
      // Left until the first write, so that a launch does not wait for it.
      if (!this.isNotingChanges) await startNotingChanges(connection);
      this.isNotingChanges = true;
      const tx = { db, now: environment.now(), newId: environment.newId };
      return inTransaction(
        connection,
        async () => {
          const result = await write(tx, ...args);
          await this.follow(tx);
          return [result, await notedChanges(connection)];
        },
        `${FORGET_CHANGES}; ${noteChangeSql(tx.now)}`,
      );
    });
  }

  /** Lends the connection itself to a job that reads the database as a whole. */
  borrow<Result>(job: (connection: Connection) => Promise<Result>): Promise<Result> {
    return this.enqueue(() => job(this.connection));
  }

  /** As `borrow`, for a job that changes the database and sees to its own transaction. */
  maintain<Result>(job: (connection: Connection) => Promise<Result>): Promise<Result> {
    return this.commit(job, async () => [await job(this.connection), Changes.EVERYTHING]);
  }

  /** Calls the listener after each commit, until the returned function is called. */
  onCommit(listener: CommitListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.enqueue(() => this.connection.close());
  }

  private commit<Result>(author: unknown, job: () => Promise<[Result, Changes]>) {
    return this.enqueue(async () => {
      const [result, changes] = await job();
      this.listeners.forEach((listener) => listener(author, changes));
      return result;
    });
  }

  private enqueue<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(job).catch((error: unknown) => {
      throw asStoreError(error);
    });
    this.queue = result.catch(() => undefined);
    return result;
  }
}

/** Tells when a backup is due. It is plain SQL so that it can travel with each write's BEGIN. */
export function noteChangeSql(now: Instant): string {
  return `
    INSERT INTO backup_state (id, changed_at, unexported_since) VALUES (1, ${now}, ${now})
    ON CONFLICT (id) DO UPDATE
    SET changed_at = ${now}, unexported_since = coalesce(unexported_since, ${now})`;
}

export function databaseOn(connection: Connection, onStatement?: (sql: string) => void): Database {
  return drizzle(
    async (sql, params: SqlValue[], method) => {
      onStatement?.(sql);
      const rows = await connection.query(sql, params.map(storable));
      // Drizzle wants undefined when `get` finds nothing, though its type does not allow it.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
}
