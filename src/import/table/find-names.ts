import {
  best,
  type ColumnProfile,
  type Found,
  guess,
  headed,
  mentions,
  sure,
} from './column-profile';
import { wordsOf } from './header-meaning';
import type { Meaning } from './header-words';
import { namesPricedUnit } from './price-basis';

/** From this mean length on, a column holds specifications and not names. */
const LONG_TEXT = 120;
const NEVER_UNITS: (Meaning | null)[] = ['detail', 'remark', 'tax', 'discount', 'discountGroup'];

export function findUnit(free: ColumnProfile[]): Found | undefined {
  const score = ({ units, filled }: ColumnProfile) => units * filled;
  const named = best(
    headed(free, 'unit').filter(({ numbers }) => numbers < 0.5),
    score,
  );
  const priced = free.find(namesPricedUnit);
  const rivals = headed(free, 'unit').filter((column) => column.units > 0 || column === priced);
  if (priced) return { column: priced, guessed: rivals.some((column) => column !== priced) };
  if (named && named.units > 0) return { column: named, guessed: rivals.length > 1 };
  const others = free.filter(
    ({ units, meaning }) =>
      units > (meaning.main ? 0.7 : 0.3) && !NEVER_UNITS.includes(meaning.main),
  );
  return guess(best(others, score)) ?? sure(named);
}

export function findDescription(free: ColumnProfile[]): Found | undefined {
  const fullest = ({ filled }: ColumnProfile) => Math.round(filled * 2);
  const wordy = free.filter(({ words }) => words >= 0.3);
  const mostDistinct = Math.max(...wordy.map(({ distinct }) => distinct));
  // "Name of the class" is no item's name: its header says more than "name", and it repeats.
  const namesGroups = (column: ColumnProfile) =>
    (!column.meaning.complete || mentions(column, 'about')) && column.distinct <= mostDistinct / 2;
  const named = best(
    headed(wordy, 'description'),
    (column) => fullest(column) - Number(namesGroups(column)) + shortness(column),
  );
  const item = best(headed(wordy, 'item'), ({ meanLength }) => meanLength);
  // Beside a full "Product", a "Description" that few rows have, or a long one, only adds to it.
  const givesWay =
    named &&
    item &&
    item.distinct > 0.8 &&
    (named.filled < item.filled / 2 || named.meanLength > LONG_TEXT || mentions(named, 'long'));
  if (named && !givesWay) return sure(named);
  if (item) return sure(item);

  const [plain] = headed(free, 'description').concat(headed(free, 'item'));
  if (plain && plain.filled > 0 && plain.numbers < 0.5 && plain.meanLength > 8) return sure(plain);
  const score = ({ meanLength, filled, distinct }: ColumnProfile) => meanLength * filled * distinct;
  return (
    guess(best(headed(wordy, null, 'code', 'position', 'unit', 'price', 'cost'), score)) ??
    sure(plain)
  );
}

/** Decides between descriptions that are equally full. */
function shortness(column: ColumnProfile): number {
  if (mentions(column, 'short')) return 0.2;
  return mentions(column, 'long') || column.meanLength > LONG_TEXT ? -0.2 : 0;
}

/** The full specification, beside a short description. */
export function findLongText(free: ColumnProfile[], description?: ColumnProfile) {
  const texts = headed(free, 'description').filter(
    (column) => column.words >= 0.3 && !mentions(column, 'former', 'about'),
  );
  return (
    texts.find((column) => mentions(column, 'long')) ??
    texts.find(
      ({ meanLength, distinct }) => distinct > 0.5 && meanLength > (description?.meanLength ?? 0),
    )
  );
}

/** "Description 2" after "Description" or "Description 1". */
export function findMoreText(free: ColumnProfile[], description?: ColumnProfile) {
  const words = wordsOf(description?.header ?? '').join();
  return free.find(({ header }) => /\D2$/.test(header) && wordsOf(header).join() === words);
}

export function findCode(free: ColumnProfile[], description?: ColumnProfile): Found | undefined {
  const rivals = headed(free, 'code');
  // Beside a code, an "ID" is the key of somebody's database.
  const named = best(
    rivals,
    ({ filled, distinct, header }) =>
      Math.round(filled * distinct * 2) - (wordsOf(header).includes('id') ? 0.5 : 0),
  );
  if (named) return { column: named, guessed: rivals.length > 1 };

  const unique = free.filter(
    ({ codes, distinct, counts }) => codes > 0.6 && distinct > 0.7 && !counts,
  );
  const isLeading = ({ index }: ColumnProfile) => index < (description?.index ?? 0);
  const isPartOfPrice = (column: ColumnProfile) =>
    column.numbers > 0.5 && mentions(column, 'supply', 'labour');
  // Further right, figures headed "Material" are money.
  const possible = unique.filter(
    (column) => isLeading(column) || (column.money < 0.3 && !isPartOfPrice(column)),
  );
  const likely = headed(possible, 'item')[0] ?? headed(possible, 'position')[0];
  if (likely) return sure(likely);
  const leading = headed(unique, null, 'description').find(isLeading);
  return guess(
    leading ??
      headed(unique, 'makerCode')[0] ??
      headed(unique, null).find(({ numbers }) => numbers < 0.3) ??
      headed(unique, 'barcode')[0],
  );
}
