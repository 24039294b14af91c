import { useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { useKeptRead, useSettings } from '@/data/reads';
import { type Item, type PricelistKind } from '@/domain/catalogue/pricelist';
import { lineFromItem } from '@/domain/documents/item-lines';
import { type DocumentKind, KINDS } from '@/domain/documents/kinds';
import { isGoods } from '@/domain/documents/line';
import { lineFromSupply, supplyPrice } from '@/domain/pricing/markup';
import { listPricelists } from '@/store/pricelists/read';

/** An estimate also takes materials and products, but never at what they cost. */
export function useSupplyPicking(documentKind: DocumentKind, sellsAtList: boolean) {
  const terms = { ...useSettings(), sellsAtList };
  const navigation = useNavigator();
  // Until they are read the usual kind is assumed, so that its items are read at the same time.
  const read = useKeptRead(listPricelists);
  const lists = read ?? [];
  const [chosenKind, chooseKind] = useState<PricelistKind>();

  const { pricelistKind: own, picksFrom, lineKind } = KINDS[documentKind];
  const stocked = (kind: PricelistKind) =>
    lists.some((list) => list.kind === kind && list.itemCount > 0);
  const kinds = picksFrom.filter(stocked);
  const supplyListIds = new Set(lists.flatMap((list) => (list.kind === own ? [] : list.id)));
  const isSupply = (item: Item) => supplyListIds.has(item.pricelistId);
  const lineOf = (id: string, item: Item) =>
    isSupply(item) ? lineFromSupply(id, item, terms) : lineFromItem(id, item, lineKind);

  return {
    kinds,
    hasNoItems: read !== undefined && kinds.length === 0,
    kind: chosenKind ?? kinds[0] ?? own,
    chooseKind,
    lineOf,
    /** The item as the picker lists it, where a client may be looking on. */
    asOffered(item: Item): Item {
      const line = lineOf(item.id, item);
      return isGoods(line) ? { ...item, unitPrice: line.unitPrice } : item;
    },
    /** Opens the question if these items need an answer to it, and says whether it did. */
    asksForMarkup(items: readonly Item[]): boolean {
      const isNeeded = items.some(
        (item) => isSupply(item) && item.unitPrice !== null && supplyPrice(item, terms) === null,
      );
      if (isNeeded) navigation.push('Markup');
      return isNeeded;
    },
  };
}
