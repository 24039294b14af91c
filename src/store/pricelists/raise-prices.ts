import { and, count, eq, isNotNull, max, ne, sql } from 'drizzle-orm';

import { PERCENT_UNIT } from '@/domain/catalogue/units';
import type { Percent, Price } from '@/domain/numbers/decimal';
import { raisePrice } from '@/domain/numbers/money';

import { found } from '../db/errors';
import type { Database, Transaction } from '../db/store';
import { items } from '../schema';

export interface RaiseScope {
  pricelistId: string;
  /** The whole list when left out. */
  category?: string;
}

type ItemPrices = [id: string, price: Price][];

/** A percent item's price is a percentage, which rises with the work that it is taken from. */
function isRaised({ pricelistId, category }: RaiseScope) {
  return and(
    eq(items.pricelistId, pricelistId),
    category === undefined ? undefined : eq(items.category, category),
    isNotNull(items.unitPrice),
    ne(items.unit, PERCENT_UNIT),
  );
}

export async function pricesToRaise(db: Database, scope: RaiseScope) {
  const summary = { count: count(), highest: max(items.unitPrice) };
  return found(await db.select(summary).from(items).where(isRaised(scope)).get());
}

/** Gives the prices as they were, which `setPrices` puts back. */
export async function raisePrices(tx: Transaction, scope: RaiseScope, percent: Percent) {
  const before: ItemPrices = await tx.db.values(
    sql`SELECT id, unit_price FROM items WHERE ${isRaised(scope)}`,
  );
  await setPrices(
    tx,
    before.map(([id, price]) => [id, raisePrice(price, percent)]),
  );
  return before;
}

export async function setPrices({ db }: Transaction, prices: ItemPrices) {
  await db.run(sql`
    UPDATE items SET unit_price = price.value ->> 1
    FROM json_each(${JSON.stringify(prices)}) AS price WHERE items.id = price.value ->> 0`);
}
