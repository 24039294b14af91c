import { type Column, sql } from 'drizzle-orm';

/** A sample that is given another name has become the user's own record. */
export function staysSample(table: { isSample: Column; name: Column }, newName: string) {
  return sql<boolean>`${table.isSample} AND ${table.name} = ${newName}`;
}
