import { useQueryClient } from '@tanstack/react-query';

import { useNavigator } from '@/data/navigation';
import type { PricelistKind } from '@/domain/catalogue/pricelist';
import { type PickedFile, pickFile } from '@/platform/pick-file';

/** A file cannot travel in a route's params, so it waits here for the preview. */
const PICKED_FILE = ['picked-pricelist'];

export interface ImportTarget {
  /** The kind that the preview starts on. */
  kind?: PricelistKind;
  /** The list to re-import. */
  id?: string;
}

/** Gives an action that opens the file picker and then the preview, which comes back when done. */
export function useImportPricelist(target: ImportTarget = {}): () => Promise<void> {
  const navigator = useNavigator();
  const client = useQueryClient();
  return async () => {
    const file = await pickFile();
    if (!file) return;
    client.setQueryDefaults(PICKED_FILE, { gcTime: Infinity, structuralSharing: false });
    client.setQueryData(PICKED_FILE, file);
    navigator.navigate('ImportPreview', target);
  };
}

/** The file picked last. There is none after the browser has reloaded. */
export function usePickedFile(): PickedFile | undefined {
  return useQueryClient().getQueryData(PICKED_FILE);
}
