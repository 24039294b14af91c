import { eq } from 'drizzle-orm';

import type { Project, ProjectFields } from '@/domain/project';
import { searchText } from '@/domain/search-text';

import { found } from './errors';
import { projects } from './schema';
import type { Database, Transaction } from './store';

export async function getProject(db: Database, id: string): Promise<Project> {
  return found(await db.select().from(projects).where(eq(projects.id, id)).get());
}

export async function createProject({ db, now, newId }: Transaction, fields: ProjectFields) {
  const id = newId();
  await db.insert(projects).values({ ...searchable(fields), id, createdAt: now, updatedAt: now });
  return id;
}

export async function updateProject({ db, now }: Transaction, id: string, fields: ProjectFields) {
  await db
    .update(projects)
    .set({ ...searchable(fields), updatedAt: now })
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
