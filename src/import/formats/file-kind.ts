import type { Pace } from '@/pacing/pace';
import { Refusal } from '@/spreadsheet/read/refusal';
import { byteText } from '@/spreadsheet/read/text';
import { openWorkbook } from '@/spreadsheet/read/workbook';

import { CatalogueRefusal } from './catalogue/catalogue';

/** How much of a file's start tells its kind. */
export const START_BYTES = 4_096;

const SIGNATURES = {
  'GAEB XML': /^\s*(?=<)[^]*<(?:\w+:)?GAEB[\s>]/,
  // Numbered lines of 80 columns.
  'GAEB 90': /^\s*(?:(?:00|T\d)[^\r\n]{72}[0 ]{5}1[\r\n]|00 {8}8\d|T0 *[\r\n]+T[19])/,
  'GAEB 2000': /^\s*#begin\[GAEB\]/,
  // The header of version 5, the fixed-width one of earlier versions, or a file that has lost it.
  DATANORM: /^\s*(?:V;0\d\d;|V[ \d][^\r\n;]{100,}0\d|V \d{6}|A;[NAL];[^;\r\n]+;|P;A;[^;\r\n]+;\d;)/,
  BC3: /^[^~;,\t]*~V\||^\s*~[A-Z]\||[\r\n]~[VKC]\|/,
};

export type TradeFormat = keyof typeof SIGNATURES;

/** The building trade's own format that a file is in, if any. Names are no guide: `.001`, `.txt`. */
export function tradeFormatOf(bytes: Uint8Array): TradeFormat | undefined {
  const raw = byteText(bytes.subarray(0, START_BYTES));
  // XML may be in UTF-16, where every other byte of its tags is zero.
  const isWideXml = /^(?:\xff\xfe<|\xfe\xff\0<)/.test(raw);
  const start = isWideXml ? raw.slice(2).replace(/\0/g, '') : raw.replace(/^\xef\xbb\xbf/, '');
  if (start.startsWith('PK\x03\x04') || start.startsWith('\xd0\xcf')) return undefined;
  return (Object.keys(SIGNATURES) as TradeFormat[]).find((format) =>
    SIGNATURES[format].test(start),
  );
}

/** Trade formats are text with separators too, and would give nonsense if read as CSV. */
export async function openSpreadsheet(bytes: Uint8Array, pace?: Pace) {
  const format = tradeFormatOf(bytes);
  if (format?.startsWith('GAEB')) throw new CatalogueRefusal('isBill');
  if (format) throw new Refusal('otherFormat', format);
  return openWorkbook(bytes, pace);
}
