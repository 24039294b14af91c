import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { serve } from '../scripts/lib/serve';
import { expect, test as base } from './support/test';

// npm's own variables would point the commands below back at this checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(?!config_(registry|cache)$)/.test(name)),
);
const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
const NPX = ['--no', '--', 'construction-estimates'];

/** Packing rewrites package.json for a moment, so it is done in a copy while other checks run. */
function packCopy(folder) {
  const copy = path.join(folder, 'checkout');
  const sources = execFileSync('git', ['ls-files', '-z', '-co', '--exclude-standard'], {
    encoding: 'utf8',
  });
  for (const file of [...sources.split('\0'), 'dist', 'build/web-sources'].filter(existsSync)) {
    cpSync(file, path.join(copy, file), { recursive: true, preserveTimestamps: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'), 'junction');
  return path.join(
    folder,
    npm(copy, 'pack', '--pack-destination', folder).trim().split('\n').at(-1),
  );
}

const SOURCES = {
  "npm pack's file": packCopy,
  'a local git URL': () => `git+${pathToFileURL('.').href}`,
};

const test = base.extend({
  baseURL: async ({}, use) => {
    const placeholder = await serve();
    placeholder.close();
    await use(placeholder.url);
  },
  folder: async ({}, use) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'estimates-package-'));
    await use(folder);
    rmSync(folder, { recursive: true, force: true });
  },
});

for (const [source, prepare] of Object.entries(SOURCES)) {
  test(`installed from ${source}, the command serves the app`, async ({
    page,
    app,
    folder,
    baseURL,
  }) => {
    const cwd = path.join(folder, 'office');
    const { port } = new URL(baseURL);
    const run = (...args) => spawnSync('npx', [...NPX, ...args], { cwd, env, encoding: 'utf8' });
    mkdirSync(cwd);
    writeFileSync(path.join(cwd, 'package.json'), '{}');
    const specifier = prepare(folder);
    npm(cwd, 'install', '--no-audit', '--no-fund', '--prefer-offline', specifier);
    if (specifier.endsWith('.tgz')) {
      expect(existsSync(path.join(cwd, 'node_modules/react-native'))).toBe(false);
    }

    expect(run('--help')).toMatchObject({ status: 0, stdout: expect.stringContaining('--port') });
    expect(run('--port', 'http')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('65535'),
    });

    // In a group of its own, so that stopping it stops what npx started too.
    const server = spawn('npx', [...NPX, '--port', port], { cwd, env, detached: true });
    try {
      expect(String(await once(server.stdout, 'data'))).toContain(baseURL);
      expect(run('--port', port)).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('in use'),
      });

      await page.goto('./');
      await app.home.startEstimate({ client: 'Client A', project: 'Bathroom refit' });
      await app.editor.writeLine({ description: 'Wall tiling', quantity: '12.5', price: '40' });
      await app.editor.seeFigure('Total', '$500.00');
      await page.reload();
      await app.editor.seeFigure('Total', '$500.00');
    } finally {
      process.kill(-server.pid);
    }
  });
}
