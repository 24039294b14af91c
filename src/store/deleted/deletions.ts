import { desc, eq, lt, sql } from 'drizzle-orm';

import type { BillSource } from '@/domain/bills/source';

import { isAmong } from '../db/bulk';
import { found } from '../db/errors';
import type { Database, Store, Transaction } from '../db/store';
import { deletions, documents, recipes, type Rows } from '../schema';
import { readRow, readWhole, valuesOf } from './rows';

export const DAYS_KEPT = 30;
const KEPT_MS = DAYS_KEPT * 86_400_000;

export type Deletable = 'projects' | 'documents';
/** A template is deleted in the same way, but nothing is at stake with it. */
export type KeptTable = Deletable | 'templates';
export type Deletion = Awaited<ReturnType<typeof listDeletions>>[number];

export const NEWEST_FIRST = desc(sql`rowid`);
export const SCHEMA_VERSION = sql<number>`(SELECT user_version FROM pragma_user_version)`;

export function listDeletions(db: Database) {
  const { id, kind, name, clientName, numbers, deletedAt } = deletions;
  return db
    .select({ id, kind, name, clientName, numbers, deletedAt })
    .from(deletions)
    .orderBy(NEWEST_FIRST);
}

/** Deletes a project, a document or a template, and keeps all that is needed to bring it back. */
export async function moveToDeleted({ db, now, newId }: Transaction, table: KeptTable, id: string) {
  const contents = await readContents(db, table, id);
  const own = contents.slice(-1);
  const record = found(own[0]?.[table]?.[0]);
  const lists = await db
    .select({ id: documents.id })
    .from(documents)
    .where(table === 'documents' ? eq(documents.parentId, id) : sql`false`);

  await db.insert(deletions).values({
    id: newId(),
    recordId: id,
    kind: (record.kind ?? (table === 'templates' ? 'template' : 'project')) as Deletion['kind'],
    name: String(record.title ?? record.name),
    clientName: valuesOf(contents, 'clients', 'name').join(),
    numbers: valuesOf(own, 'documents', 'number'),
    listIds: lists.map((list) => list.id),
    deletedAt: now,
    version: SCHEMA_VERSION,
    contents,
  });
  await db.run(sql`DELETE FROM ${sql.identifier(table)} WHERE id = ${id}`);
}

/** The record, after everything that it refers to: any of that may be gone by the time it returns. */
export async function readContents(db: Database, table: KeptTable, id: string): Promise<Rows[]> {
  const own = await readWhole(db, table, id);
  const { project_id: projectId, parent_id: parentId } = found(own[table]?.[0]);
  const family = [own];
  if (parentId) family.unshift(await readWhole(db, 'documents', String(parentId)));
  if (projectId) family.unshift(await readRow(db, 'projects', String(projectId)));

  const followed = await db
    .select({ id: recipes.id })
    .from(recipes)
    .where(isAmong(recipes.id, valuesOf(family, 'lines', 'source_item_id')));
  const referred = {
    clients: valuesOf(family, 'projects', 'client_id'),
    logos: valuesOf(family, 'sent_copies', 'logo_id'),
    bill_files: valuesOf(family, 'documents', 'bill').map(
      (json) => (JSON.parse(json) as BillSource).fileId,
    ),
    recipes: followed.map((recipe) => recipe.id),
  };
  const around = [];
  for (const [name, ids] of Object.entries(referred)) {
    for (const referredId of ids) around.push(await readRow(db, name, referredId));
  }
  return [...around, ...family];
}

/** Looks before it writes, since any write counts as work that no backup holds. */
export async function forgetExpiredDeletions(store: Store) {
  const isExpired = lt(deletions.deletedAt, store.environment.now() - KEPT_MS);
  if ((await store.read(async (db) => db.$count(deletions, isExpired))) === 0) return;
  await store.write(async ({ db }) => db.delete(deletions).where(isExpired));
}
