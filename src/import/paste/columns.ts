import type { Unit } from '@/domain/catalogue/units';

import { NO_COLUMN } from '../table/cell-kind';
import { headerMeaning } from '../table/header-meaning';
import type { Meaning } from '../table/header-words';
import {
  type Column,
  countsUp,
  guessFigures,
  hasCurrencySign,
  isFigure,
  isUnit,
  looksLikeCodes,
  looksLikeWords,
  mostly,
  productAmong,
  wordiness,
} from './contents';

export type FigureRole = 'quantity' | 'unitPrice';
type Role = FigureRole | 'code' | 'description' | 'unit' | 'cost' | 'amount' | 'position';
/** The index of each role's column, or `NO_COLUMN`. */
export type Columns = Record<Role, number>;

export interface ColumnQuestion {
  role: FigureRole;
  candidates: Column[];
}

const ROLE_OF_HEADER: Partial<Record<Meaning, Role>> = {
  description: 'description',
  code: 'code',
  unit: 'unit',
  quantity: 'quantity',
  price: 'unitPrice',
  cost: 'cost',
  amount: 'amount',
  position: 'position',
};
/** Under "Item": 1, 2.3 or B. */
const ROW_MARK = /^(?:[\d.]{1,8}|[A-Z]{1,2})$/;
/** A column's role is judged by this many rows. */
const SAMPLE = 200;

export function isHeader(cells: readonly string[]): boolean {
  if (cells.some(isFigure)) return false;
  const meanings = cells.filter(Boolean).map(headerMeaning);
  const known = meanings.filter(({ main, complete }) => complete && main && main in ROLE_OF_HEADER);
  // "Labour, each" is a line whose price is still to come.
  const namesMore = known.some(({ main }) => main !== 'unit');
  return namesMore && known.length * 2 >= meanings.length - (known.length > 1 ? 2 : 0);
}

/**
 * Gives the columns their roles: by their headers, by what they hold, and last by the user's answers.
 * `question` is the next thing that none of these settles.
 */
export function findColumns(
  header: readonly string[],
  body: readonly string[][],
  ownUnits: readonly Unit[],
  answers: Partial<Columns>,
) {
  const sample = body.slice(0, SAMPLE);
  const width = Math.max(header.length, ...body.map((cells) => cells.length));
  const all = Array.from({ length: width }, (_, index) => ({
    index,
    header: header[index] ?? '',
    texts: body.flatMap((cells) => cells[index] || []).slice(0, SAMPLE),
  })).filter(({ texts }) => texts.length > 0);

  const found: Partial<Columns> = {};
  const free = () => all.filter(({ index }) => !Object.values(found).includes(index));
  const figures = () => free().filter((column) => mostly(column, isFigure));
  const give = (role: Role, column: Column | undefined) => {
    if (column) found[role] ??= column.index;
  };

  for (const role of Object.values(ROLE_OF_HEADER)) {
    const named = all.filter((column) => roleOfHeader(column) === role);
    if (named.length === 1 || role === 'description') give(role, named[0]);
  }
  // With no price beside it, a "cost" may well be what the client is to pay.
  if (found.unitPrice === undefined) delete found.cost;

  const words = () => free().filter((column) => !mostly(column, isFigure));
  const units = words().filter((column) => mostly(column, (text) => isUnit(text, ownUnits)));
  if (words().length > 1 || found.description !== undefined) give('unit', units.at(-1));
  give('description', words().sort((a, b) => wordiness(b) - wordiness(a))[0]);
  const leading = () => free().filter(({ index }) => index < (found.description ?? 0));
  give('code', leading().find(looksLikeCodes));
  const items = leading().filter((column) => headerMeaning(column.header).main === 'item');
  give(
    'position',
    items.find(({ texts }) => texts.every((text) => ROW_MARK.test(text))),
  );
  const hasSpareFigure = figures().length > 2 && !productAmong(figures(), sample);
  if (hasSpareFigure) give('position', leading().find(countsUp));
  // A unit that we do not know is a short word between the figures, or just before them.
  const lastFigure = figures().at(-1)?.index ?? 0;
  give(
    'unit',
    words().find(
      (it) =>
        !it.header &&
        it.index < lastFigure &&
        it.index > (found.description ?? 0) &&
        looksLikeWords(it),
    ),
  );

  if (header.length === 0) Object.assign(found, guessFigures(figures(), sample, found.unit));
  const isPair = header.length === 0 && figures().length === 2;
  Object.assign(found, answers);
  // Of two figures that might each be either, the one that is not the quantity is the price.
  const [other, another] = figures();
  if (isPair && !another) give('unitPrice', other);
  const candidates = figures().filter(({ header: text }) => !isAboutSomethingElse(text));
  const role = (['quantity', 'unitPrice'] as const).find(
    (each) => found[each] === undefined && candidates.some((column) => mayBe(each, column)),
  );

  const none = Object.values(ROLE_OF_HEADER).map((each) => [each, NO_COLUMN]);
  const columns = { ...Object.fromEntries(none), ...found } as Columns;
  const question: ColumnQuestion | undefined = role && {
    role,
    candidates: candidates.filter((column) => mayBe(role, column)),
  };
  return { columns, question, unused: free() };
}

function roleOfHeader(column: Column): Role | undefined {
  const { main, all } = headerMeaning(column.header);
  const role = main ? ROLE_OF_HEADER[main] : undefined;
  // A price with tax in it would be taxed again, so it is never taken without a question.
  if (role === 'unitPrice' && all.includes('gross')) return undefined;
  // "Units" heads a count as often as a unit.
  return role === 'unit' && mostly(column, isFigure) ? 'quantity' : role;
}

function isAboutSomethingElse(header: string): boolean {
  const { main } = headerMeaning(header);
  return main !== null && !['quantity', 'price', 'cost', 'amount'].includes(main);
}

function mayBe(role: FigureRole, { header, texts }: Column): boolean {
  const { main } = headerMeaning(header);
  if (role === 'unitPrice') return main !== 'quantity';
  return (main === null || main === 'quantity') && !texts.some(hasCurrencySign);
}
