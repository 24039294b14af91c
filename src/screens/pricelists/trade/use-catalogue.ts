import { useCallback, useMemo } from 'react';

import { useStore } from '@/data/reads';
import { useTask } from '@/data/use-task';
import {
  type Business,
  type Catalogue,
  type CatalogueChoices,
  itemsOf,
  needsRate,
  overviewOf,
  refuseIfEmpty,
} from '@/import/formats/catalogue';
import { createPace } from '@/pacing/pace';
import { useProgress } from '@/parts/preview/use-saving';
import { compareCatalogue, type TradeOptions } from '@/store/pricelists/trade-compare';

/** Counts the catalogue, and then compares it with the list that it updates, again when a choice changes. */
export function useCatalogue(
  catalogue: Catalogue,
  choices: CatalogueChoices,
  business: Business,
  listId: string | undefined,
  options: TradeOptions,
) {
  const store = useStore();
  const [progress, onProgress] = useProgress();
  const { units, region, rate } = choices;
  const waitsForRate = needsRate(catalogue, business) && !rate;

  const count = useCallback(
    async (signal: AbortSignal) => {
      if (waitsForRate) return undefined;
      const pace = createPace({ signal, onProgress });
      const overview = await overviewOf(catalogue, { units, region, rate }, business, pace);
      const changesList = listId !== undefined && catalogue.isUpdate;
      if (!changesList) refuseIfEmpty(catalogue, overview.groups.length + overview.rejectedCount);
      return overview;
    },
    [catalogue, units, region, rate, waitsForRate, business, listId, onProgress],
  );
  const counted = useTask(count);
  const overview = counted.isOutdated ? undefined : counted.result;

  const items = useMemo(
    () => itemsOf(catalogue, choices, business),
    [catalogue, choices, business],
  );
  const compare = useCallback(
    async (signal: AbortSignal) => {
      if (!listId || !overview) return undefined;
      return store.read(
        compareCatalogue,
        listId,
        items,
        options,
        createPace({ signal, onProgress }),
      );
    },
    [store, listId, overview, items, options, onProgress],
  );
  const compared = useTask(compare);
  const comparison = compared.isOutdated ? undefined : compared.result;

  return {
    items,
    waitsForRate,
    /** Undefined until all the reading for these choices is done. */
    preview: overview && (!listId || comparison) ? { overview, comparison } : undefined,
    error: counted.error ?? compared.error,
    progress,
  };
}
