import { and, eq, sql } from 'drizzle-orm';

import { isExtraWork, kindsThat } from '@/domain/documents/kinds';

import type { Transaction } from '../db/store';
import { deleteUnusedRecipes } from '../ordering/deleted-items';
import { deletePricelist } from '../pricelists/lists';
import { writeItems } from '../pricelists/write-items';
import { items, pricelists } from '../schema';

/** A sample that holds anything of the user's stays, and is theirs from then on. */
export async function removeSamples(tx: Transaction) {
  await removeLists(tx);
  for (const statement of REMOVE_JOB) await tx.db.run(statement);
  await deleteUnusedRecipes(tx);
}

const REMOVE_JOB = [
  sql`DELETE FROM documents WHERE id IN (SELECT id FROM projects WHERE is_sample) AND NOT EXISTS
    (SELECT 1 FROM documents AS extra WHERE extra.parent_id = documents.id AND extra.kind IN ${kindsThat(isExtraWork)})`,
  sql`DELETE FROM rooms WHERE id IN (SELECT id FROM projects WHERE is_sample)`,
  sql`DELETE FROM projects WHERE is_sample
    AND NOT EXISTS (SELECT 1 FROM documents WHERE project_id = projects.id)
    AND NOT EXISTS (SELECT 1 FROM rooms WHERE project_id = projects.id)`,
  sql`DELETE FROM clients WHERE is_sample
    AND NOT EXISTS (SELECT 1 FROM projects WHERE client_id = clients.id)`,
  sql`UPDATE pricelists SET is_sample = false WHERE is_sample`,
  sql`UPDATE projects SET is_sample = false WHERE is_sample`,
  sql`UPDATE clients SET is_sample = false WHERE is_sample`,
];

async function removeLists(tx: Transaction) {
  const lists = await tx.db
    .select({ id: pricelists.id, itemCount: pricelists.itemCount })
    .from(pricelists)
    .where(eq(pricelists.isSample, true));

  for (const { id, itemCount } of lists) {
    const samples = await tx.db
      .select()
      .from(items)
      .where(and(eq(items.pricelistId, id), eq(items.isImported, true)));
    if (samples.length === itemCount) await deletePricelist(tx, id);
    else await writeItems(tx, id, { removed: samples });
  }
}
