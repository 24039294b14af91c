import { and, eq, exists, isNotNull, or, sql } from 'drizzle-orm';

import { isAmong } from '../db/bulk';
import type { Database, Transaction } from '../db/store';
import { moveToDeleted } from '../deleted/deletions';
import { deleteUnusedRecipes } from '../ordering/deleted-items';
import { deletePricelist } from '../pricelists/lists';
import { writeItems } from '../pricelists/write-items';
import {
  clients,
  documents,
  items,
  pricelists,
  projects,
  rooms,
  sentCopies,
  templates,
} from '../schema';

/** Takes what is still a sample. The rest is the user's from then on, and its names are returned. */
export async function removeSamples(tx: Transaction): Promise<string[]> {
  const { db } = tx;
  const listIds = await removeLists(tx);
  await removeEstimate(tx);
  // One that was renamed or replaced is no longer marked as a sample.
  await db.delete(templates).where(eq(templates.isSample, true));
  for (const statement of REMOVE_IF_EMPTY) await db.run(statement);
  await deleteUnusedRecipes(tx);

  const stayed = await listWhatStayed(db, listIds);
  for (const table of [pricelists, projects, clients]) {
    await db.update(table).set({ isSample: false }).where(eq(table.isSample, true));
  }
  return stayed;
}

/** Items that the user added or changed stay, and with them their list. */
async function removeLists(tx: Transaction): Promise<string[]> {
  const lists = await tx.db
    .select({ id: pricelists.id, itemCount: pricelists.itemCount })
    .from(pricelists)
    .where(eq(pricelists.isSample, true));
  const isUntouched = sql`is_imported AND imported_fields IS NULL AND unit_price IS imported_price`;

  for (const { id, itemCount } of lists) {
    const samples = await tx.db
      .select()
      .from(items)
      .where(and(eq(items.pricelistId, id), isUntouched));
    if (samples.length === itemCount) await deletePricelist(tx, id);
    else await writeItems(tx, id, { removed: samples });
  }
  return lists.map(({ id }) => id);
}

/** One that was only tried out goes to "Recently deleted". One that has been used in earnest stays. */
async function removeEstimate(tx: Transaction) {
  const { db } = tx;
  const { id, status, title, createdAt, updatedAt } = documents;
  const isUsed = sql`(${status} != 'draft' OR ${title} != ${projects.name}
    OR EXISTS (SELECT 1 FROM ${sentCopies} WHERE document_id = ${id})
    OR EXISTS (SELECT 1 FROM documents AS child WHERE child.parent_id = ${id})
    OR (${updatedAt} > ${createdAt} AND NOT ${clients.isSample}))`;
  const samples = await db
    .select({ id, createdAt, updatedAt })
    .from(projects)
    .innerJoin(documents, eq(id, projects.id))
    .innerJoin(clients, eq(clients.id, projects.clientId))
    .where(and(eq(projects.isSample, true), sql`NOT ${isUsed}`));

  for (const sample of samples) {
    if (sample.updatedAt > sample.createdAt) await moveToDeleted(tx, 'documents', sample.id);
    else await db.delete(documents).where(eq(id, sample.id));
  }
}

const REMOVE_IF_EMPTY = [
  sql`DELETE FROM ${rooms} WHERE id IN (SELECT id FROM projects WHERE is_sample)
    AND NOT EXISTS (SELECT 1 FROM documents WHERE id = rooms.id)`,
  sql`DELETE FROM projects WHERE is_sample
    AND NOT EXISTS (SELECT 1 FROM documents WHERE project_id = projects.id)
    AND NOT EXISTS (SELECT 1 FROM rooms WHERE project_id = projects.id)`,
  sql`DELETE FROM clients WHERE is_sample
    AND NOT EXISTS (SELECT 1 FROM projects WHERE client_id = clients.id)`,
];

/** A renamed sample is known by what it holds: the sample estimate, or imported items and no file. */
async function listWhatStayed(db: Database, listIds: string[]): Promise<string[]> {
  const imported = db
    .select({ id: items.id })
    .from(items)
    .where(and(eq(items.pricelistId, pricelists.id), eq(items.isImported, true)));
  const wasSampleList = and(eq(pricelists.sourceFileName, ''), exists(imported));
  const stayed = [
    await db
      .select({ name: pricelists.name })
      .from(pricelists)
      .where(or(isAmong(pricelists.id, listIds), wasSampleList)),
    await db.select({ name: clients.name }).from(clients).where(eq(clients.isSample, true)),
    await db
      .select({ name: projects.name })
      .from(projects)
      .leftJoin(documents, eq(documents.id, projects.id))
      .where(or(eq(projects.isSample, true), isNotNull(documents.id))),
  ];
  return stayed.flat().map(({ name }) => name);
}
