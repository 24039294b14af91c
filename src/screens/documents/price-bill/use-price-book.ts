import { useCallback } from 'react';

import type { OpenDocument } from '@/data/document/open-document';
import { useStore } from '@/data/reads';
import { useTask } from '@/data/use-task';
import type { DocumentHeader } from '@/domain/documents/document';
import type { Line } from '@/domain/documents/line';
import { forEachText, textKey, wordingOf } from '@/domain/known-prices/known-price';
import { originOf } from '@/domain/known-prices/positions';
import type { PriceBook } from '@/domain/known-prices/price-book';
import { createPace } from '@/pacing/pace';
import { readPriceBook } from '@/store/known-prices/known-prices';

/** The user's prices, read while the first position is already on screen. */
export function usePriceBook(open: OpenDocument, findsUnusual: boolean) {
  const store = useStore();
  const { result, error } = useTask(
    useCallback(
      async (signal) => {
        const pace = createPace({ signal });
        const book = await readPriceBook(store, open.getState().document.header, pace);
        const { header, lines } = open.getState().document;
        const unusual = findsUnusual ? await book.unusualAmong(lines, pace) : [];
        await forEachText(lines, pace, (line) => noteTypedPrice(book, line, header));
        return { book, unusualIds: new Set(unusual.map(({ line }) => line.id)) };
      },
      [store, open, findsUnusual],
    ),
  );
  if (error) throw error;
  return result;
}

/** A price that was typed for one position is worth suggesting for those like it. */
export function noteTypedPrice(book: PriceBook, line: Line, { id, title }: DocumentHeader) {
  if (line.kind !== 'work' || !line.unitPrice || originOf(line)) return;
  const wording = wordingOf(line);
  book.note({
    ...wording,
    id: line.id,
    category: '',
    text: textKey(wording),
    price: line.unitPrice,
    source: { kind: 'line', id, name: line.bill?.number || title, date: null },
  });
}
