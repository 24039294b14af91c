import { addProject, openTestStore } from '@test/sqlite';

import { BLANK_CLIENT } from '@/domain/directory/client';

import { copyToProject } from '../documents/copy-to-project';
import { createDocument, duplicateDocument } from '../documents/create';
import { getHeader } from '../documents/read';
import { changeStatus } from '../documents/status';
import { createClient, updateClient } from './clients';
import { searchEverything } from './home';
import { getProject, getProjectWithClient, updateProject } from './projects';
import { startEstimate } from './start-estimate';

let store, draft, project, client;

beforeEach(async () => {
  store = await openTestStore();
  const start = { clientName: 'Ann Lee', phone: '', email: '', projectName: '', siteAddress: '' };
  draft = await store.write(startEstimate, start);
  const { projectId } = await store.read(getHeader, draft);
  ({ project, client } = await store.read(getProjectWithClient, projectId));
});

async function add(title, ...statuses) {
  const id = await store.write(createDocument, { projectId: project.id, kind: 'estimate', title });
  for (const status of statuses) await store.write(changeStatus, id, status);
  return id;
}
const edit = async (fields) =>
  store.write(updateProject, project.id, {
    ...(await store.read(getProject, project.id)),
    ...fields,
  });
const titles = (...ids) =>
  Promise.all(ids.map(async (id) => (await store.read(getHeader, id)).title));

test('the automatic titles of drafts follow the project, and no others', async () => {
  const others = [await add('Extra work: Ann Lee'), await add('Option B')];
  const gone = [await add('Ann Lee', 'sent'), await add('Ann Lee', 'sent', 'accepted')];
  await edit({ name: 'Loft' });
  await edit({ name: 'Attic' });
  expect(await titles(draft, ...others)).toEqual(['Attic', 'Extra work: Attic', 'Option B']);
  expect(await titles(...gone)).toEqual(['Ann Lee', 'Ann Lee']);
  expect(await titles(await store.write(duplicateDocument, gone[0]))).toEqual(['Attic']);
});

test('a project that has its client’s name follows the client', async () => {
  await store.write(updateClient, client.id, { ...client, name: 'Ann Berg' });
  expect(await titles(draft)).toEqual(['Ann Berg']);
  expect((await store.read(searchEverything, 'lee')).isEmpty).toBe(true);
});

test('a project that has its street’s name follows the street', async () => {
  await edit({ name: '12 Mil Lane', siteAddress: '12 Mil Lane\nLeeds' });
  await edit({ siteAddress: '12 Mill Lane\nLeeds' });
  expect(await titles(draft)).toEqual(['12 Mill Lane']);
});

test('with another client, only accepted work keeps the name of the first', async () => {
  const ids = [draft, await add('Lee bathroom', 'sent'), await add('Ann Lee', 'sent', 'accepted')];
  await edit({ clientId: await store.write(createClient, { ...BLANK_CLIENT, name: 'Bo Ek' }) });
  expect(await titles(...ids)).toEqual(['Bo Ek', 'Bo Ek', 'Ann Lee']);
  expect(await titles(await add('Extra work: Ann Lee'))).toEqual(['Extra work: Bo Ek']);
});

test.each([
  ['Ann Lee', '8 Quay Road'],
  ['Hill House', '8 Quay Road'],
  ['Extra work: Hill House', '8 Quay Road'],
  ['Bathroom for Mrs LEE', '8 Quay Road'],
  ['Tiling at 12 Mill Lane', '8 Quay Road'],
  ['Standard shower room', 'Standard shower room'],
])('a sent “%s” is copied to another client as “%s”', async (title, expected) => {
  await edit({ name: 'Hill House', siteAddress: '12 Mill Lane' });
  const id = await add(title, 'sent');
  await edit({ name: 'Loft' });
  const target = await addProject(store, { name: '8 Quay Road' });
  expect(await titles(await store.write(copyToProject, id, target))).toEqual([expected]);
});
