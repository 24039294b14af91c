// An item's row holds its prices after "My discount", so that nothing else needs to know of discounts.
import { and, count, eq, gt, isNotNull, max, ne, type SQL, sql } from 'drizzle-orm';

import { distinctCategories } from '@/domain/catalogue/categories';
import { isSameValue } from '@/domain/catalogue/corrections';
import { type Discount, type Discountable, discounter } from '@/domain/catalogue/discounts';
import { hasSupplier, type ItemPrices } from '@/domain/catalogue/pricelist';
import { PERCENT_UNIT } from '@/domain/catalogue/units';
import { decimalsOf } from '@/domain/numbers/currency';
import type { Percent, Price } from '@/domain/numbers/decimal';
import { raisePrice } from '@/domain/numbers/money';
import type { Pace } from '@/pacing/pace';

import { readRows } from '../db/bulk';
import { found } from '../db/errors';
import type { Database, Transaction } from '../db/store';
import { getSettings } from '../directory/settings';
import { items, pricelists } from '../schema';
import { getPricelist, isInCategory, listCategories } from './read';

const ITEMS_PER_STEP = 2_000;

export interface PriceColumns extends ItemPrices {
  quoted: ItemPrices | null;
}

const pricesOf = ({ unitPrice, fullPrice, breaks }: ItemPrices) => ({
  unitPrice,
  fullPrice,
  breaks,
});

const currencyDecimals = async (db: Database) => decimalsOf((await getSettings(db)).currency);

/** The discounts that count in a list. One that has become a list of services keeps them unused. */
export async function getDiscounts(db: Database, pricelistId: string) {
  const { id, kind, discounts } = pricelists;
  const list = found(
    await db.select({ kind, discounts }).from(pricelists).where(eq(id, pricelistId)).get(),
  );
  return hasSupplier(list.kind) ? list.discounts : [];
}

/** Gives a function from an item before "My discount" to the prices that its row holds. */
export async function priceColumnsIn(db: Database, pricelistId: string) {
  const discount = discounter(await getDiscounts(db, pricelistId), await currencyDecimals(db));
  return (item: Discountable): PriceColumns => {
    const prices = discount(item);
    const { unitPrice, fullPrice, breaks } = prices ?? item;
    return { unitPrice, fullPrice, breaks, quoted: prices && pricesOf(item) };
  };
}

/** A list's discounts, and the names of the categories and groups that one can be set on. */
export async function getDiscountSheet(db: Database, pricelistId: string) {
  const groups = await db
    .selectDistinct({ name: items.discountGroup })
    .from(items)
    .where(and(eq(items.pricelistId, pricelistId), ne(items.discountGroup, '')));
  return {
    list: await getPricelist(db, pricelistId),
    discounts: await getDiscounts(db, pricelistId),
    names: {
      category: await listCategories(db, { pricelistId }),
      group: distinctCategories(groups.map(({ name }) => name)),
    },
  };
}

export type DiscountSheet = Awaited<ReturnType<typeof getDiscountSheet>>;

export async function setDiscounts(
  tx: Transaction,
  id: string,
  discounts: readonly Discount[],
  pace?: Pace,
) {
  await tx.db.update(pricelists).set({ discounts }).where(eq(pricelists.id, id));
  await reprice(tx, id, { pace });
}

export interface RaiseScope {
  pricelistId: string;
  /** The whole list when left out. */
  category?: string;
}

/** A percent item's price is a percentage, which rises with the work that it is taken from. */
async function isRaised(db: Database, { pricelistId, category }: RaiseScope) {
  return and(
    eq(items.pricelistId, pricelistId),
    await isInCategory(db, { pricelistId }, category),
    isNotNull(items.unitPrice),
    ne(items.unit, PERCENT_UNIT),
  );
}

export async function pricesToRaise(db: Database, scope: RaiseScope) {
  const highest = max(sql`coalesce(${items.fullPrice}, ${items.unitPrice})`).mapWith(Number);
  return found(
    await db
      .select({ count: count(), highest })
      .from(items)
      .where(await isRaised(db, scope))
      .get(),
  );
}

/** Gives the prices as they were, by item, which `restorePrices` puts back. */
export async function raisePrices(tx: Transaction, scope: RaiseScope, percent: Percent) {
  const before = new Map<string, ItemPrices>();
  const decimals = await currencyDecimals(tx.db);
  const raise = (price: Price | null) =>
    price === null ? null : raisePrice(price, percent, decimals);
  function change(prices: ItemPrices, id: string) {
    before.set(id, prices);
    return {
      unitPrice: raise(prices.unitPrice),
      fullPrice: raise(prices.fullPrice),
      breaks: prices.breaks.map(({ from, price }) => ({
        from,
        price: raisePrice(price, percent, decimals),
      })),
    };
  }
  await reprice(tx, scope.pricelistId, { which: await isRaised(tx.db, scope), change });
  return before;
}

export function restorePrices(
  tx: Transaction,
  pricelistId: string,
  before: ReadonlyMap<string, ItemPrices>,
) {
  return reprice(tx, pricelistId, { change: (prices, id) => before.get(id) ?? prices });
}

interface Repricing {
  /** All the list's items when left out. */
  which?: SQL;
  /** Gives an item other prices before "My discount". */
  change?: (quoted: ItemPrices, id: string) => ItemPrices;
  pace?: Pace;
}

/** Takes "My discount" off a list's prices afresh. */
export async function reprice(
  { db }: Transaction,
  pricelistId: string,
  { which, change, pace }: Repricing = {},
) {
  const { itemCount } = await getPricelist(db, pricelistId);
  const columnsOf = await priceColumnsIn(db, pricelistId);
  const { id, position, unit, category, discountGroup, isNet } = items;
  const { unitPrice, fullPrice, breaks, quoted } = items;
  const columns = {
    id,
    position,
    unit,
    category,
    discountGroup,
    isNet,
    unitPrice,
    fullPrice,
    breaks,
    quoted,
  };
  for (let last = -1, done = 0; ; done += ITEMS_PER_STEP) {
    await pace?.(Math.min(1, done / (itemCount || 1)));
    const isNext = and(eq(items.pricelistId, pricelistId), gt(position, last), which);
    const page = await readRows(
      db,
      db.select(columns).from(items).where(isNext).orderBy(position).limit(ITEMS_PER_STEP),
    );
    if (page.length === 0) return;
    const writes = [];
    for (const row of page) {
      last = row.position;
      const before = row.quoted ?? pricesOf(row);
      const prices = change?.(before, row.id) ?? before;
      const next = columnsOf({ ...row, ...prices });
      const isSame =
        prices === before &&
        next.unitPrice === row.unitPrice &&
        isSameValue(next.breaks, row.breaks);
      if (isSame) continue;
      writes.push([row.id, next.unitPrice, next.fullPrice, next.breaks, next.quoted]);
    }
    await db.run(sql`
      UPDATE items SET unit_price = value ->> 1, full_price = value ->> 2, breaks = value ->> 3, quoted = value ->> 4
      FROM json_each(${JSON.stringify(writes)}) WHERE items.id = value ->> 0`);
  }
}
