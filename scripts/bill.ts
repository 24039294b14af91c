import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { bidOf } from '@/domain/bills/bid';
import type { Bill, BillPosition } from '@/domain/bills/bill';
import { linesOfBill } from '@/domain/bills/lines';
import { BillRefusal } from '@/domain/bills/refusal';
import { sumsOfBill } from '@/domain/bills/stated-total';
import { countingIds, type Line } from '@/domain/documents/line';
import { calendarDateOf } from '@/domain/numbers/calendar-date';
import { decimalsOf } from '@/domain/numbers/currency';
import { DECIMALS, decimalText, parseDecimal, type Price } from '@/domain/numbers/decimal';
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
const PRICE = /^-?\d{1,10}(?:\.\d{1,4}0*)?$/;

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
  const lines = linesOfBill(bill, countingIds());
  const currency = bill.currency ?? 'EUR';
  let totals = {};
  if (prices !== undefined && out !== undefined) {
    if ([file, prices].some((input) => isSameFile(input, out))) {
      throw new Stop(`--out would overwrite ${out}. Name another file.`);
    }
    const priced = withPrices(lines, positions, readPrices(prices, positions.length));
    const sender = {
      bidder: { name: '', address: '' },
      currency,
      date: calendarDateOf(Date.now()),
    };
    const returned = await returnBill(source, bill, bidOf(bill, priced, sender), createPace());
    if (!returned) throw new Stop(`A bill in ${bill.format} cannot go back in its own format.`);
    onFile(out, (path) => writeFileSync(path, returned.bytes));
    totals = { pricedNet: netOf(priced, currency), returnedNet: priceText(returned.net) };
  }
  console.log(
    toJson({
      ...totals,
      ...(spreadsheet && {
        sheets: spreadsheet.sheets.map(({ name, used }) => ({ name, used })),
        unread: spreadsheet.unread,
      }),
      ...report(bill, positions, netOf(lines, currency)),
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
    const isReturned = values.prices && values.out;
    const isOnlyRead = values.prices === undefined && values.out === undefined;
    if (file && positionals.length === 1 && (isReturned || isOnlyRead)) {
      return { file, ...values };
    }
  } catch (error) {
    throw new Stop(`${(error as Error).message}\n${USAGE}`);
  }
  throw new Stop(USAGE);
}

/** npm runs scripts in the project's root, wherever it was called from. */
const pathOf = (name: string) => resolve(process.env.INIT_CWD ?? '', name);
const isSameFile = (a: string, b: string) => pathOf(a) === pathOf(b);

function onFile<T>(name: string, act: (path: string) => T): T {
  try {
    return act(pathOf(name));
  } catch (error) {
    if (error instanceof BillRefusal) throw error;
    throw new Stop(`Cannot use ${name}: ${(error as Error).message}`);
  }
}

function readPrices(name: string, count: number): (Price | null)[] {
  const list: unknown = onFile(name, (path) =>
    JSON.parse(new TextDecoder().decode(readFileSync(path))),
  );
  if (!Array.isArray(list) || list.length !== count) {
    throw new Stop(`${name} must be a list of ${count} prices, one for each position.`);
  }
  return list.map((price: unknown, at) => {
    if (price === null) return null;
    const written = JSON.stringify(price);
    const [digits] = PRICE.exec(typeof price === 'string' ? price : written) ?? [];
    if (!digits) {
      throw new Stop(
        `Price ${at + 1} of ${name}, ${written}, must be like 12.50, with at most four decimals.`,
      );
    }
    return Number(parseDecimal(digits, DECIMALS.price));
  });
}

function withPrices(lines: Line[], positions: BillPosition[], prices: (Price | null)[]): Line[] {
  const byKey = new Map(positions.map(({ key }, at) => [key, prices[at] ?? null]));
  return lines.map((line) =>
    line.kind === 'work' ? { ...line, unitPrice: byKey.get(line.bill?.key ?? '') ?? null } : line,
  );
}

function netOf(lines: Line[], currency: string): string {
  const decimals = decimalsOf(currency);
  return decimalText(sumsOfBill(lines, decimals).subtotal, decimals, decimals);
}

function report(bill: Bill, positions: BillPosition[], net: string) {
  return {
    format: bill.format,
    title: bill.title,
    currency: bill.currency,
    net,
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
