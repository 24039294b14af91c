import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const filesIn = (entry: string): string[] =>
  statSync(entry).isDirectory()
    ? readdirSync(entry).flatMap((name) => filesIn(path.join(entry, name)))
    : [entry];

/** A hash of the names and contents of these files and folders, tests aside. */
export function fingerprint(entries: string[]): string {
  const hash = createHash('sha1');
  for (const file of entries.filter(existsSync).flatMap(filesIn)) {
    if (!/\.test\.tsx?$/.test(file)) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}
