import { desc, eq } from 'drizzle-orm';

import type { Project, ProjectFields } from '@/domain/directory/project';
import { searchText } from '@/domain/directory/search-text';

import { found } from '../db/errors';
import type { Database, Transaction } from '../db/store';
import { staysSample } from '../samples/stays-sample';
import { projects } from '../schema';
import { getClient } from './clients';

export async function getProject(db: Database, id: string): Promise<Project> {
  return found(await db.select().from(projects).where(eq(projects.id, id)).get());
}

export async function getProjectWithClient(db: Database, id: string) {
  const project = await getProject(db, id);
  return { project, client: await getClient(db, project.clientId) };
}

/** What the project form starts from: a project or none, and its client or the one chosen since. */
export async function getProjectDraft(db: Database, id?: string, chosenClientId?: string) {
  const project = id ? await getProject(db, id) : null;
  const clientId = chosenClientId ?? project?.clientId;
  return { project, client: clientId ? await getClient(db, clientId) : null };
}

export function listProjectNames(db: Database, clientId: string) {
  return db
    .select({ id: projects.id, name: projects.name })
    .from(projects)
    .where(eq(projects.clientId, clientId))
    .orderBy(desc(projects.updatedAt));
}

export async function createProject({ db, now, newId }: Transaction, fields: ProjectFields) {
  const id = newId();
  await db.insert(projects).values({ ...searchable(fields), id, createdAt: now, updatedAt: now });
  return id;
}

export async function updateProject({ db, now }: Transaction, id: string, fields: ProjectFields) {
  await db
    .update(projects)
    .set({ ...searchable(fields), isSample: staysSample(projects, fields.name), updatedAt: now })
    .where(eq(projects.id, id));
}

/** Work on anything in a project counts as editing the project. */
export async function touchProject({ db, now }: Transaction, id: string) {
  await db.update(projects).set({ updatedAt: now }).where(eq(projects.id, id));
}

export async function deleteProject({ db }: Transaction, id: string) {
  await db.delete(projects).where(eq(projects.id, id));
}

function searchable(fields: ProjectFields) {
  return { ...fields, search: searchText(fields.name, fields.siteAddress) };
}
