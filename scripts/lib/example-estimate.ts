// A made-up job that uses everything a document can show. For pictures, tests and benchmarks.
import { BLANK_CLIENT } from '@/domain/directory/client';
import { NOTHING_OWN } from '@/domain/documents/defaults';
import type { Document, DocumentHeader } from '@/domain/documents/document';
import type { DocumentContext } from '@/domain/documents/fields';
import { type LineFields, newLine } from '@/domain/documents/line';

export const EXAMPLE_CONTEXT: DocumentContext = {
  company: {
    companyName: 'Example Builders Ltd',
    headerLines: '12 Quarry Lane, Northfield\n01632 960123 · office@example.com',
    taxNumber: 'GB 123 4567 89',
  },
  client: {
    ...BLANK_CLIENT,
    id: 'client',
    name: 'Client A',
    address: '4 Mill Road\nNorthfield',
    email: 'client@example.com',
  },
  project: {
    id: 'project',
    clientId: 'client',
    name: 'First-floor bathroom',
    siteAddress: '4 Mill Road, Northfield',
    status: 'prospect',
    startDate: null,
  },
  parent: null,
};

const HEADER: DocumentHeader = {
  id: 'estimate',
  projectId: 'project',
  parentId: null,
  kind: 'estimate',
  status: 'draft',
  title: 'Bathroom refit',
  number: 'E-2027-0007',
  date: '2027-01-06',
  currency: 'GBP',
  decimals: 2,
  discountRate: 5_000,
  discountAmount: null,
  agreedTotal: null,
  agreedSubtotal: null,
  earlierDiscountAmount: null,
  ...NOTHING_OWN,
  chargesTax: true,
  taxesMaterialsOnly: false,
  sellsAtList: false,
  taxName: '',
  noTaxNote: '',
  vatRate: 20_000,
  taxParts: [],
  validUntil: '2027-02-05',
  depositRate: 30_000,
  terms:
    'The deposit is due on acceptance and the balance within 14 days of completion. Work that is not listed is priced and agreed before it starts.',
  showMeasurements: false,
  sectionTotalsOnly: false,
  signature: null,
  supplier: '',
  supplierEmail: '',
  neededBy: null,
  deliveryAddress: '',
  willCollect: false,
  showsPricesToSupplier: false,
  bill: null,
};

const heading = (description: string) => ({ kind: 'section' as const, description });

function work(
  code: string,
  description: string,
  quantity: number,
  unit: string,
  unitPrice: number,
) {
  return { depth: 1, code, description, quantity, unit, unitPrice };
}

const WORK: Partial<LineFields>[] = [
  heading('Strip out'),
  work('0110', 'Remove wall tiles', 25_160, 'm2', 90_000),
  work('0125', 'Remove skirting', 10_400, 'ml', 40_000),
  {
    ...work('0140', 'Remove bath, basin and WC', 1_000, 'job', 1_850_000),
    note: 'Includes carting away',
  },
  heading('Tiling'),
  work(
    '0310',
    'Wall tiling, 30 × 60, on a waterproof membrane, grouted and sealed',
    25_160,
    'm2',
    420_000,
  ),
  work('0320', 'Floor tiling, porcelain', 7_680, 'm2', 390_000),
  { ...work('0350', 'Underfloor heating mat', 1_000, 'u', 3_900_000), option: 'open' },
  heading('Plumbing'),
  work('0510', 'Fit walk-in shower and screen', 1_000, 'u', 6_400_000),
  work('0530', 'Fit basin and wall-hung WC', 6_500, 'hour', 480_000),
];

/** `rooms` repeats the work, eleven lines each time. A percent line ends it. */
export function exampleEstimate(header: Partial<DocumentHeader> = {}, rooms = 1): Document {
  const lines = Array.from({ length: rooms }, (_, room) =>
    WORK.map((fields, index) => {
      const { description, quantity = 0 } = fields;
      const inFlat = {
        description: `${description}, flat ${room}`,
        quantity: quantity + 250 * room,
      };
      return newLine(`${room}-${index}`, { ...fields, ...(room > 0 && inFlat) });
    }),
  ).flat();
  const overheads = newLine('overheads', {
    depth: 1,
    description: 'Site overheads',
    unit: 'pct',
    quantity: 10_000,
  });
  return { header: { ...HEADER, ...header }, lines: [...lines, overheads] };
}
