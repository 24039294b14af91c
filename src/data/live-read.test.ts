import { addProject, openTestStore } from '@test/sqlite';

import { listClients } from '@/store/directory/clients';
import { updateSettings } from '@/store/directory/settings';

import { keepUnchanged } from './keep-unchanged';
import { LiveRead } from './live-read';

let store, live, screen, searched;

beforeEach(async () => {
  store = await openTestStore();
  await addProject(store);
  searched = [];
  screen = {
    isFocused: () => true,
    addListener: (_, listener) => ((screen.onFocus = listener), () => undefined),
  };
  live = new LiveRead(store, screen);
  live.subscribe(() => undefined);
});

function search(query) {
  live.ask([query], (db) => {
    searched.push(query);
    return listClients(db, query, { offset: 0, limit: 30 });
  });
}

async function shown() {
  await store.read(async () => undefined);
  await new Promise((resolve) => setTimeout(resolve));
  return live.getAnswer().result;
}

test('a search that is typed over before its turn is never made', async () => {
  for (const query of ['x', 'cl', 'client', 'client']) search(query);
  expect(await shown()).toHaveLength(1);
  expect(searched).toEqual(['client']);
});

test('a read runs again after a commit to its tables, and only then', async () => {
  search('');
  const [first] = await shown();
  await store.write(updateSettings, { companyName: 'Berg Building' });
  await shown();
  expect(searched).toHaveLength(1);

  await addProject(store);
  expect(await shown()).toHaveLength(2);
  expect(await shown()).toContainEqual(first);
});

test('a covered screen waits, and catches up once', async () => {
  search('');
  await shown();
  screen.isFocused = () => false;
  await addProject(store);
  await addProject(store);
  expect(await shown()).toHaveLength(1);

  screen.isFocused = () => true;
  screen.onFocus();
  expect(await shown()).toHaveLength(3);
  expect(searched).toHaveLength(2);
});

test('what has not changed keeps its identity', () => {
  const last = { lines: [{ amount: 1n }, { amount: 2n }], note: null };
  expect(keepUnchanged(last, { lines: [{ amount: 1n }, { amount: 2n }], note: null })).toBe(last);
  const next = keepUnchanged(last, { lines: [{ amount: 1n }], other: undefined });
  expect(next).toStrictEqual({ lines: [{ amount: 1n }], other: undefined });
  expect(next.lines[0]).toBe(last.lines[0]);
});
