import { and, eq, gt } from 'drizzle-orm';

import type { Pricelist } from '@/domain/catalogue/pricelist';
import {
  forEachText,
  type KnownPrice,
  type PriceSource,
  textKey,
} from '@/domain/known-prices/known-price';
import { PriceBook } from '@/domain/known-prices/price-book';
import { type Pace } from '@/pacing/pace';

import { readRows } from '../db/bulk';
import type { Database, Store } from '../db/store';
import { getSettings } from '../directory/settings';
import { listPricelists } from '../pricelists/read';
import { items } from '../schema';
import { pastLinesIn, type PricingFor } from './past-lines';

const ITEMS_PER_READ = 500;

/**
 * The user's selling prices: their services, and then their past lines from the latest back. What a
 * list of materials or products holds is a cost, so those are never read.
 */
export async function readKnownPrices(store: Store, pricing: PricingFor, pace: Pace) {
  const known: KnownPrice[] = [];
  const { currency } = await store.read(getSettings);
  if (currency === pricing.currency) {
    for (const list of await store.read(listPricelists, { kind: 'service' })) {
      await readItems(store, list, pace, (item) => known.push(item));
    }
  }
  return known.concat(await pastLinesIn(store).all(pricing, pace));
}

export async function readPriceBook(store: Store, pricing: PricingFor, pace: Pace) {
  return PriceBook.of(await readKnownPrices(store, pricing, pace), pace);
}

async function readItems(
  store: Store,
  list: Pricelist,
  pace: Pace,
  add: (item: KnownPrice) => void,
) {
  const { id, name, isSample } = list;
  const source: PriceSource = { kind: 'item', id, name, date: null, isSample };
  for (let last: number | undefined = -1; last !== undefined;) {
    const page: Awaited<ReturnType<typeof pageOfItems>> = await store.read(pageOfItems, id, last);
    await forEachText(page, pace, (item) => {
      const { code, description, parentText, longText, unit, price } = item;
      if (!price) return;
      const category = item.repeatsDescription ? item.category : '';
      const text = textKey(item);
      add({
        id: item.id,
        code,
        description,
        parentText,
        longText,
        unit,
        category,
        price,
        source,
        text,
      });
    });
    last = page[ITEMS_PER_READ - 1]?.position;
  }
}

function pageOfItems(db: Database, pricelistId: string, after: number) {
  const { id, position, code, description, parentText, longText, unit, unitPrice: price } = items;
  const { category, repeatsDescription } = items;
  const wording = { code, description, parentText, longText, unit };
  return readRows(
    db,
    db
      .select({ id, position, ...wording, category, repeatsDescription, price })
      .from(items)
      .where(and(eq(items.pricelistId, pricelistId), gt(position, after)))
      .orderBy(position)
      .limit(ITEMS_PER_READ),
  );
}
