import { isFoundBy } from '@/domain/directory/search-text';
import { blockEnd, type LineIds, withContents } from '@/domain/documents/arranging/moving';
import { headingsAround } from '@/domain/documents/arranging/selection';
import type { Document } from '@/domain/documents/document';
import { fieldsOf, type Line, numbered } from '@/domain/documents/line';

/** How the editor shows an open document. None of it is saved, and Undo leaves it alone. */
export interface DocumentView {
  /** The headings whose lines are hidden. */
  folded: LineIds;
  /** Null while the search is closed. */
  query: string | null;
  /** Null unless lines are being selected. */
  selected: LineIds | null;
  /** The line that the list was last sent to, and where in the view it goes, from 0 at the top to 1. */
  goal: { id: string; viewPosition: number } | null;
}

export const PLAIN_VIEW: DocumentView = {
  folded: new Set(),
  query: null,
  selected: null,
  goal: null,
};

interface Shown {
  document: Document;
  view: DocumentView;
}

export const isSearching = ({ query }: DocumentView) => !!query?.trim();

/** The rows of the editor: those that the search finds, or else all that are not folded away. */
export function shownLines({ document: { lines }, view }: Shown): readonly Line[] {
  if (isSearching(view)) {
    const found = foundLines(lines, view.query ?? '');
    const headings = headingsAround(lines, found);
    return lines.filter(({ id }) => found.has(id) || headings.has(id));
  }
  if (view.folded.size === 0) return lines;
  let hiddenUpTo = 0;
  return lines.filter(({ id }, index) => {
    if (index < hiddenUpTo) return false;
    if (view.folded.has(id)) hiddenUpTo = blockEnd(lines, index);
    return true;
  });
}

/** A heading that is found brings its whole section. */
export function foundLines(lines: readonly Line[], query: string): LineIds {
  const found = lines.filter((line) => {
    const { code, note } = fieldsOf(line);
    return isFoundBy([numbered(line), line.bill?.parentText, code, note].join(' '), query);
  });
  return withContents(
    lines,
    found.map(({ id }) => id),
  );
}

/** The view without any fold or search that hides this line. */
export function viewShowing({ document, view }: Shown, id: string): DocumentView {
  const around = headingsAround(document.lines, new Set([id]));
  const folded = new Set([...view.folded].filter((heading) => !around.has(heading)));
  const isFound = shownLines({ document, view }).some((line) => line.id === id);
  return { ...view, folded, query: isSearching(view) && !isFound ? '' : view.query };
}
