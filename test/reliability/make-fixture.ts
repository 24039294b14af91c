// Writes the fixture of the schema's latest version. Those of earlier versions are never rewritten.
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { MIGRATIONS } from '@/store/db/migrate';

import { newDevice, removeDevices } from './support/device';
import { backupOf } from './support/files';
import { fixturePath } from './support/fixtures';
import { fullBusiness } from './support/full-business';

async function main() {
  const device = await fullBusiness(await newDevice().launch());
  writeFileSync(fixturePath(MIGRATIONS.length), gzipSync(await backupOf(device), { level: 9 }));
  await device.store.close();
  removeDevices();
}

void main();
