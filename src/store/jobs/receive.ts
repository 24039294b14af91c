import { eq } from 'drizzle-orm';

import { type Copy, withSafetyCopy } from '../backup/copies';
import { FileRefusal } from '../backup/refusal';
import { isAmong } from '../bulk';
import { found } from '../errors';
import type { Installation } from '../installation';
import { clients, logos, projects } from '../schema';
import type { Database, Store, Transaction } from '../store';
import { withOwnCosts } from './costs';
import { type Job, JOB_TABLES, readJob, writeJob } from './job';
import { resolveClashes } from './renumber';

/** The tables whose rows belong to one project. A client or a logo can serve several. */
const OWNED = ['rooms', 'documents', 'lines', 'sentCopies', 'recipes', 'orderChoices'] as const;

export type Arrival = Awaited<ReturnType<typeof planArrival>>;

/** What taking in the job would do, for the user to agree to. */
export async function previewArrival(store: Store, incoming: Job): Promise<Arrival> {
  if (await store.read(hasForeignIds, incoming)) throw new FileRefusal('damaged');
  return store.read(planArrival, incoming);
}

async function planArrival(db: Database, incoming: Job) {
  const project = found(incoming.projects[0]);
  const own = await readJob(db, project.id);
  const { documents, clashes } = await resolveClashes(db, incoming, own);
  const job = own ? keepingOwn({ ...incoming, documents }, own) : { ...incoming, documents };
  const keptIds = new Set(documents.map(({ id }) => id));
  return {
    job,
    project,
    clientName: found(incoming.clients[0]).name,
    /** How the file compares with the job as it is here. */
    age: own ? compare(job, own) : ('new' as const),
    clashes,
    /** Documents that are here and not in the file, which replacing removes. */
    dropped: own?.documents.filter(({ id }) => !keptIds.has(id)) ?? [],
  };
}

/** Adds the job, or replaces it after keeping a copy from which that can be undone. */
export async function takeInJob(
  app: Installation,
  store: Store,
  incoming: Job,
  { age }: Pick<Arrival, 'age'>,
): Promise<Copy | null> {
  const save = () => store.write(saveJob, incoming);
  if (age === 'new') return save().then(() => null);
  return withSafetyCopy(app, 'job', await store.borrow((live) => live.serialize()), save);
}

export async function saveJob({ db }: Transaction, incoming: Job) {
  const { job, project, age } = await planArrival(db, incoming);
  const client = found(job.clients[0]);
  const known = await db.select().from(clients).where(eq(clients.id, client.id)).get();
  const takesClient = !known || (age !== 'new' && client.updatedAt > known.updatedAt);
  const knownLogos = await db.select({ id: logos.id }).from(logos);

  await db.delete(projects).where(eq(projects.id, project.id));
  await writeJob(db, {
    ...job,
    // Removing the sample data must not remove what a colleague sent.
    clients: takesClient ? [{ ...client, isSample: false }] : [],
    projects: [{ ...project, isSample: false }],
    logos: job.logos.filter(({ id }) => !knownLogos.some((logo) => logo.id === id)),
  });
}

/** A row with the id of another job's would overwrite it. */
async function hasForeignIds(db: Database, incoming: Job): Promise<boolean> {
  const own = await readJob(db, found(incoming.projects[0]).id);
  for (const name of OWNED) {
    const ownIds = new Set(own?.[name].map(({ id }) => id));
    const newIds = incoming[name].flatMap(({ id }) => (ownIds.has(id) ? [] : id));
    const table = JOB_TABLES[name];
    if ((await db.$count(table, isAmong(table.id, newIds))) > 0) return true;
  }
  return false;
}

/** What the file says nothing about stays: costs, recipes, and what was sent or signed here. */
function keepingOwn(incoming: Job, own: Job): Job {
  const documentIds = new Set<string | null>(incoming.documents.map(({ id }) => id));
  const stays = ({ documentId }: { documentId: string | null }) => documentIds.has(documentId);
  return {
    ...incoming,
    lines: withOwnCosts(incoming, own),
    sentCopies: union(incoming.sentCopies, own.sentCopies.filter(stays)),
    recipes: union(own.recipes.filter(stays), incoming.recipes),
    orderChoices: union(
      own.orderChoices.filter(({ id }) => documentIds.has(id)),
      incoming.orderChoices,
    ),
  };
}

/** Where both have a row, the second's wins. */
function union<Row extends { id: string }>(first: Row[], second: Row[]): Row[] {
  return [...new Map([...first, ...second].map((row) => [row.id, row])).values()];
}

function compare(job: Job, own: Job) {
  const [theirs, ours] = [found(job.projects[0]), found(own.projects[0])];
  const isSame =
    textOf([{ ...theirs, isSample: ours.isSample }]) === textOf([ours]) &&
    OWNED.every((name) => textOf(job[name]) === textOf(own[name]));
  if (isSame && found(job.clients[0]).updatedAt <= found(own.clients[0]).updatedAt) return 'same';
  return theirs.updatedAt < ours.updatedAt ? 'older' : 'newer';
}

function textOf(rows: readonly object[]): string {
  const plain = (_key: string, value: unknown) => (typeof value === 'bigint' ? `${value}` : value);
  return rows
    .map((row) => JSON.stringify(row, plain))
    .sort()
    .join();
}
