#!/usr/bin/env node
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import sirv from 'sirv';

const HOST = '127.0.0.1';
const DEFAULT_PORT = '7341';
const HELP = `Usage: construction-estimates [--port NUMBER]

Serves the app to this computer only, and prints the address to open.

  -p, --port NUMBER  The port to serve on (default ${DEFAULT_PORT})
  -h, --help         Show this help

Your data is kept by the browser and belongs to the address, port included.
On another port the app starts empty: move data with a backup from Settings.`;

function fail(message) {
  console.error(message);
  process.exit(1);
}

function readOptions() {
  try {
    return parseArgs({
      options: {
        port: { type: 'string', short: 'p', default: DEFAULT_PORT },
        help: { type: 'boolean', short: 'h' },
      },
    }).values;
  } catch (error) {
    return fail(`${error.message}\n\n${HELP}`);
  }
}

function serve(port) {
  const address = `http://${HOST}:${port}/`;
  const site = fileURLToPath(new URL('../dist', import.meta.url));
  createServer(sirv(site, { etag: true, maxAge: 0 }))
    .on('error', ({ code, message }) =>
      fail(
        code === 'EADDRINUSE'
          ? `Port ${port} is in use. If the app is already running, open ${address}\n` +
              'Otherwise stop the other program. --port chooses another port, with separate data.'
          : `Cannot serve on port ${port}: ${message}`,
      ),
    )
    .listen(port, HOST, () => console.log(`Open ${address} in your browser. Ctrl+C stops it.`));
}

const { port, help } = readOptions();
if (help) console.log(HELP);
else if (/^[1-9]\d*$/.test(port) && Number(port) <= 65535) serve(Number(port));
else fail(`--port takes a number from 1 to 65535, not "${port}".`);
