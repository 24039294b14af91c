import type { OpenDocument } from '@/data/document/open-document';
import { useStore } from '@/data/reads';
import { withContents, withCopies } from '@/domain/documents/arranging/moving';
import { copyLines, isCredit } from '@/domain/documents/line';
import { copyLineRecipes } from '@/store/ordering/recipes';

/** Copies lines and sections below themselves, with their recipes, and gives the copies' ids. */
export function useDuplicateLines(open: OpenDocument) {
  const store = useStore();
  return async (ids: Iterable<string>): Promise<string[]> => {
    const { header, lines } = open.getState().document;
    const all = withContents(lines, ids);
    // A copy of a credit would take the same work back twice.
    const originals = lines.filter((line) => all.has(line.id) && !isCredit(line));
    const copies = copyLines(originals, store.environment.newId);
    await store.write(copyLineRecipes, copies, header.id);
    open.edit((document) => ({ ...document, lines: withCopies(document.lines, copies) }));
    return [...copies.values()].map(({ id }) => id);
  };
}
