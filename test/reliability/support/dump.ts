import { withConnection } from '@/store/db/connection';

/** Each table with its columns, as the arguments of `json_object`. */
const TABLES = `
  SELECT own.name, group_concat(format('%Q, "%w"', field.name, field.name) ORDER BY cid)
  FROM sqlite_schema own, pragma_table_info(own.name) field
  WHERE own.type = 'table' AND own.name NOT GLOB 'sqlite_*'
  GROUP BY own.name ORDER BY own.name`;

/** Every row of every table, whatever the schema, apart from the record of backups itself. */
export async function dumpOf(connection, leftOut = []) {
  const tables = (await connection.query(TABLES)).filter(
    ([table]) => !['backup_state', ...leftOut].includes(table),
  );
  if (tables.length === 0) return {};
  const selects = tables.map(
    ([table, pairs]) =>
      `(SELECT json_group_array(json_object(${pairs}) ORDER BY id) FROM "${table}")`,
  );
  const [rows] = await connection.query(`SELECT ${selects}`);
  return Object.fromEntries(tables.map(([table], index) => [table, JSON.parse(rows[index])]));
}

export const dump = ({ store }) => store.borrow(dumpOf);

/** Without the bulkiest tables, for what looks at the business after every step. */
export const survey = ({ store }) =>
  store.borrow((live) => dumpOf(live, ['item_grams', 'sent_copies', 'printables', 'logos']));

export const dumpFile = (device) => withConnection(device.openDatabase(), dumpOf);

/** The same as `toEqual` for plain data, which takes too long to run thousands of times. */
export function expectSame(actual, expected) {
  if (JSON.stringify(actual) !== JSON.stringify(expected)) expect(actual).toEqual(expected);
}

export function report(count, faults) {
  process.stdout.write(`  survived ${String(count).padStart(5)} ${faults}\n`);
}

/** The columns in which no row has a value of its own. */
export async function unusedColumns(device) {
  const unused = [];
  for (const [table, rows] of Object.entries(await dump(device))) {
    const sql = `SELECT name, dflt_value FROM pragma_table_info('${table}')`;
    for (const [column, preset] of await device.store.borrow((live) => live.query(sql))) {
      const blanks = [null, '', 0, '[]', preset];
      // The one row of settings cannot have each switch both ways.
      const isSwitch = table === 'settings' && /true|false/.test(preset);
      if (!isSwitch && rows.every((row) => blanks.includes(row[column]))) {
        unused.push(`${table}.${column}`);
      }
    }
  }
  return unused;
}
