import outlineCases from '@test/cases/outlines.json';
import plainCases from '@test/cases/totals.json';
import extendedCases from '@test/cases/totals-extended.json';
import { documentOfCase } from '@test/pricing-cases';
import { readWorkbook, textOfParts } from '@test/workbook';

import { KINDS } from '@/domain/documents/kinds';
import { newLine } from '@/domain/documents/line';
import { createLocale } from '@/i18n/locale';
import { writeXlsx } from '@/spreadsheet/write/xlsx';

import { EXAMPLE_CONTEXT, exampleEstimate } from '../../scripts/lib/example-estimate';
import { toHtml } from './html/html';
import { buildPrintable } from './printable/build';
import { toSheet } from './workbook/workbook';

const english = createLocale('en', 'GB');
/** Unless a line gives its depth, it stands under the heading above it. */
function estimate(header, lines) {
  const example = exampleEstimate(header);
  const kind = KINDS[example.header.kind].lineKind;
  const firstHeading = lines?.findIndex((line) => line.kind === 'section');
  const depthOf = (line, i) =>
    Number(line.kind !== 'section' && firstHeading >= 0 && i > firstHeading);
  const own = lines?.map((line, i) => newLine(`${i}`, { kind, depth: depthOf(line, i), ...line }));
  return { ...example, lines: own ?? example.lines };
}

async function made(
  document,
  { reader = english, context = EXAMPLE_CONTEXT, version = 'full' } = {},
) {
  const printable = buildPrintable(document, context, reader, version);
  const bytes = await writeXlsx(toSheet(printable, null));
  const html = toHtml(printable, null);
  const everything = [
    JSON.stringify({ ...printable, fingerprint: '' }),
    html,
    textOfParts(bytes),
  ].join();
  return { printable, html, everything, workbook: readWorkbook(bytes) };
}

test.each([...plainCases, ...extendedCases, ...outlineCases])(
  'the stored total is right: $name',
  async (worked) => {
    const { lines, terms } = documentOfCase(worked);
    const { printable, workbook } = await made({ header: exampleEstimate(terms).header, lines });
    expect(printable.totals.find(({ kind }) => kind === 'total').amount.value).toBe(
      worked.expected.total,
    );
    expect(workbook.figureOf('Total')).toBe(Number(worked.expected.total));
  },
);

test('a printable comes back the same from JSON', async () => {
  const { printable } = await made(exampleEstimate());
  expect(JSON.parse(JSON.stringify(printable))).toStrictEqual(printable);
});

test('the rounded lines are what is added up', async () => {
  const line = { description: 'Concrete', unit: 'm3', quantity: 500, unitPrice: 200_100 };
  const { workbook, html } = await made(estimate({}, [line, line, line]));
  expect([workbook.figureOf('Concrete'), workbook.figureOf('Subtotal')]).toEqual([10.01, 30.03]);
  expect(html).toContain('30.03');
});

test('an open option stands apart, with what it adds after overheads, discount and tax', async () => {
  const { workbook } = await made(exampleEstimate());
  const order = [
    'Total',
    'Options, not included in the total',
    'Underfloor heating mat',
    'Tiling · Option: adds £489.06 to the total',
  ];
  expect(workbook.texts.filter((text) => order.includes(text))).toEqual(order);
});

test('a section of open options alone is not printed empty', async () => {
  const { workbook, html } = await made(
    estimate({}, [
      { kind: 'section', description: 'Loft' },
      { description: 'Skylight', unitPrice: 10_000, option: 'open' },
      { kind: 'section', description: 'Hall' },
      { description: 'Mirror', unitPrice: 10_000, option: 'open' },
      { description: 'Paint', unitPrice: 20_000 },
    ]),
  );
  expect(workbook.texts).not.toContain('Loft');
  expect(workbook.figureOf('Hall')).toBe(2);
  expect(html).not.toContain('>Loft<');
  expect(html).toContain('Loft · Option');
});

test('an empty section is not printed, and one of words alone has no sum', async () => {
  const heading = (description, fields) => ({ kind: 'section', description, ...fields });
  const work = (description) => ({ description, unitPrice: 1_000_000 });
  const lines = [
    heading('Garage'),
    heading('Roof', { depth: 1 }),
    heading('Floor', { choice: { recommendedId: null, pickedId: null } }),
    work('Oak'),
    heading('Leave as it is', { depth: 1 }),
    heading('Exclusions'),
    { kind: 'text', description: 'No painting' },
    heading('Loft'),
    { description: 'Overheads', unit: 'pct', quantity: 10_000 },
  ];
  const { printable, workbook } = await made(estimate({}, lines));
  expect(printable.rows.map(({ description, amount }) => [description, amount?.value])).toEqual([
    ['2 Floor', '100.00'],
    ['Oak', '100.00'],
    ['2.1 Leave as it is', '0.00'],
    ['3 Exclusions', undefined],
    ['No painting', undefined],
    ['Overheads', '10.00'],
  ]);
  expect(workbook.figureOf('Subtotal')).toBe(110);
  expect((await made(estimate({}, [heading('Garage')]))).workbook.figureOf('Total')).toBe(0);
});

test('a discount that credits outweigh stays in the workbook, for when the work grows', async () => {
  const credit = { description: 'Bath', kind: 'credit', creditedLineId: 'x', creditAmount: 90_00n };
  const lines = [{ description: 'Work', unitPrice: 10_000 }, credit];
  const { workbook } = await made(estimate({ discountAmount: 25_00n }, lines));
  expect(workbook.cellOf('Discount')).toMatchObject({ v: 0, f: expect.stringContaining('25.00') });
  expect((await made(estimate({}, [credit]))).workbook.texts).not.toContain('Discount');
});

test('rows and columns with nothing to say are left out', async () => {
  const header = {
    discountRate: 0,
    depositRate: 0,
    chargesTax: false,
    noTaxNote: 'Not registered',
    terms: '',
  };
  const { printable } = await made(estimate(header, [{ description: 'Work', unitPrice: 10_000 }]));
  expect(printable.columns.map(({ key }) => key)).toEqual([
    'description',
    'quantity',
    'unit',
    'unitPrice',
    'amount',
  ]);
  expect(printable.totals.map(({ kind }) => kind)).toEqual(['total']);
  expect(printable.notes).toEqual([{ label: '', lines: ['Not registered'] }]);
});

test('no cost, list price or private note is anywhere', async () => {
  const line = {
    description: 'Work',
    unitPrice: 990_000,
    cost: 613_700,
    sourceCost: 613_700,
    sourcePrice: 872_900,
  };
  const { client, project } = EXAMPLE_CONTEXT;
  const context = {
    ...EXAMPLE_CONTEXT,
    client: { ...client, notes: 'slow payer' },
    project: { ...project, notes: 'slow payer' },
  };
  expect((await made(estimate({}, [line]), { context })).everything).not.toMatch(
    /61\.?37|87\.?29|37\.63|slow payer/,
  );
});

describe('a measured line', () => {
  const wall = {
    label: 'Long walls',
    deduct: false,
    count: 2_000,
    dimensions: [3_270, 2_500],
    upright: true,
    pitch: null,
  };
  const lines = [
    {
      description: 'Tiling',
      unit: 'm2',
      quantity: 16_350,
      unitPrice: 427_300,
      measurements: [wall],
    },
    { description: 'Sealing', unitPrice: 711_900 },
    { kind: 'section', description: 'Plumbing' },
    { description: 'Basin', unitPrice: 1_234_500 },
    { description: 'Tap', unitPrice: 567_800, vatRate: 5_000 },
  ];

  test('shows its rows only when asked', async () => {
    expect((await made(estimate({}, lines))).everything).not.toContain('Long walls');
    expect((await made(estimate({ showMeasurements: true }, lines))).workbook.texts).toContain(
      'Long walls: 2 × 3.27 × 2.50 = 16.35',
    );
  });

  test('leaves no figure of its own when only section totals are shown', async () => {
    const { everything, workbook } = await made(
      estimate({ showMeasurements: true, sectionTotalsOnly: true }, lines),
    );
    expect(everything).not.toMatch(/16\.35|42\.73|698\.64|71\.19|123\.45|3\.27/);
    expect(['Work', 'Plumbing', 'Subtotal'].map(workbook.figureOf)).toEqual([
      769.83, 180.23, 950.06,
    ]);
    expect(workbook.texts).toContain('Tiling');
  });
});

test('extra work names its estimate, and a credit is a fixed amount', async () => {
  const credit = {
    description: 'Skirting',
    unitPrice: 400_000,
    kind: 'credit',
    creditedLineId: 'x',
    creditAmount: 3_800n,
  };
  const context = { ...EXAMPLE_CONTEXT, parent: { number: 'E-2027-0003', title: 'Bathroom' } };
  const { printable, workbook } = await made(
    estimate({ kind: 'extra', parentId: 'parent' }, [credit]),
    {
      context,
    },
  );
  expect(printable.heading).toBe('Extra work');
  expect(printable.facts).toContainEqual({ label: 'Adds to estimate', text: 'E-2027-0003' });
  expect(workbook.cellOf('Skirting')).toMatchObject({ v: -38 });
  expect(workbook.cellOf('Skirting').f).toBeUndefined();
});

describe('a list', () => {
  const list = (header) =>
    estimate(
      {
        kind: 'material',
        title: 'For Client A',
        number: 'PO-E-2027-0001',
        supplier: 'Supplier A',
        deliveryAddress: 'Rear gate',
        discountRate: 0,
        chargesTax: false,
        ...header,
      },
      [
        {
          code: 'T1',
          description: 'Tile',
          unit: 'm2',
          quantity: 21_600,
          packSize: 1_440,
          unitPrice: 219_000,
        },
      ],
    );

  test('tells a supplier nothing of the client, and no prices', async () => {
    const { everything, workbook } = await made(list(), { version: 'order' });
    expect(everything).not.toMatch(/Client A|Mill Road|First-floor|client@|21\.9|473\.04/);
    expect(workbook.texts).toEqual(
      expect.arrayContaining(['Purchase order', 'Rear gate', '15 × 1.44\u00a0m²']),
    );
  });

  test('shows a supplier the prices on request, and no address when collected', async () => {
    const { everything, workbook } = await made(
      list({ showsPricesToSupplier: true, willCollect: true }),
      { version: 'order' },
    );
    expect(workbook.figureOf('Total')).toBe(473.04);
    expect(workbook.texts).toContain('We will collect');
    expect(everything).not.toContain('Rear gate');
  });

  test('tells the office everything', async () => {
    expect((await made(list())).workbook.texts).toEqual(
      expect.arrayContaining(['Client A', 'First-floor bathroom', 'Supplier A', 'Total']),
    );
  });

  test('of products has unit prices and no total', async () => {
    const { workbook } = await made(list({ kind: 'product' }));
    expect(workbook.figureOf('Tile')).toBe(21.9);
    expect(workbook.texts).not.toContain('Total');
  });
});

test.each([
  ['US', 'letter'],
  ['ES', 'a4'],
  [null, 'a4'],
])('the paper in %s is %s', async (region, paper) => {
  const { html, printable } = await made(exampleEstimate(), { reader: createLocale('es', region) });
  expect(html).toContain(`size: ${paper}`);
  expect(toSheet(printable, null).paper).toBe(paper);
  expect(printable.heading).toBe('Presupuesto');
});

describe('users’ text', () => {
  const long = 'Lay, point and clean. '.repeat(230);

  test.each([
    '=1+1',
    '@SUM(A1)',
    '</style><script>alert(1)</script>',
    'A & B "C"',
    'a\u0001b',
    '🧱',
    long,
  ])('stays text: %#', async (text) => {
    const context = {
      ...EXAMPLE_CONTEXT,
      company: { companyName: text, headerLines: text, taxNumber: '' },
    };
    const document = estimate({ title: text, number: text, terms: text, taxName: text }, [
      { code: text, description: text, note: text, unit: text, unitPrice: 1 },
    ]);
    const { workbook, html } = await made(document, { context });
    expect(workbook.texts.filter((cell) => cell === text)).toHaveLength(10);
    expect(html).not.toContain('<script');
    expect(html.split('</style>')).toHaveLength(2);
  });

  test('gets rows tall enough, none taller than Excel allows', () => {
    const heights = (description) =>
      toSheet(
        buildPrintable(estimate({}, [{ description, unitPrice: 1 }]), EXAMPLE_CONTEXT, english),
        null,
      ).rows.map(({ height }) => height);
    const sum = (values) => values.reduce((a, b) => a + b);
    expect(Math.max(...heights(long))).toBeLessThanOrEqual(409);
    expect(sum(heights(long)) - sum(heights('Lay'))).toBeGreaterThan((long.length / 70) * 12);
  });

  test('keeps a code as it was written', async () => {
    const codes = ['0045', '045', '45', '3.10', '3.1', '12E3'];
    const { workbook } = await made(
      estimate(
        {},
        codes.map((code) => ({ code, description: 'Item' })),
      ),
    );
    expect(workbook.texts.filter((text) => codes.includes(text))).toEqual(codes);
  });

  test('makes a legal sheet name, and stays whole in a cell', async () => {
    const title = 'Flat 2/B: kitchen [option 1] & hallway repairs?';
    const { workbook } = await made(exampleEstimate({ title }));
    expect(workbook.name).toBe('E-2027-0007 Flat 2 B kitchen op');
    expect(workbook.texts).toContain(title);
  });
});

test('a project that is named after its street has it printed once', async () => {
  const project = {
    ...EXAMPLE_CONTEXT.project,
    name: '1 Mill Lane',
    siteAddress: '1 Mill Lane\nLeeds',
  };
  const { printable } = await made(exampleEstimate(), { context: { ...EXAMPLE_CONTEXT, project } });
  expect(printable.parties).toContainEqual({ label: 'Project', lines: ['1 Mill Lane', 'Leeds'] });
});

test('a chapter prints its number and the sum of its sub-chapters, and an allowance its amount', async () => {
  const lines = [
    { kind: 'section', depth: 0, description: 'Bathroom' },
    { kind: 'section', depth: 1, description: 'Tiling' },
    { depth: 2, description: 'Walls', unitPrice: 1_510_000 },
    { kind: 'text', depth: 2, description: 'Tiles by the client' },
    { kind: 'section', depth: 1, description: 'Fitting' },
    { depth: 2, description: 'Taps', unitPrice: 800_000, isAllowance: true },
  ];
  const { printable } = await made(estimate({ sectionTotalsOnly: true }, lines));
  expect(printable.rows.map(({ description, amount }) => [description, amount?.text])).toEqual([
    ['1 Bathroom', '231.00'],
    ['1.1 Tiling', '151.00'],
    ['Walls', undefined],
    ['Tiles by the client', undefined],
    ['1.2 Fitting', '80.00'],
    ['Taps', '80.00'],
  ]);
});

test('an option in an alternative is on offer only while that is picked', async () => {
  const heatingWith = async (pickedId) => {
    const { printable, html } = await made(
      estimate({ vatRate: 0, discountRate: 0 }, [
        { kind: 'section', description: 'Shower', choice: { recommendedId: null, pickedId } },
        { description: 'Tray', unitPrice: 2_000_000 },
        { kind: 'section', depth: 1, description: 'Wet room' },
        { depth: 2, description: 'Heating', unitPrice: 1_000_000, option: 'open' },
      ]),
    );
    return [printable.rows[3].option?.adds.value, html.includes('Can be chosen with: Wet room')];
  };
  expect(await heatingWith('1')).toEqual([undefined, true]);
  expect(await heatingWith('2')).toEqual(['100.00', false]);
});
