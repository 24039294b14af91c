import { addProject, openTestStore } from '@test/sqlite';

import { OpenDocument } from '@/data/document/open-document';
import { addLines, changeHeader } from '@/domain/documents/edits';
import { newLine } from '@/domain/documents/line';
import { creditLines, replaceCredits } from '@/domain/pricing/credits';

import { changeSettings } from '../directory/change-settings';
import { deleteProject } from '../directory/projects';
import { getSettings, updateSettings } from '../directory/settings';
import { createDocument, duplicateDocument } from './create';
import { createExtraWork } from './create-extra';
import { deleteDocument } from './delete';
import { getCreditBasis } from './extras';
import { getDocument, getHeader, getLines } from './read';
import { saveDocument } from './save';
import { changeStatus } from './status';

let store, projectId, estimateId;

async function moveTo(id, ...statuses) {
  for (const status of statuses) await store.write(changeStatus, id, status);
}

async function save(id, edit) {
  const saved = await store.read(getDocument, id);
  await store.write(saveDocument, saved, edit(saved));
}

async function creditsFor(extraId, lineId, quantity) {
  const basis = await store.read(getCreditBasis, estimateId, extraId);
  return creditLines(basis, new Map([[lineId, quantity]]), store.environment.newId);
}

const startExtra = (id = estimateId) => store.write(createExtraWork, id, 'Extra');

async function addExtra(id) {
  const extraId = await startExtra(id);
  await save(extraId, addLines([newLine(`${extraId}-note`, { kind: 'text', description: 'Why' })]));
  return extraId;
}
const chargesOf = async (id) => (await store.read(getLines, id)).slice(1);
const credit = async (id, lineId, quantity) =>
  save(id, replaceCredits(await creditsFor(id, lineId, quantity)));

beforeEach(async () => {
  store = await openTestStore();
  projectId = await addProject(store);
  const fields = {
    projectId,
    kind: 'estimate',
    title: 'Job',
    vatRate: 10_000,
    discountRate: 5_000,
  };
  const tiling = newLine('tiling', { quantity: 10_000, unitPrice: 400_000 });
  estimateId = await store.write(createDocument, fields, [tiling]);
  await moveTo(estimateId, 'sent', 'accepted');
});

test('extra work has the currency and tax of its estimate, and no discount', async () => {
  await store.write(updateSettings, { currency: 'CHF', chargesTax: false });
  const id = await addExtra();
  expect(await store.read(getHeader, id)).toMatchObject({
    parentId: estimateId,
    currency: 'EUR',
    chargesTax: true,
    vatRate: 10_000,
    discountRate: 0,
  });
  await expect(save(id, changeHeader({ discountRate: 1_000 }))).rejects.toThrow('invalidField');
  await expect(addExtra(id)).rejects.toThrow('parentNotAccepted');
});

test('two extras cannot credit the same work, even if both were worked out first', async () => {
  const [first, second] = [await addExtra(), await addExtra()];
  const late = await creditsFor(second, 'tiling', 6_000);
  await credit(first, 'tiling', 6_000);
  await expect(save(second, replaceCredits(late))).rejects.toThrow('creditTooLarge');
  expect(await chargesOf(second)).toEqual([]);
  await credit(second, 'tiling', 4_000);
  expect(await chargesOf(second)).toMatchObject([{ creditAmount: 15_200n }]);
});

test('a credit above the agreed price is refused', async () => {
  const id = await addExtra();
  const [line] = await creditsFor(id, 'tiling', 10_000);
  const undiscounted = { ...line, creditAmount: 40_000n };
  await expect(save(id, addLines([undiscounted]))).rejects.toThrow('creditTooLarge');
});

test('a rejected extra frees its credit, and cannot be reopened over another', async () => {
  const [first, second] = [await addExtra(), await addExtra()];
  await credit(first, 'tiling', 10_000);
  await moveTo(first, 'sent', 'rejected');
  await credit(second, 'tiling', 10_000);
  await expect(moveTo(first, 'draft')).rejects.toThrow('creditTooLarge');
  await save(first, replaceCredits([]));
  await moveTo(first, 'draft');
});

test('an estimate stays accepted while extra work builds on it', async () => {
  const id = await addExtra();
  await expect(moveTo(estimateId, 'draft')).rejects.toThrow('extrasBuildOnIt');
  await moveTo(id, 'sent', 'rejected');
  await moveTo(estimateId, 'draft');
  await expect(moveTo(id, 'draft')).rejects.toThrow('parentNotAccepted');
});

test('the work of an accepted extra can be credited, and then stays as accepted', async () => {
  const first = await addExtra();
  await save(first, addLines([newLine('rail', { unitPrice: 1_800_000 })]));
  await moveTo(first, 'sent', 'accepted');
  const second = await addExtra(first);
  await credit(second, 'rail', 1_000);
  expect(await chargesOf(second)).toMatchObject([{ creditAmount: 18_000n }]);

  await expect(moveTo(first, 'draft')).rejects.toThrow('creditTooLarge');
  await expect(store.write(deleteDocument, first)).rejects.toThrow('creditTooLarge');
  await store.write(deleteProject, projectId);
  await expect(store.read(getHeader, second)).rejects.toThrow('notFound');
});

test('a copy of extra work is extra work without its credits, but not in another project', async () => {
  const extraId = await addExtra();
  await save(extraId, addLines([newLine('mat', { unitPrice: 10_000, option: 'chosen' })]));
  await credit(extraId, 'tiling', 1_000);
  const copyTo = async (id) =>
    store.read(getDocument, await store.write(duplicateDocument, extraId, id));

  expect(await copyTo(projectId)).toMatchObject({
    header: { parentId: estimateId },
    lines: [{ kind: 'text' }, { option: 'chosen' }],
  });
  expect(await copyTo(await addProject(store))).toMatchObject({
    header: { parentId: null },
    lines: [{ kind: 'text' }, { option: 'open' }],
  });
});

test('setting up the business leaves extra work taxed as its estimate was', async () => {
  const extraId = await addExtra();
  await store.write(changeSettings, { chargesTax: false }, true);
  expect(await store.read(getHeader, extraId)).toMatchObject({ chargesTax: true, vatRate: 10_000 });
});

test('extra work that is left empty takes no number, and goes when its estimate is reopened', async () => {
  const id = await startExtra();
  expect(await startExtra()).toBe(id);
  expect((await store.read(getHeader, id)).number).toBeNull();
  await moveTo(estimateId, 'draft');
  await expect(store.read(getHeader, id)).rejects.toThrow('notFound');
  expect((await store.read(getSettings)).nextEstimateNumber).toBe(2);
});

test('rejected extra work cannot come back under an estimate in another currency', async () => {
  const id = await addExtra();
  await moveTo(id, 'sent', 'rejected');
  await moveTo(estimateId, 'draft');
  await store.write(changeSettings, { currency: 'CHF' }, true);
  await moveTo(estimateId, 'sent', 'accepted');
  await expect(moveTo(id, 'draft')).rejects.toThrow('statusChange');
});

test('extra work takes a number with its first line, and gives it back with its last', async () => {
  const id = await startExtra();
  const open = new OpenDocument(store, await store.read(getDocument, id));
  async function typeRail(typed) {
    open.type('rail/unitPrice', typed);
    await open.refresh();
    const { header, lines } = await store.read(getDocument, id);
    expect(open.getState().document.header.number).toBe(header.number);
    return [header.number?.slice(-4), lines.length];
  }
  const rail = (unitPrice) => addLines([newLine('rail', { unitPrice })]);
  expect(await typeRail(rail(10_000))).toEqual(['0002', 1]);
  expect(await typeRail(rail(120_000))).toEqual(['0002', 1]);
  expect(await typeRail('12x')).toEqual([undefined, 0]);
  expect(await typeRail(rail(120_000))).toEqual(['0002', 1]);
});
