import type { Client } from '../directory/client';
import type { Project } from '../directory/project';
import type { Settings } from '../directory/settings';
import type { DocumentHeader } from './document';
import type { Line, LineFields } from './line';

/**
 * - `printed`: the reader of a document sees it or its effect, so changing it changes what is signed.
 * - `private`: it tells what the work costs or what the user thinks, and leaves only by their choice.
 * - `internal`: the app's own bookkeeping, which is neither shown nor secret.
 */
export type Visibility = 'printed' | 'private' | 'internal';

/** The compiler refuses a table that misses a field, so a new one cannot leak or slip past a signature. */
export type FieldTable<Fields> = Record<keyof Fields, Visibility>;

export const FIELDS = {
  header: {
    id: 'internal',
    projectId: 'internal',
    parentId: 'internal',
    status: 'internal',
    kind: 'printed',
    title: 'printed',
    number: 'printed',
    date: 'printed',
    currency: 'printed',
    decimals: 'printed',
    discountRate: 'printed',
    discountAmount: 'printed',
    agreedTotal: 'internal',
    agreedSubtotal: 'internal',
    earlierDiscountAmount: 'internal',
    chargesTax: 'printed',
    taxName: 'printed',
    noTaxNote: 'printed',
    vatRate: 'printed',
    taxParts: 'printed',
    taxesMaterialsOnly: 'printed',
    sellsAtList: 'internal',
    validUntil: 'printed',
    depositRate: 'printed',
    terms: 'printed',
    hasOwnRate: 'internal',
    hasOwnDeposit: 'internal',
    hasOwnTerms: 'internal',
    showMeasurements: 'printed',
    sectionTotalsOnly: 'printed',
    bill: 'internal',
    signature: 'printed',
    supplier: 'printed',
    supplierEmail: 'printed',
    neededBy: 'printed',
    deliveryAddress: 'printed',
    willCollect: 'printed',
    showsPricesToSupplier: 'printed',
  } satisfies FieldTable<DocumentHeader>,

  line: {
    id: 'internal',
    kind: 'printed',
    depth: 'printed',
    description: 'printed',
    choice: 'printed',
    code: 'printed',
    note: 'printed',
    vatRate: 'printed',
    option: 'printed',
    unit: 'printed',
    quantity: 'printed',
    // Private as well, in a kind of document whose prices are costs.
    unitPrice: 'printed',
    measurements: 'printed',
    draftRows: 'internal',
    isAllowance: 'printed',
    materialShare: 'printed',
    packSize: 'printed',
    creditAmount: 'printed',
    rounding: 'printed',
    bill: 'printed',
    baseIds: 'printed',
    creditedLineId: 'internal',
    sourceItemId: 'internal',
    delivered: 'internal',
    cost: 'private',
    sourceCost: 'private',
    materialPrices: 'private',
    breaks: 'private',
    priceOrigin: 'private',
    // It shows what was given away in negotiating.
    sourcePrice: 'private',
  } satisfies FieldTable<LineFields>,

  client: {
    id: 'internal',
    name: 'printed',
    company: 'printed',
    address: 'printed',
    taxNumber: 'printed',
    language: 'printed',
    email: 'internal',
    phone: 'internal',
    notes: 'private',
  } satisfies FieldTable<Client>,

  project: {
    id: 'internal',
    clientId: 'internal',
    name: 'printed',
    siteAddress: 'printed',
    status: 'internal',
    startDate: 'internal',
    notes: 'private',
  } satisfies FieldTable<Project>,

  // A document takes its tax and terms from here when it is made, and prints its own.
  settings: {
    companyName: 'printed',
    headerLines: 'printed',
    taxNumber: 'printed',
    language: 'internal',
    currency: 'internal',
    chargesTax: 'internal',
    taxName: 'internal',
    vatRate: 'internal',
    taxParts: 'internal',
    noTaxNote: 'internal',
    numberPrefix: 'internal',
    nextEstimateNumber: 'internal',
    nextOrderNumber: 'internal',
    restartsYearly: 'internal',
    counterYear: 'internal',
    validDays: 'internal',
    depositRate: 'internal',
    terms: 'internal',
    showMargin: 'internal',
    costsHidden: 'internal',
    purchaseTaxRate: 'private',
    markup: 'private',
    marginFloor: 'private',
  } satisfies FieldTable<Settings>,
} as const;

type RecordName = keyof typeof FIELDS;

type FieldsThatAre<Table, Wanted extends Visibility> = {
  [Key in keyof Table]: Table[Key] extends Wanted ? Key : never;
}[keyof Table];

/** A record as the printable is given it, with no private field to read. */
type WithoutPrivate<Fields, Name extends RecordName> = Fields extends unknown
  ? Omit<Fields, FieldsThatAre<(typeof FIELDS)[Name], 'private'>>
  : never;

export type PublicLine = WithoutPrivate<Line, 'line'>;
export type PublicHeader = WithoutPrivate<DocumentHeader, 'header'>;

export interface PublicDocument {
  header: PublicHeader;
  lines: readonly PublicLine[];
}

/** Who and what a document is about. */
export interface DocumentContext {
  company: Pick<Settings, FieldsThatAre<typeof FIELDS.settings, 'printed'>>;
  client: WithoutPrivate<Client, 'client'>;
  project: WithoutPrivate<Project, 'project'>;
  /** The estimate that extra work adds to. */
  parent: { number: string | null; title: string } | null;
}

export function fieldsThatAre(wanted: Visibility, table: Record<string, Visibility>): string[] {
  return Object.keys(table).filter((key) => table[key] === wanted);
}
