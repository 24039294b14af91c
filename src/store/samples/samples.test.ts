import { sign } from '@test/signing';
import { addProject, openConnection, openTestStore } from '@test/sqlite';

import { BLANK_ITEM } from '@/domain/catalogue/pricelist';
import { isBuiltInUnit } from '@/domain/catalogue/units';
import { removeLine } from '@/domain/documents/edits';
import { LANGUAGES } from '@/i18n/languages';
import { STRINGS } from '@/i18n/strings';

import { listDeletions } from '../deleted/deletions';
import { updateClient } from '../directory/clients';
import { getProjectWithClient, updateProject } from '../directory/projects';
import { getSettings } from '../directory/settings';
import { createDocument, duplicateDocument } from '../documents/create';
import { getDocument } from '../documents/read';
import { saveDocument } from '../documents/save';
import { addItem, updateItem } from '../pricelists/items';
import { knownUnits } from '../pricelists/known-units';
import { updatePricelist } from '../pricelists/lists';
import { getItem, listPricelists } from '../pricelists/read';
import { addSamples } from './add-samples';
import { removeSamples } from './remove-samples';

let connection, store;

beforeEach(async () => {
  connection = openConnection();
  store = await openTestStore({ connection });
});

const column = async (query) => (await connection.query(query)).flat();

async function loadSamples(language = 'en') {
  const { samples, measure } = STRINGS[language]();
  await store.write(addSamples, { ...samples, rows: measure.parts });
  const [id] = await column('SELECT id FROM projects');
  return store.read(getProjectWithClient, id);
}

async function everything() {
  const tables = await column(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'backup_state'",
  );
  return Promise.all(tables.map(async (name) => [name, await column(`SELECT * FROM ${name}`)]));
}

test.each(LANGUAGES)('samples in %s come and go without a trace', async (language) => {
  const before = await everything();
  await loadSamples(language);
  expect(new Set(await column('SELECT description FROM items')).size).toBeGreaterThanOrEqual(60);
  expect((await column('SELECT unit FROM items')).every(isBuiltInUnit)).toBe(true);
  expect((await store.read(getSettings)).nextEstimateNumber).toBe(1);

  expect(await store.write(removeSamples)).toEqual([]);
  expect(await everything()).toEqual(before);
});

test('a real project keeps the sample client', async () => {
  const { client } = await loadSamples();
  await addProject(store, { clientId: client.id, name: 'Real roof' });
  await store.write(removeSamples);
  expect(await column('SELECT name FROM projects')).toEqual(['Real roof']);
  expect(await column('SELECT name FROM clients WHERE NOT is_sample')).toContain('Sample client');
});

test('an own estimate in the sample project stays whole, a copy of the sample too', async () => {
  const { project } = await loadSamples();
  const copy = await store.read(getDocument, await store.write(duplicateDocument, project.id));
  await store.write(removeSamples);
  expect(await column('SELECT id FROM documents')).toEqual([copy.header.id]);
  expect(await store.read(getDocument, copy.header.id)).toEqual(copy);
});

test('extra work keeps the estimate that it adds to', async () => {
  const { id } = (await loadSamples()).project;
  await store.write(createDocument, { projectId: id, parentId: id, kind: 'extra', title: '' });
  await store.write(removeSamples);
  expect(await column('SELECT parent_id FROM documents ORDER BY 1')).toEqual([null, id]);
});

test('an own item stays in its list', async () => {
  await loadSamples();
  const [list] = await store.read(listPricelists);
  await store.write(addItem, list.id, { ...BLANK_ITEM, description: 'Call-out', unit: 'visit' });
  expect(await store.read(knownUnits)).toEqual(['visit']);
  await store.write(removeSamples);
  expect(await column('SELECT description FROM items')).toEqual(['Call-out']);
  expect(await store.read(listPricelists)).toMatchObject([{ itemCount: 1, isSample: false }]);
});

test('a sample that was given another name is the user’s', async () => {
  const { project, client } = await loadSamples();
  await store.write(updateClient, client.id, { ...client, name: 'Ann Lee' });
  await store.write(updateProject, project.id, { ...project, status: 'active' });
  await store.write(removeSamples);
  expect(await column('SELECT name FROM clients UNION SELECT name FROM projects')).toEqual([
    'Ann Lee',
  ]);
});

test('a signed estimate stays, with the sample client or with a real one', async () => {
  const { project } = await loadSamples();
  await sign(store, project.id);
  const signed = await store.read(getDocument, project.id);
  expect(await store.write(removeSamples)).toEqual(['Sample client', project.name]);
  expect(await store.read(getDocument, project.id)).toEqual(signed);
});

test('a sample project that was moved to a real client stays', async () => {
  const { project } = await loadSamples();
  const { client } = await store.read(getProjectWithClient, await addProject(store));
  await store.write(updateProject, project.id, { ...project, clientId: client.id });
  expect(await store.write(removeSamples)).toEqual([project.name]);
  expect(await column('SELECT id FROM documents')).toEqual([project.id]);
});

test('a renamed list stays whole, and of another the items that were repriced', async () => {
  await loadSamples();
  const [renamed, repriced] = await store.read(listPricelists);
  await store.write(updatePricelist, renamed.id, { name: 'My rates' });
  const [id] = await column(`SELECT id FROM items WHERE pricelist_id = '${repriced.id}'`);
  await store.write(updateItem, id, { ...(await store.read(getItem, id)), unitPrice: 12_300 });

  expect((await store.write(removeSamples)).sort()).toEqual(['My rates', repriced.name]);
  expect(await column('SELECT item_count FROM pricelists ORDER BY name')).toEqual([
    renamed.itemCount,
    1,
  ]);
});

test('an estimate that was only tried out can be brought back', async () => {
  let clock = 0;
  connection = openConnection();
  store = await openTestStore({ connection, now: () => ++clock });
  const { project } = await loadSamples();
  const saved = await store.read(getDocument, project.id);
  await store.write(saveDocument, saved, removeLine(saved.lines[1].id)(saved));
  expect(await store.write(removeSamples)).toEqual([]);
  expect(await store.read(listDeletions)).toMatchObject([{ kind: 'estimate', name: project.name }]);
  await loadSamples();
  expect(await column('SELECT number FROM documents')).toEqual(['SAMPLE/2']);
});
