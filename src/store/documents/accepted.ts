// What was accepted is what the copy of that moment shows, whatever has happened to the client, the
// project or the business since.
import { eq, sql } from 'drizzle-orm';

import type { Logo } from '@/domain/directory/logo';
import type { Printable } from '@/domain/documents/printable';

import { isAmong } from '../db/bulk';
import type { Database } from '../db/store';
import { getLogo, logoColumns } from '../directory/logo';
import { documents, logos, printables, sentCopies } from '../schema';
import { getDocumentContext } from './context';

/** A document can have been accepted, reopened and accepted again, here or on another device. */
const isAcceptedCopy = sql`sent_copies.id = (
  SELECT id FROM sent_copies AS copy
  WHERE copy.document_id = documents.id AND documents.status = 'accepted'
    AND copy.event = 'accepted' AND copy.signer = coalesce(documents.signature ->> 'name', '')
  ORDER BY copy.rowid DESC LIMIT 1
)`;
const isItsPrintable = eq(printables.id, sentCopies.printableId);

/** Undefined unless the document is accepted. */
export function getAcceptedLogo(db: Database, id: string) {
  return db
    .select({ logoId: sentCopies.logoId, logo: logoColumns })
    .from(documents)
    .innerJoin(sentCopies, isAcceptedCopy)
    .leftJoin(logos, eq(logos.id, sentCopies.logoId))
    .where(eq(documents.id, id))
    .get();
}

/** The logo at the head of this document. */
export async function getDocumentLogo(db: Database, id: string): Promise<Logo | null> {
  const accepted = await getAcceptedLogo(db, id);
  return accepted ? accepted.logo : getLogo(db);
}

/** Null unless the document is accepted. */
export async function getAcceptedPrintable(db: Database, id: string): Promise<Printable | null> {
  const copy = await db
    .select({ printable: printables.printable })
    .from(documents)
    .innerJoin(sentCopies, isAcceptedCopy)
    .innerJoin(printables, isItsPrintable)
    .where(eq(documents.id, id))
    .get();
  if (!copy) return null;

  // An email address is not printed, and is often asked for only after signing.
  const { printable } = copy;
  const { client } = await getDocumentContext(db, id);
  const isSameClient = printable.parties[0]?.lines[0] === client.name;
  const to = isSameClient ? client.email : printable.mail.to;
  return { ...printable, mail: { ...printable.mail, to } };
}

/** The client that each accepted one of these documents is addressed to, by the document's id. */
export async function getAcceptedNames(db: Database, ids: readonly string[]) {
  const name = sql<string | null>`${printables.printable} ->> '$.parties[0].lines[0]'`;
  const rows = await db
    .select({ id: documents.id, name })
    .from(documents)
    .innerJoin(sentCopies, isAcceptedCopy)
    .innerJoin(printables, isItsPrintable)
    .where(isAmong(documents.id, ids));
  return new Map(rows.map((row) => [row.id, row.name]));
}
