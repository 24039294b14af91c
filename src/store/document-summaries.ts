import { and, desc, eq, gte, isNull, or, type SQL, sql } from 'drizzle-orm';

import { addDays, type CalendarDate } from '@/domain/calendar-date';
import type { OptionState } from '@/domain/line';
import { type PricedLine, priceDocument } from '@/domain/pricing';

import { isAmong } from './bulk';
import { clients, documents, projects } from './schema';
import { matchesSearch, type Page } from './search';
import type { Database } from './store';

/** How long an estimate that expired unanswered is still worth a call. */
const DAYS_TO_CHASE = 30;

export type DocumentSummary = Awaited<ReturnType<typeof summariseDocuments>>[number];

type PackedLine = [0 | 1, string, number, number | null, number | null, OptionState, string | null];

/** Only what prices a line, and all lines as one value: a driver charges for each cell it returns. */
const pricedLines = sql`(
  SELECT json_group_array(
    json_array(is_heading, unit, quantity, unit_price, vat_rate, option, credit_amount))
  FROM (SELECT * FROM lines WHERE document_id = documents.id ORDER BY position)
)`.mapWith((json: string) => (JSON.parse(json) as PackedLine[]).map(unpackLine));

function unpackLine(packed: PackedLine): PricedLine {
  const [heading, unit, quantity, unitPrice, vatRate, option, credit] = packed;
  const creditAmount = credit === null ? null : BigInt(credit);
  return { isHeading: heading === 1, unit, quantity, unitPrice, vatRate, option, creditAmount };
}

/** What a row in a list says about each of these documents, newest first, in one query. */
export async function summariseDocuments(db: Database, where: SQL | undefined) {
  const { id, projectId, parentId, kind, status, title, number, date, currency } = documents;
  const { discountRate, discountAmount, chargesTax, vatRate, validUntil, supplier } = documents;
  const rows = await db
    .select({
      ...{ id, projectId, parentId, kind, status, title, number, date, currency },
      ...{ validUntil, supplier, clientName: clients.name },
      terms: { discountRate, discountAmount, chargesTax, vatRate },
      lines: pricedLines,
    })
    .from(documents)
    .innerJoin(projects, eq(projects.id, projectId))
    .innerJoin(clients, eq(clients.id, projects.clientId))
    .where(where)
    .orderBy(desc(documents.createdAt), sql`documents.rowid DESC`);
  return rows.map(({ terms, lines, ...summary }) => ({
    ...summary,
    total: priceDocument(lines, { ...terms, depositRate: 0 }).total,
  }));
}

export function listProjectDocuments(db: Database, projectId: string) {
  return summariseDocuments(db, eq(documents.projectId, projectId));
}

/** Sent estimates: the soonest to expire first, then those with no limit, then the just expired. */
export async function listWaitingEstimates(db: Database, today: CalendarDate, page: Page) {
  const { kind, status, validUntil, date } = documents;
  const waiting = await db
    .select({ id: documents.id })
    .from(documents)
    .where(
      and(
        eq(kind, 'estimate'),
        eq(status, 'sent'),
        or(isNull(validUntil), gte(validUntil, addDays(today, -DAYS_TO_CHASE))),
      ),
    )
    .orderBy(
      sql`iif(${validUntil} >= ${today}, ${validUntil}, NULL) NULLS LAST`,
      sql`${validUntil} DESC NULLS FIRST`,
      desc(date),
    )
    .limit(page.limit)
    .offset(page.offset);
  return summariseInOrder(db, waiting);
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
  return summariseInOrder(db, found);
}

/** A page is chosen first and priced afterwards, so that no line outside it is read. */
async function summariseInOrder(db: Database, page: readonly { id: string }[]) {
  if (page.length === 0) return [];
  const ids = page.map(({ id }) => id);
  const summaries = await summariseDocuments(db, isAmong(documents.id, ids));
  return summaries.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}
