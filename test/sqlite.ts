import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { backup, DatabaseSync } from '@photostructure/sqlite';

import { BLANK_CLIENT } from '@/domain/directory/client';
import { openStore } from '@/store/db/open-store';
import { createClient } from '@/store/directory/clients';
import { createProject } from '@/store/directory/projects';

const ALL_PAGES = { rate: 2 ** 30 };

/** A real SQLite database that starts as a phone's does, with foreign keys off. */
export function openConnection(path = ':memory:') {
  const database = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  return {
    exec: async (sql) => database.exec(sql),
    query: async (sql, params = []) => {
      const statement = database.prepare(sql);
      statement.setReturnArrays(true);
      return Array.from(statement.all(...params), (row) => [...row]);
    },
    serialize: async () => {
      const copy = join(tmpdir(), `estimates-${randomUUID()}`);
      try {
        await backup(database, copy, ALL_PAGES);
        return new Uint8Array(readFileSync(copy));
      } finally {
        rmSync(copy, { force: true });
      }
    },
    // This driver copies only to a path, so the destination must be a file.
    copyFrom: (source) => source.copyTo(path),
    copyTo: async (destination) => void (await backup(database, destination, ALL_PAGES)),
    close: async () => database.close(),
  };
}

export function openTestStore({ connection = openConnection(), now = Date.now } = {}) {
  return openStore(connection, { now, newId: randomUUID }, { language: 'en', currency: 'EUR' });
}

/** A project with a client of its own. */
export async function addProject(store, fields = {}) {
  const clientId = await store.write(createClient, { ...BLANK_CLIENT, name: 'Client A' });
  return store.write(createProject, {
    clientId,
    name: 'Bathroom refit',
    siteAddress: '',
    status: 'prospect',
    startDate: null,
    notes: '',
    ...fields,
  });
}
