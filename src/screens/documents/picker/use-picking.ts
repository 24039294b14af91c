import type { OpenDocument } from '@/data/document/open-document';
import { useFromDocument } from '@/data/document/use-document-state';
import { useStore } from '@/data/reads';
import type { Item } from '@/domain/catalogue/pricelist';
import { addLines } from '@/domain/documents/edits';
import { type DocumentKind, isForClient } from '@/domain/documents/kinds';
import type { Origin } from '@/domain/templates/template';
import { costPickedLines } from '@/store/ordering/sources';

import { useSupplyPicking } from './use-supply-picking';

export type Picking = ReturnType<typeof usePicking>;

/** Turns items into lines: at the end of the section with that heading, or else of the one in view. */
export function usePicking(open: OpenDocument, kind: DocumentKind, sectionId?: string) {
  const store = useStore();
  const sellsAtList = useFromDocument(open, ({ document }) => document.header.sellsAtList);
  const supplies = useSupplyPicking(kind, sellsAtList);

  return {
    ...supplies,
    takesTemplates: isForClient({ kind }),
    target() {
      const { header, lines } = open.getState().document;
      return { id: header.id, isEmpty: lines.length === 0 };
    },
    paramsFor: (origin: Origin) => ({
      id: open.getState().document.header.id,
      ...origin,
      sectionId: sectionId ?? open.sectionInView(),
    }),
    /**
     * Stops where the markup has to be asked for first. `onAdded` runs in the same turn as the edit,
     * so a screen that it closes is not drawn again.
     */
    async add(items: readonly Item[], onAdded?: () => void): Promise<void> {
      if (items.length === 0) return onAdded?.();
      if (supplies.asksForMarkup(items)) return;
      const copies = items.map((item) => supplies.lineOf(store.environment.newId(), item));
      const added = await store.read(costPickedLines, copies);
      open.edit(addLines(added, { sectionId: sectionId ?? open.sectionInView() }));
      onAdded?.();
    },
  };
}
