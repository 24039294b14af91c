import { and, eq, exists, sql } from 'drizzle-orm';

import { hasFixedQuantity } from '@/domain/bills/lock';
import type { Document } from '@/domain/documents/document';
import { changeLine } from '@/domain/documents/edits';
import { isGoods } from '@/domain/documents/line';
import { type DraftRow, measuredFields } from '@/domain/measuring/draft-row';
import type { MeasuredRoom, RowLabels } from '@/domain/measuring/room';
import { followRoom } from '@/domain/measuring/takes';

import type { Database, Transaction } from '../db/store';
import { getDocument } from '../documents/read';
import { saveDocument } from '../documents/save';
import { documents, lines } from '../schema';

export interface CorrectedRoom {
  projectId: string;
  room: MeasuredRoom;
  labels: RowLabels;
}

/** The drafts whose figures this room would change, as they are and as they would be. */
export async function listDraftsBehind(db: Database, corrected: CorrectedRoom) {
  const { projectId, room } = corrected;
  const namesRoom = sql`instr(coalesce(${lines.draftRows}, ${lines.measurements}), ${room.id}) > 0`;
  const measured = db
    .select({ id: lines.id })
    .from(lines)
    .where(and(eq(lines.documentId, documents.id), namesRoom));
  const drafts = await db
    .select({ id: documents.id })
    .from(documents)
    .where(and(eq(documents.projectId, projectId), eq(documents.status, 'draft'), exists(measured)))
    .orderBy(documents.createdAt);

  const behind = [];
  for (const { id } of drafts) {
    const before = await getDocument(db, id);
    const after = following(before, corrected);
    if (after !== before) behind.push({ before, after });
  }
  return behind;
}

export async function updateDraftsFrom(tx: Transaction, corrected: CorrectedRoom) {
  for (const { before, after } of await listDraftsBehind(tx.db, corrected)) {
    await saveDocument(tx, before, after);
  }
}

function following(document: Document, { room, labels }: CorrectedRoom): Document {
  const free = document.lines
    .filter(isGoods)
    .filter((line) => !hasFixedQuantity(document.header, line));
  return free.reduce((edited, { id, unit, ...line }) => {
    const rows = line.draftRows ?? line.measurements ?? [];
    const followed = followRoom(rows, room, unit, labels);
    if (figuresOf(followed) === figuresOf(rows)) return edited;
    return changeLine(id, measuredFields(followed, unit))(edited);
  }, document);
}

function figuresOf(rows: readonly DraftRow[]): string {
  return JSON.stringify(rows.map(({ count, dimensions, pitch }) => [count, dimensions, pitch]));
}
