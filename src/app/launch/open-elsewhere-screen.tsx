import AppWindow from 'lucide-react-native/icons/app-window';

import { EmptyState } from '@/ui/layout/empty-state';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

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
