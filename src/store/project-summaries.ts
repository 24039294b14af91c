import { and, desc, eq, or, sql } from 'drizzle-orm';

import { jobTotal } from '@/domain/job-total';
import type { ProjectStatus } from '@/domain/project';

import { isAmong } from './bulk';
import { summariseDocuments } from './document-summaries';
import { clients, documents, projects } from './schema';
import { matchesSearch, type Page } from './search';
import type { Database } from './store';

export interface ProjectFilter {
  query?: string;
  status?: ProjectStatus;
  clientId?: string;
}

export type ProjectSummary = Awaited<ReturnType<typeof listProjects>>[number];

/** Extra work belongs to an estimate, and is never itself the latest. */
const latestEstimateId = sql<string | null>`(
  SELECT id FROM documents INDEXED BY documents_by_project
  WHERE project_id = projects.id AND kind = 'estimate' AND parent_id IS NULL
  ORDER BY created_at DESC, rowid DESC LIMIT 1
)`;

/** The most recently edited first, each with its latest estimate. Two queries, whatever the page. */
export async function listProjects(db: Database, filter: ProjectFilter, page: Page) {
  const { id, name, status, updatedAt } = projects;
  const rows = await db
    .select({ id, name, status, updatedAt, clientName: clients.name, latestEstimateId })
    .from(projects)
    .innerJoin(clients, eq(clients.id, projects.clientId))
    .where(
      and(
        filter.status && eq(status, filter.status),
        filter.clientId ? eq(projects.clientId, filter.clientId) : undefined,
        matchesSearch(sql`${projects.search} || ' ' || ${clients.nameSearch}`, filter.query ?? ''),
      ),
    )
    .orderBy(desc(updatedAt), sql`projects.rowid DESC`)
    .limit(page.limit)
    .offset(page.offset);

  const estimates = await withAcceptedExtras(
    db,
    rows.flatMap((row) => row.latestEstimateId ?? []),
  );
  return rows.map(({ latestEstimateId: latestId, ...project }) => {
    const latest = estimates.find((estimate) => estimate.id === latestId);
    return {
      ...project,
      latest: latest
        ? { status: latest.status, currency: latest.currency, total: jobTotal(latest, estimates) }
        : null,
    };
  });
}

async function withAcceptedExtras(db: Database, estimateIds: string[]) {
  if (estimateIds.length === 0) return [];
  const isAcceptedExtra = and(
    isAmong(documents.parentId, estimateIds),
    eq(documents.status, 'accepted'),
  );
  return summariseDocuments(db, or(isAmong(documents.id, estimateIds), isAcceptedExtra));
}
