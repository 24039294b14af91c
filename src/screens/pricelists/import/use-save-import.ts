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

  async function saveReimport(id: string, write: Save) {
    if (!(await run(write))) return;
    const affected = await store.read(listAffectedEstimates, id);
    if (affected.length > 0) return navigator.replace('PriceRises', { id });
    showToast({ message: t('pricelists.reimport.done') });
    navigator.goBack();
  }

  const confirmRemoval = (removed: number, all: number) =>
    dialogs.confirm({
      title: t('import.removesMost.title', {
        removed: format.count(removed),
        all: format.count(all),
      }),
      message: t('import.removesMost.message'),
      confirm: t('import.removesMost.confirm'),
      destructive: true,
    });

  return {
    confirmRemoval,
    saving: running && { progress, cancel: () => running.abort() },
    saveNewList,
    saveReimport,
  };
}
