import type { ColumnKey, Figure } from '@/domain/documents/printable';
import type { CellStyle } from '@/spreadsheet/write/sheet';

import { INK } from '../paper';

const text: CellStyle = { color: INK.text, wrap: true, align: 'left' };
const right: CellStyle = { color: INK.text, align: 'right' };

export type RowStyles = Record<ColumnKey, CellStyle>;

/** The digits of an amount's number format: `0.00`, or `0` for yen. */
const digits = (decimals: number) => (0).toFixed(decimals);

function columnStyles(decimals: number): RowStyles {
  const amount = digits(decimals);
  // A unit price shows further decimals only where it has them.
  const price = decimals > 0 ? `#,##${amount}`.padEnd('#,##0.0000'.length, '#') : 'General';
  return {
    code: { ...text, color: INK.muted, format: '@', indent: 1 },
    description: { ...text, indent: 1 },
    packs: { ...text, align: 'right', bold: true },
    quantity: right,
    unit: { ...text, color: INK.muted, indent: 1 },
    unitPrice: { ...right, format: price },
    taxed: { ...right, color: INK.muted, format: `#,##${amount}` },
    rate: { ...right, color: INK.muted },
    // `_)` leaves a little room at the edge. The last part does so for the column's header.
    amount: { ...right, format: `#,##${amount}_);-#,##${amount}_);${amount}_);@_)` },
  };
}

export function rowStylesFor(decimals: number) {
  function rowStyles(shared: CellStyle): RowStyles {
    const styles = Object.entries(columnStyles(decimals)).map(([key, style]) => [
      key,
      { ...style, vertical: 'center', ...shared },
    ]);
    return Object.fromEntries(styles) as RowStyles;
  }
  return {
    header: rowStyles({ bold: true, size: 9, wrap: true, color: INK.onBar, fill: INK.bar }),
    section: rowStyles({ bold: true, fill: INK.band }),
    subSection: rowStyles({ bold: true, lineBelow: INK.muted }),
    line: rowStyles({ lineBelow: INK.rule }),
    /** A line whose details follow, and those details. */
    opening: rowStyles({ vertical: 'bottom' }),
    details: rowStyles({ vertical: 'top', size: 9, color: INK.muted, lineBelow: INK.rule }),
    /** Text too tall for one row starts at the top, beside its figures. */
    tall: rowStyles({ vertical: 'top', lineAbove: INK.rule }),
    /** The first percent line below a section, whose total leaves it out. */
    apart: rowStyles({ lineAbove: INK.muted, lineBelow: INK.rule }),
    sum: rowStyles({}),
    total: rowStyles({ bold: true, size: 12, fill: INK.accent, color: INK.text }),
  };
}

export const STYLES = {
  strong: { ...text, bold: true },
  small: { ...text, size: 9, color: INK.muted },
  firstContact: { ...text, size: 9, color: INK.muted, vertical: 'bottom' },
  terms: { ...text, size: 9 },
  label: { ...text, size: 8, bold: true, color: INK.muted, vertical: 'bottom' },
  company: { ...text, size: 14, bold: true, vertical: 'bottom' },
  heading: { ...text, size: 18, bold: true, align: 'right', vertical: 'bottom' },
  number: { ...text, bold: true, align: 'right' },
  facts: { ...text, size: 9, color: INK.muted, align: 'right' },
  title: { ...text, size: 13, bold: true, vertical: 'center' },
  signingLine: { ...text, size: 9, color: INK.muted, lineAbove: INK.muted },
} satisfies Record<string, CellStyle>;

/** The number format that puts the currency's sign where this figure has it. */
export function currencyFormat({ text: written }: Figure, decimals: number): string {
  const [, before = '', after = ''] = /^−?(\D*)\d.*?(\D*)$/.exec(written) ?? [];
  return `${before && `"${before}"`}#,##${digits(decimals)}${after && `"${after}"`}_)`;
}

/** The number format that spaces the percent sign as this figure does. */
export function percentFormat({ text: written }: Figure): string {
  return /\s%/.test(written) ? 'General" %"' : 'General"%"';
}
