import type { OpenDocument } from '@/data/document/open-document';
import { useFromDocument } from '@/data/document/use-document-state';
import { useStore } from '@/data/reads';
import type { Item } from '@/domain/catalogue/pricelist';
import { addLines } from '@/domain/documents/edits';
import type { DocumentKind } from '@/domain/documents/kinds';
import { costPickedLines } from '@/store/ordering/sources';

import { useSupplyPicking } from './use-supply-picking';

export type Picking = ReturnType<typeof usePicking>;

/** Turns items into lines: at the end of the document, or of the section with that heading. */
export function usePicking(open: OpenDocument, kind: DocumentKind, sectionId?: string) {
  const store = useStore();
  const sellsAtList = useFromDocument(open, ({ document }) => document.header.sellsAtList);
  const supplies = useSupplyPicking(kind, sellsAtList);

  return {
    ...supplies,
    /** False when the markup had to be asked for first. */
    async add(items: readonly Item[]): Promise<boolean> {
      if (items.length === 0) return true;
      if (supplies.asksForMarkup(items)) return false;
      const copies = items.map((item) => supplies.lineOf(store.environment.newId(), item));
      const added = await store.read(costPickedLines, copies);
      open.edit(addLines(added, { sectionId }));
      return true;
    },
  };
}
