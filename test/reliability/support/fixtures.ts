import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { MIGRATIONS } from '@/store/db/migrate';

import { DAY, newDevice } from './device';
import { restoreFrom } from './files';

export const fixturePath = (version) => `test/reliability/fixtures/version-${version}.backup.gz`;

/** A backup of a populated business, as the app made it at that version of the schema. */
export const readFixture = (version) =>
  new Uint8Array(gunzipSync(readFileSync(fixturePath(version))));

/** A device with the latest fixture's business, which is quicker than growing one. */
export async function deviceWithBusiness() {
  const device = await newDevice({ name: 'z' }).launch();
  device.time += DAY;
  await restoreFrom(device, readFixture(MIGRATIONS.length));
  return device;
}
