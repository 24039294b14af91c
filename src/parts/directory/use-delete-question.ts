import { useStore } from '@/data/reads';
import { isForSupplier } from '@/domain/documents/kinds';
import { DAYS_KEPT, type Deletable } from '@/store/deleted/deletions';
import { listStakes } from '@/store/deleted/stakes';
import { joinDetails } from '@/ui/lists/details';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

/** Asks before a project or a document is deleted, naming each signature and order that goes too. */
export function useDeleteQuestion() {
  const { t } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();

  return async (table: Deletable, id: string, name: string) => {
    const stakes = (await store.read(listStakes, table, id)).map((stake) => {
      const { number, title, supplier, signer } = stake;
      if (isForSupplier(stake)) {
        return t('projects.deleted.order', { document: joinDetails(number, supplier || title) });
      }
      const document = number ?? title;
      return signer === null
        ? t('projects.deleted.accepted', { document })
        : t('projects.deleted.signed', { document, signer });
    });
    const paragraphs = [
      t(`projects.deleted.holds.${table}`),
      stakes.length > 0 && [t('projects.deleted.includes'), ...stakes].join('\n• '),
      t('projects.deleted.wayBack', { days: DAYS_KEPT }),
    ];
    return dialogs.confirmDelete({
      title: t('clients.deleteNamed', { name }),
      message: paragraphs.filter(Boolean).join('\n\n'),
    });
  };
}
