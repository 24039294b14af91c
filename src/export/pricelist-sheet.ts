import type { ItemFields } from '@/domain/catalogue/pricelist';
import { knownUnit } from '@/domain/catalogue/unit-spellings';
import type { Unit } from '@/domain/catalogue/units';
import { DECIMALS, decimalText, type Quantity } from '@/domain/numbers/decimal';
import type { Cell, CellStyle, Sheet } from '@/spreadsheet/write/sheet';

const TEXT: CellStyle = { format: '@' };
const PRICE: CellStyle = { format: '0.00##' };
const HEADER: CellStyle = { bold: true, color: 'FFFFFF', fill: '1E293B' };
const FIGURE_HEADER: CellStyle = { ...HEADER, align: 'right' };

const COLUMNS = [
  { role: 'code', width: 14, style: TEXT },
  { role: 'description', width: 56, style: TEXT },
  { role: 'unit', width: 10, style: TEXT },
  { role: 'price', width: 12, style: PRICE },
  { role: 'category', width: 24, style: TEXT },
  { role: 'cost', width: 12, style: PRICE },
  { role: 'packSize', width: 18, style: undefined },
] as const;

type Role = (typeof COLUMNS)[number]['role'];

export interface PricelistWording {
  header: (role: Role) => string;
  unit: (unit: Unit) => string;
}

/** A list in the layout of the import template, so that it imports back unchanged. */
export function pricelistSheet(
  list: { name: string; items: readonly ItemFields[]; showsCosts: boolean },
  wording: PricelistWording,
): Sheet {
  const columns = COLUMNS.filter(({ role }) => list.showsCosts || role !== 'cost');
  const spellings = unitSpellings(list.items, wording);
  const header = columns.map(({ role, style }) => ({
    text: wording.header(role),
    style: style === TEXT ? HEADER : FIGURE_HEADER,
  }));
  const packStyles = new Map<string, CellStyle>();
  const rows = list.items.map((item) => {
    const unit = spellings.get(item.unit) ?? item.unit;
    const cells: Record<Role, Cell | null> = {
      code: text(item.code),
      description: text(item.description),
      unit: text(unit),
      price: figure(item.unitPrice, DECIMALS.price, PRICE),
      category: text(item.category),
      cost: figure(item.cost, DECIMALS.price, PRICE),
      packSize: item.packSize === null ? null : pack(item.packSize, unit, packStyles),
    };
    return { cells: columns.map(({ role }) => cells[role]) };
  });
  return { name: list.name, columns, headerRow: 0, rows: [{ cells: header }, ...rows] };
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
