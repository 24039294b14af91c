import type { ItemFields } from '@/domain/catalogue/pricelist';
import { knownUnit } from '@/domain/catalogue/unit-spellings';
import type { Unit } from '@/domain/catalogue/units';
import { DECIMALS, decimalText, type Price, type Quantity } from '@/domain/numbers/decimal';
import type { Cell, CellStyle, Sheet } from '@/spreadsheet/write/sheet';

const TEXT: CellStyle = { format: '@' };
const PRICE: CellStyle = { format: '0.00##' };
const TAX_RATE: CellStyle = { format: '0.0##%' };
const HEADER: CellStyle = { bold: true, color: 'FFFFFF', fill: '1E293B' };
const FIGURE_HEADER: CellStyle = { ...HEADER, align: 'right' };

const FIGURE: CellStyle = {};
/** What the importer reads as a price that takes no discount. */
const NET = 'net';

/** The import template's columns. */
const PLAIN_COLUMNS = [
  { role: 'code', width: 14, style: TEXT },
  { role: 'description', width: 56, style: TEXT },
  { role: 'unit', width: 10, style: TEXT },
  { role: 'price', width: 12, style: PRICE },
  { role: 'category', width: 24, style: TEXT },
  { role: 'cost', width: 12, style: PRICE },
  { role: 'packSize', width: 18, style: FIGURE },
] as const;

/** These follow where an item has something to put in them. */
const FURTHER_COLUMNS = [
  { role: 'fullPrice', width: 14, style: PRICE },
  { role: 'discount', width: 12, style: TEXT },
  { role: 'discountGroup', width: 18, style: TEXT },
  { role: 'minQuantity', width: 20, style: FIGURE },
  { role: 'taxRate', width: 14, style: FIGURE },
  { role: 'labour', width: 14, style: PRICE },
  { role: 'material', width: 14, style: PRICE },
  { role: 'barcode', width: 18, style: TEXT },
  { role: 'makerCode', width: 20, style: TEXT },
  { role: 'parentText', width: 40, style: TEXT },
  { role: 'longText', width: 56, style: TEXT },
] as const;

type Role = (typeof PLAIN_COLUMNS | typeof FURTHER_COLUMNS)[number]['role'];
type Cells = Partial<Record<Role, Cell | null>>;

const COST_ROLES: readonly Role[] = ['cost', 'labour', 'material'];

export interface PricelistWording {
  header: (role: Role) => string;
  unit: (unit: Unit) => string;
}

/** A list in the layout of the import template, so that it imports back unchanged. */
export function pricelistSheet(
  list: { name: string; items: readonly ItemFields[]; showsCosts: boolean },
  wording: PricelistWording,
): Sheet {
  const spellings = unitSpellings(list.items, wording);
  const packStyles = new Map<string, CellStyle>();
  const rows = list.items.flatMap((item) =>
    rowsOf(item, spellings.get(item.unit) ?? item.unit, packStyles),
  );

  const isUsed = (role: Role) => rows.some((cells) => cells[role]);
  // Beside a price, the importer would take a lone share's remainder for the other one.
  const hasShares = isUsed('labour') || isUsed('material');
  const further = FURTHER_COLUMNS.filter(({ role }) =>
    COST_ROLES.includes(role) ? hasShares : isUsed(role),
  );
  const columns = [...PLAIN_COLUMNS, ...further].filter(
    ({ role }) => list.showsCosts || !COST_ROLES.includes(role),
  );
  const header = columns.map(({ role, style }) => ({
    text: wording.header(role),
    style: style === TEXT ? HEADER : FIGURE_HEADER,
  }));
  const body = rows.map((cells) => ({ cells: columns.map(({ role }) => cells[role] ?? null) }));
  return { name: list.name, columns, headerRow: 0, rows: [{ cells: header }, ...body] };
}

/** The item's own row, and one more for each quantity price. */
function rowsOf(item: ItemFields, unit: string, packStyles: Map<string, CellStyle>): Cells[] {
  const naming: Cells = {
    code: text(item.code),
    description: text(item.description),
    unit: text(unit),
    category: text(item.category),
    parentText: text(item.parentText),
  };
  const own: Cells = {
    ...naming,
    price: price(item.unitPrice),
    cost: price(item.cost),
    packSize: item.packSize === null ? null : pack(item.packSize, unit, packStyles),
    fullPrice: price(item.fullPrice),
    discount: text(item.isNet ? NET : ''),
    discountGroup: text(item.discountGroup),
    taxRate: figure(item.taxRate, DECIMALS.percent + 2, TAX_RATE),
    labour: price(item.labour),
    material: price(item.material),
    barcode: text(item.barcode),
    makerCode: text(item.makerCode),
    longText: text(item.longText),
  };
  const breaks = item.breaks.map((step) => ({
    ...naming,
    price: price(step.price),
    minQuantity: figure(step.from, DECIMALS.quantity, FIGURE),
  }));
  return [own, ...breaks];
}

/** In the user's language, except where that spelling would be read back as another unit. */
function unitSpellings(items: readonly ItemFields[], wording: PricelistWording) {
  const units = [...new Set(items.map(({ unit }) => unit))];
  const spell = (unit: Unit) =>
    knownUnit(wording.unit(unit), units) === unit ? wording.unit(unit) : unit;
  return new Map(units.map((unit) => [unit, spell(unit)]));
}

function text(value: string): Cell | null {
  return value === '' ? null : { text: value, style: TEXT };
}

const price = (value: Price | null) => figure(value, DECIMALS.price, PRICE);

function figure(value: number | null, decimals: number, style: CellStyle): Cell | null {
  return value === null ? null : { number: decimalText(value, decimals), style };
}

/** Shown with its unit, since a bare 40 beside "bag" is read as what one bag holds. */
function pack(size: Quantity, unit: string, styles: Map<string, CellStyle>): Cell {
  const number = decimalText(size, DECIMALS.quantity);
  const format = `${number.includes('.') ? '0.###' : '0'}" ${unit.replace(/["\\]/g, '')}"`;
  const style = styles.get(format) ?? { format };
  styles.set(format, style);
  return { number, style };
}
