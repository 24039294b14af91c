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

function phone(platform, { watchPlugins, passWithNoTests, maxWorkers, ...preset }) {
  return {
    ...preset,
    ...named(platform),
    roots,
    testMatch: ['**/*.test.tsx'],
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
  testTimeout: 120_000,
};
