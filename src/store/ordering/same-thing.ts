// Finds an item at other suppliers. Codes are looked up by index, so a catalogue's size does not matter.
import { and, or, type SQL, sql } from 'drizzle-orm';

import { hasSupplier } from '@/domain/catalogue/pricelist';
import { addTo } from '@/domain/groups';
import type { Ratio } from '@/domain/ordering/choices';
import { type ListedItem, type Material, supplierKey } from '@/domain/ordering/material';
import {
  barcodeSpellings,
  type Equivalent,
  equivalentsOf,
  isCode,
  type ItemLink,
  ONE_FOR_ONE,
  suggestionsFor,
  wordsOf,
} from '@/domain/ordering/same-thing';

import { isAmong, upsertRows } from '../db/bulk';
import type { Database, Transaction } from '../db/store';
import { listPricelists } from '../pricelists/read';
import { searchItems } from '../pricelists/search-items';
import { itemLinks, items } from '../schema';
import { getCatalogue, getListedItems } from './sources';

const FIRST_MATCHES = { offset: 0, limit: 30 };
/** How many of a description's words a search asks for, until it finds something. */
const WORDS_SOUGHT = [6, 3, 2, 1];

/** What is known to be the same thing at another supplier, for those of the items that have any. */
export async function getEquivalents(db: Database, wanted: readonly ListedItem[]) {
  const equivalents = new Map<string, Equivalent[]>();
  for (const { item, candidates, links } of await findByCodeOrLink(db, wanted)) {
    const found = equivalentsOf(item, candidates, links);
    if (found.length > 0) equivalents.set(item.id, found);
  }
  return equivalents;
}

/** Items of other suppliers that may be the same thing. Null where there is no other supplier. */
export async function listSuggestions(db: Database, itemId: string) {
  const item = (await getCatalogue(db, [itemId])).get(itemId);
  if (!item) return null;
  const others = (await listPricelists(db)).filter(
    ({ kind, supplier, name, isSample }) =>
      hasSupplier(kind) &&
      !isSample &&
      supplierKey(supplier || name) !== supplierKey(item.supplier),
  );
  if (others.length === 0) return null;

  const words = wordsOf(item.description).sort((a, b) => b.length - a.length);
  const queries = new Set(WORDS_SOUGHT.map((count) => words.slice(0, count).join(' ')));
  const ids: string[] = [];
  for (const { id: pricelistId } of others) {
    // The longest word may be just the one that the other supplier leaves out.
    for (const query of [...queries, ...words.slice(1, 3)]) {
      const matches = await searchItems(db, { pricelistId, query }, FIRST_MATCHES);
      ids.push(...matches.map(({ id }) => id));
      if (matches.length > 0) break;
    }
  }
  const [coded] = await findByCodeOrLink(db, [item]);
  const alike = await getCatalogue(db, [...ids, ...(coded?.candidates ?? []).map(({ id }) => id)]);
  return suggestionsFor(item, [...alike.values()], coded?.links ?? []);
}

/** Says once, for every job, that two items are the same thing, or with a null ratio that they are not. */
export async function linkItems(
  { db }: Transaction,
  from: Material,
  to: Material,
  ratio: Ratio | null,
) {
  const link: ItemLink = {
    itemId: from.itemId,
    unit: from.unit,
    otherId: to.itemId,
    otherUnit: to.unit,
    isSame: ratio !== null,
    ...(ratio ?? ONE_FOR_ONE),
  };
  await upsertRows(db, itemLinks, [{ id: [from.itemId, to.itemId].sort().join(' '), ...link }]);
}

/** For each item, those that share a code with it or that the user has judged. */
async function findByCodeOrLink(db: Database, wanted: readonly ListedItem[]) {
  if (wanted.length === 0) return [];
  const ids = wanted.map(({ id }) => id);
  const links = await db
    .select()
    .from(itemLinks)
    .where(or(isAmong(itemLinks.itemId, ids), isAmong(itemLinks.otherId, ids)));
  const barcodes = wanted.map(({ barcode }) => barcode).filter(isCode);
  const makerCodes = wanted.map(({ makerCode }) => makerCode).filter(isCode);
  const linked = links.flatMap(({ itemId, otherId }) => [itemId, otherId]);
  // The indexes leave out empty codes, and SQLite uses them only where a query does so too.
  const conditions: (SQL | undefined | false)[] = [
    barcodes.length > 0 &&
      and(sql`${items.barcode} <> ''`, isAmong(items.barcode, barcodes.flatMap(barcodeSpellings))),
    makerCodes.length > 0 &&
      sql`${items.makerCode} <> '' AND upper(${items.makerCode}) IN
        (SELECT upper(value) FROM json_each(${JSON.stringify(makerCodes)}))`,
    linked.length > 0 && isAmong(items.id, linked),
  ];

  const found = new Map<string, ListedItem>();
  for (const condition of conditions) {
    for (const item of condition ? await getListedItems(db, condition) : []) {
      if (hasSupplier(item.kind)) found.set(item.id, item);
    }
  }
  const clues = ({ id, barcode, makerCode }: ListedItem) =>
    [id, barcode.replace(/^0+/, ''), makerCode.toUpperCase()].filter(Boolean);
  const byClue = new Map<string, ListedItem[]>();
  for (const item of found.values()) for (const clue of clues(item)) addTo(byClue, clue, item);

  return wanted.map((item) => {
    const own = links.filter(({ itemId, otherId }) => itemId === item.id || otherId === item.id);
    const sought = [...clues(item), ...own.flatMap(({ itemId, otherId }) => [itemId, otherId])];
    const candidates = [...new Set(sought.flatMap((clue) => byClue.get(clue) ?? []))];
    return { item, candidates, links: own };
  });
}
