import { readFile } from 'node:fs/promises';

/** Does what opens the file picker, and picks a path, a { name, content }, or a list of either. */
export async function pickFile(page, file, openPicker) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  const payloadOf = ({ name, content, mimeType = 'application/octet-stream' }) => ({
    name,
    mimeType,
    buffer: Buffer.from(content),
  });
  await chooser.setFiles(
    [file].flat().map((each) => (typeof each === 'string' ? each : payloadOf(each))),
  );
}

/** Does what starts a download, and returns the file. */
export async function catchDownload(page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  const path = await download.path();
  return { name: download.suggestedFilename(), path, bytes: await readFile(path) };
}
