import { sign } from '@test/signing';
import { addProject, openTestStore } from '@test/sqlite';

import { BLANK_CLIENT } from '@/domain/directory/client';
import { newLine } from '@/domain/documents/line';

import { createClient, updateClient } from '../directory/clients';
import { setLogo } from '../directory/logo';
import { getProjectWithClient, updateProject } from '../directory/projects';
import { updateSettings } from '../directory/settings';
import { getAcceptedPrintable, getDocumentLogo } from './accepted';
import { createDocument } from './create';
import { getCopy } from './history';
import { changeStatus, recordSending } from './status';
import { findDocumentsByNumber } from './summaries';

const logo = (base64) => ({ format: 'png', width: 1, height: 1, base64 });
let store, id, project, client;

beforeEach(async () => {
  store = await openTestStore();
  const projectId = await addProject(store);
  ({ project, client } = await store.read(getProjectWithClient, projectId));
  const lines = [newLine('work', { description: 'Tiling', unitPrice: 400_000 })];
  id = await store.write(createDocument, { projectId, kind: 'estimate', title: 'Hall' }, lines);
});

test('nothing on a signed estimate follows its project, its client or the business', async () => {
  await store.write(setLogo, logo('first'));
  const signed = await sign(store, id);
  const other = { ...BLANK_CLIENT, name: 'Bo Ek', email: 'bo@example.com', language: 'de' };
  const clientId = await store.write(createClient, other);
  await store.write(updateProject, project.id, { ...project, name: 'Loft', clientId });
  await store.write(updateSettings, { companyName: 'New Name Ltd' });
  await store.write(setLogo, logo('second'));

  expect(await store.read(getAcceptedPrintable, id)).toEqual(signed);
  expect(await store.read(getDocumentLogo, id)).toEqual(logo('first'));
  expect(await store.read(findDocumentsByNumber, '0001', 9)).toMatchObject([
    { clientName: 'Client A' },
  ]);
  const { copyId } = await store.write(recordSending, id, signed);
  expect((await store.read(getCopy, copyId)).logo).toEqual(logo('first'));
});

test('one that was signed without a logo gets none, until it is reopened and signed again', async () => {
  await sign(store, id);
  await store.write(setLogo, logo('first'));
  await store.write(updateSettings, { companyName: 'New Name Ltd' });
  expect(await store.read(getDocumentLogo, id)).toBeNull();

  await store.write(changeStatus, id, 'draft');
  expect(await store.read(getAcceptedPrintable, id)).toBeNull();
  await sign(store, id);
  expect((await store.read(getAcceptedPrintable, id)).company.name).toBe('New Name Ltd');
  expect(await store.read(getDocumentLogo, id)).toEqual(logo('first'));
});

test('the signed copy is mailed to an address that was given after signing', async () => {
  await sign(store, id);
  await store.write(updateClient, client.id, { ...client, email: 'a@example.com' });
  expect((await store.read(getAcceptedPrintable, id)).mail.to).toBe('a@example.com');
});
