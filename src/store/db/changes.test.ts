import { addProject, openTestStore } from '@test/sqlite';
import { eq, sql } from 'drizzle-orm';

import { listClients } from '../directory/clients';
import { getSettings, updateSettings } from '../directory/settings';
import { createDocument } from '../documents/create';
import { clients, projects, rooms } from '../schema';
import { upsertRows } from './bulk';

let store, projectId, commits;

beforeEach(async () => {
  store = await openTestStore();
  projectId = await addProject(store);
  commits = [];
  store.onCommit((_, changes) => commits.push(changes));
});

async function statementsOf(read, ...args) {
  const trace = [];
  await store.readTraced((db) => read(db, ...args), trace);
  return trace;
}

const room = (id, name = 'Hall') => ({
  ...{ id, projectId, name, system: 'metric', length: 1, width: 1, height: 1 },
  ...{ openings: [], createdAt: 0 },
});

test('a commit affects the reads of the tables that it changed, and no others', async () => {
  const ofSettings = await statementsOf(getSettings);
  const ofClients = await statementsOf(listClients, '', { offset: 0, limit: 30 });
  await store.write(updateSettings, { companyName: 'Berg Building' });
  expect([commits[0].affect(ofSettings), commits[0].affect(ofClients)]).toEqual([true, false]);
});

test('a delete names the rows that went with it', async () => {
  const id = await store.write(createDocument, { projectId, kind: 'estimate', title: 'Hall' });
  await store.write(({ db }) => db.run(sql`DELETE FROM projects`));
  expect(commits[1].hasRow('documents', id)).toBe(true);
  expect(commits[1].hasRow('documents', 'another')).toBe(false);
});

test('a write that matches no row, or fails, leaves no trace in a commit', async () => {
  const failing = store.write(async ({ db }) => {
    await db.update(clients).set({ name: 'Ann' });
    throw new Error('Halfway');
  });
  await expect(failing).rejects.toThrow();
  await store.write(({ db }) => db.delete(projects).where(eq(projects.id, 'none')));
  expect(commits.map((changes) => changes.affect(['SELECT * FROM clients, projects']))).toEqual([
    false,
  ]);
});

test('too many rows to name, or work on the whole database, may have changed any row', async () => {
  const many = Array.from({ length: 501 }, (_, index) => room(`room ${index}`));
  await store.write(({ db }) => upsertRows(db, rooms, many));
  await store.maintain(async () => undefined);
  expect(commits.map((changes) => changes.hasRow('rooms', 'any'))).toEqual([true, true]);
  expect(commits.map((changes) => changes.hasRow('projects', projectId))).toEqual([false, true]);
});

test('no control character is stored, one by one or in bulk, and nothing after it is lost', async () => {
  await store.write(async ({ db }) => {
    await db.insert(rooms).values(room('a', 'Hall\0 and\u0007\vstairs\nup'));
    await upsertRows(db, rooms, [room('b', 'Hall\0 and\u0007\vstairs\nup')]);
  });
  const stored = await store.read((db) => db.select({ name: rooms.name }).from(rooms));
  expect(stored).toEqual([{ name: 'Hall and stairs\nup' }, { name: 'Hall and stairs\nup' }]);
});
