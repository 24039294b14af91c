import type { PricelistKind } from '../catalogue/pricelist';
import type { CalendarDate, Instant } from '../numbers/calendar-date';
import type { Cents, Percent } from '../numbers/decimal';
import { isPercentLine, type Line } from './line';

export const DOCUMENT_KINDS = ['estimate', 'material', 'product'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const DOCUMENT_STATUSES = ['draft', 'sent', 'accepted', 'rejected', 'ordered'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export interface Signature {
  name: string;
  signedAt: Instant;
  /** The strokes as an SVG path, in a box of this size. */
  path: string;
  width: number;
  height: number;
}

/** What the editors may change. Estimates and lists each use their part and leave the rest blank. */
export interface DocumentFields {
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
  chargesTax: boolean;
  taxName: string;
  noTaxNote: string;
  vatRate: Percent;
  validUntil: CalendarDate | null;
  depositRate: Percent;
  terms: string;
  showMeasurements: boolean;
  sectionTotalsOnly: boolean;

  supplier: string;
  supplierEmail: string;
  neededBy: CalendarDate | null;
  deliveryAddress: string;
  willCollect: boolean;
  showsPricesToSupplier: boolean;
}

export interface DocumentHeader extends DocumentFields {
  id: string;
  projectId: string;
  kind: DocumentKind;
  status: DocumentStatus;
  currency: string;
  signature: Signature | null;
  /** On extra work, the accepted estimate; on a list, the estimate that it was ordered for. */
  parentId: string | null;
}

/** An estimate, a material list or a product list. The order of the lines is their position. */
export interface Document {
  header: DocumentHeader;
  lines: readonly Line[];
}

interface KindDescriptor {
  pricelistKind: PricelistKind;
  hasTotals: boolean;
  /** Where the user may move a document of each status. */
  moves: Partial<Record<DocumentStatus, readonly DocumentStatus[]>>;
}

const LIST_MOVES = {
  draft: ['sent', 'ordered'],
  sent: ['ordered', 'draft'],
  ordered: ['draft'],
} as const;

export const KINDS: Record<DocumentKind, KindDescriptor> = {
  estimate: {
    pricelistKind: 'service',
    hasTotals: true,
    moves: {
      draft: ['sent'],
      sent: ['accepted', 'rejected', 'draft'],
      accepted: ['draft'],
      rejected: ['draft'],
    },
  },
  material: { pricelistKind: 'material', hasTotals: true, moves: LIST_MOVES },
  product: { pricelistKind: 'product', hasTotals: false, moves: LIST_MOVES },
};

export function nextStatuses(header: Pick<DocumentHeader, 'kind' | 'status'>) {
  return KINDS[header.kind].moves[header.status] ?? [];
}

export function isReadOnly({ status }: Pick<DocumentHeader, 'status'>): boolean {
  return status === 'accepted';
}

export function canBeSigned({ kind, status }: Pick<DocumentHeader, 'kind' | 'status'>): boolean {
  return kind === 'estimate' && (status === 'draft' || status === 'sent');
}

export function isExtraWork({ kind, parentId }: Pick<DocumentHeader, 'kind' | 'parentId'>) {
  return kind === 'estimate' && parentId !== null;
}

export function isPriceMissing(line: Line, kind: DocumentKind): boolean {
  return (
    KINDS[kind].hasTotals && !line.isHeading && !isPercentLine(line) && line.unitPrice === null
  );
}

/** Extra work has none of its own, and a list none at all. */
export function takesDiscount(header: Pick<DocumentHeader, 'kind' | 'parentId'>): boolean {
  return header.kind === 'estimate' && !isExtraWork(header);
}
