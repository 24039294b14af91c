import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { filesIn, fingerprint } from '../lib/files';

const WORKER = 'service-worker.js';

/** Has the page register the service worker. The development server's page has none. */
export function registerServiceWorker(site: string): void {
  const page = path.join(site, 'index.html');
  // In the page itself, since each script that is fetched delays a launch.
  const script = `<script>${readFileSync(path.join(__dirname, 'register.js'), 'utf8')}</script>`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${script}</head>`));
}

/** Writes the service worker that keeps every file of the site for use with no network. */
export function writeServiceWorker(site: string): void {
  const files = filesIn(site)
    .map((file) => ({ url: path.basename(file), revision: fingerprint([file]) }))
    .filter(({ url }) => url !== WORKER);
  buildSync({
    entryPoints: [path.join(__dirname, WORKER)],
    outfile: path.join(site, WORKER),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}
