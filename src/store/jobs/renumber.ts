import { and, ne } from 'drizzle-orm';

import type { Database } from '../db/store';
import { isNumber, noteNumberSent, wasSentByAnother } from '../documents/numbers';
import { documents } from '../schema';
import type { Job } from './job';

/** A document whose number is in use here or has been sent from here, and the number that it would get instead. */
export interface Clash {
  title: string;
  number: string;
  newNumber: string;
}

/** `E-2027-0007` becomes `E-2027-0007/2`, in which the client can still find the one they know. */
export async function resolveClashes(db: Database, incoming: Job, own: Job | null) {
  const numbers = new Set(incoming.documents.map(({ number }) => number));
  const ownNumbers = new Map(own?.documents.map(({ id, number }) => [id, number]));
  const clashes: Clash[] = [];
  const renumbered: Job['documents'] = [];

  for (const document of incoming.documents) {
    const isTaken = (number: string) => isTakenOutside(db, document, number);
    let { number } = document;
    const ownNumber = ownNumbers.get(document.id);

    // A suffix belongs to the device that needed it, so it neither travels back nor is asked twice.
    if (number && ownNumber && differBySuffix(number, ownNumber) && !numbers.has(ownNumber)) {
      number = ownNumber;
    } else if (number && number !== ownNumber && (await isTaken(number))) {
      let suffix = 2;
      const candidate = () => `${document.number}/${suffix}`;
      while (numbers.has(candidate()) || (await isTaken(candidate()))) suffix++;
      clashes.push({ title: document.title, number, newNumber: candidate() });
      number = candidate();
    }
    numbers.add(number);
    renumbered.push({ ...document, number });
  }
  return { documents: renumbered, clashes };
}

/** The job's own documents here are about to be replaced, but what they have sent stays sent. */
async function isTakenOutside(db: Database, document: Job['documents'][number], number: string) {
  const elsewhere = and(
    isNumber(documents.number, number),
    ne(documents.projectId, document.projectId),
  );
  return (
    (await db.$count(documents, elsewhere)) > 0 || wasSentByAnother(db, { id: document.id, number })
  );
}

/** A job's documents may have been sent from the other device, and their numbers are then used up. */
export async function noteArrivedNumbers(db: Database, job: Job) {
  const sentIds = new Set(job.sentCopies.map(({ documentId }) => documentId));
  for (const document of job.documents) {
    if (document.status !== 'draft' || sentIds.has(document.id)) await noteNumberSent(db, document);
  }
}

/** True of `E-7` and `E-7/2`, but not of `2027/12` and `2027/13`, which are a user's own numbers. */
function differBySuffix(a: string, b: string): boolean {
  const [shorter, longer] = a.length < b.length ? [a, b] : [b, a];
  return longer.startsWith(shorter) && /^(\/\d{1,2})+$/.test(longer.slice(shorter.length));
}
