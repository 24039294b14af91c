import { changedFields } from '@/domain/documents/changed-fields';
import { type Document, isReadOnly } from '@/domain/documents/document';

const STEPS_KEPT = 100;

export interface EditHistory {
  past: readonly Document[];
  document: Document;
  future: readonly Document[];
}

export function startHistory(document: Document): EditHistory {
  return { past: [], document, future: [] };
}

export function record(history: EditHistory, document: Document): EditHistory {
  if (document === history.document) return history;
  return { past: [...history.past, history.document].slice(-STEPS_KEPT), document, future: [] };
}

export function undo(history: EditHistory): EditHistory {
  const { past, document, future } = history;
  const previous = past.at(-1);
  if (!previous) return history;
  return { past: past.slice(0, -1), document: previous, future: [document, ...future] };
}

export function redo(history: EditHistory): EditHistory {
  const [next, ...future] = history.future;
  return next ? { past: [...history.past, history.document], document: next, future } : history;
}

/**
 * Takes up a change that was no edit, such as being sent. A changed header is carried into every
 * step, so that undo goes on working and never takes that change back.
 */
export function rebase(history: EditHistory, stored: Document): EditHistory {
  const { document } = history;
  if (stored.lines !== document.lines || isReadOnly(stored.header)) return startHistory(stored);
  return { ...carryHeader(history, document, stored), document: stored };
}

/** The same steps, each with what changed between these two headers. */
export function carryHeader(history: EditHistory, from: Document, to: Document): EditHistory {
  const changes = changedFields(from.header, to.header);
  const carry = ({ header, lines }: Document) => ({ header: { ...header, ...changes }, lines });
  const { past, document, future } = history;
  return { past: past.map(carry), document: carry(document), future: future.map(carry) };
}
