import { readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { filesIn } from '../lib/files';

/**
 * Moves Expo's bundles and assets beside index.html and makes their addresses relative.
 * As exported they work only at a host's root, and sit in folders that some hosts skip
 * (`_expo`, `node_modules`). Their names hold a hash, so they cannot clash.
 */
export function flatten(site: string): void {
  const folders = ['_expo', 'assets'].map((name) => path.join(site, name));
  const moves = folders.flatMap(filesIn).map((file) => {
    const name = path.basename(file);
    renameSync(file, path.join(site, name));
    return { from: `"/${path.relative(site, file).replaceAll(path.sep, '/')}"`, to: `"./${name}"` };
  });
  for (const entry of [...folders, path.join(site, 'metadata.json')]) {
    rmSync(entry, { recursive: true, force: true });
  }
  for (const file of filesIn(site).filter((name) => /\.(html|js|css)$/.test(name))) {
    const source = readFileSync(file, 'utf8');
    const text = file.endsWith('.js') ? inAscii(source) : source;
    writeFileSync(
      file,
      moves.reduce((rewritten, { from, to }) => rewritten.replaceAll(from, to), text),
    );
  }
}

/** The minifier leaves other letters in patterns, and one is enough to double a script in memory. */
function inAscii(script: string): string {
  return script.replace(
    /(?<!\\)[^\0-\x7f]/g,
    (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
