import type { Document } from '@/domain/document';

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
