import type { DocumentHeader } from '../documents/document';
import { isExtraWork } from '../documents/kinds';
import type { Cents } from '../numbers/decimal';
import { sumOf } from '../numbers/money';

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
