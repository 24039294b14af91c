import { openConnection } from '@test/sqlite';

import { addLines, changeLine } from '@/domain/documents/edits';
import { calendarDateOf } from '@/domain/numbers/calendar-date';

import { createBusiness } from '../../../bench/app/business/business';
import { getBackupReminder, getBackupState } from '../backup/state';
import { listClients } from '../directory/clients';
import { getFirstWaiting, getOverview } from '../directory/home';
import { listProjects } from '../directory/project-summaries';
import { listCopies } from '../documents/history';
import { getDocument } from '../documents/read';
import { saveDocument } from '../documents/save';
import { listProjectDocuments } from '../documents/summaries';
import { getOrderReview } from '../ordering/review';
import { costPickedLines } from '../ordering/sources';
import { searchItems } from '../pricelists/search-items';

const PAGE = { offset: 0, limit: 30 };
const GROWING = 'clients|projects|documents|lines|items|item_grams|recipes|sent_copies|printables';

const connection = openConnection();
let store, estimate, firstChangeAt;

beforeAll(async () => {
  const business = await createBusiness(connection, {
    projects: 8,
    itemsInAList: 100,
    longestEstimate: 20,
  });
  store = business.store;
  firstChangeAt = (await store.read(getBackupState)).unexportedSince;
  estimate = await store.read(getDocument, business.estimates.everyday.id);
}, 60_000);

/** The steps of the work's query plans that go through all of a table that grows with the business. */
async function scansIn(work) {
  const query = jest.spyOn(connection, 'query');
  await work();
  const statements = [...query.mock.calls];
  query.mockRestore();
  expect(statements).not.toEqual([]);

  const steps = [];
  for (const [sql, params] of statements) {
    const plan = await connection.query(`EXPLAIN QUERY PLAN ${sql}`, params);
    steps.push(...plan.map((step) => step.at(-1)));
  }
  return steps.filter((step) => new RegExp(`^SCAN (${GROWING})\\b|AUTOMATIC`).test(step));
}

const save = (edit) => store.write(saveDocument, estimate, edit(estimate));

test.each([
  ['opening an estimate', () => store.read(getDocument, estimate.header.id)],
  ['listing its copies', () => store.read(listCopies, estimate.header.id)],
  ['opening a project', () => store.read(listProjectDocuments, estimate.header.projectId)],
  ['saving a quantity', () => save(changeLine(estimate.lines[1].id, { quantity: 7_000 }))],
  ['costing picked lines', () => store.read(costPickedLines, estimate.lines)],
  ['adding a line', () => save(addLines([{ ...estimate.lines[1], id: 'added' }]))],
  ['ordering materials', () => store.read(getOrderReview, estimate.header.id)],
  ['opening the picker', () => store.read(searchItems, { kind: 'service', query: '' }, PAGE)],
  ['searching items', () => store.read(searchItems, { kind: 'service', query: 'oak' }, PAGE)],
  ['the backup reminder', () => store.read(getBackupReminder, firstChangeAt)],
])('%s goes straight to its rows', async (_, work) => {
  expect(await scansIn(work)).toEqual([]);
});

test.each([
  ['clients', () => store.read(listClients, '', PAGE)],
  ['projects', () => store.read(listProjects, {}, PAGE)],
])('a page of %s walks an index that is already in order', async (table, work) => {
  expect(await scansIn(work)).toEqual([expect.stringMatching(`^SCAN ${table} USING INDEX`)]);
});

test('Home reads no table through: it counts and pages by indexes', async () => {
  const scans = await scansIn(async () => {
    await store.read(getOverview);
    await store.read(getFirstWaiting, calendarDateOf(Date.now()));
  });
  expect(scans.filter((step) => !/^SCAN \w+ USING .*INDEX/.test(step))).toEqual([]);
});
