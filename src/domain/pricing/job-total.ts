import type { DocumentHeader } from '../documents/document';
import { isExtraWork, pricesWholeJob } from '../documents/kinds';
import type { Denomination } from '../numbers/currency';
import type { Cents } from '../numbers/decimal';
import { rescale, sumOf } from '../numbers/money';

interface Totalled extends Pick<DocumentHeader, 'id' | 'kind' | 'parentId' | 'status'> {
  total: Cents;
}

export function extrasOf<T extends Totalled>(estimate: Totalled, documents: readonly T[]): T[] {
  return documents.filter((other) => isExtraWork(other) && other.parentId === estimate.id);
}

/** An estimate together with the extra work that the client has accepted. */
export function jobTotal(estimate: Totalled, documents: readonly Totalled[]): Cents {
  const accepted = extrasOf(estimate, documents).filter(({ status }) => status === 'accepted');
  return sumOf([estimate, ...accepted].map(({ total }) => total));
}

export interface Amount extends Denomination {
  total: Cents;
}

/**
 * What a list says that a project is worth. `accepted` is the sum of its accepted work, once for each
 * currency. `latest` is its newest estimate, unless accepted work has settled that.
 */
export function projectFigures(newestFirst: readonly (Totalled & Amount)[]) {
  const work = newestFirst.filter(({ status }) => status === 'accepted');
  const accepted = [...new Set(work.map(({ currency }) => currency))].map((currency): Amount => {
    const parts = work.filter((document) => document.currency === currency);
    // A document keeps the decimals that it was sent with, so those of one currency can differ.
    const decimals = Math.max(...parts.map((part) => part.decimals));
    const total = sumOf(parts.map((part) => rescale(part.total, part.decimals, decimals)));
    return { currency, decimals, total };
  });

  const newest = newestFirst.find(pricesWholeJob);
  if (!newest) return { accepted, latest: null };
  const { status, currency, decimals, total } = newest;
  const isSettled = accepted.length > 0 && (status === 'accepted' || status === 'rejected');
  return { accepted, latest: isSettled ? null : { status, currency, decimals, total } };
}
