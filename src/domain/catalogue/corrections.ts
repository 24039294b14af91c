import { ITEM_FIELDS, type ItemFields, type ItemRecord } from './pricelist';

export function isSameValue(a: unknown, b: unknown): boolean {
  return a === b || (Array.isArray(a) && JSON.stringify(a) === JSON.stringify(b));
}

/** An item as its file last gave it, without the user's corrections. */
export function asInFile<Stored extends ItemRecord>(item: Stored): Stored {
  return item.importedFields ? { ...item, ...item.importedFields } : item;
}

/** What `file` has in the fields where `item` differs from it. The price has a column of its own. */
export function importedFieldsOf(item: ItemFields, file: ItemFields): Partial<ItemFields> | null {
  const corrected = ITEM_FIELDS.filter(
    (field) => field !== 'unitPrice' && !isSameValue(item[field], file[field]),
  );
  if (corrected.length === 0) return null;
  return Object.fromEntries(corrected.map((field) => [field, file[field]]));
}

/** An item after an edit in the form. It remembers its file, so that a re-import can tell whose is what. */
export function corrected(item: ItemRecord, fields: ItemFields): ItemRecord {
  const importedFields = item.isImported ? importedFieldsOf(fields, asInFile(item)) : null;
  return { ...item, ...fields, importedFields };
}
