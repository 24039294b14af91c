import type { Percent } from '../numbers/decimal';

/** The columns of a rate and of the amount that it makes, from 0. Null where the sheet has none. */
export interface PriceColumns {
  rate: number | null;
  amount: number | null;
}

export interface FigureColumns extends PriceColumns {
  quantity: number | null;
  /** For the bidder's own quantity, beside the client's. */
  bidQuantity: number | null;
  /** Where a rate is split. `rate` and `amount` are then the sums of both parts. */
  parts: { material: PriceColumns; labour: PriceColumns; otherRates: number[] } | null;
}

/** A row of a workbook, and where its figures are. */
export interface RowPlace {
  sheet: string;
  /** From 1, as the spreadsheet counts. */
  row: number;
  columns: FigureColumns;
}

export interface RatePlace extends RowPlace {
  /** The cell of the rate, or of the percentage: `E14`. */
  address: string;
  /** How much of a split rate is labour. Null where nothing says. */
  labourShare: Percent | null;
  /** Where the rate is for many units: the sheet's figures are ours times these. */
  scale?: { quantity: number; rate: number };
  /** The sheet writes this reduction without a minus sign. */
  isSubtracted?: boolean;
}

/** A subtotal, a line of a recap, or the tax and the total at the foot. */
export interface SumRow extends RowPlace {
  kind: 'net' | 'tax' | 'gross';
  /** The keys of the first and the last entry that it covers. Null where that cannot be told. */
  covers: { first: string; last: string } | null;
  /** For the tax and the total with it, where the row states one. */
  taxRate: Percent | null;
  /** It adds up optional positions and alternatives too, and so is not the bill's total. */
  countsOptions: boolean;
  /** It only names a section, with no word for a total. */
  isRecap: boolean;
  /** Whether it is the bill's total before tax, or one of the sums that add up to that. */
  isInTotal: boolean;
}
