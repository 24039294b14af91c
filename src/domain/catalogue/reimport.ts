import { forEachInSteps, type Pace } from '@/pacing/pace';

import { categoryKey } from './categories';
import {
  asInFile,
  differingFields,
  importedFieldsOf,
  isSameValue,
  pickFields,
} from './corrections';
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
  /** Items with other corrections that the file disagrees with. `after` holds the file's. */
  corrected: ItemChange[];
  /** More than half of the imported items would go, as they do when the file is the wrong one. */
  removesMost: boolean;
}

/** The kinds of change in a plan, in the order in which a preview shows them. */
export const CHANGES = [
  'dearer',
  'cheaper',
  'added',
  'removed',
  'revised',
  'edited',
  'corrected',
] as const;
export type Change = (typeof CHANGES)[number];

interface Keeps {
  keepsEditedPrices: boolean;
  keepsCorrections: boolean;
}

const PRICES: readonly (keyof ItemFields)[] = ['unitPrice', 'fullPrice', 'listPrice', 'breaks'];
/** Figures that are true only of the unit that they were given for. */
const PER_UNIT: readonly (keyof ItemFields)[] = [
  ...PRICES,
  'cost',
  'labour',
  'material',
  'packSize',
];

export async function planReimport(
  stored: readonly StoredItem[],
  rows: readonly ItemFields[],
  options: Partial<Keeps> & { pace?: Pace } = {},
): Promise<ReimportPlan> {
  const { keepsEditedPrices = false, keepsCorrections = true, pace = () => undefined } = options;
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
    corrected: [],
    removesMost: false,
  };

  await forEachInSteps(rows, pace, (row, index) => {
    const before = matches[index];
    if (!before) return void plan.added.push(asImported(row));
    kept.add(before);
    const mergeWith = (keeps: Partial<Keeps>) =>
      merge(before, row, { keepsEditedPrices, keepsCorrections, ...keeps });
    if (hasEditedPrice(before, row)) {
      plan.edited.push({ before, after: mergeWith({ keepsEditedPrices: false }) });
    }
    if (asInFile(before) !== before) {
      const theirs = mergeWith({ keepsCorrections: false });
      const isDisputed = differingFields(mergeWith({ keepsCorrections: true }), theirs).length > 0;
      if (isDisputed) plan.corrected.push({ before, after: theirs });
    }
    const change = { before, after: mergeWith({}) };
    const group = groupOf(change);
    if (group) plan[group].push(change);
    if (group || !hasSamePast(change)) plan.changed.push(change);
  });

  let importedCount = 0;
  await forEachInSteps(stored, pace, (item) => {
    if (!item.isImported) return;
    importedCount++;
    if (!kept.has(item)) plan.removed.push(item);
  });
  plan.removesMost = plan.removed.length * 2 > importedCount;
  return plan;
}

function hasEditedPrice(item: ItemRecord, row: ItemFields): boolean {
  return item.unitPrice !== item.importedPrice && item.unitPrice !== row.unitPrice;
}

/** The new version of an item: the file's row, with what stays of the user's. */
function merge(mine: StoredItem, row: ItemFields, keeps: Keeps): ItemRecord {
  const last = asInFile(mine);
  const keepsPrice = keeps.keepsEditedPrices && hasEditedPrice(mine, row);
  // A price and its unit stay or go together. A corrected unit takes a new price only where it is
  // another name for the file's unit: the user left the price alone, and the file's unit is the same.
  const isRenamedUnit = row.unit === last.unit && mine.unitPrice === mine.importedPrice;
  const unit = keepsPrice || (keeps.keepsCorrections && isRenamedUnit) ? mine.unit : row.unit;

  const file = withBlanksFilled(row, last);
  const staying = differingFields(mine, last).filter((field) => {
    if (field === 'unit' || (unit !== mine.unit && PER_UNIT.includes(field))) return false;
    return keeps.keepsCorrections || isSameValue(row[field], BLANK_ITEM[field]);
  });
  if (keepsPrice) staying.push(...(unit === row.unit ? PRICES : PER_UNIT));

  const isAsFile = staying.length === 0 && unit === row.unit;
  const item = isAsFile ? file : { ...file, ...pickFields(mine, staying), unit };
  return {
    ...item,
    isImported: mine.isImported,
    importedPrice: row.unitPrice,
    // A kept price brings its list price and breaks along, and they are no corrections of their own.
    importedFields: importedFieldsOf(
      item,
      keepsPrice ? { ...file, ...pickFields(last, PRICES) } : file,
    ),
  };
}

/** A supplier's file seldom has a cost, a category or a pack size. A blank erases none of them. */
function withBlanksFilled(row: ItemFields, last: ItemFields): ItemFields {
  const known = row.unit === last.unit ? last : BLANK_ITEM;
  const isNewCategory =
    row.category !== '' &&
    row.category !== last.category &&
    categoryKey(row.category) !== categoryKey(last.category);
  return {
    ...row,
    cost: row.cost ?? known.cost,
    packSize: row.packSize ?? known.packSize,
    category: isNewCategory ? row.category : last.category,
  };
}

function groupOf({ before, after }: ItemChange) {
  const [was, is] = [before.unitPrice, after.unitPrice];
  // Prices for different units cannot be compared.
  if (before.unit === after.unit && was !== null && is !== null && was !== is) {
    return is > was ? 'dearer' : 'cheaper';
  }
  return was !== is || differingFields(before, after).length > 0 ? 'revised' : null;
}

function hasSamePast({ before, after }: ItemChange): boolean {
  return (
    before.importedPrice === after.importedPrice &&
    JSON.stringify(before.importedFields) === JSON.stringify(after.importedFields)
  );
}
