import type { OpenDocument } from '@/data/document/open-document';
import { useStore } from '@/data/reads';
import { isForClient } from '@/domain/documents/kinds';
import { wasSentByAnother } from '@/store/documents/numbers';
import { numberDocument } from '@/store/documents/order-number';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

/**
 * Sees that a draft goes out under a number of its own, and says whether it can. A restore can bring
 * back a draft whose number has since been sent on another document.
 */
export function useNumberCheck(open: OpenDocument) {
  const { t } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();

  return async (): Promise<boolean> => {
    const { header } = await open.settle();
    const { id, number, status } = header;
    if (status !== 'draft') return true;
    if (number === null ? !isForClient(header) : !(await store.read(wasSentByAnother, header))) {
      return true;
    }
    const question = {
      title: t('details.numberSent.title', { number }),
      confirm: t('details.numberSent.confirm'),
    };
    if (number !== null && !(await dialogs.confirm(question))) return false;
    await store.write(numberDocument, id);
    await open.refresh();
    return true;
  };
}
