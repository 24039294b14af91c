import { useLocale } from '@/ui/locale';
import { Screen } from '@/ui/screen';

export function HomeScreen() {
  return <Screen title={useLocale().t('common.appName')} exit="none" />;
}
