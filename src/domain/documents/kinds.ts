import { PRICELIST_KINDS, type PricelistKind } from '../catalogue/pricelist';

export const DOCUMENT_KINDS = ['estimate', 'extra', 'material', 'product'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const DOCUMENT_STATUSES = ['draft', 'sent', 'accepted', 'rejected', 'ordered'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

/** All that sets one kind of document apart. The linter refuses a comparison of kinds elsewhere. */
export interface KindDescriptor {
  /** A client's document has tax, terms and options. A supplier's has a delivery. */
  reader: 'client' | 'supplier';
  /** Whether its prices are what the user pays, and so must never reach a client. */
  pricesAreCosts: boolean;
  /** Estimates are numbered when they are made, and orders when they first go to a supplier. */
  series: 'estimates' | 'orders';
  isSigned: boolean;
  /** What it does for its parent, an estimate. A kind without one prices a whole job. */
  parent: 'amends' | 'supplies' | null;
  hasTotals: boolean;
  takesDiscount: boolean;
  /** What an item with a quantity and a price becomes in it. */
  lineKind: 'work' | 'order';
  /** The pricelists whose prices it takes as they are, and all that it can pick from. */
  pricelistKind: PricelistKind;
  picksFrom: readonly PricelistKind[];
  /** Where the user may move a document of each status. */
  moves: Partial<Record<DocumentStatus, readonly DocumentStatus[]>>;
}

const FOR_CLIENT = {
  reader: 'client',
  pricesAreCosts: false,
  series: 'estimates',
  isSigned: true,
  hasTotals: true,
  lineKind: 'work',
  pricelistKind: 'service',
  picksFrom: PRICELIST_KINDS,
  moves: {
    draft: ['sent'],
    sent: ['accepted', 'rejected', 'draft'],
    accepted: ['draft'],
    rejected: ['draft'],
  },
} as const;

const FOR_SUPPLIER = {
  reader: 'supplier',
  pricesAreCosts: true,
  series: 'orders',
  isSigned: false,
  parent: 'supplies',
  takesDiscount: false,
  lineKind: 'order',
  moves: { draft: ['sent', 'ordered'], sent: ['ordered', 'draft'], ordered: ['draft'] },
} as const;

export const KINDS: Record<DocumentKind, KindDescriptor> = {
  estimate: { ...FOR_CLIENT, parent: null, takesDiscount: true },
  extra: { ...FOR_CLIENT, parent: 'amends', takesDiscount: false },
  material: {
    ...FOR_SUPPLIER,
    hasTotals: true,
    pricelistKind: 'material',
    picksFrom: ['material'],
  },
  product: { ...FOR_SUPPLIER, hasTotals: false, pricelistKind: 'product', picksFrom: ['product'] },
};

export interface OfKind {
  kind: DocumentKind;
}

export const isForClient = ({ kind }: OfKind) => KINDS[kind].reader === 'client';
export const isForSupplier = ({ kind }: OfKind) => KINDS[kind].reader === 'supplier';
export const pricesWholeJob = ({ kind }: OfKind) => KINDS[kind].parent === null;
export const isExtraWork = ({ kind }: OfKind) => KINDS[kind].parent === 'amends';
export const takesDiscount = ({ kind }: OfKind) => KINDS[kind].takesDiscount;

/** The kinds that pass one of the tests above. */
export function kindsThat(test: (document: OfKind) => boolean): DocumentKind[] {
  return DOCUMENT_KINDS.filter((kind) => test({ kind }));
}
