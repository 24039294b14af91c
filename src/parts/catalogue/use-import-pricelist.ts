import { useNavigator } from '@/data/navigation';
import { useStore } from '@/data/reads';
import type { PricelistKind } from '@/domain/catalogue/pricelist';
import { type PickedFile, pickFiles } from '@/platform/pick-file';
import { prepareDetector } from '@/spreadsheet/read/text';
import type { Store } from '@/store/db/store';

/** Files cannot travel in a route's params, so they wait here for the preview. */
const pickedFiles = new WeakMap<Store, PickedFile[]>();

export interface ImportTarget {
  /** The kind that the preview starts on. */
  kind?: PricelistKind;
  /** The list to re-import. */
  id?: string;
}

/** Gives an action that opens the file picker and then the preview, which comes back when done. */
export function useImportPricelist(target: ImportTarget = {}): () => Promise<void> {
  const navigator = useNavigator();
  const store = useStore();
  return async () => {
    const picking = pickFiles();
    // Nobody waits for the app while the picker is open. A failure shows again when a file is read.
    prepareDetector().catch(() => undefined);
    const files = await picking;
    if (files.length === 0) return;
    pickedFiles.set(store, files);
    navigator.navigate('ImportPreview', target);
  };
}

/** The files picked last. There are none after the browser has reloaded. */
export function usePickedFiles(): PickedFile[] | undefined {
  return pickedFiles.get(useStore());
}
