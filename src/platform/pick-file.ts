import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { readPicked } from './read-picked';

export interface PickedFile {
  name: string;
  /** Known before reading, so that a huge file can be refused unread. */
  size: number | undefined;
  read: () => Promise<Uint8Array>;
}

/** Offers every file unless told otherwise, because Android labels a CSV in many ways. */
export async function pickFile(type = '*/*'): Promise<PickedFile | null> {
  // Android can read the file where it is, and Expo Go there may not read the picker's copy.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const { assets } = await getDocumentAsync({ type, base64: false, copyToCacheDirectory });
  const asset = assets?.[0];
  return asset ? { name: asset.name, size: asset.size, read: () => readPicked(asset) } : null;
}
