import { isTaxSet } from '@/domain/directory/settings';
import { defaultsFor, inCurrency, NOTHING_OWN } from '@/domain/documents/defaults';
import type { DocumentHeader } from '@/domain/documents/document';
import { isExtraWork, isForClient, KINDS } from '@/domain/documents/kinds';
import { copyLines, fieldsOf, isCredit, type Line, lineOf } from '@/domain/documents/line';
import { calendarDateOf } from '@/domain/numbers/calendar-date';
import { denominationOf } from '@/domain/numbers/currency';
import { dropAgreement } from '@/domain/pricing/agreement';

import type { Database, Transaction } from '../db/store';
import { getProject, touchProject } from '../directory/projects';
import { getSettings } from '../directory/settings';
import { currentTitle } from '../directory/titles';
import { copyLineRecipes } from '../ordering/recipes';
import { documents } from '../schema';
import { takeNumber } from './numbers';
import { getDocument, getHeader } from './read';
import { insertLines } from './save-lines';

export type NewDocument = Pick<DocumentHeader, 'projectId' | 'kind' | 'title'> &
  Partial<Omit<DocumentHeader, 'id' | 'status' | 'date' | 'signature'>>;

/** A draft of today, with what Settings gives it wherever the fields say nothing. */
export async function createDocument(
  tx: Transaction,
  fields: NewDocument,
  startingLines: readonly Line[] = [],
): Promise<string> {
  const { db, now, newId } = tx;
  const settings = await getSettings(db);
  const project = await getProject(db, fields.projectId);
  const date = calendarDateOf(now);
  const { series } = KINDS[fields.kind];
  const waitsForALine = isExtraWork(fields) && startingLines.length === 0;
  const isNumbered = series === 'estimates' && !waitsForALine;
  const documentId = newId();

  await db.insert(documents).values({
    ...denominationOf(fields.currency ?? settings.currency),
    ...(isForClient(fields)
      ? defaultsFor(settings, date)
      : { deliveryAddress: project.siteAddress }),
    ...fields,
    id: documentId,
    title: await currentTitle(db, project.id, fields.title),
    status: 'draft',
    number: fields.number ?? (isNumbered ? await takeNumber(tx, series) : null),
    date,
    createdAt: now,
    updatedAt: now,
  });
  await insertLines(db, documentId, startingLines);
  await touchProject(tx, project.id);
  return documentId;
}

/**
 * A new draft with the same lines, and nothing that was agreed, signed or delivered. It starts from
 * today's Settings, but in the same project it keeps the rate, deposit and terms typed for that job.
 */
export async function duplicateDocument(
  tx: Transaction,
  id: string,
  intoProjectId?: string,
  currency?: string,
) {
  const original = await getDocument(tx.db, id);
  const { header, lines } =
    original.header.agreedTotal === null ? original : dropAgreement(original);
  const projectId = intoProjectId ?? header.projectId;
  const isSameJob = projectId === header.projectId;
  const {
    validUntil: _validUntil,
    deliveryAddress: _deliveryAddress,
    signature: _signature,
    ...kept
  } = header;
  // A copy of extra work is extra work too: as an estimate it would replace the project's total.
  const amendsToo = isSameJob && (await amendsAcceptedWork(tx.db, header));
  const copy: NewDocument = {
    ...kept,
    ...(!amendsToo && {
      ...inCurrency(header, currency ?? header.currency),
      ...(isForClient(header) && (await todaysTerms(tx, header, isSameJob))),
      ...(isExtraWork(header) && { kind: 'estimate' }),
      parentId: null,
    }),
    projectId,
    number: null,
    neededBy: null,
  };
  const originals = lines.filter((line) => !isCredit(line));
  const copies = copyLines(isSameJob ? originals : originals.map(asOffer), tx.newId, {
    withBill: true,
  });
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

async function amendsAcceptedWork(db: Database, header: DocumentHeader) {
  if (!isExtraWork(header) || header.parentId === null) return false;
  return (await getHeader(db, header.parentId)).status === 'accepted';
}

async function todaysTerms({ db, now }: Transaction, original: DocumentHeader, isSameJob: boolean) {
  const settings = await getSettings(db);
  const { hasOwnRate, hasOwnDeposit, hasOwnTerms } = isSameJob ? original : NOTHING_OWN;
  // Until Settings has a tax rate, the original's is a better guess than none.
  const keepsRate = hasOwnRate || (!isTaxSet(settings) && original.vatRate !== 0);
  const own = { hasOwnRate: keepsRate, hasOwnDeposit, hasOwnTerms };
  return { ...own, ...defaultsFor(settings, calendarDateOf(now), own) };
}
