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
  dearer: ItemChange[];
  cheaper: ItemChange[];
  /** Changed in some other way: reworded, say, or sold by another unit. */
  revised: ItemChange[];
  /** Prices edited in the app that the file disagrees with. `after` holds the file's. */
  edited: ItemChange[];
}

export function planReimport(
  stored: readonly StoredItem[],
  rows: readonly ItemFields[],
  { keepsEditedPrices = false } = {},
): ReimportPlan {
  const matches = matchItems(stored, rows);
  const added: ItemRecord[] = [];
  const changed: ItemChange[] = [];
  const edited: ItemChange[] = [];

  rows.forEach((row, index) => {
    const before = matches[index];
    if (!before) return void added.push(asImported(row));
    let after = updated(before, row);
    if (before.unitPrice !== before.importedPrice && before.unitPrice !== row.unitPrice) {
      edited.push({ before, after });
      // A price is for one of a unit, so it stays or goes together with that unit.
      if (keepsEditedPrices)
        after = { ...updated(before, { ...row, unit: before.unit }), unitPrice: before.unitPrice };
    }
    if (differs(before, after) || before.importedPrice !== after.importedPrice) {
      changed.push({ before, after });
    }
  });

  const kept = new Set(matches);
  return {
    added,
    changed,
    removed: stored.filter((item) => item.isImported && !kept.has(item)),
    dearer: changed.filter((change) => priceMove(change) > 0),
    cheaper: changed.filter((change) => priceMove(change) < 0),
    revised: changed.filter((change) => !priceMove(change) && differs(change.before, change.after)),
    edited,
  };
}

/** A supplier's file seldom has the user's cost, category or pack size. A blank erases none of them. */
function updated(before: StoredItem, row: ItemFields): ItemRecord {
  const known = before.unit === row.unit ? before : BLANK_ITEM;
  return {
    code: row.code,
    description: row.description,
    unit: row.unit,
    unitPrice: row.unitPrice,
    cost: row.cost ?? known.cost,
    category: row.category || before.category,
    packSize: row.packSize ?? known.packSize,
    isImported: before.isImported,
    importedPrice: row.unitPrice,
  };
}

function differs(before: ItemFields, after: ItemFields): boolean {
  return FIELDS.some((field) => before[field] !== after[field]);
}

/** Prices for different units cannot be compared. */
function priceMove({ before, after }: ItemChange): number {
  if (before.unit !== after.unit || before.unitPrice === null || after.unitPrice === null) return 0;
  return after.unitPrice - before.unitPrice;
}
