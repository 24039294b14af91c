import { useNavigator } from '@/data/navigation';
import { useStore } from '@/data/reads';
import type { PricelistKind } from '@/domain/catalogue/pricelist';
import { type PickedFile, pickFile } from '@/platform/pick-file';
import type { Store } from '@/store/db/store';

/** A file cannot travel in a route's params, so it waits here for the preview. */
const pickedFiles = new WeakMap<Store, PickedFile>();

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
    const file = await pickFile();
    if (!file) return;
    pickedFiles.set(store, file);
    navigator.navigate('ImportPreview', target);
  };
}

/** The file picked last. There is none after the browser has reloaded. */
export function usePickedFile(): PickedFile | undefined {
  return pickedFiles.get(useStore());
}
