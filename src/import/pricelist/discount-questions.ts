import { type ColumnProfile, columnsOf, sure } from '../table/column-profile';
import { isInUse } from '../table/table';
import type { ColumnChoice, ImportChoices } from './choices';
import {
  findUnknownPercentages,
  isDoubtful,
  mayBeDiscounted,
  mayFollowOtherPrice,
} from './discounts';
import { isSameHeader } from './find-columns';
import type { DiscountQuestion } from './preview-types';
import type { PriceTable, SheetsFound } from './sheets';

/**
 * The first open question about a discount, and the tables as the answers leave them. The first
 * sheet's answer is its choice of column. A sheet with other headers needs an answer of its own.
 */
export function settleDiscounts(all: SheetsFound['tables'], choices: ImportChoices) {
  if (choices.kind === 'service') return { tables: all, discountQuestion: null };
  const [main, ...more] = all;
  const open = [doubtAbout(main, choices.columns?.discount)];
  const isOnMain = (header: string) => main.profiles.some((it) => isSameHeader(it.header, header));

  const settled = more.map((table) => {
    const doubt = doubtAbout(table, undefined);
    const headers = [table.columns.price?.column.header ?? '', doubt?.discount.header ?? ''];
    if (!doubt || headers.every(isOnMain)) return table;
    const key = headers.join('|');
    const isTakenOff = choices.sheetDiscounts?.[key];
    if (isTakenOff === undefined) open.push({ ...doubt, sheet: { name: table.name, key } });
    const discount = table.columns.discount ?? sure(table.profiles[doubt.discount.index]);
    return { ...table, columns: { ...table.columns, discount: isTakenOff ? discount : undefined } };
  });
  const tables: SheetsFound['tables'] = [main, ...settled];
  return { tables, discountQuestion: open.find(Boolean) ?? null };
}

/** With no list price beside it, nothing proves which discount a price takes, or that it needs one. */
function doubtAbout(
  table: PriceTable,
  chosen: ColumnChoice | null | undefined,
): DiscountQuestion | null {
  const { price, discount, fullPrice } = table.columns;
  if (!price || fullPrice || chosen) return null;
  const named = ({ index, header }: ColumnProfile) => ({ index, header });

  if (!discount) {
    if (chosen === null || mayBeDiscounted(price.column)) return null;
    const taken = Object.values(table.columns).flatMap(columnsOf);
    const unknown = findUnknownPercentages(table.profiles.filter((it) => !taken.includes(it)));
    return unknown ? { kind: 'ownDiscount', discount: named(unknown) } : null;
  }
  if (!isInUse(table, discount.column)) return null;
  const asked = { discount: named(discount.column) };
  const figures = table.profiles.filter((it) => !table.breaks.some((step) => step.price === it));
  if (mayBeDiscounted(price.column) || mayFollowOtherPrice(price.column, figures))
    return { kind: 'discountTaken', price: price.column.header, ...asked };
  return isDoubtful(discount, table.profiles) ? { kind: 'ownDiscount', ...asked } : null;
}
