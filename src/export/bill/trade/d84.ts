// A D84 has a record for each price and each sum, in fixed columns. It repeats no text of the D83.
import type { Bid, Bill, BillEntry, ReturnedFile } from '@/domain/bills/bill';
import { BillRefusal } from '@/domain/bills/refusal';
import type { Gaeb90Form } from '@/domain/bills/trade-form';
import { DECIMALS } from '@/domain/numbers/decimal';
import type { Pace } from '@/pacing/pace';

import { asPrice, fitted, type Width, writeBid } from './amounts';
import { joinBytes } from './bytes';

const QUANTITY: Width = [DECIMALS.quantity, 3, 11];
const PRICE: Width = [DECIMALS.price, 3, 11];
const AMOUNT: Width = [DECIMALS.cents, 2, 12];
const RATE: Width = [DECIMALS.percent, 2, 5];
/** The last six of a record's 80 columns hold its counter. */
const CONTENT = 74;

/** Its sign, in a column of its own, and its digits. */
function signed(value: number | bigint, width: Width, subject: string): string {
  const figure = String(fitted(value, width, subject));
  return (figure.startsWith('-') ? '-' : ' ') + figure.replace('-', '').padStart(width[2], '0');
}

/** The sums of a lot and of the whole have no column for a sign. */
function unsigned(sum: bigint, subject: string): string {
  if (sum < 0n) throw new BillRefusal('doesNotFit', subject);
  return signed(sum, AMOUNT, subject).slice(1);
}

/** One byte for each letter, so that no text moves a column or begins a record. */
function plain(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[„“”]/g, '"')
    .replace(/[‚‘’]/g, "'")
    .replace(/[–—]/g, '-')
    .replace(/[\0-\x1f]/g, ' ')
    .replace(/[\ud800-\udfff]+/g, '?');
}

export async function writeD84(
  bill: Bill,
  { head, marks }: Gaeb90Form,
  bid: Bid,
  pace: Pace,
): Promise<ReturnedFile> {
  const opening = head.get('00')!.padEnd(CONTENT);
  const currency = bill.currency === bid.currency ? head.get('08') : undefined;
  const records = [
    `${opening.slice(0, 10)}84${opening.slice(12)}`,
    ...['01', '02', '03'].flatMap((type) => head.get(type) ?? []),
    `04${plain(bid.bidder.name).slice(0, 60)}`,
    currency ?? `08${bid.currency.padEnd(6)}${bid.currency}`,
  ].map(plain);
  const markOf = ({ key }: BillEntry) => marks.get(key)!;
  let prices = 0;
  function addPrice(entry: BillEntry, figures: string) {
    records.push(`23${plain(markOf(entry).number).padEnd(9)}${figures}`);
    prices++;
  }

  const total = await writeBid(
    bill,
    bid,
    {
      open(section) {
        const { number, isLot } = markOf(section);
        if (isLot) records.push(plain(`10${number.padEnd(2)}${section.description.slice(0, 40)}`));
      },
      close(section, sum) {
        const { number, isLot } = markOf(section);
        if (isLot) records.push(plain(`33${number.padEnd(2)}${unsigned(sum, section.number)}`));
        else records.push(plain(`32${number.padEnd(9)}${signed(sum, AMOUNT, section.number)}`));
      },
      position(position, priced) {
        if (!priced) return;
        const { number, role } = position;
        const isOpen = markOf(position).hasFreeQuantity || position.quantity === null;
        // The third decimal is left blank where it is zero, as programs that know only two expect.
        const price = signed(priced.price, PRICE, number).replace(/0$/, ' ');
        const amount = signed(role === 'counted' ? priced.amount : 0n, AMOUNT, number);
        addPrice(
          position,
          price + amount + (isOpen ? signed(priced.quantity, QUANTITY, number) : ''),
        );
      },
      percentage(percentage, priced) {
        if (!priced) return;
        const { number, isOptional } = percentage;
        const amount = signed(isOptional ? 0n : priced.amount, AMOUNT, number);
        const share = signed(priced.rate, RATE, number) + signed(priced.base, AMOUNT, number);
        addPrice(percentage, `${' '.repeat(12)}${amount}${' '.repeat(19)}${share}`);
      },
    },
    pace,
  );
  records.push(`99${unsigned(total, bill.title)}`.padEnd(69) + String(prices).padStart(5, '0'));

  const { encode } = await import('iconv-lite/web');
  const line = (record: string, at: number) =>
    `${record.slice(0, CONTENT).padEnd(CONTENT)}${String(at + 1).padStart(6, '0')}\r\n`;
  const bytes = await joinBytes(records, (record, at) => encode(line(record, at), 'cp850'), pace);
  return { extension: 'd84', bytes, net: asPrice(total) };
}
