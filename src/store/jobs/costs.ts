import { type Column, getTableColumns } from 'drizzle-orm';

import { FIELDS, fieldsThatAre, type FieldTable } from '@/domain/documents/fields';
import { KINDS } from '@/domain/documents/kinds';

import { type Job, JOB_TABLE_NAMES, JOB_TABLES, type JobTable } from './job';

type Row<Name extends JobTable> = Job[Name][number];

const STAMPS = { createdAt: 'internal', updatedAt: 'internal' } as const;

/** Every column of a job: the domain's fields, and those that only storage has. */
const JOB_FIELDS: { [Name in JobTable]: FieldTable<Row<Name>> | 'private' } = {
  clients: {
    ...FIELDS.client,
    ...STAMPS,
    isSample: 'internal',
    nameSearch: 'internal',
    contactSearch: 'internal',
  },
  projects: {
    ...FIELDS.project,
    ...STAMPS,
    isSample: 'internal',
    search: 'internal',
    formerNames: 'internal',
  },
  rooms: {
    id: 'internal',
    projectId: 'internal',
    name: 'internal',
    system: 'internal',
    length: 'internal',
    width: 'internal',
    height: 'internal',
    openings: 'internal',
    pitch: 'internal',
    draft: 'internal',
    createdAt: 'internal',
  },
  billFiles: { id: 'internal', base64: 'internal' },
  documents: { ...FIELDS.header, ...STAMPS },
  lines: { ...FIELDS.line, documentId: 'internal', position: 'printed' },
  logos: {
    id: 'internal',
    isCurrent: 'internal',
    format: 'printed',
    width: 'printed',
    height: 'printed',
    base64: 'printed',
  },
  printables: { id: 'internal', documentId: 'internal', printable: 'printed' },
  sentCopies: {
    id: 'internal',
    documentId: 'internal',
    logoId: 'internal',
    printableId: 'internal',
    event: 'internal',
    createdAt: 'internal',
    fingerprint: 'internal',
    total: 'printed',
    signer: 'printed',
  },
  recipes: 'private',
  orderChoices: 'private',
  orderRecords: 'private',
};

/** Leaves out every private field, and the prices and sent copies of lists, whose prices are costs. */
export function withoutCosts(job: Job): Job {
  const blanked = Object.fromEntries(
    JOB_TABLE_NAMES.map((name) => [name, withoutPrivateFields(name, job[name])]),
  ) as Job;
  const isOfList = belongsToList(job);
  const sentCopies = blanked.sentCopies.filter((copy) => !isOfList(copy));
  const logoIds = new Set(sentCopies.map(({ logoId }) => logoId));
  return {
    ...blanked,
    lines: blanked.lines.map((line) => (isOfList(line) ? { ...line, unitPrice: null } : line)),
    printables: blanked.printables.filter((printable) => !isOfList(printable)),
    sentCopies,
    logos: blanked.logos.filter(({ id }) => logoIds.has(id)),
  };
}

function withoutPrivateFields(name: JobTable, rows: readonly object[]): object[] {
  const table = JOB_FIELDS[name];
  if (table === 'private') return [];
  const columns: Record<string, Column> = getTableColumns(JOB_TABLES[name]);
  const blanks = Object.fromEntries(
    fieldsThatAre('private', table).map((key) => [key, columns[key]?.default ?? null]),
  );
  return rows.map((row) => ({ ...row, ...blanks }));
}

/** A job that comes back without costs must not wipe out the ones that stayed at home. */
export function withOwnCosts(incoming: Job, own: Job): Row<'lines'>[] {
  const isOfList = belongsToList(incoming);
  const ownLines = new Map(own.lines.map((line) => [line.id, line]));
  const costs = fieldsThatAre('private', FIELDS.line) as (keyof Row<'lines'>)[];
  return incoming.lines.map((line) => {
    const known = ownLines.get(line.id);
    if (known?.unit !== line.unit) return line;
    const keys = isOfList(line) ? [...costs, 'unitPrice' as const] : costs;
    const isBlank = (value: unknown) => value === null || (Array.isArray(value) && !value.length);
    const missing = keys.filter((key) => isBlank(line[key]));
    return { ...line, ...Object.fromEntries(missing.map((key) => [key, known[key]])) };
  });
}

function belongsToList({ documents }: Job) {
  const ids = new Set(documents.flatMap(({ id, kind }) => (KINDS[kind].pricesAreCosts ? id : [])));
  return ({ documentId }: { documentId: string }) => ids.has(documentId);
}
