import { useSettings } from '@/data/reads';
import type { DocumentHeader } from '@/domain/documents/document';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

/** The currency for a copy. It asks if the business now has another, and gives undefined to stop. */
export function useCopyCurrency() {
  const { t } = useLocale();
  const dialogs = useDialogs();
  const { currency: own } = useSettings();

  return async ({ currency }: Pick<DocumentHeader, 'currency'>) => {
    if (currency === own) return currency;
    return dialogs.choose({
      title: t('details.copyCurrency.title'),
      message: t('details.copyCurrency.message', { original: currency, own }),
      options: [
        { value: currency, label: t('details.copyCurrency.keep', { currency }) },
        {
          value: own,
          label: t('details.copyCurrency.use', { currency: own }),
          detail: t('details.notConverted'),
        },
      ],
    });
  };
}
