import { type Document, isPriceMissing } from '@/domain/documents/document';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

/** Asks before a total that counts missing prices as 0 is shared or signed. */
export function useAcceptsMissingPrices(confirm: string) {
  const { t } = useLocale();
  const dialogs = useDialogs();
  return async ({ header, lines }: Document): Promise<boolean> => {
    const count = lines.filter((line) => isPriceMissing(line, header.kind)).length;
    if (count === 0) return true;
    const title = t('sharing.missing.title', { count });
    return dialogs.confirm({ title, message: t('sharing.missing.message'), confirm });
  };
}
