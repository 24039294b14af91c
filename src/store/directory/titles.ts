import { and, eq, ne } from 'drizzle-orm';

import { firstLineOf } from '@/domain/directory/project';
import { searchText } from '@/domain/directory/search-text';
import { holds, isMadeFrom, namesClient, retitled } from '@/domain/directory/titles';

import { found } from '../db/errors';
import type { Database, Transaction } from '../db/store';
import { clients, documents, projects } from '../schema';

export type Names = Awaited<ReturnType<typeof getNames>>;

/** All that a project's titles can have been made from. */
export async function getNames(db: Database, projectId: string) {
  const { name, formerNames, siteAddress, clientId } = projects;
  const client = { name: clients.name, company: clients.company };
  return found(
    await db
      .select({ name, formerNames, siteAddress, clientId, client })
      .from(projects)
      .innerJoin(clients, eq(clients.id, clientId))
      .where(eq(projects.id, projectId))
      .get(),
  );
}

/** For a new document, which may take its title from one that was sent under an earlier name. */
export async function currentTitle(db: Database, projectId: string, title: string) {
  const { formerNames, name } = await getNames(db, projectId);
  return retitled(title, formerNames, name);
}

/** For a copy in another project. A title that tells of the first job or its client is left behind. */
export function titleOfCopy(title: string, from: Names, to: Names): string {
  const jobNames = [from.name, ...from.formerNames, firstLineOf(from.siteAddress)];
  const isAutomatic = jobNames.some((name) => isMadeFrom(title, name));
  const tells = namesClient(title, from.client) || jobNames.some((name) => holds(title, name));
  return isAutomatic || (from.clientId !== to.clientId && tells) ? to.name : title;
}

/** Call it once the project's other fields are stored. Its search text and its documents follow. */
export async function renameProject(tx: Transaction, id: string, before: Names, name: string) {
  const { siteAddress } = await getNames(tx.db, id);
  const formerNames = [...new Set([before.name, ...before.formerNames])].filter(
    (it) => it !== name,
  );
  await tx.db
    .update(projects)
    .set({ name, formerNames, search: searchText(name, siteAddress), updatedAt: tx.now })
    .where(eq(projects.id, id));
  await retitleDocuments(tx, id, before);
}

/**
 * Drafts follow a new name, and what was sent keeps the title
 * that its reader has. With another client, all but accepted work loses the name of the first.
 */
async function retitleDocuments({ db, now }: Transaction, id: string, before: Names) {
  const { name, formerNames, clientId, client } = await getNames(db, id);
  const isHandedOver = clientId !== before.clientId;
  if (name === before.name && !isHandedOver) return;

  const follows = isHandedOver ? ne(documents.status, 'accepted') : eq(documents.status, 'draft');
  const rows = await db
    .select({ id: documents.id, title: documents.title })
    .from(documents)
    .where(and(eq(documents.projectId, id), follows));
  for (const row of rows) {
    const followed = retitled(row.title, formerNames, name);
    const namesOther =
      isHandedOver && namesClient(followed, before.client) && !namesClient(followed, client);
    const title = namesOther ? name : followed;
    if (title !== row.title) {
      await db.update(documents).set({ title, updatedAt: now }).where(eq(documents.id, row.id));
    }
  }
}
