import { type Settings, taxOf } from '@/domain/directory/settings';
import type { DocumentHeader } from '@/domain/documents/document';
import { isExtraWork, isForClient, KINDS } from '@/domain/documents/kinds';
import { copyLines, fieldsOf, isCredit, type Line, lineOf } from '@/domain/documents/line';
import { addDays, calendarDateOf } from '@/domain/numbers/calendar-date';
import { decimalsOf, denominationOf } from '@/domain/numbers/currency';
import { rescale } from '@/domain/numbers/money';

import type { Transaction } from '../db/store';
import { getProject, touchProject } from '../directory/projects';
import { getSettings } from '../directory/settings';
import { copyLineRecipes } from '../ordering/recipes';
import { documents } from '../schema';
import { takeNumber } from './numbers';
import { getDocument, getHeader } from './read';
import { insertLines } from './save-lines';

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
  const isNumbered = KINDS[fields.kind].series === 'estimates';
  const documentId = newId();

  await db.insert(documents).values({
    ...denominationOf(fields.currency ?? settings.currency),
    ...(isForClient(fields)
      ? estimateDefaults(settings, date)
      : { deliveryAddress: project.siteAddress }),
    ...fields,
    id: documentId,
    status: 'draft',
    number: isNumbered ? await takeNumber(tx, 'nextEstimateNumber', settings.numberPrefix) : null,
    date,
    createdAt: now,
    updatedAt: now,
  });
  await insertLines(db, documentId, startingLines);
  await touchProject(tx, project.id);
  return documentId;
}

/** A new draft with the same lines and terms, and nothing that was agreed, signed or delivered. */
export async function duplicateDocument(tx: Transaction, id: string, intoProjectId?: string) {
  const { header, lines } = await getDocument(tx.db, id);
  const projectId = intoProjectId ?? header.projectId;
  const isSameJob = projectId === header.projectId;
  const {
    validUntil: _validUntil,
    deliveryAddress: _deliveryAddress,
    signature: _signature,
    ...kept
  } = header;
  // A copy of extra work is extra work too: as an estimate it would replace the project's total.
  const amendsToo = isSameJob && (await amendsAcceptedWork(tx, header));
  const decimals = amendsToo ? header.decimals : decimalsOf(header.currency);
  const fixedDiscount = header.agreedTotal === null ? header.discountAmount : null;
  const copy: NewDocument = {
    ...kept,
    ...(!amendsToo && { parentId: null, ...changeOfTax(header, await getSettings(tx.db)) }),
    ...(!amendsToo && isExtraWork(header) && { kind: 'estimate' }),
    projectId,
    decimals,
    neededBy: null,
    discountAmount: fixedDiscount && rescale(fixedDiscount, header.decimals, decimals),
    agreedTotal: null,
    agreedSubtotal: null,
  };
  const originals = lines.filter((line) => !isCredit(line));
  const copies = copyLines(isSameJob ? originals : originals.map(asOffer), tx.newId);
  const copyId = await createDocument(tx, copy, [...copies.values()]);
  await copyLineRecipes(tx, copies, copyId);
  return copyId;
}

/** What one client chose is only an offer to the next. */
function asOffer(line: Line): Line {
  const { option, choice, ...fields } = fieldsOf(line);
  return lineOf({
    ...fields,
    option: option && 'open',
    choice: choice && { ...choice, pickedId: null },
  });
}

async function amendsAcceptedWork({ db }: Transaction, header: DocumentHeader) {
  if (!isExtraWork(header) || header.parentId === null) return false;
  return (await getHeader(db, header.parentId)).status === 'accepted';
}

/** Someone who has started or stopped charging tax since must not price a new job the old way. */
function changeOfTax(header: DocumentHeader, settings: Settings) {
  return isForClient(header) && header.chargesTax !== settings.chargesTax && taxOf(settings);
}

function estimateDefaults(settings: Settings, date: string) {
  const { depositRate, terms, validDays } = settings;
  const validUntil = validDays === null ? null : addDays(date, validDays);
  return { ...taxOf(settings), depositRate, terms, validUntil };
}
