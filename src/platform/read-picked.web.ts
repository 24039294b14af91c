import type { DocumentPickerAsset } from 'expo-document-picker';

import type { PickedFile } from './pick-file';

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

export function readerOf({ file }: DocumentPickerAsset): Pick<PickedFile, 'read' | 'readPart'> {
  const blob = file ?? new Blob();
  return { read: () => bytesOf(blob), readPart: (start, end) => bytesOf(blob.slice(start, end)) };
}
