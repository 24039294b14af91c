import type { PricelistKind } from '@/domain/catalogue/pricelist';
import { fold } from '@/domain/directory/search-text';

import {
  best,
  type ColumnProfile,
  columnsOf,
  type Found,
  headed,
  sure,
} from '../table/column-profile';
import { currenciesInWords } from '../table/currencies';
import {
  findCode,
  findDescription,
  findLongText,
  findMoreText,
  findUnit,
} from '../table/find-names';
import { findPriceBasis } from '../table/price-basis';
import {
  COLUMN_ROLES,
  type ColumnChoice,
  type ColumnRole,
  FIELD_ROLES,
  type ImportChoices,
} from './choices';
import { findDiscount, findDiscountGroup, findListPrice, findNetPrice } from './discounts';
import { findCost, findParts, findPrice } from './find-price';
import { findBreakColumns, findMinQuantity } from './quantity-breaks';
import { findTaxRate } from './tax';
import { findTaxMarks, findTaxRemarks } from './tax-marks';

export type Columns = Partial<Record<ColumnRole, Found>>;

export interface ColumnWishes {
  kind: PricelistKind;
  chosen: ImportChoices['columns'];
  /** The headers that the user chose among. "No such column" does not reach one that is new. */
  seenHeaders: readonly string[] | undefined;
  currency: string | undefined;
}

/** The user's choices first; then each role takes the best of the columns still free. */
export function findColumns(all: ColumnProfile[], wishes: ColumnWishes) {
  const { kind, chosen, seenHeaders } = wishes;
  const columns: Columns = {};
  let free = withoutOtherCurrencies(all, wishes.currency);
  const take = (taken: ColumnProfile[]) => (free = free.filter((each) => !taken.includes(each)));
  const isSeen = ({ header }: ColumnProfile) =>
    seenHeaders?.some((seen) => isSameHeader(seen, header)) ?? true;
  const assign = (role: ColumnRole, find: () => Found | undefined) => {
    const found = columns[role] ? undefined : find();
    if (!found || (chosen?.[role] === null && isSeen(found.column))) return;
    columns[role] = found;
    take(columnsOf(found));
  };
  const of = (role: ColumnRole) => columns[role]?.column;

  for (const role of COLUMN_ROLES) assign(role, () => sure(chosenColumn(all, chosen?.[role])));
  for (const [index, role] of templateRoles(all).entries()) {
    assign(role, () => sure(free.find((column) => column.index === index)));
  }
  const marks = findTaxMarks(free);
  if (marks) take([marks]);
  assign('unit', () => findUnit(free));
  assign('parentText', () => sure(headed(free, 'parentText')[0]));
  assign('description', () => findDescription(free));
  assign('moreText', () => sure(findMoreText(free, of('description'))));
  assign('longText', () => sure(findLongText(free, of('description'))));
  assign('code', () => findCode(free, of('description')));
  assign('priceBasis', () => sure(findPriceBasis(free)));

  const { first, breaks } = findBreakColumns(free, of('price'));
  take(breaks.flatMap(({ price, from }) => (typeof from === 'number' ? [price] : [price, from])));
  const parts = findParts(free, all);
  assign('labour', () => parts?.labour);
  assign('material', () => parts?.material);
  assign('price', () => sure(first ?? findNetPrice(free)));
  assign('price', () => findPrice(free, all, kind, Boolean(of('labour') && of('material'))));
  assign('minQuantity', () => findMinQuantity(free, of('code') ?? of('description'), of('price')));
  if (kind !== 'service') {
    assign('fullPrice', () => sure(findListPrice(free, all, of('price'))));
    assign('discount', () => findDiscount(free));
    assign('discountGroup', () => sure(findDiscountGroup(free)));
  }
  assign('taxRate', () => findTaxRate(free, all, of('price')));
  assign('currency', () => sure(headed(free, 'currency')[0] ?? free.find(holdsCurrencies)));
  assign('category', () => sure(best(headed(free, 'category'), ({ words }) => Math.round(words))));
  assign('cost', () => findCost(free, all, of('price')));
  assign('packSize', () =>
    sure(headed(free, 'packSize').find(({ samples }) => samples.every((text) => /\d/.test(text)))),
  );
  // Where a list has no codes of its own, one of these serves as the code as well.
  for (const role of ['barcode', 'makerCode'] as const) {
    assign(role, () => sure(headed([...free, ...all.filter((it) => it === of('code'))], role)[0]));
  }

  // A column that the user chose keeps those that are read along with it.
  const { discount, labour } = columns;
  if (discount) discount.others ??= findDiscount([discount.column, ...free])?.others;
  if (labour) labour.others ??= findParts(all, all)?.labour.others;
  return { columns, breaks, taxColumn: marks ?? findTaxRemarks(free) };
}

export const isSameHeader = (one: string, other: string) => fold(one) === fold(other);

function holdsCurrencies({ filled, texts, meaning }: ColumnProfile): boolean {
  const isSign = (text: string) => /^\D{1,3}$/.test(text) && currenciesInWords(text).length > 0;
  return meaning.main === null && filled > 0.5 && texts.filter(Boolean).every(isSign);
}

/** Of "Price EUR" and "Price GBP", only the one in the business's currency is looked at. */
function withoutOtherCurrencies(all: ColumnProfile[], currency: string | undefined) {
  if (!currency) return all;
  const named = headed(all, 'price').filter(({ header }) => currenciesInWords(header).length > 0);
  const foreign = named.filter(({ header }) => !currenciesInWords(header).includes(currency));
  const hasOwn = named.some((column) => column.numbers > 0 && !foreign.includes(column));
  return hasOwn ? all.filter((column) => !foreign.includes(column)) : all;
}

/**
 * The app's own layout is taken at its word, so that an exported list comes back as it was: a
 * catalogue that has costs and no prices yet must not get its costs as prices.
 */
function templateRoles(all: ColumnProfile[]): readonly ColumnRole[] {
  const layouts = [FIELD_ROLES, FIELD_ROLES.filter((role) => role !== 'cost')];
  return layouts.find((roles) => roles.every((role, at) => all[at]?.meaning.main === role)) ?? [];
}

function chosenColumn(all: ColumnProfile[], choice: ColumnChoice | null | undefined) {
  if (!choice) return undefined;
  const { index, header } = choice;
  if (header === undefined) return all[index];
  const isSame = (column?: ColumnProfile) => column && isSameHeader(column.header, header);
  if (isSame(all[index])) return all[index];
  if (header === '') return undefined;
  // "Band B 2027" is the likeliest heir of "Band B 2026". The preview asks before it is used.
  return all.find(isSame) ?? all.find((column) => differInDigits(column.header, header));
}

export function differInDigits(one: string, other: string): boolean {
  return one !== other && isSameHeader(one.replace(/\d+/g, '#'), other.replace(/\d+/g, '#'));
}
