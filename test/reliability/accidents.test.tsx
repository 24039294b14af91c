import { readFileSync, writeFileSync } from 'node:fs';

import { device, field, launchApp, restart, screen, see, seeNo, tap, type } from '@test/app';
import { act } from '@testing-library/react-native';

import {
  DATABASE,
  exportBackup,
  runSql,
  tapAndPick,
  whileClosed,
  writeEstimate,
} from './support/phone';

/** React reports each error that a boundary catches. */
const expectErrorReports = () => jest.spyOn(console, 'error').mockImplementation(() => undefined);
afterEach(() => jest.restoreAllMocks());

/** Two taps with nothing in between, and a third once the first has done its work. */
async function tapRepeatedly(name) {
  const button = await screen.findByRole('button', { name });
  const press = () => button.props.onClick({ nativeEvent: {}, currentTarget: 1, target: 1 });
  await act(async () => {
    press();
    press();
    await new Promise((resolve) => setTimeout(resolve));
    press();
  });
}

test('a double tap creates one record and takes one number', async () => {
  await launchApp();
  await tap('Create a client');
  await type('Name', 'Ann');
  await tapRepeatedly('Save');
  await tap('New estimate');
  await type('Client name', 'Bob');
  await tapRepeatedly('Start estimate');
  await field('Description');

  expect(await runSql('SELECT name FROM clients ORDER BY name')).toEqual([['Ann'], ['Bob']]);
  const sql = 'SELECT count(*), next_estimate_number FROM documents, settings';
  expect(await runSql(sql)).toEqual([[1, 2]]);
});

test('the last keystroke survives going back, and the app being ended', async () => {
  await launchApp();
  await writeEstimate('Ann');
  await type('Quantity of Tiling', '3', { stay: true });
  await tap('Back');
  await see('$120.00');

  await restart();
  await tap(/^Ann/);
  await tap(/^E-\d{4}-0001/);
  await type('Quantity of Tiling', '4', { stay: true });
  await restart();
  await see('$160.00');
});

test('on a full disk the app opens, asks before dropping an edit, and marks nothing as sent', async () => {
  await launchApp();
  await writeEstimate('Ann');
  device.diskFull = true;
  await restart();
  await tap(/^Ann/);
  await tap(/^E-\d{4}-0001/);
  await tap('Share');
  await tap(/^Excel/);
  await see(/the storage is full/);
  expect(device.sharedFiles).toEqual([]);
  expect(await runSql('SELECT status FROM documents')).toEqual([['draft']]);

  await type('Quantity of Tiling', '3');
  await tap('Back');
  await tap('Keep editing');
  await see('$120.00');
});

test('a screen that throws shows a way out, and works again once the cause is gone', async () => {
  expectErrorReports();
  await launchApp();
  await writeEstimate('Ann');
  await restart();
  await tap(/^Ann/);
  await see(/^E-\d{4}-0001/);
  await runSql("UPDATE lines SET measurements = '{'");
  await tap(/^E-\d{4}-0001/);
  await see('This screen could not be shown');

  await runSql('UPDATE lines SET measurements = NULL');
  await tap('Retry');
  await see('Tiling');
});

test('when Home itself throws, a backup can still be restored', async () => {
  expectErrorReports();
  await launchApp();
  await writeEstimate('Ann');
  await restart();
  const file = await exportBackup();
  await whileClosed(() => runSql("UPDATE documents SET currency = '?'"));
  await see('This screen could not be shown');

  await tap('Backup');
  await tapAndPick(/^Restore backup/, file);
  await tap('Restore');
  await see('$80.00');
});

test('data from a newer version is left alone, and can be exported', async () => {
  expectErrorReports();
  await launchApp();
  await whileClosed(() => runSql('PRAGMA user_version = 999'));
  const before = readFileSync(DATABASE);
  await see(/saved by a newer version of the app/);
  await tap('Retry');
  await tap('Export the data as it is');
  const { bytes } = await device.takeSharedFile();

  expect(before.subarray(100).equals(bytes.subarray(100, before.length))).toBe(true);
  expect(readFileSync(DATABASE).equals(before)).toBe(true);
});

test("damaged data is replaced from one of the device's copies, and kept aside", async () => {
  expectErrorReports();
  await launchApp();
  const empty = await exportBackup();
  await tap('Back');
  await writeEstimate('Ann');
  await restart();
  await tap('Settings');
  await tapAndPick(/^Restore backup/, empty);
  await tap('Restore');
  await see('Backup restored');

  await whileClosed(() => writeFileSync(DATABASE, readFileSync(DATABASE).fill(0, 0, 100)));
  await see(/The data on this device is damaged/);
  await tap(/^Before a restore/);
  await tap('Restore');
  await see('$80.00');
  await seeNo('The app cannot open your data');
  await tap('Settings');
  await tap('Automatic copies');
  await see('Data that would not open');
});
