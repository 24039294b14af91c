import { useLocale } from '@/ui/locale';
import { Screen } from '@/ui/screen';

export function PricelistsScreen() {
  return <Screen title={useLocale().t('pricelists.title')} />;
}
