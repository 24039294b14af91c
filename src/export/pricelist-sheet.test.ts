import fc from 'fast-check';

import { BLANK_ITEM } from '@/domain/catalogue/pricelist';
import { BUILT_IN_UNITS, isBuiltInUnit, OFFERED_UNITS } from '@/domain/catalogue/units';
import { roundPrice } from '@/domain/numbers/money';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { LANGUAGES } from '@/i18n/languages';
import { createLocale } from '@/i18n/locale';
import { openWorkbook, previewImport } from '@/import';
import { writeXlsx } from '@/spreadsheet/write/xlsx';

import { pricelistSheet } from './pricelist-sheet';

const price = fc
  .oneof(fc.nat(9_999), fc.nat(5_000_000), fc.nat(NUMBER_RULES.price.max))
  .map((value) => roundPrice(BigInt(value), 1n, 2));
const awkward = fc.constantFrom(
  '0045',
  '3.10',
  '12E3',
  '4-12',
  '=1+1',
  '<b> & "c"',
  'Total',
  'Baño\n2',
  '_x000D_',
  '1.250',
);
const text = fc.oneof(
  awkward,
  fc.string().map((each) => each.trim()),
);

const anyItem = (kind) =>
  fc.record(
    {
      code: text,
      description: text.filter((each) => each !== ''),
      unit: fc.constantFrom(...BUILT_IN_UNITS, ...OFFERED_UNITS, 'h', 'kg', 'bag', '100 m', 'SF'),
      unitPrice: kind === 'product' ? fc.option(price, { freq: 2 }) : price,
      cost: fc.option(price, { freq: 2 }),
      category: text,
      packSize: fc.option(fc.integer({ min: 1, max: 2_000_000 }), { freq: 2 }),
    },
    { noNullPrototype: true },
  );

async function importedBack(given, kind, { t, format }, showsCosts = true) {
  const items = given.map((item) => ({ ...BLANK_ITEM, ...item }));
  const wording = { header: (role) => t(`import.role.${role}`), unit: format.unit };
  const bytes = await writeXlsx(pricelistSheet({ name: 'List', items, showsCosts }, wording));
  const ownUnits = items.map(({ unit }) => unit).filter((unit) => !isBuiltInUnit(unit));
  const { accepted } = await previewImport(await openWorkbook(bytes), { kind }, { ownUnits });
  return accepted.map(({ row: _row, ...item }) => item);
}

describe.each(LANGUAGES)('in %s', (language) => {
  test.each(['service', 'product'])('an exported %s list imports back unchanged', async (kind) => {
    const locale = createLocale(language);
    const property = fc.asyncProperty(fc.array(anyItem(kind), { minLength: 1 }), async (items) => {
      expect(await importedBack(items, kind, locale)).toEqual(
        items.map((item) => ({ ...BLANK_ITEM, ...item })),
      );
    });
    await fc.assert(property, { seed: 11, numRuns: 60 });
  });
});

test('costs can be left out', async () => {
  const item = {
    code: '1',
    description: 'Wall tiling',
    unit: 'm2',
    unitPrice: 400_000,
    cost: 250_000,
    category: '',
    packSize: null,
  };
  const items = await importedBack([item], 'service', createLocale('en'), false);
  expect(items).toEqual([{ ...BLANK_ITEM, ...item, cost: null }]);
});

const cents = fc.integer({ min: 100, max: 500_000 }).map((each) => each * 100);
const seldom = (value, blank = null) =>
  fc.oneof({ weight: 2, arbitrary: fc.constant(blank) }, value);
const anyDetails = fc.record(
  {
    unitPrice: cents,
    listedAbove: seldom(cents),
    isNet: seldom(fc.constant(true), false),
    breaks: seldom(
      fc.constant([
        { from: 2_500, price: 9_000 },
        { from: 1_000_000, price: 345 },
      ]),
      [],
    ),
    discountGroup: seldom(fc.constantFrom('A1', '045'), ''),
    taxRate: seldom(fc.constantFrom(0, 500, 5_500, 20_000)),
    cost: seldom(cents),
    labour: seldom(cents),
    material: seldom(cents),
    barcode: seldom(fc.constantFrom('5012345678900', '0012345678905'), ''),
    makerCode: seldom(fc.constantFrom('ZX-9', '0045'), ''),
    parentText: seldom(fc.constant('Excavate trenches'), ''),
    longText: seldom(fc.constant('To BS 8000.\nIncludes all fixings.'), ''),
  },
  { noNullPrototype: true },
);

test.each(LANGUAGES)("in %s, every detail of a supplier's items imports back", async (language) => {
  const locale = createLocale(language);
  const property = fc.asyncProperty(fc.array(anyDetails, { minLength: 1 }), async (drawn) => {
    const items = drawn.map(({ listedAbove, ...details }, index) => {
      const fullPrice = listedAbove && details.unitPrice + listedAbove;
      const naming = { code: `A${index}`, description: `Block ${index}` };
      return { ...BLANK_ITEM, ...details, ...naming, fullPrice, listPrice: fullPrice };
    });
    expect(await importedBack(items, 'material', locale)).toEqual(items);
  });
  await fc.assert(property, { seed: 11, numRuns: 40 });
});
