import type { Bill } from '@/domain/bills/bill';
import { BillRefusal } from '@/domain/bills/refusal';
import type { Pace } from '@/pacing/pace';
import { unpacking } from '@/spreadsheet/read/unpack';
import { isZip, listZip } from '@/spreadsheet/read/zip';

import { readBc3Bill } from '../formats/bc3/bill';
import { CatalogueRefusal, fileOfBytes } from '../formats/catalogue';
import { type TradeFormat, tradeFormatOf } from '../formats/file-kind';
import { readGaeb90 } from '../formats/gaeb-90/read';
import { readGaebXml } from '../formats/gaeb-xml/read';

/** A catalogue's archive holds a few files, and it is enough to know one of them. */
const MEMBERS_TO_TRY = 8;

export async function readTradeBill(
  format: TradeFormat,
  bytes: Uint8Array,
  pace: Pace,
): Promise<Bill> {
  if (format === 'GAEB XML') return readGaebXml(bytes, pace);
  if (format === 'GAEB 90') return readGaeb90(bytes, pace);
  if (format === 'BC3') return readBc3Bill(fileOfBytes('', bytes), pace).catch(refuseAsBill);
  throw new BillRefusal(format === 'DATANORM' ? 'isCatalogue' : 'otherFormat', format);
}

/** The code that cuts a BC3 file into records is shared with price bases, and refuses in their words. */
function refuseAsBill(error: unknown): never {
  if (!(error instanceof CatalogueRefusal)) throw error;
  throw new BillRefusal(error.code === 'tooManyItems' ? 'tooManyPositions' : 'damaged');
}

/** Suppliers mostly send DATANORM zipped, and that would be refused as just any archive. */
export function refuseZippedCatalogue(bytes: Uint8Array): void {
  const zip = isZip(bytes) ? listZip(bytes) : null;
  if (!zip || zip.has('[content_types].xml') || zip.has('content.xml')) return;
  for (const entry of [...zip.values()].slice(0, MEMBERS_TO_TRY)) {
    const format = tradeFormatOf(unpacking(entry)() ?? new Uint8Array());
    if (format === 'DATANORM') throw new BillRefusal('isCatalogue', format);
  }
}
