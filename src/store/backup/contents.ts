import { isForClient, isForSupplier } from '@/domain/documents/kinds';

import type { Database } from '../db/store';
import { getSettings } from '../directory/settings';
import { isKindThat } from '../documents/read';
import { clients, documents, pricelists, projects } from '../schema';

export type Contents = Awaited<ReturnType<typeof getContents>>;

/** Enough for the user to tell one state of their business from another. */
export async function getContents(db: Database) {
  return {
    companyName: (await getSettings(db)).companyName,
    counts: {
      clients: await db.$count(clients),
      projects: await db.$count(projects),
      estimates: await db.$count(documents, isKindThat(isForClient)),
      lists: await db.$count(documents, isKindThat(isForSupplier)),
      pricelists: await db.$count(pricelists),
    },
  };
}
