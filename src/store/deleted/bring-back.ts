import { and, eq, isNull, lt } from 'drizzle-orm';

import { isAmong } from '../db/bulk';
import { withConnection } from '../db/connection';
import { found, StoreError } from '../db/errors';
import type { Installation } from '../db/installation';
import { migrate } from '../db/migrate';
import { type Database, databaseOn, type Store, type Transaction } from '../db/store';
import { fillMissedBlanks } from '../directory/change-settings';
import { touchProject } from '../directory/projects';
import { currentTitle } from '../directory/titles';
import { checkExtraWork } from '../documents/extras';
import { isNumber } from '../documents/numbers';
import { getHeader } from '../documents/read';
import { deletions, documents, type Rows } from '../schema';
import { type KeptTable, NEWEST_FIRST, readContents, SCHEMA_VERSION } from './deletions';
import { hasRow, insertRows, rootOf } from './rows';

export interface BroughtBack {
  /** The names of what returned: any project or estimate that the record needs, then the record. */
  names: string[];
  /** Documents whose number a job file or a sample has brought in meanwhile. */
  renumbered: { number: string; newNumber: string }[];
}

export async function bringBack(app: Installation, store: Store, id: string) {
  for (const old of await store.read(listOutdated)) {
    await store.write(saveContents, old.id, await upgradedContents(app, old));
  }
  return store.write(undoDeletion, id);
}

function listOutdated(db: Database) {
  return db.select().from(deletions).where(lt(deletions.version, SCHEMA_VERSION));
}

/** Rows that an earlier version kept go through the migrations, in a database of their own. */
function upgradedContents(app: Installation, old: typeof deletions.$inferSelect) {
  return withConnection(app.openScratch(), async (scratch) => {
    const db = databaseOn(scratch);
    await migrate(scratch, app.migrations.slice(0, old.version));
    for (const rows of old.contents) await insertRows(db, rows);
    await migrate(scratch, app.migrations);
    return readContents(db, tableOf(old), old.recordId);
  });
}

async function saveContents({ db }: Transaction, id: string, contents: Rows[]) {
  await db.update(deletions).set({ contents, version: SCHEMA_VERSION }).where(eq(deletions.id, id));
}

/** The write itself, for contents of today's schema. Screens use `bringBack`. */
export async function undoDeletion(
  tx: Transaction,
  id: string,
  back: BroughtBack = { names: [], renumbered: [] },
): Promise<BroughtBack> {
  const { db } = tx;
  const deletion = found(await db.select().from(deletions).where(eq(deletions.id, id)).get());
  const { recordId, contents, listIds } = deletion;

  // The client returns only together with a project, which may have moved to another meanwhile.
  const client = contents.find((rows) => rows.clients);
  async function insert(rows: Rows) {
    if (rows.projects && client) await insertRows(db, client);
    await insertRows(db, await withFreeNumbers(db, rows, back));
  }

  for (const rows of contents.slice(0, -1)) {
    if (rows === client || !(await isNeeded(db, rows))) continue;
    // What was deleted after the record returns as it was then, which is its latest state.
    const laterId = await findDeletion(db, rootOf(rows));
    if (laterId) await undoDeletion(tx, laterId, back);
    else await insert(rows.logos ? { logos: rows.logos.map(asFormerLogo) } : rows);
  }
  if (await hasRow(db, tableOf(deletion), recordId)) throw new StoreError('hereAgain');
  await insert(found(contents.at(-1)));
  await db.delete(deletions).where(eq(deletions.id, id));
  back.names.push(deletion.name);
  const documentIds = contents.at(-1)?.documents?.map((row) => String(row.id));
  await fillMissedBlanks(tx, documentIds ?? []);

  if (deletion.kind === 'project') await touchProject(tx, recordId);
  else if (deletion.kind !== 'template') await rejoinProject(tx, recordId, listIds);
  return back;
}

/** A document meets its project as that is today. */
async function rejoinProject(tx: Transaction, id: string, listIds: string[]) {
  const { db } = tx;
  const header = await getHeader(db, id);
  const isOrphan = and(isAmong(documents.id, listIds), isNull(documents.parentId));
  await db.update(documents).set({ parentId: id }).where(isOrphan);
  await checkExtraWork(db, header);
  if (header.status === 'draft') {
    const title = await currentTitle(db, header.projectId, header.title);
    await db.update(documents).set({ title }).where(eq(documents.id, id));
  }
  await touchProject(tx, header.projectId);
}

async function isNeeded(db: Database, rows: Rows): Promise<boolean> {
  const { table, id } = rootOf(rows);
  if (await hasRow(db, table, id)) return false;
  // An item that is still here has had its recipe taken away on purpose.
  return table !== 'recipes' || !(await hasRow(db, 'items', id));
}

async function findDeletion(db: Database, record: { table: string; id: string }) {
  const withItsId = await db
    .select({ id: deletions.id, kind: deletions.kind })
    .from(deletions)
    .where(eq(deletions.recordId, record.id))
    .orderBy(NEWEST_FIRST);
  // The sample estimate has the id of its project.
  return withItsId.find((deletion) => tableOf(deletion) === record.table)?.id;
}

/** A logo returns for the copies that show it, and does not become the business's again. */
const asFormerLogo = (logo: Rows[string][number]) => ({ ...logo, is_current: 0 });

/** As with a job that arrives, a number that is in use gets a suffix: `E-2027-0007/2`. */
async function withFreeNumbers(db: Database, rows: Rows, back: BroughtBack): Promise<Rows> {
  if (!rows.documents) return rows;
  const isTaken = async (number: string) =>
    (await db.$count(documents, isNumber(documents.number, number))) > 0;
  const free = [];
  for (const row of rows.documents) {
    const { number } = row;
    if (typeof number !== 'string' || !(await isTaken(number))) {
      free.push(row);
      continue;
    }
    let suffix = 2;
    const candidate = () => `${number}/${suffix}`;
    const isOwn = () => rows.documents?.some((other) => other.number === candidate());
    while (isOwn() || (await isTaken(candidate()))) suffix++;
    back.renumbered.push({ number, newNumber: candidate() });
    free.push({ ...row, number: candidate() });
  }
  return { ...rows, documents: free };
}

function tableOf({ kind }: Pick<typeof deletions.$inferSelect, 'kind'>): KeptTable {
  if (kind === 'template') return 'templates';
  return kind === 'project' ? 'projects' : 'documents';
}
