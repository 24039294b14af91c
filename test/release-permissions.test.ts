import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const root = path.resolve(__dirname, '..');
const modules = path.join(root, 'node_modules');
const project = mkdtempSync(path.join(tmpdir(), 'estimates-prebuild-'));
const read = (...file) => readFileSync(path.resolve(project, ...file), 'utf8');

const permissionTags = (manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? [];
const nameOf = (tag) => /android:name="([^"]+)"/.exec(tag)[1];
const isRemoval = (tag) => tag.includes('tools:node="remove"');

function findManifests(folder) {
  return readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    const file = path.join(folder, entry.name);
    if (entry.isDirectory()) return findManifests(file);
    return entry.name === 'AndroidManifest.xml' ? [file] : [];
  });
}

let manifest;

// Writes the native projects as a release build does, in a copy that leaves the checkout alone.
beforeAll(() => {
  for (const entry of ['app.config.ts', 'assets', 'package.json', 'src/i18n/locales']) {
    cpSync(path.join(root, entry), path.join(project, entry), { recursive: true });
  }
  symlinkSync(modules, path.join(project, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    stdio: 'pipe',
    env: { ...process.env, APP_VARIANT: '', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  manifest = read('android/app/src/main/AndroidManifest.xml');
});

afterAll(() => rmSync(project, { recursive: true, force: true }));

test('the Android release asks for no permission of its own', () => {
  expect(permissionTags(manifest).filter((tag) => !isRemoval(tag))).toEqual([]);
});

test('the Android release blocks every permission that an installed module declares', () => {
  const declared = findManifests(modules).flatMap((file) => permissionTags(read(file)).map(nameOf));
  const blocked = permissionTags(manifest).filter(isRemoval).map(nameOf);

  expect(declared).toContain('android.permission.INTERNET');
  expect(declared.filter((name) => !blocked.includes(name))).toEqual([]);
});

test("Android's cloud backup is off", () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

test('Android gives the app room for a large backup, and never mirrors its screens', () => {
  expect(manifest).toContain('android:largeHeap="true"');
  expect(manifest).toContain('android:supportsRtl="false"');
});

// Expo writes no iOS project on Windows.
(process.platform === 'win32' ? test.skip : test)('the iOS release asks for no permission', () => {
  expect(read('ios/Estimates/Info.plist').match(/\w+UsageDescription/g)).toBeNull();
});
