import { eq, inArray } from 'drizzle-orm';

import {
  asImported,
  asTyped,
  hasSupplier,
  type ItemChanges,
  type ItemFields,
  type PricelistFields,
} from '@/domain/catalogue/pricelist';
import type { Pace } from '@/pacing/pace';

import type { Transaction } from '../db/store';
import { deleteUnusedRecipes, keepSoldMaterials } from '../ordering/deleted-items';
import { staysSample } from '../samples/stays-sample';
import { items, pricelists } from '../schema';
import { reprice } from './prices';
import { getPricelist } from './read';
import { writeItems } from './write-items';

const ITEMS_PER_DELETE = 10_000;

/** Where a list's items came from. The choices are the import preview's, as JSON. */
export interface ImportSource {
  sourceFileName: string;
  importChoices: string;
}

export type NewPricelist = Pick<PricelistFields, 'name' | 'kind'> &
  Partial<PricelistFields & ImportSource & { isSample: boolean }>;

export async function createPricelist(
  tx: Transaction,
  fields: NewPricelist,
  startingItems: readonly ItemFields[] = [],
  pace?: Pace,
): Promise<string> {
  const id = tx.newId();
  await tx.db.insert(pricelists).values({ ...fields, id, importedAt: tx.now });
  const added = startingItems.map(fields.sourceFileName ? asImported : asTyped);
  await writeItems(tx, id, { added }, pace);
  return id;
}

export async function updatePricelist(
  tx: Transaction,
  id: string,
  fields: Partial<PricelistFields>,
) {
  const before = await getPricelist(tx.db, id);
  const isSample = staysSample(pricelists, fields.name ?? before.name);
  await tx.db
    .update(pricelists)
    .set({ ...fields, isSample })
    .where(eq(pricelists.id, id));
  // "My discount" counts only on what is bought.
  if (hasSupplier(before.kind) !== hasSupplier(fields.kind ?? before.kind)) await reprice(tx, id);
}

export async function deletePricelist(tx: Transaction, id: string) {
  await keepSoldMaterials(tx.db, eq(pricelists.id, id));
  // SQLite keeps the pages that one statement changes in memory, and a catalogue has too many.
  const { itemCount = 0 } =
    (await tx.db
      .select({ itemCount: pricelists.itemCount })
      .from(pricelists)
      .where(eq(pricelists.id, id))
      .get()) ?? {};
  const some = tx.db
    .select({ id: items.id })
    .from(items)
    .where(eq(items.pricelistId, id))
    .limit(ITEMS_PER_DELETE);
  for (let left = itemCount; left > ITEMS_PER_DELETE; left -= ITEMS_PER_DELETE) {
    await tx.db.delete(items).where(inArray(items.id, some));
  }
  await tx.db.delete(pricelists).where(eq(pricelists.id, id));
  await deleteUnusedRecipes(tx);
}

/** Writes the changes that `planReimport` found and the user has seen. */
export async function reimportPricelist(
  tx: Transaction,
  id: string,
  source: ImportSource,
  changes: ItemChanges,
  pace?: Pace,
) {
  await tx.db
    .update(pricelists)
    .set({ ...source, importedAt: tx.now, isSample: false })
    .where(eq(pricelists.id, id));
  await writeItems(tx, id, changes, pace);
}
