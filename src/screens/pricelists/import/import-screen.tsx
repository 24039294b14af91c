import { useLocale } from '@/ui/locale';
import { Screen } from '@/ui/screen';

import { type ImportTarget, usePickedFile } from './use-import-pricelist';

export function ImportScreen(_target: ImportTarget) {
  const { t } = useLocale();
  return (
    <Screen exit="close" title={t('pricelists.preview.title')} subtitle={usePickedFile()?.name} />
  );
}
