import { openTestStore } from '@test/sqlite';

import { changeStatus } from '../documents/status';
import { getFirstWaiting, searchEverything } from './home';
import { updateSettings } from './settings';
import { startEstimate } from './start-estimate';

let store;

beforeAll(async () => {
  store = await openTestStore({ now: () => new Date(2027, 0, 6).getTime() });
  const start = (clientName, phone, siteAddress) =>
    store.write(startEstimate, { clientName, phone, siteAddress, email: '', projectName: '' });
  await start('José Müller', '+44 (0)7700 900-123', '12 Mill Lane\nLeeds');
  await store.write(updateSettings, { numberPrefix: 'Ö' });
  await start('Ann Lee', '06 12 34 56 78', '');
  await start('Eva Schroeder', '089 123456', '7, Quay Road');
  await start('Udo Bauernhöfer', '+49 30 654321', '');
});

async function search(query) {
  const { clients, projects, documents } = await store.read(searchEverything, query);
  return [...clients, ...projects]
    .map(({ name }) => name)
    .concat(documents.map(({ number }) => number));
}

test.each([
  ['muller jose', ['José Müller', '12 Mill Lane']],
  ['leeds mill', ['José Müller', '12 Mill Lane']],
  ['07700900123', ['José Müller']],
  ['+447700900123', ['José Müller']],
  ['900 123', ['José Müller']],
  ['0612.345.678', ['Ann Lee']],
  ['+33 6 12 34 56 78', ['Ann Lee']],
  ['+49 89 123456', ['Eva Schroeder']],
  ['0049 (0)89 123456', ['Eva Schroeder']],
  ['030 654321', ['Udo Bauernhöfer']],
  ['12, Mill Lane', ['José Müller', '12 Mill Lane']],
  ['7 quay', ['Eva Schroeder', '7, Quay Road']],
  ['mueller', ['José Müller', '12 Mill Lane']],
  ['Schröder', ['Eva Schroeder', '7, Quay Road']],
  ['bauernhoefer', ['Udo Bauernhöfer', 'Udo Bauernhöfer']],
  ['...', []],
  ['e-2027-0001', ['E-2027-0001']],
  ['ö-2027-0002', ['Ö-2027-0002']],
  ['0002', ['Ö-2027-0002']],
  ["_%'", []],
])('searching for %s', async (query, found) => {
  expect(await search(query)).toEqual(found);
});

test('a pasted page of text is only a search that finds nothing', async () => {
  expect(await search('word '.repeat(2_000))).toEqual([]);
});

test('an estimate waits in a row of its own only when its job is not among the recent', async () => {
  const { documents } = await store.read(searchEverything, '2027');
  for (const { id } of documents) await store.write(changeStatus, id, 'sent');
  const [recent, ...others] = documents.map(({ projectId }) => projectId);

  const { ofRecent, estimates, hasMore } = await store.read(getFirstWaiting, '2027-01-06', [
    recent,
  ]);
  expect(ofRecent.map(({ projectId }) => projectId)).toEqual([recent]);
  expect(estimates.map(({ projectId }) => projectId).sort()).toEqual(others.sort());
  expect(hasMore).toBe(false);
});
