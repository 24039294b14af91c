import { and, desc, eq, gte, isNull, ne, not, or, type SQL, sql } from 'drizzle-orm';

import { isExtraWork, isForClient } from '@/domain/documents/kinds';
import { type LineFields, newLine } from '@/domain/documents/line';
import { addDays, type CalendarDate } from '@/domain/numbers/calendar-date';
import { PRICED_FIELDS, priceDocument } from '@/domain/pricing/pricing';

import { isAmong, nestedRows } from '../db/bulk';
import { matchesSearch, type Page } from '../db/search';
import type { Database } from '../db/store';
import { clients, documents, lines, projects } from '../schema';
import { getAcceptedNames } from './accepted';
import { isKindThat } from './read';

/** How long an estimate that expired unanswered is still worth a call. */
const DAYS_TO_CHASE = 30;

export type DocumentSummary = Awaited<ReturnType<typeof summariseDocuments>>[number];

/** Only what prices a line. */
function pricedLines(db: Database) {
  const columns = Object.fromEntries(PRICED_FIELDS.map((field) => [field, lines[field]]));
  return nestedRows(
    db
      .select(columns)
      .from(lines)
      .where(eq(lines.documentId, documents.id))
      .orderBy(lines.position),
  ) as SQL<Pick<LineFields, (typeof PRICED_FIELDS)[number]>[]>;
}

/** What a row in a list says about each of these documents, newest first, in one query. */
export async function summariseDocuments(db: Database, where: SQL | undefined) {
  const { id, projectId, parentId, kind, status, title, number, date, currency, decimals } =
    documents;
  const { discountRate, discountAmount, chargesTax, vatRate, taxParts, validUntil, supplier } =
    documents;
  const rows = await db
    .select({
      ...{ id, projectId, parentId, kind, status, title, number, date, currency, decimals },
      ...{ validUntil, supplier, clientName: clients.name },
      terms: {
        taxesMaterialsOnly: documents.taxesMaterialsOnly,
        discountRate,
        discountAmount,
        chargesTax,
        vatRate,
        taxParts,
      },
      priced: pricedLines(db),
    })
    .from(documents)
    .innerJoin(projects, eq(projects.id, projectId))
    .innerJoin(clients, eq(clients.id, projects.clientId))
    .where(where)
    .orderBy(desc(documents.createdAt), sql`documents.rowid DESC`);
  return rows.map(({ terms, priced, ...summary }) => ({
    ...summary,
    total: priceDocument(
      priced.map((row) => newLine(row.id, row)),
      { ...terms, decimals: summary.decimals, depositRate: 0 },
    ).total,
  }));
}

export async function listProjectDocuments(db: Database, projectId: string) {
  return asAddressed(db, await summariseDocuments(db, eq(documents.projectId, projectId)));
}

/** An accepted document names the client who accepted it, whoever has the project now. */
async function asAddressed(db: Database, summaries: DocumentSummary[]) {
  const ids = summaries.filter(({ status }) => status === 'accepted').map(({ id }) => id);
  if (ids.length === 0) return summaries;
  const names = await getAcceptedNames(db, ids);
  return summaries.map((it) => ({ ...it, clientName: names.get(it.id) ?? it.clientName }));
}

/** When a document was last sent or accepted. */
const lastLeft = (table: string) =>
  sql.raw(`coalesce(
    (SELECT max(created_at) FROM sent_copies WHERE document_id = ${table}.id AND event = ${table}.status),
    ${table}.updated_at)`);

/** The client has answered by accepting another estimate for the job since this one was sent. */
const isOvertaken = sql`EXISTS (
  SELECT 1 FROM documents AS other INDEXED BY documents_by_project
  WHERE other.project_id = documents.project_id AND other.kind = documents.kind
    AND other.status = 'accepted' AND ${lastLeft('other')} >= ${lastLeft('documents')})`;

/** Extra work waits for its own answer, on a finished job too. */
const isStillOpen = and(
  ne(projects.status, 'cancelled'),
  or(isKindThat(isExtraWork), and(ne(projects.status, 'completed'), not(isOvertaken))),
);

/** Sent estimates: the soonest to expire first, then those with no limit, then the just expired. */
export function findWaiting(db: Database, today: CalendarDate, where?: SQL) {
  const { id, projectId, status, validUntil, date } = documents;
  return db
    .select({ id, projectId, validUntil })
    .from(documents)
    .innerJoin(projects, eq(projects.id, documents.projectId))
    .where(
      and(
        isKindThat(isForClient),
        isStillOpen,
        where,
        eq(status, 'sent'),
        or(isNull(validUntil), gte(validUntil, addDays(today, -DAYS_TO_CHASE))),
      ),
    )
    .orderBy(
      sql`iif(${validUntil} >= ${today}, ${validUntil}, NULL) NULLS LAST`,
      sql`${validUntil} DESC NULLS FIRST`,
      desc(date),
    );
}

export async function listWaitingEstimates(db: Database, today: CalendarDate, page: Page) {
  return summariseInOrder(db, await findWaiting(db, today).limit(page.limit).offset(page.offset));
}

export async function findDocumentsByNumber(db: Database, query: string, limit: number) {
  const { number } = documents;
  const found = await db
    .select({ id: documents.id })
    .from(documents)
    // SQLite lowers only ASCII, so a prefix in other letters is found in capitals.
    .where(
      or(
        matchesSearch(sql`lower(${number})`, query),
        sql`instr(${number}, ${query.trim().toUpperCase()}) > 0`,
      ),
    )
    .orderBy(desc(number))
    .limit(limit);
  return asAddressed(db, await summariseInOrder(db, found));
}

/** A page is chosen first and priced afterwards, so that no line outside it is read. */
export async function summariseInOrder(db: Database, page: readonly { id: string }[]) {
  if (page.length === 0) return [];
  const ids = page.map(({ id }) => id);
  const summaries = await summariseDocuments(db, isAmong(documents.id, ids));
  return summaries.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}
