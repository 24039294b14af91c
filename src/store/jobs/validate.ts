import { type Column, getTableColumns } from 'drizzle-orm';
import { boolean, mixed, number, type Schema, string } from 'yup';

import { KINDS, pricesWholeJob } from '@/domain/documents/kinds';

import { BILL_SHAPES, FIELD_SHAPES } from './field-shapes';
import { type Job, JOB_TABLE_NAMES, JOB_TABLES } from './job';
import { asSchema } from './shapes';

/** SQLite stores any value in any column, so a job holds only what this has let through. */
export function isValidJob(job: Job): boolean {
  const hasValidFields = JOB_TABLE_NAMES.every((name) =>
    Object.entries<Column>(getTableColumns(JOB_TABLES[name])).every(([key, column]) => {
      const own =
        key === 'bill' ? BILL_SHAPES[name] : FIELD_SHAPES[key as keyof typeof FIELD_SHAPES];
      const shape = asSchema(own ?? shapeOfType(column));
      const values = new Set(job[name].map((row: Record<string, unknown>) => row[key]));
      if (!column.notNull) values.delete(null);
      return [...values].every((value) => shape.isValidSync(value, { strict: true }));
    }),
  );
  return (
    hasValidFields &&
    job.lines.every(hasSoundSigns) &&
    job.documents.every((document) => isSound(document, job))
  );
}

function shapeOfType({ dataType, enumValues }: Column): Schema {
  if (enumValues) return string().defined().oneOf(enumValues);
  if (dataType === 'string') return string().defined();
  if (dataType === 'boolean') return boolean().defined();
  if (dataType === 'number') return number().defined().integer().min(0);
  // What is left is an amount of cents. JSON without a shape of its own never passes.
  return mixed().test((value) => typeof value === 'bigint' && value >= 0n);
}

/** Only a bill has deductions. */
function hasSoundSigns({ bill, quantity, unitPrice }: Job['lines'][number]): boolean {
  return bill !== null || (quantity >= 0 && (unitPrice ?? 0) >= 0);
}

/** Its status is one of its kind's, its parent is what its kind needs, and its bill's file is there. */
function isSound({ kind, status, parentId, bill }: Job['documents'][number], job: Job): boolean {
  if (bill && !job.billFiles.some(({ id }) => id === bill.fileId)) return false;
  if (!(status in KINDS[kind].moves)) return false;
  if (parentId === null) return KINDS[kind].parent !== 'amends';
  const parent = job.documents.find(({ id }) => id === parentId);
  return KINDS[kind].parent !== null && !!parent && pricesWholeJob(parent);
}
