import type { Unit } from '@/domain/catalogue/units';
import type { DecimalMark } from '@/domain/numbers/typed-number';
import type { Pace } from '@/pacing/pace';
import { Refusal } from '@/spreadsheet/read/refusal';

import { filledTexts } from '../table/cell-kind';
import type { ImportChoices } from './choices';
import type { RowsRead, SkippedRow } from './preview-types';
import { type DecimalMarks, NUMBER_ROLES, type NumberRole, RowReader } from './row-reader';
import type { Table } from './table';

/** Accepted and rejected rows together. */
export const MOST_ROWS = 20_000;
const ROWS_PER_STEP = 100;

export async function readRows(
  table: Table,
  choices: ImportChoices,
  ownUnits: readonly Unit[],
  pace: Pace,
): Promise<RowsRead> {
  async function pass(marks: DecimalMarks) {
    const reader = new RowReader(table, choices, ownUnits, marks);
    const { body } = table;
    for (let at = 0; at < body.length; at += ROWS_PER_STEP) {
      body.slice(at, at + ROWS_PER_STEP).forEach(reader.read, reader);
      if (reader.accepted.length + reader.rejected.length > MOST_ROWS)
        throw new Refusal('tooManyRows');
      await pace(at / body.length);
    }
    return reader;
  }

  // Few files hold a number like 1.250. Those that do are read again, once their marks are known.
  const first = await pass({});
  const doubtful = NUMBER_ROLES.filter((role) => first.numbers[role].question);
  const open = doubtful.find((role) => !provenMark(first, role));
  const marks = Object.fromEntries(
    doubtful.map((role) => [role, provenMark(first, role) ?? choices.decimalMark]),
  );
  const reader = Object.values(marks).some(Boolean) ? await pass(marks) : first;

  return {
    accepted: reader.accepted,
    rejected: reader.rejected,
    skipped: titleRows(table).concat(reader.skipped),
    unknownUnits: reader.units.unknownUnits(),
    decimalQuestion: open ? first.numbers[open].question : null,
  };
}

/** A column that shows both marks settles nothing. One that shows neither follows the price. */
function provenMark({ numbers }: RowReader, role: NumberRole): DecimalMark | undefined {
  const own = numbers[role].provenMarks;
  const marks = own.length > 0 ? own : numbers.price.provenMarks;
  return marks.length === 1 ? marks[0] : undefined;
}

function titleRows({ sheet, header }: Table): SkippedRow[] {
  return sheet.rows
    .slice(0, header.start)
    .map(({ number, cells }) => ({
      row: number,
      reason: 'title' as const,
      text: filledTexts(cells).join(' · '),
    }))
    .filter(({ text }) => text !== '');
}
