// The workbook's formulas, worked out by LibreOffice with their stored results taken away.
import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import { documentOfCase } from '@test/pricing-cases';
import { readWorkbook } from '@test/workbook';
import fc from 'fast-check';
import { read } from 'xlsx';

import { newLine } from '@/domain/documents/line';
import { priceDocument } from '@/domain/pricing/pricing';
import { buildPrintable } from '@/export/printable/build';
import { toSheet } from '@/export/workbook/workbook';
import { createLocale } from '@/i18n/locale';
import { writeXlsx } from '@/spreadsheet/write/xlsx';

import { EXAMPLE_CONTEXT, exampleEstimate } from '../scripts/lib/example-estimate';
import { throughLibreOffice, withoutResults } from './support/office';

const english = createLocale('en', 'GB');
const workbookOf = (document) =>
  writeXlsx(toSheet(buildPrintable(document, EXAMPLE_CONTEXT, english), null));

/** The results of the formulas in `written`, as another copy of it has them. */
function results(written, copy = written) {
  const [own, other] = [written, copy].map((bytes) => Object.values(read(bytes).Sheets)[0]);
  return Object.keys(own)
    .filter((address) => own[address].f)
    .map((address) => [address, other[address].v + 0]);
}

test.describe.configure({ timeout: 300_000 });

test('every worked case recalculates to its cents', async () => {
  const cases = ['totals', 'totals-extended', 'outlines']
    .flatMap((name) => JSON.parse(readFileSync(`test/cases/${name}.json`, 'utf8')))
    // A spreadsheet holds fifteen digits.
    .filter(({ name }) => name !== 'every limit at once');
  const written = await Promise.all(
    cases
      .map(documentOfCase)
      .map(({ lines, terms }) => workbookOf({ header: exampleEstimate(terms).header, lines })),
  );

  throughLibreOffice(written.map((bytes) => withoutResults(bytes))).forEach((bytes, index) => {
    const { name, expected } = cases[index];
    const { figureOf } = readWorkbook(bytes);
    expect(figureOf('Total'), name).toBe(Number(expected.total));
    expected.amounts?.forEach((amount, line) => {
      if (amount !== null) expect(figureOf(`Line ${line}`), name).toBe(Number(amount));
    });
    expect(results(written[index], bytes), name).toEqual(results(written[index]));
  });
});

const figures = {
  quantity: fc.oneof(fc.constantFrom(500, 1_500, 2_500), fc.integer({ min: 1, max: 99_999 })),
  unitPrice: fc.option(fc.integer({ min: 0, max: 999_999 }).map((cents) => cents * 100)),
  vatRate: fc.constantFrom(null, null, 0, 5_500, 8_875),
  option: fc.constantFrom(null, null, null, 'open', 'chosen'),
  materialShare: fc.constantFrom(null, 333_333_333_334, 600_000_000_000, 1e12),
  note: fc.constantFrom('', 'A note'),
};
const anyLine = fc.oneof(
  { weight: 6, arbitrary: fc.record(figures) },
  fc.record({ ...figures, unit: fc.constant('pct') }),
  fc.record({
    kind: fc.constant('credit'),
    creditAmount: fc.bigInt(1n, 9_999_999n),
    vatRate: figures.vatRate,
    materialShare: fc.constantFrom(null, null, 333_333_333_334),
  }),
  fc.record({ ...figures, isAllowance: fc.constant(true) }),
  fc.constant({ kind: 'text' }),
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('section'),
      choice: fc.constantFrom(null, null, { recommendedId: null, pickedId: null }),
    }),
  },
);

function someEstimates(sectionTotalsOnly) {
  const header = fc.record({
    discountRate: fc.constantFrom(0, 7_500),
    discountAmount: fc.option(fc.bigInt(0n, 999_999n), { freq: 2 }),
    chargesTax: fc.constantFrom(true, true, false),
    taxesMaterialsOnly: fc.constantFrom(false, false, true),
    sectionTotalsOnly,
    decimals: fc.constantFrom(2, 2, 0, 3),
    taxParts: fc.constantFrom(
      [],
      [],
      [
        { name: 'GST', rate: 5_000 },
        { name: 'QST', rate: 15_000 },
      ],
    ),
  });
  const parts = fc.tuple(
    header,
    fc.array(fc.tuple(anyLine, fc.nat(3)), { maxLength: 25, size: 'max' }),
  );
  return fc.sample(parts, { seed: 5, numRuns: 60 }).map(([fields, lines]) => ({
    ...exampleEstimate(fields),
    lines: lines.map(([own, depth], index) =>
      newLine(`${index}`, { description: 'Line', depth, ...own }),
    ),
  }));
}

test('credits, options, hidden lines and half cents recalculate to what is stored', async () => {
  const estimates = [
    ...someEstimates(fc.constantFrom(false, false, true)),
    exampleEstimate({}, 182),
  ];
  const written = await Promise.all(estimates.map(workbookOf));

  throughLibreOffice(written.map((bytes) => withoutResults(bytes))).forEach((bytes, index) => {
    expect(results(written[index], bytes), `document ${index}`).toEqual(results(written[index]));
  });
});

test('a quantity changed in the workbook gives the total that the app would', async () => {
  const work = (quantity) =>
    newLine('changed', {
      description: 'Work',
      quantity,
      unitPrice: 9_103_500,
      materialShare: 333_333_333_334,
    });
  const withWork = ({ header, lines }, quantity) => ({ header, lines: [work(quantity), ...lines] });
  const estimates = someEstimates(fc.constant(false));
  // One way credits outweigh the work until it grows, and the other way once it has shrunk.
  const changes = estimates.flatMap((estimate) => [
    { estimate, from: 1, to: 777_125 },
    { estimate, from: 777_125, to: 1 },
  ]);
  const edited = await Promise.all(
    changes.map(async ({ estimate, from, to }) =>
      withoutResults(await workbookOf(withWork(estimate, from)), (xml) =>
        xml.replace(`<v>${from / 1_000}</v>`, `<v>${to / 1_000}</v>`),
      ),
    ),
  );

  throughLibreOffice(edited).forEach((bytes, index) => {
    const { header, lines } = withWork(changes[index].estimate, changes[index].to);
    const { total } = priceDocument(lines, header);
    expect
      .soft(readWorkbook(bytes).figureOf('Total'), `change ${index}`)
      .toBe(Number(total) / 10 ** header.decimals);
  });
});
