import { Directory } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { cacheFile } from './cache-file';
import type { OutgoingFile, ShareOutcome } from './outgoing';

export async function shareFile(file: OutgoingFile): Promise<ShareOutcome> {
  if (!(await isAvailableAsync())) return 'unavailable';
  await shareAsync(await cacheFile(file), { mimeType: file.type, dialogTitle: file.name });
  return 'unknown';
}

/** Into a folder that the user picks. False if they pick none. */
export async function saveFile({ name, bytes, type }: OutgoingFile): Promise<boolean> {
  // The picker rejects when it is cancelled.
  const folder = await Directory.pickDirectoryAsync().catch(() => null);
  await folder?.createFile(name, type).write(bytes);
  return folder !== null;
}
