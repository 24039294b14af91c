import { openConnection, openTestStore } from '@test/sqlite';

import { getHeader } from '../documents/read';
import { getOverview } from './home';
import { getProjectWithClient } from './projects';
import { startEstimate } from './start-estimate';

const START = {
  clientId: null,
  clientName: 'Ann Lee',
  phone: '',
  email: '',
  projectId: null,
  projectName: '',
  siteAddress: '12 Mill Lane\nLeeds',
};
let connection, store;

beforeEach(async () => {
  connection = openConnection();
  store = await openTestStore({ connection });
});

const counts = async () => (await store.read(getOverview)).counts;

test('only what is missing is created', async () => {
  const { projectId, title } = await store.read(getHeader, await store.write(startEstimate, START));
  const { client } = await store.read(getProjectWithClient, projectId);
  expect([title, client.address]).toEqual(['12 Mill Lane', START.siteAddress]);

  await store.write(startEstimate, { ...START, clientId: client.id, projectId });
  expect(await counts()).toMatchObject({ clients: 1, projects: 1 });
  await store.write(startEstimate, { ...START, clientId: client.id });
  expect(await counts()).toMatchObject({ clients: 1, projects: 2 });
});

test('when the estimate cannot be made, neither are its client and project', async () => {
  await connection.exec(
    "CREATE TRIGGER refuse BEFORE INSERT ON documents BEGIN SELECT raise(ABORT, 'no'); END",
  );
  await expect(store.write(startEstimate, START)).rejects.toThrow('unexpected');
  expect(await counts()).toMatchObject({ clients: 0, projects: 0 });
});
