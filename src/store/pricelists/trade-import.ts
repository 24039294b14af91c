import { eq } from 'drizzle-orm';

import { asImported, type ItemChange, type StoredItem } from '@/domain/catalogue/pricelist';
import type { TradeItem, TradeItems } from '@/domain/catalogue/trade-catalogue';
import { type Pace, stage } from '@/pacing/pace';

import type { Transaction } from '../db/store';
import { pricelists } from '../schema';
import { createPricelist, type NewPricelist } from './lists';
import { type TradeOptions, walkCatalogue } from './trade-compare';
import { type RecipeMemory, RecipeWriter } from './trade-recipes';
import { finishWriting, writeSlice } from './write-items';

/** Each slice adds its own entries to the search index, so small ones would make searching slow. */
const ITEMS_PER_SLICE = 4_000;
/** Long texts can make a slice heavy well before it is full. */
const CHARACTERS_PER_SLICE = 2_000_000;

export interface TradeImport extends TradeOptions {
  /** The id of the list to update, or a new list. */
  list: string | NewPricelist;
  sourceFileName: string;
  /** The preview's choices, which are kept with the list together with `recipes`. */
  remembered: object;
  /** What the last import left of its recipes. */
  recipes?: RecipeMemory;
  /** For the list of the materials that a price base's recipes take, if one has to be made. */
  materialsName: string;
}

/**
 * Saves a catalogue in slices. They are all one transaction, so Cancel, a full disk or a kill leaves
 * the list as it was. Gives the list's id.
 */
export async function importCatalogue(
  tx: Transaction,
  catalogue: TradeItems,
  job: TradeImport,
  pace: Pace,
): Promise<string> {
  const id = typeof job.list === 'string' ? job.list : await createPricelist(tx, job.list);
  const pause = () => pace();
  const left = { staleItems: 0, needsSummary: false };
  const recipes = new RecipeWriter(tx, job, pause);
  let changed: ItemChange[] = [];
  let removed: StoredItem[] = [];
  let added: TradeItem[] = [];
  let characters = 0;

  async function flush() {
    const records = added.map(({ item }) => asImported(item));
    const newIds = await writeSlice(tx, id, { changed, removed, added: records }, left, pause);
    await recipes.write(
      added.map((entry, at) => ({ id: newIds[at] as string, unit: entry.item.unit, entry })),
    );
    [changed, removed, added, characters] = [[], [], [], 0];
  }

  function flushIfFull(newItems: readonly { longText: string }[]) {
    characters += newItems.reduce((sum, { longText }) => sum + longText.length, 0);
    const count = 2 * changed.length + removed.length + added.length;
    return count >= ITEMS_PER_SLICE || characters >= CHARACTERS_PER_SLICE ? flush() : undefined;
  }

  await walkCatalogue(tx.db, id, catalogue, job, stage(pace, 0, 0.95), {
    async stored(plan, kept) {
      changed.push(...plan.changed);
      removed.push(...plan.removed);
      const units = new Map(plan.changed.map(({ before, after }) => [before.id, after.unit]));
      await recipes.write(
        kept.map(({ item, entry }) => ({
          id: item.id,
          unit: units.get(item.id) ?? item.unit,
          entry,
        })),
      );
      await flushIfFull([...plan.changed.map(({ after }) => after), ...plan.removed]);
    },
    added(entries) {
      added.push(...entries);
      return flushIfFull(entries.map(({ item }) => item));
    },
  });
  await flush();
  await finishWriting(tx.db, id, left, pause);

  const importChoices = JSON.stringify({
    trade: { ...job.remembered, recipes: await recipes.finish() },
  });
  await tx.db
    .update(pricelists)
    .set({ sourceFileName: job.sourceFileName, importChoices, importedAt: tx.now, isSample: false })
    .where(eq(pricelists.id, id));
  await pace(1);
  return id;
}
