import { SMALL_BILL } from '@test/bill-entries';
import { eq } from 'drizzle-orm';

import { linesOfBill } from '@/domain/bills/lines';
import { addLines, changeHeader, changeLine, moveLine, removeLine } from '@/domain/documents/edits';
import { lineFromItem } from '@/domain/documents/item-lines';
import { KINDS } from '@/domain/documents/kinds';
import { newLine } from '@/domain/documents/line';
import { addByHand } from '@/domain/ordering/choices';
import { materialOf } from '@/domain/ordering/material';
import { creditableLines } from '@/domain/pricing/creditable';
import { creditLines } from '@/domain/pricing/credits';
import { buildPrintable } from '@/export/printable/build';
import { createLocale } from '@/i18n/locale';
import { startBill } from '@/store/bills/start-bill';
import { BLANK_START } from '@/store/directory/start-estimate';
import { getDocumentContext } from '@/store/documents/context';
import { createDocument, duplicateDocument } from '@/store/documents/create';
import { createExtraWork } from '@/store/documents/create-extra';
import { deleteDocument } from '@/store/documents/delete';
import { discardIfUntouched, listEmptyExtras } from '@/store/documents/empty-extras';
import { getCreditBasis } from '@/store/documents/extras';
import { numberOrder } from '@/store/documents/order-number';
import { getDocument } from '@/store/documents/read';
import { saveDocument } from '@/store/documents/save';
import { changeStatus, recordSending, recordStatus } from '@/store/documents/status';
import { chooseForOrder, makeOrderLists } from '@/store/ordering/order';
import { saveRecipe } from '@/store/ordering/recipes';
import { linkItems } from '@/store/ordering/same-thing';
import { documents as documentsTable } from '@/store/schema';

import { pickItem } from './directory-operations';
import { anyId, modelLines } from './model';
import * as any from './records';

/** The specification's moves, written apart from the app's own table. */
const MOVES = {
  estimate: ['draft>sent', 'sent>accepted', 'sent>rejected'],
  list: ['draft>sent', 'draft>ordered', 'sent>ordered'],
};
const STATUSES = ['draft', 'sent', 'accepted', 'rejected', 'ordered'];
export const ANY_NEW_NUMBER = 'any new number';
const english = createLocale('en');

const isEstimate = ({ kind }) => kind === 'estimate' || kind === 'extra';
const isExtra = ({ kind }) => kind === 'extra';
const isNumberedEstimate = (document) => isEstimate(document) && document.number !== null;
const isOpenEstimate = (document) =>
  isEstimate(document) && ['draft', 'sent'].includes(document.status);
const isSameNumber = (a, b) => a !== null && a.toUpperCase() === b?.toUpperCase();
const hasLines = ({ lines }) => lines.length > 0;
const extrasOf = (model, id) =>
  Object.values(model.documents).filter((other) => isExtra(other) && other.parentId === id);
/** Extra work has rules of its own, with tests of their own. The model only checks the aftermath. */
const involvesExtras = (model, id) =>
  isExtra(model.documents[id]) || extrasOf(model, id).length > 0;

const emptyExtrasOf = (store, id) => store.read(listEmptyExtras, eq(documentsTable.parentId, id));

const draft = (projectId, kind, more) => ({
  projectId,
  parentId: null,
  kind,
  status: 'draft',
  number: isEstimate({ kind }) ? ANY_NEW_NUMBER : null,
  lines: [],
  ...more,
});

/** An edit in the editor. `choose` gives it, or nothing if the document has no place for it. */
const editing = (choose, test) => async (user) => {
  const { r, model, store } = user;
  const id = anyId(r, model.documents, test);
  const saved = id && (await store.read(getDocument, id));
  const edit = saved && (await choose(user, saved, r.pick(saved.lines)));
  if (!edit) return undefined;
  const edited = edit(saved);
  const { number, status } = edited.header;
  const isTaken = Object.entries(model.documents).some(
    ([other, document]) => other !== id && isSameNumber(document.number, number),
  );
  const isFirstLine = isExtra(saved.header) && number === null && saved.lines.length === 0;
  return {
    run: [saveDocument, saved, edited],
    refusal: isTaken ? 'numberTaken' : status === 'accepted' && 'estimateAccepted',
    mayRefuse: involvesExtras(model, id),
    effect(next, isRenumbered) {
      const document = Object.assign(next.documents[id], {
        number,
        lines: modelLines(edited.lines),
      });
      // Extra work takes a number with its first line, and may give it back with its last.
      if (isFirstLine && hasLines(edited)) document.number = ANY_NEW_NUMBER;
      else if (isRenumbered && isExtra(document) && !hasLines(edited)) document.number = null;
    },
  };
};

export async function printableOf(store, id, changes) {
  const { header, lines } = await store.read(getDocument, id);
  const context = await store.read(getDocumentContext, id);
  return buildPrintable({ header: { ...header, ...changes }, lines }, context, english);
}

/** Chance alone seldom gets as far as credits and orders for extra work. */
export async function signJobWithExtra(tx, projectId, material) {
  const work = newLine(tx.newId(), { description: 'Tiling', quantity: 9_000, unitPrice: 100_300 });
  const id = await createDocument(tx, { projectId, kind: 'estimate', title: 'Hall' }, [work]);
  for (const status of ['sent', 'accepted']) await changeStatus(tx, id, status);
  const extra = await getDocument(tx.db, await createExtraWork(tx, id, 'More'));
  const [credit] = creditLines(
    await getCreditBasis(tx.db, id),
    new Map([[work.id, 1_000]]),
    tx.newId,
  );
  const added = [lineFromItem(tx.newId(), material), { ...credit, rounding: -1 }];
  await saveDocument(tx, extra, addLines(added)(extra));
  await makeOrderLists(tx, extra.header.id);
}

export const DOCUMENT_OPERATIONS = {
  'create a document'({ r, model }) {
    const projectId = anyId(r, model.projects);
    const kind = r.pick(['estimate', 'estimate', 'estimate', 'material', 'product']);
    const effect = (next, id) => (next.documents[id] = draft(projectId, kind));
    return projectId && { run: [createDocument, { projectId, kind, title: r.text() }], effect };
  },
  "open a client's bill"({ r, model, newId }) {
    const projectId = anyId(r, model.projects);
    const lines = linesOfBill(SMALL_BILL, newId);
    const source = {
      fileId: newId(),
      fileName: r.text(),
      format: 'bc3',
      choices: '{}',
      isLocked: true,
    };
    const bill = { source, bytes: Buffer.from(r.text()), currency: 'EUR', lines };
    const effect = (next, id) =>
      (next.documents[id] = draft(projectId, 'estimate', { lines: modelLines(lines) }));
    return projectId && { run: [startBill, { ...BLANK_START, projectId }, bill], effect };
  },
  'duplicate a document'({ r, model }) {
    const id = anyId(r, model.documents, (document) => !isExtra(document));
    const { projectId, kind, lines } = model.documents[id] ?? {};
    const effect = (next, copyId) => (next.documents[copyId] = draft(projectId, kind, { lines }));
    return id && { run: [duplicateDocument, id], effect };
  },
  async 'delete a document'({ r, model, store }) {
    const id = anyId(r, model.documents);
    const emptyExtras = id ? await emptyExtrasOf(store, id) : [];
    function effect({ documents }) {
      for (const gone of [{ id }, ...emptyExtras]) delete documents[gone.id];
      for (const list of Object.values(documents)) if (list.parentId === id) list.parentId = null;
    }
    const refusal = extrasOf(model, id).length > emptyExtras.length && 'hasExtraWork';
    return (
      id && { run: [deleteDocument, id], refusal, mayRefuse: involvesExtras(model, id), effect }
    );
  },

  'write lines': editing(({ r, newId }, { header }) =>
    addLines(r.some(1, 4, () => any.anyLine(r, newId(), KINDS[header.kind].lineKind))),
  ),
  'pick an item': editing(async (user, { header }) => {
    const item = await pickItem(user);
    return item && addLines([lineFromItem(user.newId(), item, KINDS[header.kind].lineKind)]);
  }),
  'change a line': editing(
    ({ r }, _, line) => changeLine(line.id, { quantity: r.quantity() }),
    (document) => hasLines(document) && !isExtra(document),
  ),
  'move a line': editing(({ r }, _, line) => moveLine(line.id, r.int(0, 5)), hasLines),
  'remove a line': editing((_user, _, line) => removeLine(line.id), hasLines),
  'change the terms': editing(
    ({ r }, { header }) =>
      changeHeader((isEstimate(header) ? any.anyEstimateTerms : any.anyListTerms)(r)),
    (document) => !isExtra(document),
  ),
  'type a number': editing(({ r, model }) => {
    const inUse = model.documents[anyId(r, model.documents, isNumberedEstimate)].number;
    return changeHeader({ number: r.pick([inUse, inUse.toLowerCase(), `X-${r.int(1, 1e9)}`]) });
  }, isNumberedEstimate),
  'credit dropped work': editing(async ({ r, store, newId }, { header }) => {
    const basis = await store.read(getCreditBasis, header.parentId);
    const dropped = r.pick(creditableLines(basis).filter(({ remaining }) => remaining > 0));
    const quantities = dropped && new Map([[dropped.line.id, r.int(1, dropped.remaining)]]);
    return quantities && addLines(creditLines(basis, quantities, newId));
  }, isExtra),

  async 'change a status'({ r, model, store, tables }) {
    const [id, to] = [anyId(r, model.documents), r.pick(STATUSES)];
    if (!id) return undefined;
    const { status, kind } = model.documents[id];
    const moves = MOVES[isEstimate({ kind }) ? 'estimate' : 'list'];
    const emptyExtras = await emptyExtrasOf(store, id);
    const isAllowed = to === 'draft' ? status !== 'draft' : moves.includes(`${status}>${to}`);
    const hasArrived = (line) => line.document_id === id && line.delivered > 0;
    const isKeptOpen = to === 'draft' && tables.lines.some(hasArrived);
    return {
      run: [changeStatus, id, to],
      refusal: isAllowed ? isKeptOpen && 'partDelivered' : 'statusChange',
      mayRefuse: involvesExtras(model, id),
      effect(next) {
        next.documents[id].status = to;
        if (to === 'draft') for (const { id } of emptyExtras) delete next.documents[id];
      },
    };
  },
  async 'send a document'({ r, model, store }) {
    const id = anyId(r, model.documents);
    const effect = ({ documents }) => (documents[id].status = sent(documents[id].status));
    return (
      id && {
        run: [recordSending, id, await printableOf(store, id)],
        mayRefuse: involvesExtras(model, id),
        effect,
      }
    );
  },
  async 'sign an estimate'({ r, model, store }) {
    const id = anyId(
      r,
      model.documents,
      (document) => isOpenEstimate(document) && hasLines(document),
    );
    if (!id) return undefined;
    const printable = await printableOf(store, id, { signature: any.anySignature(r) });
    return {
      run: [recordStatus, id, 'accepted', printable],
      mayRefuse: involvesExtras(model, id),
      effect: (next) => (next.documents[id].status = 'accepted'),
    };
  },
  async 'sign a job, and order for its extra work'(user) {
    const projectId = anyId(user.r, user.model.projects);
    const material = await pickItem(user, 'material');
    return (
      projectId && material && { run: [signJobWithExtra, projectId, material], effect: 'adds' }
    );
  },
  'add extra work'({ r, model }) {
    const id = anyId(r, model.documents, ({ status }) => status === 'accepted');
    const { projectId, parentId } = model.documents[id] ?? {};
    const extra = draft(projectId, 'extra', { parentId: parentId ?? id, number: null });
    // One that was left empty is taken up again.
    const effect = (next, extraId) => (next.documents[extraId] ??= extra);
    return id && { run: [createExtraWork, id, r.text()], effect };
  },

  async "write a line's recipe"(user) {
    const line = user.r.pick(user.tables.lines);
    const material = await pickItem(user, 'material');
    const recipe = line && material && any.anyRecipe(user.r, line, material);
    return recipe && { run: [saveRecipe, recipe, line.document_id] };
  },
  async 'add a material to an order'(user) {
    const id = anyId(user.r, user.model.documents, isEstimate);
    const material = await pickItem(user, 'material');
    return id && material && { run: [chooseForOrder, id, addByHand(materialOf(material), 5_000)] };
  },
  'order materials'({ r, tables }) {
    const estimate = r.pick(tables.order_choices);
    return estimate && { run: [makeOrderLists, estimate.id], effect: 'changesLists' };
  },
  'leave extra work'({ r, model, tables }) {
    const id = anyId(r, model.documents, isExtra);
    const row = tables.documents.find((document) => document.id === id);
    const goes = id && !hasLines(model.documents[id]) && row.created_at === row.updated_at;
    const effect = (next) => goes && delete next.documents[id];
    return id && { run: [discardIfUntouched, id], effect };
  },
  'order for extra work'({ r, model }) {
    const id = anyId(r, model.documents, isExtra);
    return id && { run: [makeOrderLists, id], effect: 'changesLists', mayRefuse: true };
  },
  async 'link two materials'(user) {
    const [one, other] = [await pickItem(user, 'material'), await pickItem(user, 'material')];
    const ratio = { quantity: user.r.quantity(), replaces: 1_000 };
    return one && { run: [linkItems, materialOf(one), materialOf(other), ratio] };
  },
  'number an order'({ r, model }) {
    const id = anyId(r, model.documents, (it) => it.number === null && !isExtra(it));
    const effect = (next) => (next.documents[id].number = ANY_NEW_NUMBER);
    return id && { run: [numberOrder, id], effect };
  },
};

const sent = (status) => (status === 'draft' ? 'sent' : status);
