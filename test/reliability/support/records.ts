// Records with a value in every field, as a user might have typed them.
import { newLine } from '@/domain/documents/line';

export const anyClient = (r) => ({
  ...texts(r, 'name', 'company', 'email', 'phone', 'address', 'taxNumber', 'notes'),
  language: r.pick([null, 'es']),
});

export const anyProject = (r, clientId) => ({
  ...texts(r, 'name', 'siteAddress', 'notes'),
  clientId,
  status: 'prospect',
  startDate: r.date(),
});

export const anyRoom = (r) => ({
  name: r.text(),
  system: 'metric',
  length: r.quantity(),
  width: r.quantity(),
  height: r.quantity(),
  openings: [{ kind: 'door', count: 1_000, width: 800, height: 2_050 }],
  pitch: r.pick([null, { kind: 'rise', value: 6_000 }]),
});

export const SOURCE = { sourceFileName: 'rates.xlsx', importChoices: '{"kind":"service"}' };

export const anyPricelist = (r, kind) => ({
  ...SOURCE,
  ...texts(r, 'name', 'supplier', 'supplierEmail'),
  kind,
  deliveryCharge: r.price(),
  freeDeliveryFrom: r.price(),
});

export const anyItem = (r, index) => ({
  code: `00${index}`,
  description: r.pick(['Adhesive', r.text()]),
  unit: r.pick(['u', 'm2', 'kg']),
  unitPrice: r.price(),
  cost: r.price(),
  category: r.text(),
  packSize: r.pick([null, 20_000]),
  parentText: r.pick(['', '', r.text()]),
  ...texts(r, 'longText', 'discountGroup', 'barcode', 'makerCode'),
  fullPrice: r.pick([null, r.price()]),
  breaks: r.pick([[], [{ from: 72_000, price: r.price() }]]),
  listPrice: r.price(),
  isNet: r.fraction() < 0.3,
  taxRate: r.pick([null, 5_500]),
  labour: r.price(),
  material: r.price(),
});

export const anyLine = (r, id, kind = 'work', fields = {}) =>
  newLine(id, {
    ...texts(r, 'code', 'description', 'note'),
    kind: r.fraction() < 0.15 ? r.pick(['section', 'section', 'text']) : kind,
    choice: r.pick([null, { recommendedId: null, pickedId: null }]),
    isAllowance: r.flag(),
    unit: r.pick(['m2', 'm2', 'm2', 'pct']),
    quantity: r.quantity(),
    unitPrice: r.price(),
    cost: r.price(),
    sourceCost: r.price(),
    materialPrices: r.pick([null, [{ itemId: r.text(), price: r.price() }]]),
    breaks: r.pick([[], [{ from: 0, price: r.price() }]]),
    vatRate: r.pick([null, 8_875]),
    materialShare: r.pick([null, 600_000_000_000]),
    option: r.pick([null, null, 'open', 'chosen']),
    delivered: r.pick([0, 1]),
    measurements: r.pick([null, [anyMeasurement(r)]]),
    draftRows: r.pick([null, null, [{ ...anyMeasurement(r), dimensions: [null, '4,'] }]]),
    ...fields,
  });

const FLOOR = { part: 'floor', gave: ['floor'], index: 0, typed: ['size1'] };

const anyMeasurement = (r) => ({
  label: r.text(),
  deduct: false,
  count: 2_000,
  dimensions: [r.quantity(), r.quantity()],
  upright: r.flag(),
  pitch: r.pick([null, { kind: 'degrees', value: 30_000 }]),
  ...r.pick([{}, { factor: 2_000, waste: 10_000, from: { ...FLOOR, roomId: r.text() } }]),
});

const TAX_PARTS = [
  { name: 'GST', rate: 5_000 },
  { name: 'QST', rate: 16_000 },
];

export const anyEstimateTerms = (r) => ({
  ...texts(r, 'title', 'taxName', 'noTaxNote', 'terms'),
  discountRate: 5_000,
  // Past 2^53, where a float would lose the last cent.
  ...r.pick([
    {},
    {
      discountAmount: 100n,
      agreedTotal: 2n ** 53n + 1n,
      agreedSubtotal: 2n ** 54n,
      earlierDiscountAmount: 50n,
    },
  ]),
  vatRate: 21_000,
  taxParts: r.pick([[], TAX_PARTS]),
  depositRate: 30_000,
  showMeasurements: r.flag(),
  sectionTotalsOnly: r.flag(),
  taxesMaterialsOnly: r.flag(),
  sellsAtList: r.flag(),
});

export const anyListTerms = (r) => ({
  ...texts(r, 'title', 'supplier', 'supplierEmail', 'deliveryAddress'),
  neededBy: r.date(),
  willCollect: r.flag(),
  showsPricesToSupplier: r.flag(),
});

export const anySettings = (r) => ({
  ...texts(r, 'companyName', 'headerLines', 'taxNumber', 'taxName', 'noTaxNote', 'terms'),
  currency: r.pick(['CHF', 'EUR']),
  numberPrefix: r.pick(['E', 'e', 'K']),
  restartsYearly: r.flag(),
  vatRate: 20_000,
  taxParts: TAX_PARTS,
  purchaseTaxRate: 19_000,
  validDays: r.int(1, 90),
  depositRate: 10_000,
  markup: 25_000,
  marginFloor: 15_000,
  chargesTax: r.flag(),
  showMargin: r.flag(),
  costsHidden: r.flag(),
});

export const anySignature = (r) => ({
  name: r.text(),
  signedAt: Date.UTC(2027, 2, 1),
  path: `M0 0L${r.int(1, 300)} ${r.int(1, 100)}`,
  width: 300,
  height: 100,
});

export const anyLogo = (r) => ({
  format: 'png',
  width: 1,
  height: 1,
  base64: Buffer.from(r.text().repeat(200)).toString('base64'),
});

export const anyRecipe = (r, { id, unit }, material) => ({
  id,
  unit,
  labourCost: r.price(),
  ingredients: [
    {
      itemId: material.id,
      pricelistId: material.pricelistId,
      code: material.code,
      description: material.description,
      unit: material.unit,
      quantity: r.quantity(),
      covers: 1_000,
      waste: 5_000,
      contents: null,
    },
  ],
});

const texts = (r, ...keys) => Object.fromEntries(keys.map((key) => [key, r.text()]));
