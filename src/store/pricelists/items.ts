import { eq } from 'drizzle-orm';

import { corrected } from '@/domain/catalogue/corrections';
import { asTyped, type ItemFields } from '@/domain/catalogue/pricelist';

import { found } from '../db/errors';
import type { Database, Transaction } from '../db/store';
import { items } from '../schema';
import { createPricelist, type NewPricelist } from './lists';
import { getDiscounts } from './prices';
import { getItem, getPricelist, storedItems } from './read';
import { writeItems } from './write-items';

/** For the item form, which edits prices as they are before "My discount" and has no item yet while it adds one. */
export async function getItemInList(db: Database, pricelistId: string, id: string | undefined) {
  return {
    list: await getPricelist(db, pricelistId),
    discounts: await getDiscounts(db, pricelistId),
    item: id ? (await locate(db, id)).item : null,
  };
}

/** Adds to the list with this id, or to a new one. */
export async function addItem(tx: Transaction, list: string | NewPricelist, fields: ItemFields) {
  const pricelistId = typeof list === 'string' ? list : await createPricelist(tx, list);
  const [id] = await writeItems(tx, pricelistId, { added: [asTyped(fields)] });
  return found(id);
}

export async function updateItem(tx: Transaction, id: string, fields: ItemFields) {
  const { pricelistId, item } = await locate(tx.db, id);
  await writeItems(tx, pricelistId, {
    changed: [{ before: item, after: corrected(item, fields) }],
  });
}

export async function deleteItem(tx: Transaction, id: string) {
  const { pricelistId, item } = await locate(tx.db, id);
  await writeItems(tx, pricelistId, { removed: [item] });
}

async function locate(db: Database, id: string) {
  const { pricelistId } = await getItem(db, id);
  const [item] = await storedItems(db, eq(items.id, id));
  return { pricelistId, item: found(item) };
}
