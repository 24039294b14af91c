// An imported item remembers what its file said, so that a re-import can tell the user's changes from the supplier's.
import { BLANK_ITEM, ITEM_FIELDS, type ItemFields, type ItemRecord } from './pricelist';

export function isSameValue(a: unknown, b: unknown): boolean {
  if (!Array.isArray(a) || !Array.isArray(b)) return a === b;
  return a.length === b.length && (a.length === 0 || JSON.stringify(a) === JSON.stringify(b));
}

/** An item that was added in the app meets a file once a row has its description and unit. */
function hasMetFile({ isImported, importedPrice }: ItemRecord): boolean {
  return isImported || importedPrice !== null;
}

/** An item as its file last gave it, but for the price. Of one that no file gave, only its name is left. */
export function asInFile(item: ItemRecord): ItemRecord {
  const { parentText, description, unit, unitPrice } = item;
  if (!hasMetFile(item))
    return { ...item, ...BLANK_ITEM, parentText, description, unit, unitPrice };
  return item.importedFields ? { ...item, ...item.importedFields } : item;
}

/** The fields in which two items differ, leaving aside the price. */
export function differingFields(a: ItemFields, b: ItemFields): (keyof ItemFields)[] {
  if (a === b) return [];
  return ITEM_FIELDS.filter((field) => field !== 'unitPrice' && !isSameValue(a[field], b[field]));
}

export function pickFields(
  item: ItemFields,
  fields: readonly (keyof ItemFields)[],
): Partial<ItemFields> {
  return Object.fromEntries(fields.map((field) => [field, item[field]]));
}

export function importedFieldsOf(item: ItemFields, file: ItemFields): Partial<ItemFields> | null {
  const fields = differingFields(item, file);
  return fields.length > 0 ? pickFields(file, fields) : null;
}

/** An item after an edit in the form. */
export function corrected(item: ItemRecord, fields: ItemFields): ItemRecord {
  const importedFields = hasMetFile(item) ? importedFieldsOf(fields, asInFile(item)) : null;
  return { ...item, ...pickFields(fields, ITEM_FIELDS), importedFields };
}
