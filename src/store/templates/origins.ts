// What lines can be started from, and each of them read as a template.
import { and, desc, eq, exists, inArray, type SQL, sql } from 'drizzle-orm';

import { isForClient } from '@/domain/documents/kinds';
import { newLine } from '@/domain/documents/line';
import type { RowLabels } from '@/domain/measuring/room';
import type { Recipe } from '@/domain/ordering/recipe';
import { capture, sectionLines } from '@/domain/templates/capture';
import { tellsOf } from '@/domain/templates/telling-words';
import type { Origin, TemplateContents, TemplateLine } from '@/domain/templates/template';

import { isAmong, readRows } from '../db/bulk';
import type { Database, Transaction } from '../db/store';
import { getProjectWithClient } from '../directory/projects';
import { listRooms } from '../directory/rooms';
import { getDocument, isKindThat } from '../documents/read';
import { ownLists } from '../known-prices/save-custom-lines';
import { saveRecipe } from '../ordering/recipes';
import { getCatalogue, getListedItems, getPriceSources } from '../ordering/sources';
import { clients, documents, items, lines, projects } from '../schema';
import { getTemplate } from './templates';

export type PastWork = Awaited<ReturnType<typeof listPastEstimates>>[number] & {
  headingId?: string;
  heading?: string;
};

const ABOUT = {
  fromId: documents.id,
  title: documents.title,
  number: documents.number,
  date: documents.date,
  clientName: clients.name,
};
const NEWEST_FIRST = desc(documents.createdAt);

/** With no totals, since the next client may be looking on. */
function listPastEstimates(db: Database) {
  const work = db
    .select({ id: lines.id })
    .from(lines)
    .where(and(eq(lines.documentId, documents.id), eq(lines.kind, 'work')));
  return readRows(
    db,
    db
      .select(ABOUT)
      .from(documents)
      .innerJoin(projects, eq(projects.id, documents.projectId))
      .innerJoin(clients, eq(clients.id, projects.clientId))
      .where(and(isKindThat(isForClient), exists(work)))
      .orderBy(NEWEST_FIRST),
  );
}

function listPastSections(db: Database): Promise<PastWork[]> {
  return readRows(
    db,
    db
      .select({ ...ABOUT, headingId: lines.id, heading: lines.description })
      .from(lines)
      .innerJoin(documents, eq(documents.id, lines.documentId))
      .innerJoin(projects, eq(projects.id, documents.projectId))
      .innerJoin(clients, eq(clients.id, projects.clientId))
      // A bound value would keep SQLite from the index of headings.
      .where(and(sql`${lines.kind} = 'section'`, isKindThat(isForClient)))
      .orderBy(NEWEST_FIRST, documents.id, lines.position),
  );
}

/** What an estimate can take lines from. One that is yet to be made starts from a whole estimate. */
export async function listPastWork(db: Database, targetId?: string) {
  const isOther = ({ fromId }: PastWork) => fromId !== targetId;
  const sections = targetId ? await listPastSections(db) : [];
  return {
    own: sections.filter((section) => !isOther(section)),
    sections: sections.filter(isOther),
    estimates: (await listPastEstimates(db)).filter(isOther),
  };
}

type PastOrigin = Extract<Origin, { fromId: string }>;

async function readPast(db: Database, { fromId, headingId }: PastOrigin, labels: RowLabels) {
  const { header, lines: all } = await getDocument(db, fromId);
  const work = { currency: header.currency, lines: headingId ? sectionLines(all, headingId) : all };
  const { client, project } = await getProjectWithClient(db, header.projectId);
  const sources = await getPriceSources(db, work.lines);
  const typedItems = await db
    .select({ id: items.id })
    .from(items)
    .where(and(isAmong(items.id, [...sources.catalogue.keys()]), eq(items.isImported, false)));
  const job = {
    ...sources,
    ...{ client, labels, siteAddress: project.siteAddress },
    typedItemIds: new Set(typedItems.map(({ id }) => id)),
    rooms: await listRooms(db, project.id),
  };
  const title = headingId ? (work.lines[0]?.description ?? '') : header.title;
  return {
    /** Empty where the title would tell whose job it was. */
    name: tellsOf(job)(title) ? '' : title,
    captured: (keepsNotes: boolean) => capture(work, { ...job, keepsNotes }),
  };
}

/** An estimate or a section as a template, with and without its notes. It waits for the labels. */
export async function readForSaving(db: Database, origin: PastOrigin, labels?: RowLabels) {
  if (!labels) return undefined;
  const { name, captured } = await readPast(db, origin, labels);
  return { name, plain: captured(false), withNotes: captured(true) };
}

async function readOrigin(db: Database, origin: Origin, labels: RowLabels) {
  if ('templateId' in origin) return getTemplate(db, origin.templateId);
  const { name, captured } = await readPast(db, origin, labels);
  return { name, ...captured(false) };
}

export type Start = NonNullable<Awaited<ReturnType<typeof readStart>>>;

/** The lines to start from, and the items and recipes that price them today. */
export async function readStart(db: Database, origin: Origin, labels?: RowLabels) {
  if (!labels) return undefined;
  const { name, ...read } = await readOrigin(db, origin, labels);
  const contents = await withItemsFound(db, read);
  const itemIds = contents.lines.flatMap(({ sourceItemId, recipe }) => [
    ...(sourceItemId ? [sourceItemId] : []),
    ...(recipe?.ingredients.map(({ itemId }) => itemId) ?? []),
  ]);
  const saved = contents.lines.map((line) => newLine(line.id, line));
  return { name, contents, sources: await getPriceSources(db, saved, itemIds) };
}

/**
 * A list that was deleted and imported afresh has new ids, and a line that was written by hand may
 * since have been saved as an item. Both items are known by their code, description and unit.
 */
async function withItemsFound(db: Database, contents: TemplateContents): Promise<TemplateContents> {
  const { lines: all } = contents;
  const listed = await getCatalogue(
    db,
    all.flatMap(({ sourceItemId }) => sourceItemId ?? []),
  );
  const lost = all.filter(({ sourceItemId }) => sourceItemId && !listed.has(sourceItemId));
  const custom = all.filter(
    (line) => line.kind === 'work' && !line.sourceItemId && !line.isAllowance,
  );
  const itemIds = new Map([
    ...(await findItems(db, lost)),
    ...(await findItems(db, custom, inArray(items.pricelistId, ownLists(db)))),
  ]);
  const found = all.map((line) => ({
    ...line,
    sourceItemId: itemIds.get(line.id) ?? line.sourceItemId,
  }));
  return { ...contents, lines: found };
}

/** Pairs of a line's id and an item's, for each line that exactly one item matches. */
async function findItems(db: Database, sought: TemplateLine[], among: SQL = sql`1`) {
  if (sought.length === 0) return [];
  const descriptions = sought.map(({ description }) => description);
  const namesakes = await getListedItems(
    db,
    sql`${among} and ${isAmong(items.description, descriptions)}`,
  );
  return sought.flatMap((line) => {
    const [item, another] = namesakes.filter(
      ({ code, description, unit }) =>
        code === line.code && description === line.description && unit === line.unit,
    );
    return item && !another ? [[line.id, item.id] as const] : [];
  });
}

/** Call it before the lines are added. Each recipe has the id of its line. */
export async function saveOwnRecipes(
  tx: Transaction,
  documentId: string,
  recipes: readonly Recipe[],
) {
  for (const recipe of recipes) await saveRecipe(tx, recipe, documentId);
}
