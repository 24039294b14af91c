import type { BillSource } from '@/domain/bills/source';
import type { Line } from '@/domain/documents/line';
import type { Pace } from '@/pacing/pace';

import type { Transaction } from '../db/store';
import { type EstimateStart, startEstimate } from '../directory/start-estimate';
import { keepBillFile } from './files';

export interface NewBill {
  source: BillSource;
  bytes: Uint8Array;
  currency: string;
  lines: readonly Line[];
}

/** An estimate of a client's bill, with its file, and with a client and a project where it needs them. */
export async function startBill(tx: Transaction, start: EstimateStart, bill: NewBill, pace?: Pace) {
  const { source, bytes, currency, lines } = bill;
  await keepBillFile(tx, { id: source.fileId, bytes });
  const id = await startEstimate(tx, start, { currency, bill: source }, lines);
  // The last moment at which Cancel takes it all back.
  await pace?.(1);
  return id;
}
