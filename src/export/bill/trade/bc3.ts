// The client's own records go back byte for byte, whatever their encoding, but for the figures. All
// that explains the old prices stays out: breakdowns, resources, suppliers and indirect costs.
import type { Bid, ReturnedFile } from '@/domain/bills/bill';
import {
  BC3_MARK_LENGTH,
  BC3_RATE_DECIMALS,
  type Bc3Form,
  partValues,
  startsBc3Record,
} from '@/domain/bills/trade-form';
import { decimalsOf } from '@/domain/numbers/currency';
import { DECIMALS, decimalText } from '@/domain/numbers/decimal';
import { forEachInSteps, type Pace } from '@/pacing/pace';
import { byteText } from '@/spreadsheet/read/text';

import { type Bc3Prices, priceBc3 } from './bc3-totals';
import { joinBytes } from './bytes';

const TILDE = 0x7e;
const SPACE = 0x20;
const BLANKS = /[\s\0\x1a]/g;
const BYTES_PER_PIECE = 8_192;
const LINE_END = Uint8Array.of(13, 10);

export async function writeBc3(
  source: Uint8Array,
  form: Bc3Form,
  bid: Bid,
  pace: Pace,
): Promise<ReturnedFile> {
  const figures = await priceBc3(form, bid, pace);
  const { prices } = figures;
  const hasParts = (code: string) => Boolean(form.chapters.get(code)?.length);
  // A later list of a chapter's parts replaces those before it.
  const lastLists = new Map<string, number>();
  await forEachInSteps(form.records, pace, ({ kind, code }, at) => {
    if (kind === 'D') lastLists.set(code, at);
  });

  const [year, month, day] = bid.date.split('-');
  const date = `${day}${month}${year?.slice(2)}`;
  const written = new Map<string, number>();
  const pieces: Uint8Array[] = [];
  const header = { V: [] as string[], K: ['~K'] };
  let start = nextRecord(source, 0);
  for (const [at, { kind, code, chapter }] of form.records.entries()) {
    const next = nextRecord(source, start + 1);
    let end = next;
    while (source[end - 1]! <= SPACE) end--;
    const record = source.subarray(start, end);
    start = next;
    if (kind === 'V' || kind === 'K') header[kind] = fieldsOf(record);
    else if (kind === 'C' && prices.has(code)) {
      const price = prices.get(code) ?? null;
      const text = price === null ? '' : decimalText(price, DECIMALS.price);
      pieces.push(recordOf(withFields(fieldsOf(record), { 4: text, 5: date })));
    } else if ((kind === 'D' || kind === 'Y') && form.chapters.has(code)) {
      if (at >= (lastLists.get(code) ?? 0))
        pieces.push(recordOf(partsRecord(fieldsOf(record), code, form, figures, written)));
    } else if (/^[TMN]$/.test(kind) && prices.has(code) && (chapter === '' || hasParts(chapter))) {
      pieces.push(record, LINE_END);
    }
    if (at % 50 === 0) await pace(at / form.records.length);
  }

  // One price for each concept, so the header no longer names regions.
  const property =
    header.V.length > 0 ? [withFields(header.V, { 4: header.V[4]?.split('\\')[0] ?? '' })] : [];
  const head = [...property, settingsRecord(header.K, bid)].map(recordOf);
  const bytes = await joinBytes([...head, ...pieces], (piece) => piece, pace);
  return { extension: 'bc3', bytes, net: figures.net };
}

function nextRecord(source: Uint8Array, from: number): number {
  let at = source.indexOf(TILDE, from);
  while (at >= 0 && !startsBc3Record(byteText(source.subarray(at, at + BC3_MARK_LENGTH))))
    at = source.indexOf(TILDE, at + 1);
  return at < 0 ? source.length : at;
}

/** Each byte as one character, so that text in any encoding passes through unchanged. */
function fieldsOf(record: Uint8Array): string[] {
  const pieces: string[] = [];
  for (let at = 0; at < record.length; at += BYTES_PER_PIECE)
    pieces.push(byteText(record.subarray(at, at + BYTES_PER_PIECE)));
  return pieces.join('').replace(/\|$/, '').split('|');
}

function recordOf(fields: string[]): Uint8Array {
  const text = `${fields.join('|')}|\r\n`;
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < text.length; at++) bytes[at] = text.charCodeAt(at);
  return bytes;
}

function withFields(values: readonly string[], changes: Record<number, string>): string[] {
  return Array.from(Object.assign([...values], changes), (value) => value ?? '');
}

/** A chapter's parts with the bid's percentages. `written` counts them, since a list may go on in further records. */
function partsRecord(
  fields: string[],
  chapter: string,
  form: Bc3Form,
  { rates }: Bc3Prices,
  written: Map<string, number>,
): string[] {
  const parts = form.chapters.get(chapter) ?? [];
  const { size, values } = partValues(fields);
  const kept: string[] = [];
  let count = written.get(chapter) ?? 0;
  for (let at = 0; at < values.length; at += size) {
    const name = values[at]!;
    const part = /^#{0,2}$/.test(name.replace(BLANKS, '')) ? undefined : parts[count++];
    if (!part) continue;
    const rate = rates.get(`${chapter}\\${part.code}`);
    const figures =
      rate === undefined
        ? `${values[at + 1] ?? ''}\\${values[at + 2] ?? ''}`
        : `1\\${decimalText(rate, BC3_RATE_DECIMALS)}`;
    kept.push(`${name}\\${figures}\\`);
  }
  written.set(chapter, count);
  return [fields[0]!, fields[1]!, kept.join('')];
}

/**
 * The bid's prices hold their indirect costs, and no reduction is taken off them. The decimals
 * are set so that the client's program rounds no price, and rounds amounts as we do.
 */
function settingsRecord([kind = '', early = '', percentages = '', late = '']: string[], bid: Bid) {
  let decimals: number = DECIMALS.cents;
  bid.entries.forEach(({ price }) => {
    while ((price ?? 0) % 10 ** (DECIMALS.price - decimals) !== 0) decimals++;
  });
  const [price, amount] = [String(decimals), String(decimalsOf(bid.currency))];
  const list = (values: string[]) => `${values.join('\\')}\\`;
  const fields = [
    kind,
    list(
      withFields(early.split('\\').slice(0, 9), { 5: price, 6: price, 7: amount, 8: bid.currency }),
    ),
    withFields(percentages.split('\\'), { 0: '0', 3: '' }).join('\\'),
  ];
  // Since 2002 a third field says the same in more detail, and ends with the currency too.
  const details = late.split('\\');
  const last = details.findIndex((value) => /[A-Z]/i.test(value));
  if (last > 6) {
    const changes = { 1: amount, 6: price, [last - 1]: price, [last]: bid.currency };
    fields.push(list(withFields(details.slice(0, last + 1), changes)));
  }
  return fields;
}
