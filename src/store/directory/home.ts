import { not, sql } from 'drizzle-orm';

import type { CalendarDate } from '@/domain/numbers/calendar-date';

import { isAmong } from '../db/bulk';
import { found } from '../db/errors';
import type { Database } from '../db/store';
import { findDocumentsByNumber, findWaiting, summariseInOrder } from '../documents/summaries';
import { documents, settings } from '../schema';
import { findClients } from './clients';
import { listProjects } from './project-summaries';

const RECENT_PROJECTS = 5;
const WAITING_ESTIMATES = 3;
const RESULTS_OF_A_KIND = 10;

const COUNTS = {
  clients: sql<number>`(SELECT count(*) FROM clients)`,
  projects: sql<number>`(SELECT count(*) FROM projects)`,
  pricelists: sql<number>`(SELECT count(*) FROM pricelists)`,
  samples: sql<number>`
    (SELECT count(*) FROM pricelists WHERE is_sample) +
    (SELECT count(*) FROM projects WHERE is_sample = 1)`,
};

export type Overview = Awaited<ReturnType<typeof getOverview>>;

export async function getOverview(db: Database) {
  // A launch waits for these, so their trips to SQLite's thread overlap.
  const [totals, recent] = await Promise.all([
    db.select(COUNTS).from(settings).get(),
    listProjects(db, {}, firstOf(RECENT_PROJECTS)),
  ]);
  const { samples, ...counts } = found(totals);
  return { counts, hasSamples: samples > 0, recent };
}

export type FirstWaiting = Awaited<ReturnType<typeof getFirstWaiting>>;

/** A job is on Home once. Those that it lists as recent only say that they wait, and until when. */
export async function getFirstWaiting(db: Database, today: CalendarDate, recentIds: string[]) {
  const isRecent = isAmong(documents.projectId, recentIds);
  const [ofRecent, others] = await Promise.all([
    findWaiting(db, today, isRecent),
    findWaiting(db, today, not(isRecent)).limit(WAITING_ESTIMATES + 1),
  ]);
  return {
    ofRecent,
    estimates: await summariseInOrder(db, others.slice(0, WAITING_ESTIMATES)),
    hasMore: others.length > WAITING_ESTIMATES,
  };
}

/** Names, streets, phone numbers and document numbers. */
export async function searchEverything(db: Database, query: string) {
  const results = {
    clients: await findClients(db, query, RESULTS_OF_A_KIND),
    projects: await listProjects(db, { query }, firstOf(RESULTS_OF_A_KIND)),
    documents: await findDocumentsByNumber(db, query, RESULTS_OF_A_KIND),
  };
  const lengths = Object.values(results).map(({ length }) => length);
  return {
    ...results,
    isEmpty: Math.max(...lengths) === 0,
    mayHaveMore: lengths.includes(RESULTS_OF_A_KIND),
  };
}

function firstOf(limit: number) {
  return { offset: 0, limit };
}
