import type { Connection } from './connection';
import { migrate } from './migrate';
import { type DeviceDefaults, ensureSettings } from './settings';
import { type Environment, Store } from './store';

export async function openStore(
  connection: Connection,
  environment: Environment,
  defaults: DeviceDefaults,
): Promise<Store> {
  await migrate(connection);
  const store = new Store(connection, environment);
  await store.write(ensureSettings, defaults);
  return store;
}
