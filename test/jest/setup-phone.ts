// Replaces the device's edge, and nothing above it, for the screen tests.
import '@shopify/flash-list/jestSetup';

import { cleanup, configure } from '@testing-library/react-native';
import React from 'react';

import { resetDevice } from '../device';

jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('../device/sqlite'));
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));
jest.mock('expo-crypto', () => {
  const { randomUUID, subtle } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm, bytes) => subtle.digest(algorithm, bytes),
  };
});
jest.mock('expo-document-picker', () => require('../device/system-apps').documentPicker);
jest.mock('expo-localization', () => require('../device/system-apps').localization);
jest.mock('expo-mail-composer', () => require('../device/system-apps').mailComposer);
jest.mock('expo-print', () => require('../device/system-apps').print);
jest.mock('expo-sharing', () => require('../device/system-apps').sharing);
jest.mock('@react-native-community/datetimepicker', () => require('../device/date-picker'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React's development build records a stack for each element until this count reaches its limit,
// which took a quarter of a test's time. Its warnings still name the component.
Object.defineProperty(
  React.__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set() {} },
);

// With a cold cache on a busy machine, a step may have to wait for Babel.
configure({ asyncUtilTimeout: process.env.CI ? 90_000 : 20_000 });

beforeAll(resetDevice);

beforeEach(() => {
  // Queries answer whenever SQLite does, as on a phone, and not only inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await cleanup();
  resetDevice();
});
