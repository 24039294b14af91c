import { eq } from 'drizzle-orm';

import { FileRefusal } from '../backup/refusal';
import { keepSnapshot, withSafetySnapshot } from '../backup/snapshots';
import { isAmong } from '../db/bulk';
import { found } from '../db/errors';
import type { Installation } from '../db/installation';
import type { Database, Store, Transaction } from '../db/store';
import { listProjectNames } from '../directory/projects';
import { billFiles, clients, logos, projects } from '../schema';
import { withOwnCosts } from './costs';
import { type Job, JOB_TABLES, readJob, writeJob } from './job';
import { noteArrivedNumbers, resolveClashes } from './renumber';

/** The tables whose rows belong to one project. A client, a logo or a bill's file can serve several. */
const OWNED = [
  'rooms',
  'documents',
  'lines',
  'printables',
  'sentCopies',
  'recipes',
  'orderChoices',
  'orderRecords',
] as const;

export type Arrival = Awaited<ReturnType<typeof planArrival>>;

/** What taking in the job would do, for the user to agree to. */
export async function previewArrival(store: Store, incoming: Job): Promise<Arrival> {
  if (await store.read(hasForeignIds, incoming)) throw new FileRefusal('damaged');
  return store.read(planArrival, incoming);
}

async function planArrival(db: Database, incoming: Job) {
  const { id } = found(incoming.projects[0]);
  const own = await readJob(db, id);
  const { documents, clashes } = await resolveClashes(db, incoming, own);
  const client = await clientToKeep(db, incoming);
  const arriving = { ...incoming, documents, clients: [client] };
  const job = own ? keepingOwn(arriving, own) : arriving;
  const signatures = new Map(documents.map(({ id, signature }) => [id, signature?.signedAt]));
  const ownDocuments = own?.documents ?? [];
  return {
    job,
    project: found(job.projects[0]),
    clientName: client.name,
    /** How the file compares with the job as it is here. */
    age: own ? compare(job, own) : ('new' as const),
    clashes,
    /** Documents that are here and not in the file, which replacing removes. */
    dropped: ownDocuments.filter(({ id }) => !signatures.has(id)),
    /** Estimates whose signature is here and not in the file. It then stays only in the history. */
    unsigned: ownDocuments.filter(
      ({ id, signature }) =>
        signature && signatures.has(id) && signatures.get(id) !== signature.signedAt,
    ),
  };
}

/** Adds the job, or replaces it after keeping a snapshot from which that can be undone. */
export async function takeInJob(app: Installation, store: Store, incoming: Job): Promise<void> {
  const save = () => store.write(saveJob, incoming);
  if (!(await store.read(readJob, found(incoming.projects[0]).id))) return save();
  const snapshot = await keepSnapshot(app, 'job', await store.borrow((live) => live.serialize()));
  await withSafetySnapshot(app, snapshot, save);
}

export async function saveJob({ db }: Transaction, incoming: Job) {
  const { job, project } = await planArrival(db, incoming);
  const knownLogos = await db.select({ id: logos.id }).from(logos);
  const knownFiles = await db.select({ id: billFiles.id }).from(billFiles);

  await db.delete(projects).where(eq(projects.id, project.id));
  await writeJob(db, {
    ...job,
    // Removing the sample data must not remove what a colleague sent.
    projects: [{ ...project, isSample: false }],
    logos: job.logos.filter(({ id }) => !knownLogos.some((logo) => logo.id === id)),
    billFiles: job.billFiles.filter(({ id }) => !knownFiles.some((file) => file.id === id)),
  });
  await noteArrivedNumbers(db, job);
}

/** A known client takes the file's later details only if this job is all that they have here. */
async function clientToKeep(db: Database, incoming: Job) {
  const theirs = { ...found(incoming.clients[0]), isSample: false };
  const known = await db.select().from(clients).where(eq(clients.id, theirs.id)).get();
  if (!known) return theirs;
  const jobs = await listProjectNames(db, known.id);
  const isOfThisJob = jobs.length === 1 && jobs[0]?.id === incoming.projects[0]?.id;
  return isOfThisJob && theirs.updatedAt > known.updatedAt
    ? { ...theirs, notes: theirs.notes || known.notes }
    : known;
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

/** What the file says nothing about stays: costs, notes, recipes, and what was sent or signed here. */
function keepingOwn(incoming: Job, own: Job): Job {
  const documentIds = new Set<string | null>(incoming.documents.map(({ id }) => id));
  const stays = ({ documentId }: { documentId: string | null }) => documentIds.has(documentId);
  const ownCopies = own.sentCopies.filter(stays);
  const onlyHere = ownCopies.filter(
    ({ id }) => !incoming.sentCopies.some((copy) => copy.id === id),
  );
  return {
    ...incoming,
    projects: incoming.projects.map((project) => ({
      ...project,
      notes: project.notes || found(own.projects[0]).notes,
    })),
    lines: withOwnCosts(incoming, own),
    printables: union(incoming.printables, own.printables.filter(stays)),
    // The file's copies come last, since the last one must be of the document as the file has it.
    sentCopies: union([...onlyHere, ...incoming.sentCopies], ownCopies),
    recipes: union(own.recipes.filter(stays), incoming.recipes),
    orderChoices: union(
      own.orderChoices.filter(({ id }) => documentIds.has(id)),
      incoming.orderChoices,
    ),
    orderRecords: union(
      own.orderRecords.filter(({ id }) => documentIds.has(id)),
      incoming.orderRecords,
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
    [...OWNED, 'clients' as const].every((name) => textOf(job[name]) === textOf(own[name]));
  if (isSame) return 'same';
  return theirs.updatedAt < ours.updatedAt ? 'older' : 'newer';
}

function textOf(rows: readonly object[]): string {
  const plain = (_key: string, value: unknown) => (typeof value === 'bigint' ? `${value}` : value);
  return rows
    .map((row) => JSON.stringify(row, plain))
    .sort()
    .join();
}
