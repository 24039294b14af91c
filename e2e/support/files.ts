import { readFile } from 'node:fs/promises';

/** Does what opens the file picker, and picks a path or a { name, content }. */
export async function pickFile(page, file, openPicker) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : {
          name: file.name,
          mimeType: file.mimeType ?? 'application/octet-stream',
          buffer: Buffer.from(file.content),
        },
  );
}

/** Does what starts a download, and returns the file. */
export async function catchDownload(page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  const path = await download.path();
  return { name: download.suggestedFilename(), path, bytes: await readFile(path) };
}
