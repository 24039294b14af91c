// The whole app on a stand-in phone. Each test starts on a phone where it has never run.
import { render, screen, waitFor } from '@testing-library/react-native';

import App from '@/app/app';

import { stopDatabases } from './device/sqlite';
import { settle, texts } from './user';

export { device } from './device';
export * from './user';
export { screen, waitFor, within } from '@testing-library/react-native';

export async function launchApp() {
  await render(<App />);
  await waitFor(() => expect(texts()).not.toHaveLength(0), { interval: 10 });
  await settle();
}

/** Kills the app, so that only what it has committed survives, and opens it again. */
export async function restart() {
  stopDatabases();
  await screen.unmount();
  await launchApp();
}
