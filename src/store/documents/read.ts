import { eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';

import type { Document, DocumentHeader } from '@/domain/documents/document';
import { kindsThat, type OfKind } from '@/domain/documents/kinds';
import { type Line, type LineFields, lineOf } from '@/domain/documents/line';

import { nestedRows, readRows } from '../db/bulk';
import type { Changes } from '../db/changes';
import { found } from '../db/errors';
import type { Database } from '../db/store';
import { documents, lines } from '../schema';

const { createdAt: _createdAt, updatedAt: _updatedAt, ...header } = getTableColumns(documents);
const { documentId: _documentId, position: _position, ...line } = getTableColumns(lines);
export { header as headerColumns, line as lineColumns };

/** The documents whose kind passes a test of `domain/documents/kinds.ts`. */
export function isKindThat(test: (document: OfKind) => boolean): SQL {
  return inArray(documents.kind, kindsThat(test));
}

export async function getHeader(db: Database, id: string): Promise<DocumentHeader> {
  return found(await db.select(header).from(documents).where(eq(documents.id, id)).get());
}

export async function getLines(db: Database, documentId: string): Promise<Line[]> {
  return (await getLineRows(db, documentId)).map(lineOf);
}

export function getLineRows(db: Database, documentId: string): Promise<LineFields[]> {
  return readRows(db, selectLines(db, documentId));
}

export async function getDocument(db: Database, id: string): Promise<Document> {
  const select = db.select({ ...header, rows: nestedRows(selectLines(db, id)) }).from(documents);
  const { rows, ...stored } = found(await select.where(eq(documents.id, id)).get());
  return { header: stored, lines: rows.map(lineOf) };
}

/** A changed line's row does not say whose it is, so any of them may be this document's. */
export function changesDocument(changes: Changes, { header }: Document): boolean {
  return changes.hasRow('documents', header.id) || changes.hasTable('lines');
}

/** Each document's lines as a column of a select from documents, so that many take one statement. */
export function nestedLines(db: Database): SQL<LineFields[]> {
  return nestedRows(selectLines(db, documents.id));
}

function selectLines(db: Database, documentId: string | typeof documents.id) {
  return db
    .select(line)
    .from(lines)
    .where(eq(lines.documentId, documentId))
    .orderBy(lines.position);
}
