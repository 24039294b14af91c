import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import type { Bid, BidEntry, Bill, BillPosition } from '@/domain/bills/bill';
import { BillRefusal } from '@/domain/bills/refusal';
import { calendarDateOf } from '@/domain/numbers/calendar-date';
import { DECIMALS, decimalText, parseDecimal, type Price } from '@/domain/numbers/decimal';
import { amountOf, sumOf } from '@/domain/numbers/money';
import { returnBill } from '@/export/bill';
import { createLocale } from '@/i18n/locale';
import { checkBillSize, readBill } from '@/import/bill';
import { createPace } from '@/pacing/pace';

import { Stop, toJson } from './lib/command';

const USAGE = `Usage: npm run -s bill -- FILE [options]
  --prices PRICES.json   a list of unit prices, one for each position; null leaves one unpriced
  --out FILE             where to write the file that goes back to the client`;
const PRICE = /^\d{1,11}(?:\.\d+)?$/;

const { t } = createLocale('en');

async function main() {
  const { file, prices, out } = readOptions(process.argv.slice(2));
  const source = onFile(file, (path) => {
    checkBillSize(statSync(path).size);
    return readFileSync(path);
  });
  const bill = await readBill(source);
  const positions = bill.entries.filter((entry) => entry.kind === 'position');
  if (prices !== undefined && out !== undefined) {
    const bid = bidOf(bill, positions, readPrices(prices, positions.length));
    const returned = await returnBill(source, bill, bid, createPace());
    if (!returned) throw new Stop(`A bill in ${bill.format} cannot go back in its own format.`);
    onFile(out, (path) => writeFileSync(path, returned.bytes));
  }
  console.log(toJson(report(bill, positions)));
}

function readOptions(args: string[]) {
  try {
    const options = { prices: { type: 'string' }, out: { type: 'string' } } as const;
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

function bidOf(bill: Bill, positions: BillPosition[], prices: (Price | null)[]): Bid {
  const entries = new Map<string, BidEntry>();
  positions.forEach(({ key, quantity }, at) =>
    entries.set(key, { price: prices[at] ?? null, quantity, rate: null }),
  );
  return {
    bidder: { name: '', address: '' },
    currency: bill.currency ?? 'EUR',
    date: calendarDateOf(Date.now()),
    entries,
  };
}

function report(bill: Bill, positions: BillPosition[]) {
  const priceText = (price: number | bigint | null) =>
    price === null ? null : decimalText(price, DECIMALS.price, DECIMALS.cents);
  const amounts = positions
    .filter(({ role }) => role === 'counted')
    .map(({ quantity, price }) => amountOf(quantity ?? 0, price ?? 0, DECIMALS.cents));
  return {
    format: bill.format,
    title: bill.title,
    currency: bill.currency,
    net: decimalText(sumOf(amounts), DECIMALS.cents, DECIMALS.cents),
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
