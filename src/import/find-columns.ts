import { fold } from '@/domain/search-text';

import { COLUMN_ROLES, type ColumnChoice, type ColumnRole, type ImportChoices } from './choices';
import { best, type ColumnProfile, headed } from './column-profile';
import { findPrice, type Found, preferred } from './find-price';

export type Columns = Partial<Record<ColumnRole | 'priceBasis', Found>>;

/** The user's choices first; then each role takes the best of the columns still free. */
export function findColumns(all: ColumnProfile[], choices: ImportChoices): Columns {
  const columns: Columns = {};
  const settled = new Set<keyof Columns>();
  let free = all;
  const assign = (role: keyof Columns, find: () => Found | undefined) => {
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
  assign('code', () => findCode(free, columns.description?.column));
  assign('price', () => findPrice(free, all, choices.kind));
  assign('category', () => sure(best(headed(free, 'category'), ({ words }) => Math.round(words))));

  const numeric = () => free.filter(({ numbers, filled }) => numbers > 0 || filled === 0);
  assign('cost', () => findCost(headed(numeric(), 'cost'), all));
  assign('packSize', () =>
    sure(headed(free, 'packSize').find(({ samples }) => samples.every((text) => /\d/.test(text)))),
  );
  assign('priceBasis', () => sure(numeric().find(isPriceBasis)));
  return columns;
}

const sure = (column?: ColumnProfile) => column && { column, guessed: false };
const guess = (column?: ColumnProfile) => column && { column, guessed: true };

/**
 * The app's own layout is taken at its word, so that an exported list comes back as it was: a
 * catalogue that has costs and no prices yet must not get its costs as prices.
 */
function templateRoles(all: ColumnProfile[]): readonly ColumnRole[] {
  const headers = all.map(({ meaning }) => meaning.main).join();
  const layouts = [COLUMN_ROLES, COLUMN_ROLES.filter((role) => role !== 'cost')];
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
  // Beside the unit that an item is sold in, a list may name the one that its price is for.
  const priced = headed(free, 'priceBasis').find(({ units, filled }) => units * filled > 0.5);
  if (priced) return { column: priced, guessed: named !== undefined };
  const rivals = headed(free, 'unit').filter(({ units }) => units > 0);
  if (named && named.units > 0) return { column: named, guessed: rivals.length > 1 };
  const others = free.filter(
    ({ units, meaning }) => units > (meaning.main ? 0.7 : 0.3) && meaning.main !== 'detail',
  );
  return guess(best(others, score)) ?? sure(named);
}

function findDescription(free: ColumnProfile[]): Found | undefined {
  const fullest = ({ filled }: ColumnProfile) => Math.round(filled * 2);
  const wordy = free.filter(({ words }) => words >= 0.3);
  const named = best(headed(wordy, 'description'), fullest);
  const item = best(headed(wordy, 'item'), ({ meanLength }) => meanLength);
  // Beside a full "Product", a "Description" that few rows have holds remarks.
  if (named && !(item && item.distinct > 0.8 && named.filled < item.filled / 2)) return sure(named);
  if (item) return sure(item);

  const [plain] = headed(free, 'description').concat(headed(free, 'item'));
  if (plain && plain.filled > 0 && plain.numbers < 0.5 && plain.meanLength > 8) return sure(plain);
  const score = ({ meanLength, filled, distinct }: ColumnProfile) => meanLength * filled * distinct;
  return (
    guess(best(headed(wordy, null, 'code', 'position', 'unit', 'price'), score)) ?? sure(plain)
  );
}

function findCode(free: ColumnProfile[], description?: ColumnProfile): Found | undefined {
  const named = best(headed(free, 'code'), ({ filled, distinct }) =>
    Math.round(filled * distinct * 2),
  );
  if (named) return sure(named);

  const unique = free.filter(
    ({ codes, distinct, counts }) => codes > 0.6 && distinct > 0.7 && !counts,
  );
  const isLeading = ({ index }: ColumnProfile) => index < (description?.index ?? 0);
  // Further right, figures headed "Material" are money.
  const possible = unique.filter((column) => isLeading(column) || column.money < 0.3);
  const likely = headed(possible, 'item')[0] ?? headed(possible, 'position')[0];
  if (likely) return sure(likely);
  const leading = headed(unique, null, 'description').find(isLeading);
  return guess(
    leading ??
      headed(unique, null).find(({ numbers }) => numbers < 0.3) ??
      headed(unique, 'barcode')[0],
  );
}

/** Of several costs, such as labour and material, each is only a part. Net and gross are not. */
function findCost(costs: ColumnProfile[], all: ColumnProfile[]): Found | undefined {
  if (headed(all, 'cost').length === 1) return sure(costs[0]);
  const column = preferred(costs);
  return column?.meaning.all.includes('net') ? guess(column) : undefined;
}

function isPriceBasis({ meaning, header, values }: ColumnProfile): boolean {
  const isNamed = meaning.main === 'priceBasis' || /^(?:per|pro|je|par|por)$/i.test(header);
  return isNamed && values.every((value) => value === null || value >= 1);
}
