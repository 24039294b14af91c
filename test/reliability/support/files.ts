import { makeBackup, openBackup } from '@/store/backup/backup';
import { restore } from '@/store/backup/restore';
import { seal } from '@/store/backup/sealed-file';
import { withConnection } from '@/store/db/connection';
import { openJobFile } from '@/store/jobs/job-file';
import { previewArrival, takeInJob } from '@/store/jobs/receive';

const PAGE_SIZE_AT = 16;

export const backupOf = async (device) => (await makeBackup(device, device.store)).bytes;

/** Opening a file uses up its bytes, and a test may need them again. */
const copyOf = (bytes) => new Uint8Array(bytes);

export const restoreFrom = (device, bytes, source = 'file') =>
  openBackup(device, copyOf(bytes), (backup) => restore(device, device.store, backup, source));

/** Opens a job file and agrees to whatever is asked. Gives what was asked. */
export async function receiveJob(device, bytes) {
  const job = await openJobFile(device, copyOf(bytes));
  const arrival = await previewArrival(device.store, job);
  if (arrival.age !== 'same') await takeInJob(device, device.store, job);
  return arrival;
}

/** The file with its database changed by some SQL, under a seal that is valid again. */
export async function resealed(device, kind, bytes, sql) {
  return withConnection(device.openScratch(bytes), async (connection) => {
    await connection.exec(sql);
    return seal(device, kind, await connection.serialize(), device.now());
  });
}

/** A database's bytes with one of its pages, counted from 1, overwritten. */
export function withPageDestroyed(image, page) {
  const bytes = Buffer.from(image);
  const size = bytes.readUInt16BE(PAGE_SIZE_AT);
  return bytes.fill(0x5a, (page - 1) * size, page * size);
}
