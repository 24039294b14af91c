import type { OpenDocument } from '@/data/document/open-document';
import { useStore } from '@/data/reads';
import type { Signature } from '@/domain/documents/document';
import { type DocumentStatus, isForSupplier } from '@/domain/documents/kinds';
import { recordStatus } from '@/store/documents/status';

import { useMakePrintable } from './use-printable';

/** Moves the document on, keeping what the client saw. A signature accepts a draft too. */
export function useChangeStatus(open: OpenDocument) {
  const store = useStore();
  const makePrintable = useMakePrintable();

  return async (status: DocumentStatus, signature: Signature | null = null) => {
    const { header, lines } = await open.settle();
    // What is kept is what its reader has, and a supplier has the order, not the office's copy.
    const version = isForSupplier(header) ? 'order' : 'full';
    const printable = await makePrintable({ header: { ...header, signature }, lines }, version);
    await store.write(recordStatus, header.id, status, printable);
    await open.refresh();
  };
}
