import { desc, eq } from 'drizzle-orm';

import type { Project, ProjectFields } from '@/domain/directory/project';
import { searchText } from '@/domain/directory/search-text';
import { followedName } from '@/domain/directory/titles';

import { found } from '../db/errors';
import type { Database, Transaction } from '../db/store';
import { moveToDeleted } from '../deleted/deletions';
import { staysSample } from '../samples/stays-sample';
import { projects } from '../schema';
import { getClient } from './clients';
import { getNames, renameProject } from './titles';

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
  const search = searchText(fields.name, fields.siteAddress);
  await db.insert(projects).values({ ...fields, search, id, createdAt: now, updatedAt: now });
  return id;
}

/** A name or a title that was automatic follows the change. */
export async function updateProject(tx: Transaction, id: string, fields: ProjectFields) {
  const { db, now } = tx;
  const before = await getNames(db, id);
  const { clientId, siteAddress, status, startDate, notes } = fields;
  const name = followedName(
    { ...before, clientName: before.client.name },
    { ...fields, clientName: (await getClient(db, clientId)).name },
  );
  const isSample = clientId === before.clientId && staysSample(projects, name);
  await db
    .update(projects)
    .set({ clientId, siteAddress, status, startDate, notes, isSample, updatedAt: now })
    .where(eq(projects.id, id));
  await renameProject(tx, id, before, name);
}

/** Work on anything in a project counts as editing the project. */
export async function touchProject({ db, now }: Transaction, id: string) {
  await db.update(projects).set({ updatedAt: now }).where(eq(projects.id, id));
}

export function deleteProject(tx: Transaction, id: string) {
  return moveToDeleted(tx, 'projects', id);
}
