import type { Pace } from '@/pacing/pace';

import { asDamage, inspectFile } from '../backup/inspect';
import { FileRefusal } from '../backup/refusal';
import { checkSize, seal } from '../backup/sealed-file';
import { withConnection } from '../db/connection';
import { found } from '../db/errors';
import type { Installation } from '../db/installation';
import { migrate } from '../db/migrate';
import { type Database, databaseOn, type Store } from '../db/store';
import { projects } from '../schema';
import { withoutCosts } from './costs';
import { type Job, readJob, writeJob } from './job';
import { isValidJob } from './validate';

/**
 * A new database that holds the job alone. What is left out was never in its bytes, and a later
 * version of the app upgrades it like any other.
 */
export async function makeJobFile(
  app: Installation,
  store: Store,
  projectId: string,
  { withCosts }: { withCosts: boolean },
): Promise<Uint8Array> {
  const job = found((await store.read(readJob, projectId)) ?? undefined);
  const image = await withConnection(app.openScratch(), async (scratch) => {
    await migrate(scratch, app.migrations);
    await writeJob(databaseOn(scratch), withCosts ? job : withoutCosts(job));
    return scratch.serialize();
  });
  const file = await seal(app, 'job', image, app.now());
  checkSize('job', file.length);
  return file;
}

/** Gives a job that has passed every check, or throws a `FileRefusal`. */
export function openJobFile(app: Installation, bytes: Uint8Array, pace?: Pace) {
  return inspectFile(
    app,
    'job',
    bytes,
    ({ connection }) => asDamage(readOnlyJob(databaseOn(connection))),
    pace,
  );
}

async function readOnlyJob(db: Database): Promise<Job> {
  const [project, another] = await db.select({ id: projects.id }).from(projects).limit(2);
  const job = project && !another ? await readJob(db, project.id) : null;
  if (!job || !isValidJob(job)) throw new FileRefusal('damaged');
  return job;
}
