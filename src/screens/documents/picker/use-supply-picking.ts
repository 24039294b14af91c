import { useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead, useSettings } from '@/data/reads';
import { type Item, PRICELIST_KINDS, type PricelistKind } from '@/domain/catalogue/pricelist';
import { type DocumentKind, KINDS } from '@/domain/documents/document';
import { isPercentLine, lineFromItem } from '@/domain/documents/line';
import { isMarkupKnown, lineFromSupply } from '@/domain/pricing/markup';
import { listPricelists } from '@/store/pricelists/read';

/** An estimate also takes materials and products, but only ever at their price with the markup. */
export function useSupplyPicking(documentKind: DocumentKind) {
  const settings = useSettings();
  const navigation = useNavigator();
  const lists = useRead(listPricelists);
  const [chosenKind, chooseKind] = useState<PricelistKind>();
  if (!lists) return undefined;

  const own = KINDS[documentKind].pricelistKind;
  const stocked = (kind: PricelistKind) =>
    lists.some((list) => list.kind === kind && list.itemCount > 0);
  const kinds = documentKind === 'estimate' ? PRICELIST_KINDS.filter(stocked) : [own];
  const supplyListIds = new Set(lists.flatMap((list) => (list.kind === own ? [] : list.id)));
  const isSupply = (item: Item) => supplyListIds.has(item.pricelistId);
  const lineOf = (id: string, item: Item) =>
    isSupply(item) ? lineFromSupply(id, item, settings) : lineFromItem(id, item);

  return {
    kinds,
    kind: chosenKind ?? kinds[0] ?? own,
    chooseKind,
    lineOf,
    /** The item as the picker lists it, where a client may be looking on. */
    asOffered(item: Item): Item {
      const line = lineOf(item.id, item);
      return isPercentLine(line) ? item : { ...item, unitPrice: line.unitPrice };
    },
    /** Opens the question if these items need an answer to it, and says whether it did. */
    asksForMarkup(items: readonly Item[]): boolean {
      const isNeeded =
        !isMarkupKnown(settings) && items.some((item) => isSupply(item) && item.unitPrice !== null);
      if (isNeeded) navigation.push('Markup');
      return isNeeded;
    },
  };
}
