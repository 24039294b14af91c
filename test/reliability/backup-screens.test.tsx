import { device, launchApp, restart, screen, see, seeNo, tap, type } from '@test/app';

import {
  changePhone,
  exportBackup,
  runSql,
  tapAndPick,
  whileClosed,
  writeEstimate,
} from './support/phone';

async function launchWithEstimate(client) {
  await launchApp();
  await writeEstimate(client);
  await restart();
}

test('a business moves to a new phone', async () => {
  await launchWithEstimate('Ann');
  const file = await exportBackup();
  expect(file.name).toMatch(/^Estimates \d{4}-\d\d-\d\d\.backup$/);
  await see('Last exported: today');

  await changePhone();
  await tapAndPick('Restore a backup', file);
  await tap('Restore');
  await see('Backup restored');
  await tap(/^Ann/);
  await tap(/^E-\d{4}-0001/);
  await see('Tiling');
});

test('a restore shows both sides, asks, and can be undone', async () => {
  await launchWithEstimate('Ann');
  const file = await exportBackup();
  await tap('Back');
  await writeEstimate('Bob');
  await restart();

  await tap('Settings');
  await tapAndPick(/^Restore backup/, file);
  await see('In the backup');
  expect(screen.getByLabelText('Estimates 2 1')).toBeTruthy();
  await tap('Cancel');
  await seeNo('Undo the last restore');

  await tapAndPick(/^Restore backup/, file);
  await tap('Restore');
  await see('Recently edited');
  await seeNo('Bob');

  await restart();
  await tap('Settings');
  await tap(/^Undo the last restore/);
  await tap('Restore');
  await see('Bob');
  await tap('Undo');
  await tap('Restore');
  await seeNo('Bob');
  await see('Ann');
});

test('a backup that is cut in half is refused, and the data stays', async () => {
  await launchWithEstimate('Ann');
  const { name, bytes } = await exportBackup();
  await tapAndPick(/^Restore backup/, { name, bytes: bytes.subarray(0, bytes.length / 2) });
  await see(/It is cut off or has been changed/);
  await tap('OK');
  await restart();
  await see('$80.00');
});

test("Home offers a backup of a week's work until one has been saved", async () => {
  const reminder = 'A week’s work is only on this device';
  await launchWithEstimate('Ann');
  await see('Ann');
  await seeNo(reminder);
  await whileClosed(() => runSql('UPDATE backup_state SET unexported_since = 1'));

  device.diskFull = true;
  await tap(reminder);
  await see(/the storage is full/);
  device.diskFull = false;
  await tap('Retry');
  await tap('Not yet');
  await tap(reminder);
  await tap('Yes');
  await seeNo(reminder);
});

test('a job goes to a colleague, who is shown the clash and gets no twin', async () => {
  await launchWithEstimate('Ann');
  async function sendJob() {
    await tap(/^Ann/);
    await tap('More actions');
    await tap('Send a job');
    await tap('Without my costs');
    return device.takeSharedFile();
  }
  async function openJob(file) {
    await restart();
    await tap('Settings');
    await tapAndPick(/^Open a job/, file);
  }
  const first = await sendJob();
  expect(first.name).toBe('Ann.job');
  await tap(/^E-\d{4}-0001/);
  await type('Quantity of Tiling', '3');
  await restart();
  const second = await sendJob();

  await changePhone();
  await writeEstimate('Bob');
  await openJob(first);
  await see(/0001 is already used here, so “Ann” becomes E-\d{4}-0001\/2/);
  await tap('Add the job');
  await see(/0001\/2/);
  await openJob(first);
  await see('This job is already here, unchanged');
  await openJob(second);
  await see(/The file is newer/);
  await tap('Replace');
  await see('$120.00');
  expect(await runSql('SELECT name FROM projects ORDER BY name')).toEqual([['Ann'], ['Bob']]);
});
