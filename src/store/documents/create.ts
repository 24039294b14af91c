import { type Settings, taxOf } from '@/domain/directory/settings';
import type { DocumentHeader } from '@/domain/documents/document';
import { isCredit, type Line } from '@/domain/documents/line';
import { addDays, calendarDateOf } from '@/domain/numbers/calendar-date';

import { upsertRows } from '../db/bulk';
import type { Transaction } from '../db/store';
import { getProject, touchProject } from '../directory/projects';
import { getSettings } from '../directory/settings';
import { copyLineRecipes } from '../ordering/recipes';
import { documents, lines } from '../schema';
import { takeNumber } from './numbers';
import { getDocument, getHeader } from './read';

export type NewDocument = Pick<DocumentHeader, 'projectId' | 'kind' | 'title'> &
  Partial<Omit<DocumentHeader, 'id' | 'status' | 'number' | 'date' | 'signature'>>;

/** A draft of today. What it takes from Settings it keeps, whatever Settings says later. */
export async function createDocument(
  tx: Transaction,
  fields: NewDocument,
  startingLines: readonly Line[] = [],
): Promise<string> {
  const { db, now, newId } = tx;
  const settings = await getSettings(db);
  const project = await getProject(db, fields.projectId);
  const date = calendarDateOf(now);
  const isEstimate = fields.kind === 'estimate';
  const documentId = newId();

  await db.insert(documents).values({
    currency: settings.currency,
    ...(isEstimate ? estimateDefaults(settings, date) : { deliveryAddress: project.siteAddress }),
    ...fields,
    id: documentId,
    status: 'draft',
    number: isEstimate ? await takeNumber(tx, 'nextEstimateNumber', settings.numberPrefix) : null,
    date,
    createdAt: now,
    updatedAt: now,
  });
  const rows = startingLines.map((line, position) => ({ ...line, documentId, position }));
  await upsertRows(db, lines, rows);
  await touchProject(tx, project.id);
  return documentId;
}

/** A new draft with the same lines and terms, and nothing that was agreed, signed or delivered. */
export async function duplicateDocument(tx: Transaction, id: string, intoProjectId?: string) {
  const { header, lines: originals } = await getDocument(tx.db, id);
  const projectId = intoProjectId ?? header.projectId;
  const isSameJob = projectId === header.projectId;
  const { validUntil: _validUntil, deliveryAddress: _deliveryAddress, ...kept } = header;
  const parentId = isSameJob ? await acceptedParentId(tx, header) : null;
  const copy = {
    ...kept,
    ...(parentId === null && changeOfTax(header, await getSettings(tx.db))),
    projectId,
    parentId,
    signature: null,
    neededBy: null,
    discountAmount: header.agreedTotal === null ? header.discountAmount : null,
    agreedTotal: null,
    agreedSubtotal: null,
  };
  const copies = new Map(
    originals
      .filter((line) => !isCredit(line))
      .map((line) => {
        // What one client chose is only an offer to the next.
        const option = isSameJob ? line.option : line.option && 'open';
        return [line.id, { ...line, id: tx.newId(), option, delivered: 0 }];
      }),
  );
  const copyId = await createDocument(tx, copy, [...copies.values()]);
  await copyLineRecipes(tx, copies, copyId);
  return copyId;
}

/** A copy of extra work is extra work too: as an estimate it would replace the project's total. */
async function acceptedParentId({ db }: Transaction, { kind, parentId }: DocumentHeader) {
  if (kind !== 'estimate' || parentId === null) return null;
  return (await getHeader(db, parentId)).status === 'accepted' ? parentId : null;
}

/** Someone who has started or stopped charging tax since must not price a new job the old way. */
function changeOfTax({ kind, chargesTax }: DocumentHeader, settings: Settings) {
  return kind === 'estimate' && chargesTax !== settings.chargesTax && taxOf(settings);
}

function estimateDefaults(settings: Settings, date: string) {
  const { depositRate, terms, validDays } = settings;
  const validUntil = validDays === null ? null : addDays(date, validDays);
  return { ...taxOf(settings), depositRate, terms, validUntil };
}
