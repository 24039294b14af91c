import { eq, ne } from 'drizzle-orm';

import type { Database } from '../db/store';
import { getSettings } from '../directory/settings';
import { clients, documents, pricelists, projects } from '../schema';

export type Contents = Awaited<ReturnType<typeof getContents>>;

/** Enough for the user to tell one state of their business from another. */
export async function getContents(db: Database) {
  return {
    companyName: (await getSettings(db)).companyName,
    counts: {
      clients: await db.$count(clients),
      projects: await db.$count(projects),
      estimates: await db.$count(documents, eq(documents.kind, 'estimate')),
      lists: await db.$count(documents, ne(documents.kind, 'estimate')),
      pricelists: await db.$count(pricelists),
    },
  };
}
