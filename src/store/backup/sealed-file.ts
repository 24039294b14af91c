import type { Instant } from '@/domain/numbers/calendar-date';

import type { Installation } from '../db/installation';
import { FileRefusal } from './refusal';

// A backup or a job is a SQLite database with a seal in its header: its kind, the time at which it
// was made, and a checksum, since SQLite's own checks would not notice a changed price. The bytes
// are sealed and unsealed in place, because a phone may have no memory for a second copy of them.

export const FILE_KINDS = {
  backup: { applicationId: 0x45_53_54_42, maxMegabytes: 500, misplaced: 'isBackup' },
  job: { applicationId: 0x45_53_54_4a, maxMegabytes: 50, misplaced: 'isJob' },
} as const;
export type FileKind = keyof typeof FILE_KINDS;

/** SQLite's `application_id`, and then the 20 bytes that it reserves and never reads. */
const AT = { kind: 68, time: 72, checksum: 80, end: 92 };

export function checkSize(kind: FileKind, bytes: number | undefined): void {
  if (bytes && bytes > FILE_KINDS[kind].maxMegabytes * 1e6) throw new FileRefusal('tooLarge');
}

export async function seal(app: Installation, kind: FileKind, image: Uint8Array, madeAt: Instant) {
  // The remains of a database can be shorter than its header.
  if (image.length < AT.end) return image;
  viewOf(image).setUint32(AT.kind, FILE_KINDS[kind].applicationId);
  viewOf(image).setFloat64(AT.time, madeAt);
  image.set(await checksumOf(app, image), AT.checksum);
  return image;
}

/** Leaves the bytes a plain database again, and gives the time at which they were sealed. */
export async function unseal(app: Installation, kind: FileKind, file: Uint8Array) {
  const id = file.length >= AT.time && viewOf(file).getUint32(AT.kind);
  const actual = Object.values(FILE_KINDS).find(({ applicationId }) => applicationId === id);
  if (actual !== FILE_KINDS[kind]) throw new FileRefusal(actual?.misplaced ?? 'foreign');
  checkSize(kind, file.length);

  const stated = file.subarray(AT.checksum, AT.end).join();
  if (stated !== (await checksumOf(app, file)).join()) throw new FileRefusal('damaged');
  const madeAt: Instant = viewOf(file).getFloat64(AT.time);
  file.fill(0, AT.time, AT.end);
  return madeAt;
}

/** The start of a SHA-256 of the file, with the place of the checksum cleared. */
async function checksumOf(app: Installation, file: Uint8Array): Promise<Uint8Array> {
  const digest = await app.sha256(file.fill(0, AT.checksum, AT.end) as Uint8Array<ArrayBuffer>);
  return new Uint8Array(digest, 0, AT.end - AT.checksum);
}

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
