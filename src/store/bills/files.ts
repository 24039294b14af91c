import { fromByteArray, toByteArray } from 'base64-js';
import { eq, sql } from 'drizzle-orm';

import { found } from '../db/errors';
import type { Database, Store, Transaction } from '../db/store';
import { billFiles } from '../schema';

export interface BillFile {
  /** The SHA-256 of its bytes. */
  id: string;
  bytes: Uint8Array;
}

export async function keepBillFile({ db }: Transaction, { id, bytes }: BillFile) {
  await db
    .insert(billFiles)
    .values({ id, base64: fromByteArray(bytes) })
    .onConflictDoNothing();
}

export async function getBillFile(db: Database, id: string): Promise<Uint8Array> {
  const file = await db.select().from(billFiles).where(eq(billFiles.id, id)).get();
  return toByteArray(found(file).base64);
}

const isUnused = sql`${billFiles.id} NOT IN (SELECT bill ->> 'fileId' FROM documents WHERE bill IS NOT NULL)`;

/** "Recently deleted" has its own copies. It looks first, since any write counts as work to back up. */
export async function forgetUnusedBillFiles(store: Store) {
  if ((await store.read(async (db) => db.$count(billFiles, isUnused))) === 0) return;
  await store.write(async ({ db }) => db.delete(billFiles).where(isUnused));
}
