// Steps on the stand-in phone that the screen tests of this folder share.
import { join } from 'node:path';

import { device, launchApp, screen, see, tap, type } from '@test/app';
import { resetDevice } from '@test/device';
import sqlite, { stopDatabases } from '@test/device/sqlite';
import { openConnection } from '@test/sqlite';

import { withConnection } from '@/store/db/connection';

export const DATABASE = join(sqlite.defaultDatabaseDirectory, 'estimates.db');

/** From Home to the editor, with tiling at 2 × 40.00. */
export async function writeEstimate(client) {
  await tap('New estimate');
  await type('Client name', client);
  await tap('Start estimate');
  await type('Description', 'Tiling');
  await type('Quantity', '2');
  await type('Unit price', '40');
  await tap('Done');
  await see('$80.00');
}

/** From Home to Settings. */
export async function exportBackup(answer = 'Yes') {
  await tap('Settings');
  await tap(/^Export backup/);
  const file = await device.takeSharedFile();
  await tap(answer);
  return file;
}

export async function tapAndPick(name, file) {
  device.offerFile(file.name, file.bytes);
  await tap(name);
}

export async function whileClosed(work) {
  stopDatabases();
  await screen.unmount();
  await work();
  await launchApp();
}

export const changePhone = () => whileClosed(resetDevice);

export const runSql = (sql) =>
  withConnection(openConnection(DATABASE), (connection) => connection.query(sql));
