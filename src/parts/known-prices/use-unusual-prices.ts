import { useStore } from '@/data/reads';
import { type Document, isReadOnly } from '@/domain/documents/document';
import { stage } from '@/pacing/pace';
import { readPriceBook } from '@/store/known-prices/known-prices';
import { useLongWork } from '@/ui/overlays/use-long-work';
import { useLocale } from '@/ui/theme/locale';

const QUIET_MS = 600;

/** Finds a bill's prices that are far from the user's usual ones. Undefined if the user cancels. */
export function useUnusualPrices() {
  const { t } = useLocale();
  const store = useStore();
  const longWork = useLongWork({ quietMs: QUIET_MS });
  return async ({ header, lines }: Document) => {
    if (!header.bill || isReadOnly(header)) return [];
    return longWork(t('known.unusual.checking'), async (pace) => {
      const book = await readPriceBook(store, header, stage(pace, 0, 0.5));
      return book.unusualAmong(lines, stage(pace, 0.5, 1));
    });
  };
}
