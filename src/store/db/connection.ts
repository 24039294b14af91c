import { withoutControlCharacters } from '@/domain/text';

export type SqlValue = string | number | null | Uint8Array;

/** Every value passes through this on its way to SQLite, whether it was typed or came in a file. */
export function storable<Value>(value: Value): Value | string {
  return typeof value === 'string' ? withoutControlCharacters(value) : value;
}

/** One open SQLite database, from whichever driver the platform has. */
export interface Connection {
  /** Runs any number of statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement, and gives each row as an array of its columns. */
  query(sql: string, params?: readonly SqlValue[]): Promise<SqlValue[][]>;
  /** The whole database, as its file would hold it. */
  serialize(): Promise<Uint8Array>;
  /** Becomes a copy of another database, in one transaction. */
  copyFrom(source: this): Promise<void>;
  close(): Promise<void>;
}

/** `opening` is any SQL to start with, which travels with the BEGIN and so costs no trip of its own. */
export async function inTransaction<T>(
  connection: Connection,
  work: () => Promise<T>,
  opening = '',
): Promise<T> {
  try {
    await connection.exec(`BEGIN IMMEDIATE; ${opening}`);
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and saying so would hide the real cause.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** The first column of a statement's rows. */
export async function queryColumn(connection: Connection, sql: string): Promise<unknown[]> {
  return (await connection.query(sql)).map(([value]) => value);
}

/** Closes the connection once the work is over, however it ends. */
export async function withConnection<T>(
  opening: Promise<Connection>,
  work: (connection: Connection) => Promise<T>,
): Promise<T> {
  const connection = await opening;
  try {
    return await work(connection);
  } finally {
    await connection.close();
  }
}
