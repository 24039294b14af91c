import { useEffect, useMemo, useState } from 'react';

import { useRead, useStore } from '@/data/reads';
import type { PricelistKind } from '@/domain/catalogue/pricelist';
import type { DocumentHeader } from '@/domain/documents/document';
import { lineFromItem } from '@/domain/documents/item-lines';
import { isForClient, KINDS } from '@/domain/documents/kinds';
import { type GoodsLine, type Line, newLine } from '@/domain/documents/line';
import type { KnownPrice } from '@/domain/known-prices/known-price';
import {
  findPastLines,
  MOST_SUGGESTIONS,
  priceFieldsOf,
  type Suggestion,
  suggestionsOf,
} from '@/domain/known-prices/suggestions';
import { TEXT_LIMITS } from '@/domain/text';
import { found } from '@/store/db/errors';
import type { Database, Store } from '@/store/db/store';
import { pastLinesIn } from '@/store/known-prices/past-lines';
import { getSourceLines } from '@/store/known-prices/source-lines';
import { costPickedLines } from '@/store/ordering/sources';
import { type ItemFilter, searchItems } from '@/store/pricelists/search-items';

type Header = Pick<DocumentHeader, 'id' | 'kind' | 'currency'>;

/**
 * The items and past lines that hold the typed words. Nothing is read until there are some. Unless
 * other `kinds` are asked for, the items are those whose prices the document takes as they are.
 */
export function useLineSuggestions(
  header: Header,
  typed: string,
  kinds: PricelistKind | readonly PricelistKind[] = KINDS[header.kind].pricelistKind,
): Suggestion[] {
  const query = queryOf(typed);
  const items = useRead(findItems, { kind: kinds, query });
  const latest = useLatestLines(header, query !== '' && isForClient(header));
  return useMemo(
    () => (query ? suggestionsOf(findPastLines(latest, query), items ?? []) : []),
    [latest, items, query],
  );
}

/** The same for an action, which cannot wait for them to be drawn. */
export async function findSuggestions(
  store: Store,
  header: Header,
  typed: string,
  kind: ItemFilter['kind'],
): Promise<Suggestion[]> {
  const [{ id, currency }, query] = [header, queryOf(typed)];
  const [items, latest] = await Promise.all([
    store.read(findItems, { kind, query }),
    isForClient(header) ? pastLinesIn(store).latest({ id, currency }, () => undefined) : [],
  ]);
  return suggestionsOf(findPastLines(latest, query), items ?? []);
}

const queryOf = (typed: string) => (typed.length > TEXT_LIMITS.line ? '' : typed.trim());

async function findItems(db: Database, filter: ItemFilter) {
  return filter.query ? searchItems(db, filter, { offset: 0, limit: MOST_SUGGESTIONS }) : undefined;
}

/** The last line of each wording, the latest first. */
export function useLatestLines({ id, currency }: Header, isWanted: boolean) {
  const store = useStore();
  const [latest, setLatest] = useState<KnownPrice[]>([]);
  useEffect(() => {
    if (!isWanted) return;
    let isCurrent = true;
    const show = (lines: KnownPrice[]) => isCurrent && setLatest(lines);
    // The line can be typed without suggestions, so a failed read must not take its screen away.
    pastLinesIn(store)
      .latest({ id, currency }, show)
      .then(show, () => show([]));
    return () => void (isCurrent = false);
  }, [store, id, currency, isWanted]);
  return latest;
}

/** Makes the new line that a suggestion stands for. */
export function useSuggestedLine() {
  const store = useStore();
  return async (suggestion: Suggestion, kind: GoodsLine['kind']): Promise<Line> => {
    const id = store.environment.newId();
    const { item, past, description, unit } = suggestion;
    if (item) return found((await store.read(costPickedLines, [lineFromItem(id, item, kind)]))[0]);
    const source = found((await store.read(getSourceLines, [past])).get(past.id));
    const { code, isAllowance } = source;
    return newLine(id, { ...priceFieldsOf(source), code, description, unit, isAllowance });
  };
}
