import { anyLines, anyTerms } from '@test/any-document';
import { addProject, openConnection, openTestStore } from '@test/sqlite';
import fc from 'fast-check';

import { newLine } from '@/domain/documents/line';
import { priceDocument } from '@/domain/pricing/pricing';

import { createDocument } from '../documents/create';
import { changeStatus } from '../documents/status';
import { listProjectDocuments, listWaitingEstimates } from '../documents/summaries';
import { listProjects } from './project-summaries';
import { getProject, updateProject } from './projects';

const PAGE = { offset: 0, limit: 30 };
let store, projectId, clock, statements;

beforeEach(async () => {
  clock = new Date(2027, 2, 10).getTime();
  statements = [];
  const connection = openConnection();
  const query = (sql, params) => (statements.push(sql), connection.query(sql, params));
  store = await openTestStore({ connection: { ...connection, query }, now: () => clock });
  projectId = await addProject(store);
});

async function addDocument(euros, fields = {}, statuses = []) {
  const line = newLine(store.environment.newId(), { unitPrice: euros * 10_000 });
  const header = { projectId, kind: 'estimate', title: 'Job', ...fields };
  const id = await store.write(createDocument, header, [line]);
  for (const status of statuses) await store.write(changeStatus, id, status);
  return id;
}
const ACCEPTED = ['sent', 'accepted'];
async function figures() {
  const [{ accepted, latest }] = await store.read(listProjects, {}, PAGE);
  return [accepted.map(({ total }) => total), latest?.total];
}
const waitingTotals = async () =>
  (await store.read(listWaitingEstimates, '2027-03-10', PAGE)).map(({ total }) => total);

test('a project shows its latest estimate, and accepted work before it', async () => {
  expect(await figures()).toEqual([[], undefined]);
  const parentId = await addDocument(100);
  const duplicate = await addDocument(110);
  expect(await figures()).toEqual([[], 11_000n]);

  for (const status of ACCEPTED) await store.write(changeStatus, parentId, status);
  await addDocument(20, { kind: 'extra', parentId }, ACCEPTED);
  await addDocument(3, { kind: 'extra', parentId }, ['sent']);
  await addDocument(7, { parentId, kind: 'material' });
  expect(await figures()).toEqual([[12_000n], 11_000n]);

  for (const status of ['sent', 'rejected']) await store.write(changeStatus, duplicate, status);
  expect(await figures()).toEqual([[12_000n], undefined]);
  await addDocument(900, {}, ACCEPTED);
  await addDocument(5, { currency: 'CHF' }, ACCEPTED);
  expect(await figures()).toEqual([[500n, 102_000n], undefined]);
});

test('accepting one estimate answers the others that were out, but no later one', async () => {
  await addDocument(110, {}, ['sent']);
  const parentId = await addDocument(100, {}, ACCEPTED);
  expect(await waitingTotals()).toEqual([]);
  clock += 1;
  await addDocument(3, { kind: 'extra', parentId, validUntil: '2027-03-11' }, ['sent']);
  await addDocument(900, {}, ['sent']);
  expect(await waitingTotals()).toEqual([300n, 90_000n]);

  const project = await store.read(getProject, projectId);
  await store.write(updateProject, projectId, { ...project, status: 'completed' });
  expect(await waitingTotals()).toEqual([300n]);
  await store.write(updateProject, projectId, { ...project, status: 'cancelled' });
  expect(await waitingTotals()).toEqual([]);
});

test('a row has the total that the editor has', async () => {
  await fc.assert(
    fc.asyncProperty(anyLines(), anyTerms, async (anonymous, terms) => {
      const lines = anonymous.map((line) => newLine(store.environment.newId(), line));
      const id = await addProject(store);
      await store.write(
        createDocument,
        { ...terms, projectId: id, kind: 'estimate', title: '' },
        lines,
      );
      const [{ total }] = await store.read(listProjectDocuments, id);
      expect(total).toBe(priceDocument(lines, terms).total);
    }),
    { seed: 2027, numRuns: 50 },
  );
});

test('projects are filtered and paged, newest edit first, in two queries', async () => {
  for (const [name, status] of [
    ['Tejado Núñez', 'active'],
    ['Garage', 'active'],
    ['Loft', 'completed'],
  ]) {
    clock += 1;
    await addDocument(1, { projectId: await addProject(store, { name, status }) });
  }
  clock += 1;
  await addDocument(1);
  const names = async (filter, page = PAGE) =>
    (await store.read(listProjects, filter, page)).map(({ name }) => name);

  statements.length = 0;
  expect(await names({})).toEqual(['Bathroom refit', 'Loft', 'Garage', 'Tejado Núñez']);
  expect(statements).toHaveLength(2);
  expect(await names({}, { offset: 1, limit: 2 })).toEqual(['Loft', 'Garage']);
  expect(await names({ status: 'active' })).toEqual(['Garage', 'Tejado Núñez']);
  expect(await names({ query: 'NUNEZ client' })).toEqual(['Tejado Núñez']);
  expect(await names({ query: '%' })).toEqual([]);
});

test('waiting estimates come by urgency, and the long expired drop out', async () => {
  const limits = ['2027-01-05', '2027-04-01', '2027-03-09', null, '2027-03-10'];
  for (const validUntil of limits) await addDocument(1, { validUntil }, ['sent']);
  await addDocument(1);
  await addDocument(1, {}, ['sent', 'rejected']);
  await addDocument(1, { kind: 'material' }, ['sent']);

  const waiting = await store.read(listWaitingEstimates, '2027-03-10', PAGE);
  expect(waiting.map(({ validUntil }) => validUntil)).toEqual([
    '2027-03-10',
    '2027-04-01',
    null,
    '2027-03-09',
  ]);
});
