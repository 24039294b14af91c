import type { Instant } from '@/domain/calendar-date';

import type { Installation } from '../installation';
import { FileRefusal } from './refusal';

// A backup or a job is a SQLite database followed by a seal: the time at which it was made, and a
// SHA-256 of all that comes before. SQLite's own checks would not notice a changed price.

export const FILE_KINDS = {
  backup: { applicationId: 0x45_53_54_42, maxMegabytes: 500, misplaced: 'isBackup' },
  job: { applicationId: 0x45_53_54_4a, maxMegabytes: 50, misplaced: 'isJob' },
} as const;
export type FileKind = keyof typeof FILE_KINDS;

/** Where SQLite's header leaves room to say whose file it is. */
const APPLICATION_ID_AT = 68;
const TIME_BYTES = 8;
const DIGEST_BYTES = 32;

export function checkSize(kind: FileKind, bytes: number | undefined): void {
  if (bytes && bytes > FILE_KINDS[kind].maxMegabytes * 1e6) throw new FileRefusal('tooLarge');
}

export async function seal(app: Installation, kind: FileKind, image: Uint8Array, madeAt: Instant) {
  const file = new Uint8Array(image.length + TIME_BYTES + DIGEST_BYTES);
  file.set(image);
  const view = new DataView(file.buffer);
  // The remains of a database can be shorter than its header.
  if (image.length > APPLICATION_ID_AT) {
    view.setUint32(APPLICATION_ID_AT, FILE_KINDS[kind].applicationId);
  }
  view.setFloat64(image.length, madeAt);
  file.set(await digestOf(app, file), file.length - DIGEST_BYTES);
  return file;
}

export async function unseal(app: Installation, kind: FileKind, file: Uint8Array) {
  const view = new DataView(file.buffer, file.byteOffset, file.length);
  const id = file.length >= APPLICATION_ID_AT + 4 && view.getUint32(APPLICATION_ID_AT);
  const actual = Object.values(FILE_KINDS).find(({ applicationId }) => applicationId === id);
  if (actual !== FILE_KINDS[kind]) throw new FileRefusal(actual?.misplaced ?? 'foreign');
  checkSize(kind, file.length);

  const digest = await digestOf(app, file);
  const isIntact = file.subarray(-DIGEST_BYTES).every((byte, index) => byte === digest[index]);
  if (!isIntact) throw new FileRefusal('damaged');
  const imageLength = file.length - TIME_BYTES - DIGEST_BYTES;
  return { image: file.subarray(0, imageLength), madeAt: view.getFloat64(imageLength) };
}

async function digestOf(app: Installation, file: Uint8Array): Promise<Uint8Array> {
  const sealed = file.subarray(0, -DIGEST_BYTES) as Uint8Array<ArrayBuffer>;
  return new Uint8Array(await app.sha256(sealed));
}
