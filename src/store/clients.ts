import { eq } from 'drizzle-orm';

import type { Client, ClientFields } from '@/domain/client';
import { searchText } from '@/domain/search-text';

import { found, StoreError } from './errors';
import { clients, projects } from './schema';
import type { Database, Transaction } from './store';

export async function getClient(db: Database, id: string): Promise<Client> {
  return found(await db.select().from(clients).where(eq(clients.id, id)).get());
}

export async function createClient({ db, now, newId }: Transaction, fields: ClientFields) {
  const id = newId();
  await db.insert(clients).values({ ...searchable(fields), id, createdAt: now, updatedAt: now });
  return id;
}

export async function updateClient({ db, now }: Transaction, id: string, fields: ClientFields) {
  await db
    .update(clients)
    .set({ ...searchable(fields), updatedAt: now })
    .where(eq(clients.id, id));
}

export async function deleteClient({ db }: Transaction, id: string) {
  if ((await db.$count(projects, eq(projects.clientId, id))) > 0) {
    throw new StoreError('clientHasProjects');
  }
  await db.delete(clients).where(eq(clients.id, id));
}

function searchable(fields: ClientFields) {
  return {
    ...fields,
    nameSearch: searchText(fields.name, fields.company),
    contactSearch: searchText(fields.address, fields.phone, fields.phone.replace(/\D/g, '')),
  };
}
