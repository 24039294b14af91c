import { readFileSync } from 'node:fs';

import { act, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Dimensions, Linking } from 'react-native';

import sqlite, { eraseDatabases } from './sqlite';
import { device as state, factoryState } from './state';

const { writeSync } = File.prototype;
File.prototype.writeSync = function (...args) {
  if (state.diskFull) throw new Error('ENOSPC (No space left on device)');
  writeSync.apply(this, args);
};

// The databases are real files, outside Expo's in-memory file system.
const { bytesSync } = File.prototype;
File.prototype.bytesSync = function () {
  const isDatabase = this.uri.startsWith(`file://${sqlite.defaultDatabaseDirectory}`);
  return isDatabase
    ? new Uint8Array(readFileSync(new URL(this.uri).pathname))
    : bytesSync.call(this);
};

const WINDOWS = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

/** The phone around the app: set its fields (see state.ts) and read what the app handed it. */
export const device = Object.assign(state, {
  /** Gives the app the window of a 'phone' or a 'tablet'. Call it before `launchApp`. */
  become(kind) {
    const size = { ...WINDOWS[kind], scale: 2, fontScale: 1 };
    Dimensions.set({ window: size, screen: size });
  },

  /** Chooses this file the next time the picker opens. With none on offer, the user cancels. */
  offerFile(name, content, mimeType = 'application/octet-stream') {
    state.offeredFiles.push({ name, content, mimeType });
  },

  /** Chooses several files at once, given as contents by name. */
  offerFiles(files) {
    const mimeType = 'application/octet-stream';
    state.offeredFiles.push(
      Object.entries(files).map(([name, content]) => ({ name, content, mimeType })),
    );
  },

  /** Waits for the share sheet to receive a file, and takes it. */
  async takeSharedFile() {
    await waitFor(() => expect(state.sharedFiles).not.toHaveLength(0));
    return state.sharedFiles.shift();
  },

  /** Answers the open date picker with a day such as '2026-03-01'. */
  async pickDate(day) {
    await waitFor(() => expect(state.datePicker).not.toBeNull());
    const date = new Date(`${day}T12:00`);
    const event = { type: 'set', nativeEvent: { timestamp: date.getTime() } };
    const { onValueChange, onChange } = state.datePicker;
    await act(() => (onValueChange ?? onChange)(event, date));
  },

  openedUrls: () => Linking.openURL.mock.calls.map(([url]) => url),
});

/** Makes this a new phone, on which the app has never run. */
export function resetDevice() {
  eraseDatabases();
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
  Object.assign(state, factoryState());
  device.become('phone');
  Linking.openURL.mockReset().mockResolvedValue(true);
}
