import { useEffect, useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { useStore } from '@/data/reads';
import type { ItemChanges, ItemFields, PricelistFields } from '@/domain/catalogue/pricelist';
import type { Pace } from '@/pacing/pace';
import { listAffectedEstimates } from '@/store/ordering/price-rises';
import { createPricelist, reimportPricelist } from '@/store/pricelists/lists';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';

import { useProgress } from './use-preview';

interface Source {
  sourceFileName: string;
  importChoices: string;
}

/** Saves what the preview shows in one transaction, which Cancel or a failure takes back whole. */
export function useSaveImport() {
  const { t } = useLocale();
  const [store, navigator] = [useStore(), useNavigator()];
  const [running, setRunning] = useState<AbortController | null>(null);
  const [progress, showProgress] = useProgress();
  useEffect(() => () => running?.abort(), [running]);

  /** Whether the write went through with the user still here to be led on. */
  async function run(write: (pace: Pace) => Promise<unknown>): Promise<boolean> {
    const controller = new AbortController();
    setRunning(controller);
    showProgress(0);
    try {
      await write((fraction = 0) => {
        if (controller.signal.aborted) throw new Error('Cancelled');
        showProgress(fraction);
      });
      return navigator.isFocused();
    } catch (error) {
      setRunning(null);
      if (controller.signal.aborted) return false;
      throw error;
    }
  }

  async function saveNewList(
    fields: Source & Pick<PricelistFields, 'name' | 'kind'>,
    rows: readonly ItemFields[],
  ) {
    const isSaved = await run((report) => store.write(createPricelist, fields, rows, report));
    if (!isSaved) return;
    showToast({ message: t('pricelists.preview.done', { count: rows.length }) });
    navigator.goBack();
  }

  async function saveReimport(id: string, source: Source, changes: ItemChanges) {
    const isSaved = await run((report) =>
      store.write(reimportPricelist, id, source, changes, report),
    );
    if (!isSaved) return;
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
