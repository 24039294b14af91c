import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { type Reader, readerOf } from './read-picked';

export interface PickedFile extends Reader {
  name: string;
  /** Known before reading, so that a huge file can be refused unread. */
  size: number | undefined;
}

/** Offers every file unless told otherwise, because Android labels a CSV in many ways. */
export async function pickFile(type = '*/*'): Promise<PickedFile | null> {
  return (await pick(type, false))[0] ?? null;
}

/** None if the user cancels. */
export function pickFiles(): Promise<PickedFile[]> {
  return pick('*/*', true);
}

async function pick(type: string, multiple: boolean): Promise<PickedFile[]> {
  // Android can read the file where it is, and Expo Go there may not read the picker's copy.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const { assets } = await getDocumentAsync({
    type,
    multiple,
    base64: false,
    copyToCacheDirectory,
  });
  return (assets ?? []).map((asset, place) => ({
    name: asset.name,
    size: asset.size,
    ...readerOf(asset, place),
  }));
}
