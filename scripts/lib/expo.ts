import { spawnSync } from 'node:child_process';

/** Runs Expo's command line without letting it call out, and exits if it fails. */
export function expo(args: string[], env: Record<string, string> = {}): void {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Bundles the app for release. */
export function exportApp(platforms: string[], folder: string): void {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  expo(['export', ...targets, '--output-dir', folder], { EXPO_UNSTABLE_HEADLESS: '1' });
}
