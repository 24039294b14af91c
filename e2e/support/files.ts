import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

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

/** Leaves the app, and damages its database so that it will not open again. */
export async function damageDatabase(page) {
  await page.goto('./manifest.json');
  await expect(() => page.evaluate(overwriteHeader)).toPass();
}

async function overwriteHeader() {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of pool.values()) {
    if (!(await (await handle.getFile()).text()).startsWith('/estimates.db\0')) continue;
    const writer = await handle.createWritable({ keepExistingData: true });
    await writer.write({ type: 'write', position: 4_096, data: new Uint8Array(100) });
    await writer.close();
  }
}
