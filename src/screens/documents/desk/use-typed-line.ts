import type { OpenDocument } from '@/data/document/open-document';
import { useStore } from '@/data/reads';
import type { DocumentHeader } from '@/domain/documents/document';
import { addLines } from '@/domain/documents/edits';
import { KINDS } from '@/domain/documents/kinds';
import { isGoods, newLine } from '@/domain/documents/line';
import type { Suggestion } from '@/domain/known-prices/suggestions';
import {
  findSuggestions,
  useLineSuggestions,
  useSuggestedLine,
} from '@/parts/known-prices/use-line-suggestions';

import { usePicking } from '../picker/use-picking';

export type Choice = Suggestion | 'asTyped' | 'bestMatch';

/** What a typed description may stand for, and the way to make a line of it. */
export function useTypedLine(open: OpenDocument, header: DocumentHeader, text: string) {
  const store = useStore();
  const picking = usePicking(open, header.kind);
  const suggestedLine = useSuggestedLine();
  const { lineKind, pricelistKind } = KINDS[header.kind];
  // Suppliers' items are searched only once the picker knows their lists, and so can mark them up.
  const kinds = picking.kinds.length > 0 ? picking.kinds : pricelistKind;

  function asOffered(suggestion: Suggestion): Suggestion {
    if (!suggestion.item) return suggestion;
    const line = picking.lineOf(suggestion.key, suggestion.item);
    return isGoods(line) ? { ...suggestion, price: line.unitPrice } : suggestion;
  }

  async function add(choice: Choice, onAdded: () => void): Promise<void> {
    // The suggestions on screen may be some keys behind a quick typist.
    const [taken = 'asTyped'] =
      choice === 'bestMatch' ? await findSuggestions(store, header, text, kinds) : [choice];
    if (taken !== 'asTyped' && taken.item) return picking.add([taken.item], onAdded);
    const line =
      taken === 'asTyped'
        ? newLine(store.environment.newId(), { kind: lineKind, description: text.trim() })
        : await suggestedLine(taken, lineKind);
    open.edit(addLines([line], { sectionId: open.sectionInView() }));
    onAdded();
  }

  return { suggestions: useLineSuggestions(header, text, kinds).map(asOffered), add };
}
