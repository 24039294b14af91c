import { useEffect, useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { useStore } from '@/data/reads';
import { createPace, type Pace } from '@/pacing/pace';
import { listAffectedEstimates } from '@/store/ordering/price-rises';
import { useDialogs } from '@/ui/overlays/dialogs';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';

import { useProgress } from './use-preview';

type Save = (pace: Pace) => Promise<unknown>;

/** The list that is updated, and how many of all its items would go. */
interface Reimport {
  id: string;
  removesMost: boolean;
  removed: number;
  all: number;
}

/** Saves what the preview shows in one transaction, which Cancel or a failure takes back whole. */
export function useSaveImport() {
  const { t, format } = useLocale();
  const [store, navigator, dialogs] = [useStore(), useNavigator(), useDialogs()];
  const [running, setRunning] = useState<AbortController | null>(null);
  const [progress, showProgress] = useProgress();
  useEffect(() => () => running?.abort(), [running]);

  /** Whether the write went through with the user still here to be led on. */
  async function run(write: Save): Promise<boolean> {
    const controller = new AbortController();
    setRunning(controller);
    showProgress(0);
    try {
      const pace = createPace({ signal: controller.signal, onProgress: showProgress });
      await write((done) => {
        // The end is always shown, since Cancel can do nothing from then on.
        if (done === 1) showProgress(1);
        return pace(done);
      });
      return navigator.isFocused();
    } catch (error) {
      setRunning(null);
      if (controller.signal.aborted) return false;
      throw error;
    }
  }

  async function saveNewList(count: number, write: Save) {
    if (!(await run(write))) return;
    showToast({ message: t('pricelists.preview.done', { count }) });
    navigator.goBack();
  }

  async function saveReimport({ id, removesMost, removed, all }: Reimport, write: Save) {
    const question = {
      title: t('import.removesMost.title', {
        removed: format.count(removed),
        all: format.count(all),
      }),
      message: t('import.removesMost.message'),
      confirm: t('import.removesMost.confirm'),
      destructive: true,
    };
    if (removesMost && !(await dialogs.confirm(question))) return;
    if (!(await run(write))) return;
    const affected = await store.read(listAffectedEstimates, id);
    if (affected.length > 0) return navigator.replace('PriceRises', { id });
    showToast({ message: t('pricelists.reimport.done') });
    navigator.goBack();
  }

  return {
    saving: running && { progress, cancel: () => running.abort() },
    saveNewList,
    saveReimport,
  };
}
