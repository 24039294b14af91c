import { returnWorkbook } from '@/export/bill/workbook/return-workbook';
import { readBill } from '@/import/bill';
import { openWorkbook } from '@/spreadsheet/read/workbook';

import { rowsXml, workbook } from './workbooks';

export const HEADER = ['Item', 'Description', 'Unit', 'Qty', 'Rate', 'Amount'];

/** A formula, with the 0 that a blank bill has stored for it. */
export const f = (text, v = 0) => ({ f: text, v });
/** A number that is shown as a percentage. */
export const percent = (fraction) => [fraction, 1];
/** A row with only a label and an amount. */
export const sumRow = (label, amount = '') => ['', label, '', '', '', amount];

/** An .xlsx of one sheet's rows, or of `{ name: rows }`. A sheet may also be `{ rows, state, after }`. */
export function billFile(sheets) {
  const named = Object.entries(Array.isArray(sheets) ? { Bill: sheets } : sheets);
  return workbook({
    formats: [9],
    sheets: named.map(([name, sheet]) => ({ name, ...sheet, xml: rowsXml(sheet.rows ?? sheet) })),
  });
}

export const positionsOf = (bill) => bill.entries.filter(({ kind }) => kind === 'position');

/** Prices a bill's positions in order, each as a price or `[price, quantity]`, and returns it. */
export async function priceAndReturn(
  source,
  prices,
  { choices, rates = [], currency = 'EUR' } = {},
) {
  const bill = await readBill(source, undefined, choices);
  const scaled = (value, scale) =>
    value === undefined || value === null ? null : Math.round(value * scale);
  const entries = new Map([
    ...positionsOf(bill).map(({ key, quantity }, at) => {
      const [price, own] = [prices[at]].flat();
      return [
        key,
        { price: scaled(price, 10_000), quantity: scaled(own, 1_000) ?? quantity, rate: null },
      ];
    }),
    ...bill.entries
      .filter(({ kind }) => kind === 'percentage')
      .map(({ key }, at) => [key, { price: null, quantity: null, rate: scaled(rates[at], 1_000) }]),
  ]);
  const bid = { bidder: { name: '', address: '' }, currency, date: '2027-01-06', entries };
  const returned = await returnWorkbook(source, bill, bid, () => undefined);
  const book = await openWorkbook(returned.bytes);
  const sheets = await Promise.all(book.sheets.map((_, at) => book.readSheet(at, () => undefined)));
  const shown = (address, sheet) => {
    const row = sheets[sheet].rows.find(({ number }) => number === Number(address.slice(1)));
    const cell = row?.cells[address.charCodeAt(0) - 65];
    return cell === '' ? undefined : (cell?.value ?? cell);
  };
  return {
    ...returned,
    bill,
    bid,
    net: returned.net === null ? null : Number(returned.net) / 10_000,
    /** What a preview shows in these cells. */
    values: (places, sheet = 0) => places.split(' ').map((address) => shown(address, sheet)),
  };
}
