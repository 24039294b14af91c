import { forEachInSteps, type Pace } from '@/pacing/pace';

import { isSameValue } from './corrections';
import { matchItems } from './item-matching';
import {
  asImported,
  BLANK_ITEM,
  type ItemChange,
  type ItemChanges,
  type ItemFields,
  type ItemRecord,
  type StoredItem,
} from './pricelist';

const FIELDS = Object.keys(BLANK_ITEM) as (keyof ItemFields)[];

/** What a re-import would write, and the same changes as the user is shown them. */
export interface ReimportPlan extends ItemChanges {
  added: ItemRecord[];
  changed: ItemChange[];
  removed: StoredItem[];
  dearer: ItemChange[];
  cheaper: ItemChange[];
  /** Changed in some other way: reworded, say, or sold by another unit. */
  revised: ItemChange[];
  /** Prices edited in the app that the file disagrees with. `after` holds the file's. */
  edited: ItemChange[];
}

interface Options {
  keepsEditedPrices?: boolean;
  pace?: Pace;
}

export async function planReimport(
  stored: readonly StoredItem[],
  rows: readonly ItemFields[],
  { keepsEditedPrices = false, pace = () => undefined }: Options = {},
): Promise<ReimportPlan> {
  const matches = await matchItems(stored, rows, pace);
  const kept = new Set<StoredItem>();
  const plan: ReimportPlan = {
    added: [],
    changed: [],
    removed: [],
    dearer: [],
    cheaper: [],
    revised: [],
    edited: [],
  };

  await forEachInSteps(rows, pace, (row, index) => {
    const before = matches[index];
    if (!before) return void plan.added.push(asImported(row));
    kept.add(before);
    let after = updated(before, row);
    if (before.unitPrice !== before.importedPrice && before.unitPrice !== row.unitPrice) {
      plan.edited.push({ before, after });
      // A price is for one of a unit, so it stays or goes together with that unit.
      if (keepsEditedPrices)
        after = { ...updated(before, { ...row, unit: before.unit }), unitPrice: before.unitPrice };
    }
    const change = { before, after };
    const group = groupOf(change);
    if (group) plan[group].push(change);
    if (group || before.importedPrice !== after.importedPrice) plan.changed.push(change);
  });
  await forEachInSteps(stored, pace, (item) => {
    if (item.isImported && !kept.has(item)) plan.removed.push(item);
  });
  return plan;
}

/** A supplier's file seldom has the user's cost, category or pack size. A blank erases none of them. */
function updated(before: StoredItem, row: ItemFields): ItemRecord {
  const known = before.unit === row.unit ? before : BLANK_ITEM;
  return {
    ...row,
    cost: row.cost ?? known.cost,
    category: row.category || before.category,
    packSize: row.packSize ?? known.packSize,
    isImported: before.isImported,
    importedPrice: row.unitPrice,
    importedFields: null,
  };
}

function groupOf({ before, after }: ItemChange) {
  const [was, is] = [before.unitPrice, after.unitPrice];
  // Prices for different units cannot be compared.
  if (before.unit === after.unit && was !== null && is !== null && was !== is) {
    return is > was ? 'dearer' : 'cheaper';
  }
  return FIELDS.some((field) => !isSameValue(before[field], after[field])) ? 'revised' : null;
}
