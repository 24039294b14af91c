import { and, eq, ne } from 'drizzle-orm';

import type { Database } from '../db/store';
import { documents } from '../schema';
import type { Job } from './job';

/** A document whose number another project uses here, and the number that it would get instead. */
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
    const isTaken = async (number: string) =>
      (await db.$count(
        documents,
        and(eq(documents.number, number), ne(documents.projectId, document.projectId)),
      )) > 0;
    let { number } = document;
    const ownNumber = ownNumbers.get(document.id);

    // A suffix belongs to the device that needed it, so it neither travels back nor is asked twice.
    if (number && ownNumber && differBySuffix(number, ownNumber) && !numbers.has(ownNumber)) {
      number = ownNumber;
    } else if (number && (await isTaken(number))) {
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

/** True of `E-7` and `E-7/2`, but not of `2027/12` and `2027/13`, which are a user's own numbers. */
function differBySuffix(a: string, b: string): boolean {
  const [shorter, longer] = a.length < b.length ? [a, b] : [b, a];
  return longer.startsWith(shorter) && /^(\/\d{1,2})+$/.test(longer.slice(shorter.length));
}
