import AppWindow from 'lucide-react-native/icons/app-window';

import { EmptyState } from '@/ui/empty-state';
import { useLocale } from '@/ui/locale';
import { Screen } from '@/ui/screen';

export function OpenElsewhereScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('common.appName')} exit="none">
      <EmptyState
        icon={AppWindow}
        title={t('backup.elsewhere.title')}
        hint={t('backup.elsewhere.hint')}
      />
    </Screen>
  );
}
