import * as database from '@/platform/database';
import { environment, sha256 } from '@/platform/device';
import { snapshots } from '@/platform/snapshots';
import type { Installation } from '@/store/db/installation';
import { MIGRATIONS } from '@/store/db/migrate';

export const installation: Installation = {
  ...environment,
  ...database,
  sha256,
  snapshots,
  migrations: MIGRATIONS,
};
