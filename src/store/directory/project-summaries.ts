import { and, desc, eq, or, sql } from 'drizzle-orm';

import type { ProjectStatus } from '@/domain/directory/project';
import { pricesWholeJob } from '@/domain/documents/kinds';
import { projectFigures } from '@/domain/pricing/job-total';

import { isAmong } from '../db/bulk';
import type { Page } from '../db/search';
import type { Database } from '../db/store';
import { isKindThat } from '../documents/read';
import { summariseDocuments } from '../documents/summaries';
import { clients, documents, projects } from '../schema';
import { matchesName } from './search';

export interface ProjectFilter {
  query?: string;
  status?: ProjectStatus;
  clientId?: string;
}

export type ProjectSummary = Awaited<ReturnType<typeof listProjects>>[number];

/** Extra work belongs to an estimate, and is never itself the latest. */
const latestEstimateId = sql<string | null>`(
  SELECT id FROM documents INDEXED BY documents_by_project
  WHERE project_id = projects.id AND ${isKindThat(pricesWholeJob)}
  ORDER BY created_at DESC, rowid DESC LIMIT 1
)`;

/** The most recently edited first, each with its figures. Two queries, whatever the page. */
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
        matchesName(sql`${projects.search} || ' ' || ${clients.nameSearch}`, filter.query ?? ''),
      ),
    )
    .orderBy(desc(updatedAt), sql`projects.rowid DESC`)
    .limit(page.limit)
    .offset(page.offset);
  if (rows.length === 0) return [];

  const latestIds = rows.flatMap((row) => row.latestEstimateId ?? []);
  const projectIds = rows.map((row) => row.id);
  const isAccepted = and(
    isAmong(documents.projectId, projectIds),
    eq(documents.status, 'accepted'),
  );
  const priced = await summariseDocuments(db, or(isAmong(documents.id, latestIds), isAccepted));
  return rows.map(({ latestEstimateId: _latestId, ...project }) => ({
    ...project,
    ...projectFigures(priced.filter(({ projectId }) => projectId === project.id)),
  }));
}
