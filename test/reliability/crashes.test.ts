import { spawn } from 'node:child_process';
import { cpSync, existsSync, rmSync, watch, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { sized } from '@test/size';
import { buildSync } from 'esbuild';

import { openBackup } from '@/store/backup/backup';
import { listSnapshots } from '@/store/backup/snapshots';
import { withConnection } from '@/store/db/connection';
import { createPricelist } from '@/store/pricelists/lists';

import { runWork, WORK } from './support/crash-work';
import { newDevice, removeDevices } from './support/device';
import { dumpFile, dumpOf, report } from './support/dump';
import { backupOf } from './support/files';
import { growBusiness } from './support/operations';
import { randomFrom } from './support/random';
import { anyItem } from './support/records';

const KILLS_EACH = sized(15, 50);
const AT_ONCE = 2;
let template, childScript;

// Hundreds of processes take minutes on a busy machine.
jest.setTimeout(600_000);

beforeAll(async () => {
  const [device, other] = [await newDevice().launch(), await newDevice({ name: 'b' }).launch()];
  for (const { store } of [await growBusiness(device), await growBusiness(other, { seed: 2 })]) {
    const r = randomFrom(1);
    const rows = r.some(500, 500, (index) => anyItem(r, index));
    await store.write(createPricelist, { name: 'Merchant', kind: 'material' }, rows);
  }
  await device.store.close();
  template = device.folder;
  writeFileSync(join(template, 'other.backup'), await backupOf(other));

  childScript = join(other.folder, 'child.js');
  buildSync({
    entryPoints: [join(__dirname, 'support/crash-child.ts')],
    outfile: childScript,
    bundle: true,
    minify: true,
    platform: 'node',
    external: ['@photostructure/sqlite'],
  });
});

afterAll(removeDevices);

function snapshotOfTemplate() {
  const device = newDevice();
  cpSync(template, device.folder, { recursive: true });
  return device;
}

/** Runs the work in a process of its own, and kills that after so many milliseconds or mid-write. */
function runChild(name, { folder }, killAfter) {
  const child = spawn(process.execPath, [childScript, name, folder], {
    env: { ...process.env, NODE_PATH: resolve('node_modules') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let [marks, startedAt, lastAt, timer] = [0];
  const kill = () => child.kill('SIGKILL');
  const watcher = watch(folder, (_event, file) => {
    if (killAfter === 'journal' && file === 'estimates.db-journal') kill();
  });
  child.stdout.on('data', (dots) => {
    marks += dots.length;
    lastAt = performance.now();
    startedAt ??= lastAt;
    if (typeof killAfter === 'number') timer ??= setTimeout(kill, killAfter);
  });
  return new Promise((done) => {
    child.on('close', (exitCode) => {
      clearTimeout(timer);
      watcher.close();
      done({ exitCode, acknowledged: Math.max(0, marks - 1), took: lastAt - startedAt });
    });
  });
}

test.each(Object.keys(WORK))('a process that is killed while %s loses nothing', async (name) => {
  const states = [];
  await runWork(name, snapshotOfTemplate().folder, async (device) => {
    states.push(JSON.stringify(await dumpFile(device)));
  });
  expect(new Set(states).size).toBe(states.length);
  const undisturbed = await runChild(name, snapshotOfTemplate());
  expect(undisturbed).toMatchObject({ exitCode: 0, acknowledged: states.length - 1 });

  const r = randomFrom(1);
  let midWrite = 0;
  async function killOnce(killAfter) {
    const device = snapshotOfTemplate();
    const { exitCode, acknowledged } = await runChild(name, device, killAfter);
    expect(exitCode ?? 0).toBe(0);
    if (existsSync(`${device.file}-journal`)) midWrite++;

    const state = await withConnection(device.openDatabase(), async (connection) => {
      expect(await connection.query('PRAGMA integrity_check')).toEqual([['ok']]);
      return JSON.stringify(await dumpOf(connection));
    });
    // The write that was under way may have committed just before it could be acknowledged.
    expect([acknowledged, acknowledged + 1]).toContain(states.indexOf(state));
    const snapshots = await listSnapshots(device);
    if (/restoring|migrating/.test(name) && state !== states[0]) expect(snapshots).toHaveLength(1);
    for (const snapshot of snapshots)
      await openBackup(device, await device.snapshots.read(snapshot.name), jest.fn());
    rmSync(device.folder, { recursive: true });
    // A kill that came after the last write proves little, so it is made again, and sooner.
    if (acknowledged === states.length - 1) {
      await killOnce((killAfter === 'journal' ? undisturbed.took : killAfter) * r.fraction());
    }
  }
  // A swap is so short that chance alone would seldom hit it.
  const moments = r.some(KILLS_EACH, KILLS_EACH, () =>
    r.int(1, 3) === 1 ? 'journal' : r.fraction() * undisturbed.took,
  );
  await Promise.all(
    Array.from({ length: AT_ONCE }, async () => {
      while (moments.length > 0) await killOnce(moments.pop());
    }),
  );
  report(KILLS_EACH, `kills while ${name}, ${midWrite} of them in the middle of a transaction`);
});
