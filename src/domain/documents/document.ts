import type { BillSource } from '../bills/source';
import type { CalendarDate, Instant } from '../numbers/calendar-date';
import type { Denomination } from '../numbers/currency';
import type { Cents, Percent, Price } from '../numbers/decimal';
import { type DocumentKind, type DocumentStatus, KINDS } from './kinds';
import type { Line } from './line';

/** One of several taxes that are charged together, such as GST and QST. */
export interface TaxPart {
  name: string;
  rate: Percent;
}

export function rateOfParts(parts: readonly TaxPart[]): Percent {
  return parts.reduce((sum, { rate }) => sum + rate, 0);
}

/** None once another rate has been typed, which is then charged as one tax. */
export function partsInForce({ vatRate, taxParts }: Pick<DocumentFields, 'vatRate' | 'taxParts'>) {
  return vatRate > 0 && vatRate === rateOfParts(taxParts) ? taxParts : [];
}

/** Which of these were typed for the job. The others came from Settings, and can follow it. */
export interface OwnTerms {
  hasOwnRate: boolean;
  hasOwnDeposit: boolean;
  hasOwnTerms: boolean;
}

export interface Signature {
  name: string;
  signedAt: Instant;
  /** The strokes as an SVG path, in a box of this size. */
  path: string;
  width: number;
  height: number;
}

/** What the editors may change. Estimates and lists each use their part and leave the rest blank. */
export interface DocumentFields extends OwnTerms {
  title: string;
  /** A list has none until it is sent to a supplier. */
  number: string | null;
  date: CalendarDate;

  discountRate: Percent;
  /** A fixed discount, which takes the place of the rate. */
  discountAmount: Cents | null;
  /** The total that the fixed discount was worked out for, and the subtotal at that time. */
  agreedTotal: Cents | null;
  agreedSubtotal: Cents | null;
  /** The fixed discount from before the agreement, which comes back if that is removed. */
  earlierDiscountAmount: Cents | null;
  chargesTax: boolean;
  taxName: string;
  noTaxNote: string;
  vatRate: Percent;
  /** Empty for a single tax. The parts apply for as long as they add up to the rate. */
  taxParts: TaxPart[];
  /** Leaves the labour in each line untaxed. */
  taxesMaterialsOnly: boolean;
  /** Sells a discounted material at its list price, and not at cost plus markup. */
  sellsAtList: boolean;
  validUntil: CalendarDate | null;
  depositRate: Percent;
  terms: string;
  showMeasurements: boolean;
  sectionTotalsOnly: boolean;
  /** The client's bill of quantities that it prices, if it was made from one. */
  bill: BillSource | null;

  supplier: string;
  supplierEmail: string;
  neededBy: CalendarDate | null;
  deliveryAddress: string;
  willCollect: boolean;
  showsPricesToSupplier: boolean;
}

export interface DocumentHeader extends DocumentFields, Denomination {
  id: string;
  projectId: string;
  kind: DocumentKind;
  status: DocumentStatus;
  signature: Signature | null;
  /** The estimate that it amends or supplies, as its kind says. */
  parentId: string | null;
}

/** An estimate, extra work, a material list or a product list. The order of the lines is their position. */
export interface Document {
  header: DocumentHeader;
  lines: readonly Line[];
}

export function nextStatuses(header: Pick<DocumentHeader, 'kind' | 'status'>) {
  return KINDS[header.kind].moves[header.status] ?? [];
}

export function isReadOnly({ status }: Pick<DocumentHeader, 'status'>): boolean {
  return status === 'accepted';
}

export function canBeSigned({ kind, status }: Pick<DocumentHeader, 'kind' | 'status'>): boolean {
  return KINDS[kind].isSigned && (status === 'draft' || status === 'sent');
}

export function isPriceMissing(
  line: Pick<Line, 'kind'> & { unitPrice?: Price | null },
  kind: DocumentKind,
): boolean {
  return KINDS[kind].hasTotals && line.kind !== 'credit' && line.unitPrice === null;
}

/** Whether it matters how much of this line's price is material. */
export function needsMaterialShare(
  line: Pick<Line, 'kind'> & { unitPrice?: Price | null },
  { chargesTax, taxesMaterialsOnly }: DocumentFields,
): boolean {
  return chargesTax && taxesMaterialsOnly && line.kind === 'work' && !!line.unitPrice;
}
