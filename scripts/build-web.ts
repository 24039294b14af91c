import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { exportApp } from './lib/expo';
import { filesIn, fingerprint } from './lib/files';
import { flatten } from './web/flatten';
import { registerServiceWorker, writeServiceWorker } from './web/offline';

const SITE = 'dist';
const STAMP = 'build/web-sources';
const SOURCES = [
  'app.config.ts',
  'babel.config.js',
  'index.ts',
  'metro.config.js',
  'package-lock.json',
  'public',
  'scripts/build-web.ts',
  'scripts/web',
  'src',
];

const sources = fingerprint(SOURCES.flatMap(filesIn).filter((file) => !/\.test\.tsx?$/.test(file)));
const isCurrent = existsSync(SITE) && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources;

if (!isCurrent) {
  rmSync(STAMP, { force: true });
  exportApp(['web'], SITE);
  flatten(SITE);
  registerServiceWorker(SITE);
  writeServiceWorker(SITE);
  mkdirSync('build', { recursive: true });
  writeFileSync(STAMP, sources);
}
