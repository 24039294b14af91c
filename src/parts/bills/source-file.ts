import { BillRefusal } from '@/domain/bills/refusal';
import type { BillSource } from '@/domain/bills/source';
import { fileName } from '@/domain/documents/file-name';
import type { Translate } from '@/i18n/translator';
import { readBill } from '@/import/bill';
import type { Pace } from '@/pacing/pace';
import type { OutgoingFile } from '@/platform/outgoing';
import { XLSX_TYPE } from '@/spreadsheet/write/xlsx';
import { getBillFile } from '@/store/bills/files';
import type { Store } from '@/store/db/store';

/** The client's file that is kept with an estimate, and the bill as it reads. */
export async function readSource(
  store: Store,
  { fileId, choices }: Pick<BillSource, 'fileId' | 'choices'>,
  pace: Pace,
) {
  const bytes = await store.read(getBillFile, fileId);
  return { bytes, bill: await readBill(bytes, pace, JSON.parse(choices)) };
}

/** Under the name that the client gave it, with another extension for another phase. */
export function outgoingBill(name: string, bytes: Uint8Array, newExtension?: string): OutgoingFile {
  const [, stem = name, oldExtension = 'txt'] = /^(.*)\.(\w+)$/s.exec(name) ?? [];
  const extension = newExtension ?? oldExtension;
  const type = extension.toLowerCase() === 'xlsx' ? XLSX_TYPE : 'application/octet-stream';
  return { name: fileName(stem, extension), bytes, type };
}

/** Undefined for an error that is no refusal. */
export function billRefusalText(error: unknown, t: Translate): string | undefined {
  if (!(error instanceof BillRefusal)) return undefined;
  return t(`billFile.refusal.${error.code}`, { subject: error.subject });
}
