import { eq } from 'drizzle-orm';

import { asTyped, type ItemFields } from '@/domain/pricelist';

import { found } from '../errors';
import { items, pricelists } from '../schema';
import type { Database, Transaction } from '../store';
import { createPricelist, type NewPricelist } from './lists';
import { getItem, storedItems } from './read';
import { writeItems } from './write-items';

/** Adds to the list with this id, or to a new one. */
export async function addItem(tx: Transaction, list: string | NewPricelist, fields: ItemFields) {
  const pricelistId = typeof list === 'string' ? list : await createPricelist(tx, list);
  // A sample list that holds the user's own work must outlive the samples.
  await tx.db.update(pricelists).set({ isSample: false }).where(eq(pricelists.id, pricelistId));
  const [id] = await writeItems(tx, pricelistId, { added: [asTyped(fields)] });
  return found(id);
}

export async function updateItem(tx: Transaction, id: string, fields: ItemFields) {
  const { pricelistId, item } = await locate(tx.db, id);
  await writeItems(tx, pricelistId, { changed: [{ before: item, after: { ...item, ...fields } }] });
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
