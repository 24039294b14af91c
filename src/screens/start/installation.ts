import { copies } from '@/platform/copies';
import * as database from '@/platform/database';
import { environment, sha256 } from '@/platform/device';
import type { Installation } from '@/store/installation';
import { MIGRATIONS } from '@/store/migrate';

export const installation: Installation = {
  ...environment,
  ...database,
  sha256,
  copies,
  migrations: MIGRATIONS,
};
