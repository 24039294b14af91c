import { useNavigator } from '@/data/navigation';
import { useStore } from '@/data/reads';
import { type Save, useSaving } from '@/parts/preview/use-saving';
import { listAffectedEstimates } from '@/store/ordering/price-rises';
import { useDialogs } from '@/ui/overlays/dialogs';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';

/** The list that is updated, and how many of all its items would go. */
interface Reimport {
  id: string;
  removesMost: boolean;
  removed: number;
  all: number;
}

/** Saves a list from its preview, and leads on from there. */
export function useSaveImport() {
  const { t, format } = useLocale();
  const [store, navigator, dialogs] = [useStore(), useNavigator(), useDialogs()];
  const { run, saving } = useSaving();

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
    saving,
    saveNewList,
    saveReimport,
  };
}
