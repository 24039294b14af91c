// Replaces the device's edge, and nothing above it, for the screen tests.
import '@shopify/flash-list/jestSetup';

import { cleanup, configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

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

// React Native's mock has its text at twice the size.
const size = { ...Dimensions.get('window'), fontScale: 1 };
Dimensions.set({ window: size, screen: size });

configure({ asyncUtilTimeout: 10_000 });

// Caches and toasts leave long timers behind, which would keep Jest from exiting.
const timers = new Set();
const startTimer = setTimeout;
globalThis.setTimeout = (...args) => {
  const timer = startTimer(...args);
  timers.add(timer);
  return timer;
};
afterAll(() => timers.forEach(clearTimeout));

beforeAll(resetDevice);

beforeEach(() => {
  // Queries answer whenever SQLite does, as on a phone, and not only inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await cleanup();
  resetDevice();
});
