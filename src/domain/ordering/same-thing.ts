// Which items of different suppliers are the same thing.
import { unitKey } from '../catalogue/unit-spellings';
import type { Unit } from '../catalogue/units';
import { fold } from '../directory/search-text';
import { ONE_UNIT } from '../numbers/decimal';
import type { Ratio } from './choices';
import { type ListedItem, supplierKey } from './material';

export const ONE_FOR_ONE: Ratio = { quantity: ONE_UNIT, replaces: ONE_UNIT };

/** What the user said of two items. `quantity` of the other does the work of `replaces` of the first. */
export interface ItemLink extends Ratio {
  itemId: string;
  unit: Unit;
  otherId: string;
  otherUnit: Unit;
  /** False where they said that the two differ, whatever their codes say. */
  isSame: boolean;
}

/** `quantity` of this item does the work of `replaces` of the one that it stands for. */
export interface Equivalent extends Ratio {
  item: ListedItem;
}

/** One barcode is written with 12, 13 or 14 digits, and a spreadsheet drops its leading zeros. */
export function barcodeSpellings(barcode: string): string[] {
  const digits = barcode.replace(/^0+/, '');
  if (!/^\d+$/.test(digits)) return digits ? [barcode] : [];
  return [...new Set([0, 8, 12, 13, 14].map((length) => digits.padStart(length, '0')))];
}

/** "n/a" and "-" fill many a column, and say nothing. */
export const isCode = (code: string) => /[1-9]/.test(code);

function sharesBarcode(a: ListedItem, b: ListedItem): boolean {
  return isCode(a.barcode) && barcodeSpellings(a.barcode).includes(b.barcode);
}

function sharesMakerCode(a: ListedItem, b: ListedItem): boolean {
  return isCode(a.makerCode) && a.makerCode.toUpperCase() === b.makerCode.toUpperCase();
}

/** Two makers can use one code, which their barcodes then give away. */
function hasSameCodes(a: ListedItem, b: ListedItem): boolean {
  return isCode(a.barcode) && isCode(b.barcode) ? sharesBarcode(a, b) : sharesMakerCode(a, b);
}

/** The link between the two, as seen from the first. One stated for other units no longer holds. */
function linkBetween(item: ListedItem, other: ListedItem, links: readonly ItemLink[]) {
  const joins = (link: ItemLink, a: ListedItem, b: ListedItem) =>
    link.itemId === a.id &&
    link.otherId === b.id &&
    link.unit === a.unit &&
    link.otherUnit === b.unit;
  const back = links.find((link) => joins(link, other, item));
  return back
    ? { ...back, quantity: back.replaces, replaces: back.quantity }
    : links.find((link) => joins(link, item, other));
}

const isRival = (a: ListedItem, b: ListedItem) =>
  supplierKey(a.supplier) !== supplierKey(b.supplier);

/** The candidates that are known to be the same thing. Across units that takes a ratio from the user. */
export function equivalentsOf(
  item: ListedItem,
  candidates: readonly ListedItem[],
  links: readonly ItemLink[],
): Equivalent[] {
  return candidates.flatMap((other) => {
    if (!isRival(item, other)) return [];
    const link = linkBetween(item, other, links);
    if (link) {
      return link.isSame ? { item: other, quantity: link.quantity, replaces: link.replaces } : [];
    }
    const isSame = hasSameCodes(item, other) && unitKey(item.unit) === unitKey(other.unit);
    return isSame ? { item: other, ...ONE_FOR_ONE } : [];
  });
}

const MOST_SUGGESTIONS = 3;
const LEAST_LIKENESS = 0.4;

/** "Adhesive 20kg" and "adhesive, 20 kg" have the same words. */
export function wordsOf(description: string): string[] {
  return [...new Set(fold(description).match(/\d+|[^\d\s,.;:/()"'+*×–-]+/g))];
}

/** The candidates that may be the same thing and that the user has not judged yet, the likeliest first. */
export function suggestionsFor(
  item: ListedItem,
  candidates: readonly ListedItem[],
  links: readonly ItemLink[],
): ListedItem[] {
  const known = new Set(equivalentsOf(item, candidates, links).map((each) => each.item));
  const words = wordsOf(item.description);
  function likeness(other: ListedItem) {
    if (sharesBarcode(item, other) || sharesMakerCode(item, other)) return 2;
    const theirs = wordsOf(other.description);
    const shared = theirs.filter((word) => words.includes(word)).length;
    return (2 * shared) / (words.length + theirs.length);
  }
  return candidates
    .filter(
      (other) => isRival(item, other) && !known.has(other) && !linkBetween(item, other, links),
    )
    .map((other) => ({ other, score: likeness(other) }))
    .filter(({ score }) => score >= LEAST_LIKENESS)
    .sort((a, b) => b.score - a.score)
    .slice(0, MOST_SUGGESTIONS)
    .map(({ other }) => other);
}
