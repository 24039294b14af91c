import { closeSync, ftruncateSync, openSync, writeSync } from 'node:fs';

import { dumpOf } from '@test/reliability/support/dump';
import { openConnection } from '@test/sqlite';

import { withConnection } from '@/store/db/connection';
import { databaseOn } from '@/store/db/store';

/** Keeps a file equal to the browser's database, so that checks can read what is really stored. */
export function mirrorAt(path) {
  closeSync(openSync(path, 'w'));
  const open = (use) => withConnection(Promise.resolve(openConnection(path)), use);
  let tables;
  let answers;

  return {
    async update({ size, chunks }) {
      if (chunks.length === 0) return;
      const file = openSync(path, 'r+');
      for (const [offset, base64] of chunks) writeSync(file, base64, offset, 'base64');
      ftruncateSync(file, size);
      closeSync(file);
      tables = await open((connection) => dumpOf(connection, ['item_grams']));
      answers = new Map();
    },

    /** Every row of every table, under SQL's own names. */
    tables: () => tables,

    /** Runs one of the store's reads on a record, once for each state of the database. */
    read(read, id) {
      const key = `${read.name} ${id}`;
      if (!answers.has(key))
        answers.set(
          key,
          open((connection) => read(databaseOn(connection), id)),
        );
      return answers.get(key);
    },
  };
}

export const findRow = (rows, id) => rows.find((row) => row.id === id);

export const linesOf = (tables, documentId) =>
  tables.lines
    .filter((line) => line.document_id === documentId)
    .sort((a, b) => (a.position < b.position ? -1 : 1));

/** Describes the first row that differs between two lists, or gives undefined. */
export function firstDifference(before, after, ignored = []) {
  for (const id of new Set([...before, ...after].map((row) => row.id))) {
    const [was, is] = [findRow(before, id), findRow(after, id)];
    if (!was || !is) return `${was ? 'lost' : 'gained'} ${JSON.stringify(was ?? is)}`;
    const column = Object.keys(was).find((key) => was[key] !== is[key] && !ignored.includes(key));
    if (column) return `${column} went from ${was[column]} to ${is[column]} in row ${id}`;
  }
}
