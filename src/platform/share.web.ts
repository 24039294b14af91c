import type { OutgoingFile, ShareOutcome } from './outgoing';

const DOWNLOAD_TIME_MS = 60_000;

export async function shareFile(file: OutgoingFile): Promise<ShareOutcome> {
  const data = { files: [browserFile(file)] };
  try {
    if (navigator.canShare?.(data)) return await navigator.share(data).then(() => 'shared');
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    // Chrome says that it can share a workbook and then refuses, so download it instead.
  }
  await saveFile(file);
  return 'shared';
}

export async function saveFile(file: OutgoingFile): Promise<boolean> {
  const href = URL.createObjectURL(browserFile(file));
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_TIME_MS);
  return true;
}

function browserFile({ name, bytes, type }: OutgoingFile): File {
  return new File([bytes as Uint8Array<ArrayBuffer>], name, { type });
}
