import { fold } from '@/domain/directory/search-text';

import {
  best,
  type ColumnProfile,
  type Found,
  guess,
  headed,
  mentions,
  sure,
} from '../table/column-profile';
import { wordsOf } from '../table/header-meaning';
import {
  COLUMN_ROLES,
  type ColumnChoice,
  type ColumnRole,
  FIELD_ROLES,
  type ImportChoices,
} from './choices';
import { findCost } from './find-cost';
import { findPrice } from './find-price';
import { findPriceBasis, namesPricedUnit } from './price-basis';

export type Columns = Partial<Record<ColumnRole, Found>>;

/** The user's choices first; then each role takes the best of the columns still free. */
export function findColumns(all: ColumnProfile[], choices: ImportChoices): Columns {
  const columns: Columns = {};
  const settled = new Set<ColumnRole>();
  let free = all;
  const assign = (role: ColumnRole, find: () => Found | undefined) => {
    const found = settled.has(role) ? undefined : find();
    if (!found) return;
    columns[role] = found;
    settled.add(role);
    free = free.filter((column) => column !== found.column);
  };

  for (const role of COLUMN_ROLES) {
    const choice = choices.columns?.[role];
    if (choice === null) settled.add(role);
    else if (choice) assign(role, () => sure(chosenColumn(all, choice)));
  }
  for (const [index, role] of templateRoles(all).entries()) {
    assign(role, () => sure(free.find((column) => column.index === index)));
  }
  assign('unit', () => findUnit(free));
  assign('description', () => findDescription(free));
  assign('moreText', () => sure(findMoreText(free, columns.description?.column)));
  assign('code', () => findCode(free, columns.description?.column));
  assign('priceBasis', () => sure(findPriceBasis(free)));
  assign('price', () => findPrice(free, all, choices.kind));
  assign('category', () => sure(best(headed(free, 'category'), ({ words }) => Math.round(words))));
  assign('cost', () => findCost(free, all, columns.price?.column));
  assign('packSize', () =>
    sure(headed(free, 'packSize').find(({ samples }) => samples.every((text) => /\d/.test(text)))),
  );
  return columns;
}

/**
 * The app's own layout is taken at its word, so that an exported list comes back as it was: a
 * catalogue that has costs and no prices yet must not get its costs as prices.
 */
function templateRoles(all: ColumnProfile[]): readonly ColumnRole[] {
  const headers = all.map(({ meaning }) => meaning.main).join();
  const layouts = [FIELD_ROLES, FIELD_ROLES.filter((role) => role !== 'cost')];
  return layouts.find((roles) => roles.join() === headers) ?? [];
}

function chosenColumn(all: ColumnProfile[], { index, header }: ColumnChoice) {
  if (header === undefined) return all[index];
  const isSame = (column?: ColumnProfile) => column && fold(column.header) === fold(header);
  return isSame(all[index]) ? all[index] : header ? all.find(isSame) : undefined;
}

function findUnit(free: ColumnProfile[]): Found | undefined {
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
      units > (meaning.main ? 0.7 : 0.3) && meaning.main !== 'detail' && meaning.main !== 'remark',
  );
  return guess(best(others, score)) ?? sure(named);
}

function findDescription(free: ColumnProfile[]): Found | undefined {
  const fullest = ({ filled }: ColumnProfile) => Math.round(filled * 2);
  const wordy = free.filter(({ words }) => words >= 0.3);
  const mostDistinct = Math.max(...wordy.map(({ distinct }) => distinct));
  // "Name of the class" is no item's name: its header says more than "name", and it repeats.
  const namesGroups = (column: ColumnProfile) =>
    (!column.meaning.complete || mentions(column, 'about')) && column.distinct <= mostDistinct / 2;
  const named = best(
    headed(wordy, 'description'),
    (column) => fullest(column) - Number(namesGroups(column)),
  );
  const item = best(headed(wordy, 'item'), ({ meanLength }) => meanLength);
  // Beside a full "Product", a "Description" that few rows have holds remarks.
  if (named && !(item && item.distinct > 0.8 && named.filled < item.filled / 2)) return sure(named);
  if (item) return sure(item);

  const [plain] = headed(free, 'description').concat(headed(free, 'item'));
  if (plain && plain.filled > 0 && plain.numbers < 0.5 && plain.meanLength > 8) return sure(plain);
  const score = ({ meanLength, filled, distinct }: ColumnProfile) => meanLength * filled * distinct;
  return (
    guess(best(headed(wordy, null, 'code', 'position', 'unit', 'price', 'cost'), score)) ??
    sure(plain)
  );
}

/** "Description 2" after "Description" or "Description 1". */
function findMoreText(free: ColumnProfile[], description?: ColumnProfile) {
  const words = wordsOf(description?.header ?? '').join();
  return free.find(({ header }) => /\D2$/.test(header) && wordsOf(header).join() === words);
}

function findCode(free: ColumnProfile[], description?: ColumnProfile): Found | undefined {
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
      headed(unique, null).find(({ numbers }) => numbers < 0.3) ??
      headed(unique, 'barcode')[0],
  );
}
