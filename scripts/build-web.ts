import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { exportApp } from './lib/expo';
import { fingerprint } from './lib/fingerprint';

const STAMP = 'dist/.fingerprint';
const sources = fingerprint([
  'app.config.ts',
  'assets',
  'babel.config.js',
  'index.ts',
  'metro.config.js',
  'package-lock.json',
  'public',
  'scripts/build-web.ts',
  'src',
]);

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  exportApp(['web'], 'dist');
  writeFileSync(STAMP, sources);
}
