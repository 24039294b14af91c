import { addProject, openConnection, openTestStore } from '@test/sqlite';
import fc from 'fast-check';

import { addLines, changeHeader, changeLine, moveLine, removeLine } from '@/domain/documents/edits';
import { newLine } from '@/domain/documents/line';

import { deleteClient } from '../directory/clients';
import { deleteProject, getProject } from '../directory/projects';
import { updateSettings } from '../directory/settings';
import { createDocument, duplicateDocument } from './create';
import { deleteDocument } from './delete';
import { getDocument, getHeader } from './read';
import { saveDocument } from './save';
import { changeStatus } from './status';

let connection, store, projectId;

beforeEach(async () => {
  connection = openConnection();
  store = await openTestStore({ connection, now: () => new Date(2026, 5, 1, 9).getTime() });
  projectId = await addProject(store);
});

const createEstimate = (lines = [], fields = {}) =>
  store.write(createDocument, { projectId, kind: 'estimate', title: 'Job', ...fields }, lines);
const numberOf = async (id) => (await store.read(getHeader, id)).number;

async function save(id, edit) {
  const saved = await store.read(getDocument, id);
  await store.write(saveDocument, saved, edit(saved));
  return edit(saved);
}

test('a number is never issued twice', async () => {
  await store.write(updateSettings, { nextEstimateNumber: 11 });
  await createEstimate();
  const twelfth = await createEstimate();
  await store.write(updateSettings, { nextEstimateNumber: 11 });
  const thirteenth = await createEstimate();
  expect(await numberOf(thirteenth)).toBe('E-2026-0013');

  await store.write(deleteDocument, thirteenth);
  expect(await numberOf(await store.write(duplicateDocument, twelfth))).toBe('E-2026-0014');
  await expect(save(twelfth, changeHeader({ number: 'E-2026-0011' }))).rejects.toThrow(
    'numberTaken',
  );
});

test('a document keeps the currency and tax that it was created with', async () => {
  await store.write(updateSettings, { currency: 'CHF', vatRate: 8_100 });
  const id = await createEstimate();
  await store.write(updateSettings, { currency: 'USD', chargesTax: false });
  expect(await store.read(getHeader, id)).toMatchObject({
    currency: 'CHF',
    vatRate: 8_100,
    chargesTax: true,
    validUntil: '2026-07-01',
  });
});

test('an accepted estimate refuses changes until it is reopened', async () => {
  const id = await createEstimate([newLine('a')]);
  await expect(store.write(changeStatus, id, 'accepted')).rejects.toThrow('statusChange');
  await store.write(changeStatus, id, 'sent');
  await store.write(changeStatus, id, 'accepted');
  expect((await store.read(getProject, projectId)).status).toBe('active');
  await expect(save(id, removeLine('a'))).rejects.toThrow('estimateAccepted');

  await store.write(changeStatus, id, 'draft');
  expect((await save(id, removeLine('a'))).lines).toEqual([]);
});

test('a duplicate copies the lines and drops an agreed discount', async () => {
  const agreed = { discountAmount: 2n ** 60n, agreedTotal: 100n, agreedSubtotal: 200n };
  const id = await createEstimate([newLine('a', { description: 'Tiling' })], agreed);
  expect(await store.read(getHeader, id)).toMatchObject(agreed);

  const { header, lines } = await store.read(getDocument, await store.write(duplicateDocument, id));
  expect(header).toMatchObject({ discountAmount: null, agreedTotal: null, status: 'draft' });
  expect(lines).toEqual([newLine(lines[0].id, { description: 'Tiling' })]);
});

test('a project takes its documents with it, and holds on to its client', async () => {
  await createEstimate([newLine('a')]);
  const { clientId } = await store.read(getProject, projectId);
  await expect(store.write(deleteClient, clientId)).rejects.toThrow('clientHasProjects');

  await store.write(deleteProject, projectId);
  await store.write(deleteClient, clientId);
  expect(await connection.query('SELECT count(*) FROM lines')).toEqual([[0]]);
});

test('whatever is edited, what is stored is what is on screen', async () => {
  const anyStep = fc.tuple(fc.nat(3), fc.nat(6), fc.nat(6), fc.string({ unit: 'grapheme' }));
  let lineCount = 0;
  const editOf = ([kind, from, to, description], { lines }) => {
    const id = lines[from % lines.length]?.id;
    return [
      addLines([newLine(`line-${lineCount++}`, { description })], to),
      changeLine(id, { description }),
      moveLine(id, to),
      removeLine(id),
    ][kind];
  };

  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(anyStep)), async (saves) => {
      const id = await createEstimate();
      let saved = await store.read(getDocument, id);
      for (const steps of saves) {
        const edited = steps.reduce((document, step) => editOf(step, document)(document), saved);
        await store.write(saveDocument, saved, edited);
        saved = edited;
      }
      expect(await store.read(getDocument, id)).toEqual(saved);
    }),
    { seed: 2027, numRuns: 40 },
  );
});
