import { findRow, firstDifference, linesOf } from '../stored';

/** What the builder may still note about signed work. The client sees none of it. */
const PRIVATE_COLUMNS = ['updated_at', 'cost', 'source_cost'];

/** Nothing signed changes. It may be reopened or deleted, but the signed copy is then still kept. */
export function signedWork() {
  const firstViews = new Map();

  function changeIn(signed, before, after) {
    const now = findRow(after.documents, signed.id);
    if (!now?.signature) {
      const isKept = JSON.stringify(after).includes(JSON.parse(signed.signature).signedAt);
      return isKept ? undefined : 'its signature is gone for good';
    }
    const [linesBefore, linesAfter] = [before, after].map((tables) => linesOf(tables, signed.id));
    return (
      firstDifference([signed], [now], PRIVATE_COLUMNS) ??
      firstDifference(linesBefore, linesAfter, PRIVATE_COLUMNS)
    );
  }

  /** Client view opens at its top, which has the business, the client and the number. */
  function changeInView({ screen, tables }) {
    const { signature, number } = findRow(tables.documents, screen.documentId) ?? {};
    if (screen.route !== 'ClientView' || !signature) return;
    const key = [number, signature, tables.settings[0].language].join();
    const view = screen.text.slice(0, 200);
    if (!firstViews.has(key)) firstViews.set(key, view);
    const first = firstViews.get(key);
    if (view !== first) return `Signed ${number} read "${first}" and now reads "${view}".`;
  }

  return ({ before, after }) => {
    for (const signed of before.tables.documents.filter(({ signature }) => signature)) {
      const change = changeIn(signed, before.tables, after.tables);
      if (change) return `Signed ${signed.number} changed: ${change}.`;
    }
    for (const table of ['sent_copies', 'printables']) {
      const among = (rows, others) => rows.filter(({ id }) => findRow(others, id));
      const [was, is] = [before.tables[table], after.tables[table]];
      const change = firstDifference(among(was, is), among(is, was));
      if (change) return `A copy in History changed: ${change}.`;
    }
    return before.screen.route !== 'ClientView' && changeInView(after);
  };
}

/** No two documents share a number, in any case of letters, and one that was sent never returns. */
export function numbersUsedOnce() {
  const sentAs = new Map();
  return ({ action, before, after: { tables } }) => {
    // Undoing "Marked as sent" says that it never left.
    for (const { id, document_id } of action.english === 'Undo' ? before.tables.sent_copies : []) {
      if (findRow(tables.sent_copies, id)) continue;
      sentAs.delete(findRow(before.tables.documents, document_id).number?.toLowerCase());
    }
    const holders = new Map();
    for (const { id, number, status } of tables.documents.filter((row) => row.number)) {
      const key = number.toLowerCase();
      if (holders.has(key)) return `Two documents have the number ${number}.`;
      if ((sentAs.get(key) ?? id) !== id) return `${number} was sent, and is now another's number.`;
      holders.set(key, id);
      if (status !== 'draft') sentAs.set(key, id);
    }
  };
}

/** Screens whose figures come from work that is kept as it is typed. */
const KEPT_AS_TYPED = /^(Editor|ClientView|Line|Measure|Credit|OrderReview)$/;

export const restartChangesNothing =
  () =>
  ({ action, before, after }) => {
    if (action.kind !== 'restart') return;
    for (const [table, rows] of Object.entries(before.tables)) {
      const change = firstDifference(rows, after.tables[table]);
      if (change) return `A restart changed ${table}: ${change}.`;
    }
    const { route, controls } = before.screen;
    if (!KEPT_AS_TYPED.test(route) || controls.some(({ isInvalid }) => isInvalid)) return;
    const [was, is] = [before, after].map(({ screen }) => screen.figures.at(-1));
    // A step within a screen, such as choosing a room, has no figure and no address of its own.
    if (was === undefined) return;
    if (was !== is) return `${route} showed "${was}" before a restart and "${is}" after it.`;
  };
