import { type Column, getTableColumns } from 'drizzle-orm';
import { boolean, mixed, number, type Schema, string } from 'yup';

import { KINDS } from '@/domain/documents/document';

import { FIELD_SHAPES } from './field-shapes';
import { type Job, JOB_TABLE_NAMES, JOB_TABLES } from './job';

/** SQLite stores any value in any column, so a job holds only what this has let through. */
export function isValidJob(job: Job): boolean {
  const hasValidFields = JOB_TABLE_NAMES.every((name) =>
    Object.entries<Column>(getTableColumns(JOB_TABLES[name])).every(([key, column]) => {
      const shape = FIELD_SHAPES[key] ?? shapeOfType(column);
      const values = new Set(job[name].map((row: Record<string, unknown>) => row[key]));
      if (!column.notNull) values.delete(null);
      return [...values].every((value) => shape.isValidSync(value, { strict: true }));
    }),
  );
  return hasValidFields && job.documents.every((document) => isSound(document, job));
}

function shapeOfType({ dataType, enumValues }: Column): Schema {
  if (enumValues) return string().defined().oneOf(enumValues);
  if (dataType === 'string') return string().defined();
  if (dataType === 'boolean') return boolean().defined();
  if (dataType === 'number') return number().defined().integer().min(0);
  // What is left is an amount of cents. JSON without a shape of its own never passes.
  return mixed().test((value) => typeof value === 'bigint' && value >= 0n);
}

/** Its status is one of its kind's, and its parent is an estimate that is no extra work itself. */
function isSound({ kind, status, parentId }: Job['documents'][number], job: Job): boolean {
  if (!(status in KINDS[kind].moves)) return false;
  if (parentId === null) return true;
  const parent = job.documents.find(({ id }) => id === parentId);
  return parent?.kind === 'estimate' && (kind !== 'estimate' || parent.parentId === null);
}
