import { useNavigator } from '@/data/navigation';
import { useStore } from '@/data/reads';
import { type PickedFile, pickFile } from '@/platform/pick-file';
import { prepareDetector } from '@/spreadsheet/read/text';
import type { Store } from '@/store/db/store';
import type { EstimateStart } from '@/store/directory/start-estimate';

/** What New estimate hands to the preview: what was typed, and a way to drop its leave guard. */
export interface BillStart {
  typed: EstimateStart;
  release: () => void;
}

/** Files cannot travel in a route's params, so one waits here for its preview. */
const waiting = new WeakMap<Store, { file: PickedFile; start?: BillStart }>();

/** Both open the file picker, and then the bill's preview. */
export function useOpenBill() {
  const navigator = useNavigator();
  const store = useStore();

  async function pick(start?: BillStart) {
    const picking = pickFile();
    // The detector loads slowly, so it loads behind the picker. A failure shows when the file is read.
    prepareDetector().catch(() => undefined);
    const file = await picking;
    if (file) waiting.set(store, { file, start });
    return file !== null;
  }
  return {
    asNewEstimate: async (start: BillStart) => (await pick(start)) && navigator.push('BillPreview'),
    overEstimate: async (id: string) => (await pick()) && navigator.push('RevisedBill', { id }),
  };
}

/** The file that was picked last. There is none after the browser has reloaded. */
export function useWaitingBill() {
  return waiting.get(useStore());
}
