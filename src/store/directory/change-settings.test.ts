import { addProject, openTestStore } from '@test/sqlite';

import { changeHeader } from '@/domain/documents/edits';
import { newLine } from '@/domain/documents/line';
import { priceDocument } from '@/domain/pricing/pricing';
import { buildPrintable } from '@/export/printable/build';
import { createLocale } from '@/i18n/locale';

import { undoDeletion } from '../deleted/bring-back';
import { listDeletions } from '../deleted/deletions';
import { getDocumentContext } from '../documents/context';
import { createDocument, duplicateDocument } from '../documents/create';
import { deleteDocument } from '../documents/delete';
import { getDocument, getHeader } from '../documents/read';
import { saveDocument } from '../documents/save';
import { changeStatus, recordSending } from '../documents/status';
import { changeSettings, listDraftsBehind } from './change-settings';

const FIRST = { vatRate: 10_000, depositRate: 30_000, terms: 'Net 14' };
const LATER = { vatRate: 21_000, depositRate: 50_000, terms: 'Net 30' };
const OWN = { vatRate: 5_500, depositRate: 5_000, terms: 'Cash' };
const BLANK = { vatRate: 0, depositRate: 0, terms: '' };
const QUEBEC = [
  { name: 'GST', rate: 5_000 },
  { name: 'QST', rate: 9_975 },
];

let store, projectId;

beforeEach(async () => {
  store = await openTestStore({ now: () => new Date(2027, 2, 1, 9).getTime() });
  projectId = await addProject(store);
});

const headerOf = (id) => store.read(getHeader, id);
const behind = async (changes) => (await store.read(listDraftsBehind, changes)).map(({ id }) => id);

async function draft(typed = {}, { unitPrice = 1_000_000, ...fields } = {}) {
  const start = { projectId, kind: 'estimate', title: 'Job', ...fields };
  const line = newLine(store.environment.newId(), { description: 'Work', unitPrice });
  const saved = await store.read(getDocument, await store.write(createDocument, start, [line]));
  await store.write(saveDocument, saved, changeHeader(typed)(saved));
  return saved.header.id;
}

async function send(id) {
  const [document, context] = [
    await store.read(getDocument, id),
    await store.read(getDocumentContext, id),
  ];
  await store.write(recordSending, id, buildPrintable(document, context, createLocale('en')));
  return id;
}

async function pricingOf(id) {
  const { header, lines } = await store.read(getDocument, id);
  return priceDocument(lines, header);
}

test('tax, deposit and terms that are first set reach every draft that has none of its own', async () => {
  const [one, other, own] = [await draft(), await draft(), await draft(OWN)];
  const [zeroRated, sent] = [await draft({ hasOwnRate: true }), await send(await draft())];
  expect(await behind(FIRST)).toEqual([]);
  await store.write(changeSettings, FIRST);

  expect([await headerOf(one), await headerOf(other)]).toMatchObject([FIRST, FIRST]);
  expect((await pricingOf(one)).total).toBe(110_00n);
  expect(await headerOf(own)).toMatchObject(OWN);
  expect(await headerOf(zeroRated)).toMatchObject({ ...FIRST, vatRate: 0 });
  expect(await headerOf(sent)).toMatchObject(BLANK);
});

test('a draft that the client has seen changes only if the user agrees', async () => {
  const id = await send(await draft());
  await store.write(changeStatus, id, 'draft');
  expect(await behind(FIRST)).toEqual([id]);
  await store.write(changeSettings, FIRST);
  expect(await headerOf(id)).toMatchObject(BLANK);
  await store.write(changeSettings, LATER, true);
  expect(await headerOf(id)).toMatchObject(LATER);
});

test('a later change is offered, also to a draft that was left out of the last one', async () => {
  await store.write(changeSettings, FIRST);
  const [plain, own, ownTerms] = [await draft(), await draft(OWN), await draft({ terms: 'Cash' })];
  const cancelled = await addProject(store, { status: 'cancelled' });
  const dropped = await draft({}, { projectId: cancelled });
  await store.write(changeSettings, { vatRate: 19_000 });
  expect(await headerOf(plain)).toMatchObject(FIRST);

  expect((await behind(LATER)).sort()).toEqual([plain, ownTerms].sort());
  await store.write(changeSettings, { ...LATER, validDays: 10 }, true);
  expect(await headerOf(plain)).toMatchObject({ ...LATER, validUntil: '2027-03-11' });
  expect(await headerOf(ownTerms)).toMatchObject({ ...LATER, terms: 'Cash' });
  expect(await headerOf(own)).toMatchObject(OWN);
  expect(await headerOf(dropped)).toMatchObject(FIRST);
  expect(await behind({ companyName: 'Berg Building', markup: 10_000 })).toEqual([]);
});

test('a rate that was typed and then put back follows Settings again', async () => {
  await store.write(changeSettings, FIRST);
  const id = await draft({ hasOwnRate: true });
  expect(await behind({ vatRate: 21_000 })).toEqual([id]);
});

test('a new currency is offered to estimates and lists, and converts nothing', async () => {
  const estimate = await draft({ discountAmount: 12_50n }, { unitPrice: 11_400_000 });
  const list = await store.write(createDocument, { projectId, kind: 'material', title: 'Tiles' });
  const abroad = await draft({}, { currency: 'CHF' });
  await store.write(changeSettings, { vatRate: 10_000 });
  expect((await behind({ currency: 'JPY' })).sort()).toEqual([estimate, list].sort());

  await store.write(changeSettings, { currency: 'JPY' }, true);
  expect(await pricingOf(estimate)).toMatchObject({ net: 1_127n, vat: 113n, total: 1_240n });
  expect(await headerOf(list)).toMatchObject({ currency: 'JPY', decimals: 0 });
  expect(await headerOf(abroad)).toMatchObject({ currency: 'CHF', decimals: 2 });
});

test('a tax in parts reaches a draft whole, and leaves it whole', async () => {
  const id = await draft({}, { unitPrice: 869_700 });
  await store.write(changeSettings, { vatRate: 14_975, taxParts: QUEBEC });
  expect(await pricingOf(id)).toMatchObject({
    rates: [{ taxes: [{ amount: 4_35n }, { amount: 8_68n }] }],
    total: 100_00n,
  });
  await store.write(changeSettings, { taxParts: [] }, true);
  expect((await pricingOf(id)).total).toBe(99_99n);
});

describe('a copy', () => {
  const copyOf = async (...args) => headerOf(await store.write(duplicateDocument, ...args));

  test("starts from today's settings, and keeps what was typed only in the same project", async () => {
    await store.write(changeSettings, FIRST);
    const [plain, own] = [await send(await draft()), await send(await draft(OWN))];
    await store.write(changeSettings, LATER);
    expect(await copyOf(plain)).toMatchObject(LATER);
    expect(await copyOf(own)).toMatchObject({ ...OWN, hasOwnRate: true });
    expect(await copyOf(own, await addProject(store))).toMatchObject({
      ...LATER,
      hasOwnRate: false,
    });

    await store.write(changeSettings, { chargesTax: false, noTaxNote: 'Exempt' });
    expect(await copyOf(own)).toMatchObject({ chargesTax: false, noTaxNote: 'Exempt' });
  });

  test("keeps the original's rate while Settings has none", async () => {
    const copy = await copyOf(await draft(OWN), await addProject(store));
    expect(copy).toMatchObject({ ...BLANK, vatRate: OWN.vatRate });
  });

  test('is in the currency that was chosen for it', async () => {
    const id = await draft({ discountAmount: 12_50n });
    await store.write(changeSettings, { currency: 'KWD' });
    expect(await copyOf(id)).toMatchObject({ currency: 'EUR', discountAmount: 12_50n });
    expect(await copyOf(id, undefined, 'KWD')).toMatchObject({
      currency: 'KWD',
      decimals: 3,
      discountAmount: 12_500n,
    });
  });
});

test('a draft that was deleted when the deposit and terms were first set takes them on its return', async () => {
  const [missed, own] = [await draft(), await draft({ hasOwnDeposit: true })];
  for (const id of [missed, own]) await store.write(deleteDocument, id);
  await store.write(changeSettings, FIRST);
  for (const { id } of await store.read(listDeletions)) await store.write(undoDeletion, id);
  expect(await headerOf(missed)).toMatchObject({ depositRate: 30_000, terms: 'Net 14' });
  expect(await headerOf(own)).toMatchObject({ depositRate: 0, terms: 'Net 14' });
});
