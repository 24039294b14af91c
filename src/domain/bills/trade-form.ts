// What the answer to a GAEB or BC3 file must repeat of it, beyond what an estimate keeps.
import { DECIMALS } from '../numbers/decimal';
import type { Fraction } from '../numbers/fraction';

export interface GaebXmlForm {
  format: 'gaeb-xml';
  namespace: string;
  version: string;
  versionDate: string;
  project: { name: string; id: string; label: string };
  /** The client's file numbers, by which their program finds the tender again. */
  award: { dataNumber: string; awardNumber: string };
  boq: { id: string; guid: string; name: string };
  /** How a position's number is built, one entry for each of its parts. */
  breakdown: { type: string; length: string; isNumeric: string; alignment: string }[];
  /** By the key of a section, position or percentage. */
  marks: Map<string, GaebXmlMark>;
}

export interface GaebXmlMark {
  id: string;
  part: string;
  index: string;
  hasFreeQuantity: boolean;
  subNumbers: string[];
}

export interface Gaeb90Form {
  format: 'gaeb-90';
  /** The opening records by their type, as they stand in the file. */
  head: Map<string, string>;
  /** By the key of a section, position or percentage. `number` is padded as in the file. */
  marks: Map<string, { number: string; isLot: boolean; hasFreeQuantity: boolean }>;
}

export interface Bc3Part {
  code: string;
  quantity: Fraction;
}

export interface Bc3Form {
  format: 'bc3';
  tops: string[];
  /** A chapter that the bill leaves out stays here without parts, since measurements refer to places in a list. */
  chapters: Map<string, Bc3Part[]>;
  /** The code and chapter of each position and percentage, by its key. */
  codes: Map<string, { code: string; chapter: string }>;
  /** Each record's letter and codes, in the file's order. A measurement has a chapter too. */
  records: { kind: string; code: string; chapter: string }[];
}

export type TradeForm = GaebXmlForm | Gaeb90Form | Bc3Form;

/** How many characters `startsBc3Record` needs to see. */
export const BC3_MARK_LENGTH = 6;

/** A BC3 record starts with a tilde, a letter and a bar. Any other tilde is text, as in "~5 cm". */
export const startsBc3Record = (text: string) => /^~[A-Za-z] *\|/.test(text);

/** BC3 writes 5 % as 0.05, so a `Percent` has this many decimals there. */
export const BC3_RATE_DECIMALS = DECIMALS.percent + 2;

/** A BC3 code with this sign is a share of the parts above it whose codes begin as its own does. */
export function percentagePrefix(code: string): string | null {
  return code.includes('%') ? code.slice(0, code.indexOf('%')) : null;
}

/**
 * The values of a BC3 record that lists parts: a code, a factor and a yield for each. Since 2016 a
 * second field may hold them instead, with a fourth value.
 */
export function partValues([, , plain = '', extended = '']: readonly string[]) {
  const size = plain.trim() === '' ? 4 : 3;
  return { size, values: (size === 3 ? plain : extended).split('\\') };
}
