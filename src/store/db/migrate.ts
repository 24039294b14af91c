import { type Connection, inTransaction, queryColumn } from './connection';
import { asStoreError, StoreError } from './errors';

export { default as MIGRATIONS } from '../migrations/bundle.json';

/** How many migrations the database has had. */
export async function schemaVersion(connection: Connection): Promise<number> {
  const [version] = await queryColumn(connection, 'PRAGMA user_version');
  return Number(version);
}

export async function hasBrokenReferences(connection: Connection): Promise<boolean> {
  return (await connection.query('SELECT 1 FROM pragma_foreign_key_check LIMIT 1')).length > 0;
}

/** Applies the migrations that the database has not had, all or none. */
export async function migrate(
  connection: Connection,
  migrations: readonly string[],
  beforeUpgrade?: () => Promise<void>,
) {
  const version = await schemaVersion(connection);
  if (version > migrations.length) throw new StoreError('newerVersion');
  if (version < migrations.length) {
    if (version > 0) await beforeUpgrade?.();
    // With foreign keys on, a migration that rebuilds a table would cascade-delete its children.
    await connection.exec('PRAGMA foreign_keys = OFF');
    await inTransaction(connection, async () => {
      for (const migration of migrations.slice(version)) await connection.exec(migration);
      if (await hasBrokenReferences(connection)) throw new Error('Broken references');
      await connection.exec(`PRAGMA user_version = ${migrations.length}`);
    }).catch((error: unknown) => {
      const failure = asStoreError(error);
      throw failure.code === 'unexpected' ? new StoreError('upgradeFailed', error) : failure;
    });
  }
  await connection.exec('PRAGMA foreign_keys = ON');
}
