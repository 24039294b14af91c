const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const aliases = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };
const roots = ['<rootDir>/src', '<rootDir>/test', '<rootDir>/scripts'];
const noErrors = '<rootDir>/test/jest/no-errors.ts';
const source = '\\.[jt]sx?$';
const babelFor = (platform) => ['<rootDir>/test/jest/transform.js', { platform }];

// A fixed id names the transform cache, which every checkout on a machine can then share.
const named = (name) => ({ displayName: name, id: `construction-estimates-${name}` });

const unit = {
  ...named('unit'),
  roots,
  testMatch: ['**/*.test.ts'],
  transform: { [source]: babelFor('ios') },
  transformIgnorePatterns: ['/node_modules/(?!saxen/|iconv-lite/|expo/virtual/)'],
  moduleNameMapper: aliases,
  setupFilesAfterEnv: [noErrors],
};

/**
 * The platforms differ in the date picker, the file picker, mail and printing, and wherever a test
 * asks which one it is on. Any other screen test would only repeat itself on Android.
 */
const PLATFORMS_DIFFER = /\b(Platform|pickDate|offerFile|device\.(mails|printed))\b/;

const testsThatDiffer = () =>
  ['src', 'test']
    .flatMap((folder) =>
      readdirSync(path.join(__dirname, folder), { recursive: true }).map((file) =>
        path.join(folder, file),
      ),
    )
    .filter((file) => file.endsWith('.test.tsx'))
    .filter((file) => PLATFORMS_DIFFER.test(readFileSync(path.join(__dirname, file), 'utf8')))
    .map((file) => `<rootDir>/${file.replaceAll(path.sep, '/')}`);

function phone(platform, { watchPlugins, passWithNoTests, maxWorkers, ...preset }) {
  const runsAll = platform === 'ios' || process.env.FULL_SIZE;
  return {
    ...preset,
    ...named(platform),
    roots,
    testMatch: runsAll ? ['**/*.test.tsx'] : testsThatDiffer(),
    transform: { ...preset.transform, [source]: babelFor(platform) },
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|country-to-currency|@shopify/flash-list|saxen/|iconv-lite/)',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...aliases,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFilesAfterEnv: [noErrors, '<rootDir>/test/jest/setup-phone.ts'],
  };
}

module.exports = {
  projects: [unit, phone('ios', getIOSPreset()), phone('android', getAndroidPreset())],
  maxWorkers: '100%',
  testTimeout: 240_000,
  // A worker that has run screen tests needs longer than Jest's half second just to free its heap.
  workerGracefulExitTimeout: 10_000,
  workerIdleMemoryLimit: '1GB',
};
