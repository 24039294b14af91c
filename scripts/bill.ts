import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { bidOf } from '@/domain/bills/bid';
import type { Bill, BillPosition } from '@/domain/bills/bill';
import { linesOfBill } from '@/domain/bills/lines';
import { BillRefusal } from '@/domain/bills/refusal';
import type { Line } from '@/domain/documents/line';
import { calendarDateOf } from '@/domain/numbers/calendar-date';
import { decimalsOf } from '@/domain/numbers/currency';
import { DECIMALS, decimalText, parseDecimal, type Price } from '@/domain/numbers/decimal';
import { priceDocument } from '@/domain/pricing/pricing';
import { returnBill } from '@/export/bill';
import { createLocale } from '@/i18n/locale';
import { checkBillSize } from '@/import/bill';
import { createPace } from '@/pacing/pace';

import { readAnswered, SHEET_OPTIONS, SHEET_USAGE } from './lib/bill-choices';
import { Stop, toJson } from './lib/command';

const USAGE = `Usage: npm run -s bill -- FILE [options]
  --prices PRICES.json   a list of unit prices, one for each position; null leaves one unpriced
  --out FILE             where to write the file that goes back to the client
${SHEET_USAGE}`;
const PRICE = /^\d{1,11}(?:\.\d+)?$/;
const NO_TERMS = {
  discountRate: 0,
  discountAmount: null,
  chargesTax: false,
  vatRate: 0,
  taxParts: [],
  taxesMaterialsOnly: false,
  depositRate: 0,
};

const priceText = (price: number | bigint | null) =>
  price === null ? null : decimalText(price, DECIMALS.price, DECIMALS.cents);
const { t } = createLocale('en');

async function main() {
  const { file, prices, out, ...sheetOptions } = readOptions(process.argv.slice(2));
  const source = onFile(file, (path) => {
    checkBillSize(statSync(path).size);
    return readFileSync(path);
  });
  const { bill, spreadsheet } = await readAnswered(source, sheetOptions);
  const positions = bill.entries.filter((entry) => entry.kind === 'position');
  let ids = 0;
  const lines = linesOfBill(bill, () => String(ids++));
  const currency = bill.currency ?? 'EUR';
  let returnedNet: string | null | undefined;
  if (prices !== undefined && out !== undefined) {
    const priced = withPrices(lines, positions, readPrices(prices, positions.length));
    const sender = {
      bidder: { name: '', address: '' },
      currency,
      date: calendarDateOf(Date.now()),
    };
    const returned = await returnBill(source, bill, bidOf(bill, priced, sender), createPace());
    if (!returned) throw new Stop(`A bill in ${bill.format} cannot go back in its own format.`);
    onFile(out, (path) => writeFileSync(path, returned.bytes));
    returnedNet = priceText(returned.net);
  }
  console.log(
    toJson({
      ...(returnedNet !== undefined && { returnedNet }),
      ...(spreadsheet && {
        sheets: spreadsheet.sheets.map(({ name, used }) => ({ name, used })),
        unread: spreadsheet.unread,
      }),
      ...report(bill, positions, lines, decimalsOf(currency)),
    }),
  );
}

function readOptions(args: string[]) {
  try {
    const options = {
      prices: { type: 'string' },
      out: { type: 'string' },
      ...SHEET_OPTIONS,
    } as const;
    const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
    const [file] = positionals;
    if (file && positionals.length === 1 && !values.prices === !values.out) {
      return { file, ...values };
    }
  } catch (error) {
    throw new Stop(`${(error as Error).message}\n${USAGE}`);
  }
  throw new Stop(USAGE);
}

function onFile<T>(name: string, act: (path: string) => T): T {
  try {
    // npm runs scripts in the project's root, wherever it was called from.
    return act(resolve(process.env.INIT_CWD ?? '', name));
  } catch (error) {
    if (error instanceof BillRefusal) throw error;
    throw new Stop(`Cannot use ${name}: ${(error as Error).message}`);
  }
}

function readPrices(name: string, count: number): (Price | null)[] {
  const list: unknown = onFile(name, (path) => JSON.parse(readFileSync(path, 'utf8')));
  if (!Array.isArray(list) || list.length !== count) {
    throw new Stop(`${name} must be a list of ${count} prices, one for each position.`);
  }
  return list.map((price: unknown) => {
    if (price === null) return null;
    if (!PRICE.test(String(price))) throw new Stop(`${JSON.stringify(price)} is not a price.`);
    return Number(parseDecimal(String(price), DECIMALS.price));
  });
}

function withPrices(lines: Line[], positions: BillPosition[], prices: (Price | null)[]): Line[] {
  const byKey = new Map(positions.map(({ key }, at) => [key, prices[at] ?? null]));
  return lines.map((line) =>
    line.kind === 'work' ? { ...line, unitPrice: byKey.get(line.bill?.key ?? '') ?? null } : line,
  );
}

function report(bill: Bill, positions: BillPosition[], lines: Line[], decimals: number) {
  const { net } = priceDocument(lines, { ...NO_TERMS, decimals });
  return {
    format: bill.format,
    title: bill.title,
    currency: bill.currency,
    net: decimalText(net, decimals, decimals),
    statedNet: priceText(bill.statedNet),
    positions: positions.map((position) => ({
      number: position.number,
      code: position.code || null,
      description: position.description,
      parentText: position.parentText || null,
      longText: position.longText || null,
      unit: position.unit,
      quantity:
        position.quantity === null ? null : decimalText(position.quantity, DECIMALS.quantity),
      price: priceText(position.price),
      role: position.role,
      sheet: position.cell?.sheet,
      priceCell: position.cell?.address,
    })),
  };
}

main().catch((error: unknown) => {
  if (error instanceof BillRefusal) {
    console.error(t(`billFile.refusal.${error.code}`, { subject: error.subject }));
  } else if (error instanceof Stop) console.error(error.message);
  else throw error;
  process.exitCode = 1;
});
