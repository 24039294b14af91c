import { type Column, eq, type InferSelectModel, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { isAmong, upsertRows } from '../db/bulk';
import type { Database } from '../db/store';
import * as schema from '../schema';

const { clients, projects, rooms, documents, lines, recipes, orderChoices } = schema;
const { orderRecords, logos, printables, sentCopies, billFiles } = schema;

/** The tables that a job has rows in, each after those that it refers to. */
export const JOB_TABLES = {
  clients,
  projects,
  rooms,
  billFiles,
  documents,
  lines,
  logos,
  printables,
  sentCopies,
  recipes,
  orderChoices,
  orderRecords,
};
export type JobTable = keyof typeof JOB_TABLES;
export const JOB_TABLE_NAMES = Object.keys(JOB_TABLES) as JobTable[];

/** One project, with its client and all that belongs to it. */
export type Job = { [Name in JobTable]: InferSelectModel<(typeof JOB_TABLES)[Name]>[] };

/** Null if there is no such project. */
export async function readJob(db: Database, projectId: string): Promise<Job | null> {
  const project = await db.select().from(projects).where(eq(projects.id, projectId)).get();
  if (!project) return null;
  // In the order of writing, which settles ties between records of the same instant.
  const rowsOf = <Table extends SQLiteTable>(table: Table, column: Column, ids: string[]) =>
    db
      .select()
      .from(table)
      .where(isAmong(column, ids))
      .orderBy(sql`rowid`);

  const own = await rowsOf(documents, documents.projectId, [projectId]);
  const documentIds = own.map(({ id }) => id);
  const copies = await rowsOf(sentCopies, sentCopies.documentId, documentIds);
  const logoIds = copies.flatMap(({ logoId }) => logoId ?? []);
  const shownLogos = await rowsOf(logos, logos.id, logoIds);
  return {
    clients: await rowsOf(clients, clients.id, [project.clientId]),
    projects: [project],
    rooms: await rowsOf(rooms, rooms.projectId, [projectId]),
    billFiles: await rowsOf(
      billFiles,
      billFiles.id,
      own.flatMap(({ bill }) => bill?.fileId ?? []),
    ),
    documents: own,
    lines: await rowsOf(lines, lines.documentId, documentIds),
    // A sender's logo stays on their copies, and never becomes the receiver's.
    logos: shownLogos.map((logo) => ({ ...logo, isCurrent: false })),
    printables: await rowsOf(printables, printables.documentId, documentIds),
    sentCopies: copies,
    recipes: await rowsOf(recipes, recipes.documentId, documentIds),
    orderChoices: await rowsOf(orderChoices, orderChoices.id, documentIds),
    orderRecords: await rowsOf(orderRecords, orderRecords.id, documentIds),
  };
}

export async function writeJob(db: Database, job: Job): Promise<void> {
  for (const name of JOB_TABLE_NAMES) await upsertRows(db, JOB_TABLES[name], job[name]);
}
