import type { Unit } from '../catalogue/units';
import type { MeasureRow } from '../measuring/row';
import type { CalendarDate } from '../numbers/calendar-date';
import type { Percent, Price, Quantity } from '../numbers/decimal';
import type { TradeForm } from './trade-form';
import type { RatePlace, SumRow } from './workbook-layout';

export const BILL_FORMATS = ['xlsx', 'xls', 'ods', 'csv', 'gaeb-xml', 'gaeb-90', 'bc3'] as const;
export type BillFormat = (typeof BILL_FORMATS)[number];

interface Entry {
  /** Names its place in the file. It is unique, and the same each time that the file is read. */
  key: string;
  /** How many sections it stands in. A file may nest deeper than an estimate can. */
  depth: number;
  /** The client's own number, as they wrote it. Empty where there is none. */
  number: string;
  description: string;
  longText: string;
}

export interface BillSection extends Entry {
  kind: 'section';
}

/** Text between the positions, with nothing to price. */
export interface BillRemark extends Entry {
  kind: 'remark';
}

export interface BillPosition extends Entry {
  kind: 'position';
  /** The text above a sub-item such as "in rock". */
  parentText: string;
  /** A catalogue's code. A number that merely counts positions is none. */
  code: string;
  unit: Unit;
  /** Null where the client left it to the bidder. */
  quantity: Quantity | null;
  price: Price | null;
  /** An optional position and an alternative to another are priced, but stay outside the total. */
  role: 'counted' | 'optional' | 'alternative';
  isLumpSum: boolean;
  measurements: MeasureRow[] | null;
  /** The amount that the file gives it, scaled like a price. */
  statedAmount: bigint | null;
  /** Where a workbook has its rate. */
  cell: RatePlace | null;
}

/** A surcharge or reduction on other positions. */
export interface BillPercentage extends Entry {
  kind: 'percentage';
  rate: Percent | null;
  /** The keys of the positions, and of the percentages above it, that it is a share of. */
  baseKeys: string[];
  /** By key, where it is a share of only so much of a position. */
  baseQuantities?: Record<string, Quantity>;
  /** It is priced, but stays outside the total. */
  isOptional?: boolean;
  statedAmount: bigint | null;
  /** Where a workbook has it. */
  cell?: RatePlace;
}

export type BillEntry = BillSection | BillRemark | BillPosition | BillPercentage;

/** A client's bill of quantities, whatever file it came in. Its entries are in reading order. */
export interface Bill {
  format: BillFormat;
  title: string;
  client: string;
  /** An ISO code, where the file names one. */
  currency: string | null;
  /** The total before tax that the file states, scaled like a price. */
  statedNet: bigint | null;
  entries: BillEntry[];
  /** The rows in which a workbook adds up its amounts. */
  sums?: SumRow[];
  /** What the answer to a GAEB or BC3 file repeats of it. */
  form?: TradeForm;
}

/** The builder's answer to one entry. */
export interface BidEntry {
  price: Price | null;
  quantity: Quantity | null;
  /** For a percentage. */
  rate: Percent | null;
}

/** All that goes back to the client. It has no place for a cost. */
export interface Bid {
  bidder: { name: string; address: string };
  currency: string;
  date: CalendarDate;
  /** By the key of the bill's entry. */
  entries: ReadonlyMap<string, BidEntry>;
}

export interface ReturnedFile {
  /** Without the dot: `x84`. */
  extension: string;
  bytes: Uint8Array;
  /** The total before tax that the file states, scaled like a price. Null where it has none. */
  net: bigint | null;
}
