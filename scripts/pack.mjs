// The archive holds a finished web build, so of the app's dependencies it needs only the file
// server. They cannot be devDependencies instead: Expo's native builds look for them by that name.
import { copyFileSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

const MANIFEST = 'package.json';
const ORIGINAL = 'build/package.json.original';

if (process.env.npm_lifecycle_event === 'prepack') {
  const manifest = JSON.parse(readFileSync(MANIFEST, 'utf8'));
  const dependencies = { sirv: manifest.dependencies.sirv };
  copyFileSync(MANIFEST, ORIGINAL);
  writeFileSync(MANIFEST, JSON.stringify({ ...manifest, dependencies }, null, 2));
} else {
  renameSync(ORIGINAL, MANIFEST);
}
