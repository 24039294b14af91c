import { and, eq, or, type SQL, sql } from 'drizzle-orm';

import { type Client, type ClientFields, withTypedDetails } from '@/domain/directory/client';
import { digitsOf, searchedPhone } from '@/domain/directory/phone';
import { searchText } from '@/domain/directory/search-text';

import { found, StoreError } from '../db/errors';
import { matchesSearch, type Page } from '../db/search';
import type { Database, Transaction } from '../db/store';
import { staysSample } from '../samples/stays-sample';
import { clients, projects } from '../schema';
import { matchesName, plainName } from './search';
import { getNames, renameProject } from './titles';

export async function getClient(db: Database, id: string): Promise<Client> {
  return found(await db.select().from(clients).where(eq(clients.id, id)).get());
}

/** In alphabetical order, matched on name or company. */
export async function listClients(db: Database, query: string, page: Page) {
  return selectClients(db, matchesName(clients.nameSearch, query))
    .limit(page.limit)
    .offset(page.offset);
}

/** The clients who have this very name, whatever its case, accents and spacing. */
export async function listNamesakes(db: Database, name: string) {
  const similar = await selectClients(db, matchesName(clients.nameSearch, name));
  return similar.filter((client) => plainName(client.name) === plainName(name));
}

/** Matched on street and phone number too. */
export async function findClients(db: Database, query: string, limit: number) {
  const phone = searchedPhone(query);
  const matches = or(
    matchesName(sql`${clients.nameSearch} || ' ' || ${clients.contactSearch}`, query),
    matchesSearch(clients.contactSearch, phone ?? ''),
  );
  return selectClients(db, matches).limit(limit);
}

export type ClientSummary = Pick<Client, 'id' | 'name' | 'company' | 'phone' | 'address'>;

function selectClients(db: Database, where: SQL | undefined) {
  const { id, name, company, phone, address } = clients;
  return db
    .select({ id, name, company, phone, address })
    .from(clients)
    .where(where)
    .orderBy(clients.nameSearch);
}

export async function createClient({ db, now, newId }: Transaction, fields: ClientFields) {
  const id = newId();
  await db.insert(clients).values({ ...searchable(fields), id, createdAt: now, updatedAt: now });
  return id;
}

/** A project that has only the client's name is renamed with them. */
export async function updateClient(tx: Transaction, id: string, fields: ClientFields) {
  const { db, now } = tx;
  const { name } = await getClient(db, id);
  await db
    .update(clients)
    .set({ ...searchable(fields), isSample: staysSample(clients, fields.name), updatedAt: now })
    .where(eq(clients.id, id));
  if (fields.name === name) return;

  const isNamedAfterThem = and(eq(projects.clientId, id), eq(projects.name, name));
  for (const project of await db
    .select({ id: projects.id })
    .from(projects)
    .where(isNamedAfterThem)) {
    await renameProject(tx, project.id, await getNames(db, project.id), fields.name);
  }
}

/** Adds what was typed for a client who turned out to be known. */
export async function completeClient(tx: Transaction, id: string, typed: Partial<ClientFields>) {
  const client = await getClient(tx.db, id);
  const completed = withTypedDetails(client, typed);
  if (JSON.stringify(completed) !== JSON.stringify(client)) await updateClient(tx, id, completed);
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
    contactSearch: searchText(fields.address, fields.phone, digitsOf(fields.phone)),
  };
}
