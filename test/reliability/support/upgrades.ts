import { MIGRATIONS } from '@/store/db/migrate';

const statements = MIGRATIONS.flatMap((migration) =>
  migration.replace(/^-- .*/gm, '').split('--> statement-breakpoint'),
).map((sql) => sql.trim());

/** What drizzle-kit writes for a changed default: a new table, the rows copied, the old one dropped. */
function rebuild(table, change) {
  const create = statements.find((sql) => sql.startsWith(`CREATE TABLE \`${table}\``));
  return [
    'PRAGMA foreign_keys=OFF;',
    change(create).replace(table, `__new_${table}`),
    ...statements
      .filter((sql) => sql.startsWith(`ALTER TABLE \`${table}\` ADD`))
      .map((sql) => sql.replace(table, `__new_${table}`)),
    `INSERT INTO __new_${table} SELECT * FROM ${table};`,
    `DROP TABLE ${table};`,
    `ALTER TABLE __new_${table} RENAME TO ${table};`,
    'PRAGMA foreign_keys=ON;',
    ...statements.filter((sql) => /^CREATE.* INDEX/.test(sql) && sql.includes(`ON \`${table}\``)),
  ].join('\n');
}

const changeDefault = (sql) => sql.replace("DEFAULT ''", "DEFAULT '-'");

/** Migrations that the app does not have, to upgrade with. */
export const REBUILD_PROJECTS = rebuild('projects', changeDefault);
export const REBUILD_ITEMS = rebuild('items', changeDefault);
