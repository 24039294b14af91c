import { type Connection, inTransaction } from './connection';
import migrations from './migrations/bundle.json';

/** Applies the migrations past the database's `user_version`, all or none. */
export async function migrate(connection: Connection): Promise<void> {
  const [[version] = []] = await connection.query('PRAGMA user_version');
  const pending = migrations.slice(Number(version));
  if (pending.length > 0) {
    // With foreign keys on, a migration that rebuilds a table would cascade-delete its children.
    await connection.exec('PRAGMA foreign_keys = OFF');
    await inTransaction(connection, async () => {
      for (const migration of pending) await connection.exec(migration);
      const broken = await connection.query('PRAGMA foreign_key_check');
      if (broken.length > 0) throw new Error('A migration left broken references');
      await connection.exec(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  await connection.exec('PRAGMA foreign_keys = ON');
}
