import { decimalsOf } from '@/domain/numbers/currency';
import type { Pace } from '@/pacing/pace';
import { Refusal } from '@/spreadsheet/read/refusal';

import { filledTexts } from '../table/cell-kind';
import { currenciesInWords } from '../table/currencies';
import type { RowsRead, SkippedRow } from './preview-types';
import {
  type DecimalMarks,
  NUMBER_ROLES,
  type NumberRole,
  type Reading,
  type ReadingOptions,
  startReading,
} from './reading';
import { decimalMarkFor, markShownIn } from './remembered';
import { RowReader } from './row-reader';
import type { PriceTable } from './sheets';

/** Accepted and rejected rows together. */
const MOST_ROWS = 20_000;
const ROWS_PER_STEP = 100;

export async function readRows(tables: PriceTable[], options: ReadingOptions, pace: Pace) {
  const [ofFile = ''] = currenciesInWords(tables[0]?.columns.price?.column.header ?? '');
  const decimals = decimalsOf(options.currency ?? ofFile);
  const total = tables.reduce((rows, { body }) => rows + body.length, 0);

  async function pass(marks: DecimalMarks) {
    const reading = startReading(tables, options, marks, decimals);
    let done = 0;
    for (const table of tables) {
      const sheet = tables.length > 1 ? table.name : undefined;
      reading.skipped.push(...titleRows(table, sheet));
      const reader = new RowReader(table, sheet, reading);
      for (let start = 0; start < table.body.length; start += ROWS_PER_STEP) {
        const rows = table.body.slice(start, start + ROWS_PER_STEP);
        rows.forEach((row, at) => reader.read(row, start + at));
        if (reading.accepted.length + reading.rejected.length > MOST_ROWS) {
          throw new Refusal('tooManyRows');
        }
        await pace((done += rows.length) / total);
      }
    }
    return reading;
  }

  // Few files hold a number like 1.250. Those that do are read again, once their marks are known.
  const first = await pass({});
  const { own = '', foreign } = first.exchange;
  // The Iraqi dinar has three decimals on paper only: its prices run to thousands.
  const isInThousandths = (foreign.size > 0 ? [...foreign] : [own]).every(
    (it) => decimalsOf(it) === 3 && it !== 'IQD',
  );
  const doubtful = NUMBER_ROLES.filter((role) => first.numbers[role].question);
  const settled = (role: NumberRole) => provenMark(first, role, isInThousandths);
  const open = doubtful.find((role) => !settled(role));
  const decimalQuestion = open ? first.numbers[open].question : null;
  const decimalMark = decimalQuestion
    ? decimalMarkFor(decimalQuestion, options.choices)
    : undefined;
  const marks = Object.fromEntries(doubtful.map((role) => [role, settled(role) ?? decimalMark]));
  const { accepted, rejected, skipped, units, exchange } = Object.values(marks).some(Boolean)
    ? await pass(marks)
    : first;

  const rows: RowsRead = {
    accepted,
    rejected,
    skipped,
    unknownUnits: units.unknownUnits(),
    knownUnits: units.knownUnits(),
    decimalQuestion,
    decimalMark,
    foreignCurrencies: [...exchange.foreign],
  };
  return { rows, ownCurrency: exchange.own };
}

/**
 * A column that shows both marks settles nothing, and one that shows neither follows the price. In a
 * currency with three decimals, such as the dinar, 1.250 is an ordinary price.
 */
function provenMark({ numbers }: Reading, role: NumberRole, isInThousandths: boolean) {
  const { provenMarks: own, question } = numbers[role];
  const marks = own.length > 0 ? own : numbers.price.provenMarks;
  if (marks.length === 1) return marks[0];
  const isOrdinary = isInThousandths && role !== 'packSize' && marks.length === 0;
  return isOrdinary && question && markShownIn(question) === '.' ? '.' : undefined;
}

function titleRows(
  { sheet: { rows }, header }: PriceTable,
  sheet: string | undefined,
): SkippedRow[] {
  return rows
    .slice(0, header.start)
    .map(({ number, cells }) => ({
      row: number,
      sheet,
      reason: 'title' as const,
      text: filledTexts(cells).join(' · '),
    }))
    .filter(({ text }) => text !== '');
}
