import { and, eq, ne } from 'drizzle-orm';

import { fold } from '@/domain/directory/search-text';
import { isForClient } from '@/domain/documents/kinds';
import { type TemplateContents, workCount } from '@/domain/templates/template';

import { found } from '../db/errors';
import type { Database, Transaction } from '../db/store';
import { moveToDeleted } from '../deleted/deletions';
import { isKindThat } from '../documents/read';
import { staysSample } from '../samples/stays-sample';
import { documents, templates } from '../schema';

export type TemplateSummary = Awaited<ReturnType<typeof listTemplates>>[number];

/** By name, the user's own before the samples. */
export async function listTemplates(db: Database) {
  const { id, name, isSample, lineCount, roomCount } = templates;
  const all = await db.select({ id, name, isSample, lineCount, roomCount }).from(templates);
  return all.sort(
    (a, b) => Number(a.isSample) - Number(b.isSample) || fold(a.name).localeCompare(fold(b.name)),
  );
}

/** Whether there is a template, or an estimate besides this one, to take lines from. */
export async function hasOrigins(db: Database, documentId: string): Promise<boolean> {
  const other = await db
    .select({ id: documents.id })
    .from(documents)
    .where(and(isKindThat(isForClient), ne(documents.id, documentId)))
    .limit(1);
  return other.length > 0 || (await db.$count(templates)) > 0;
}

export async function getTemplate(db: Database, id: string) {
  return found(await db.select().from(templates).where(eq(templates.id, id)).get());
}

interface Saving {
  name: string;
  /** The template that it replaces. */
  id?: string;
  isSample?: boolean;
}

export async function saveTemplate(tx: Transaction, contents: TemplateContents, saving: Saving) {
  const { name, id = tx.newId(), isSample = false } = saving;
  const fields = { ...contents, name, isSample, lineCount: workCount(contents), updatedAt: tx.now };
  await tx.db
    .insert(templates)
    .values({ ...fields, id, createdAt: tx.now })
    .onConflictDoUpdate({ target: templates.id, set: fields });
  return id;
}

export async function renameTemplate({ db, now }: Transaction, id: string, name: string) {
  const isSample = staysSample(templates, name);
  await db.update(templates).set({ name, isSample, updatedAt: now }).where(eq(templates.id, id));
}

export function deleteTemplate(tx: Transaction, id: string) {
  return moveToDeleted(tx, 'templates', id);
}
