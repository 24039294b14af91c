import Package from 'lucide-react-native/icons/package';

import { EmptyState } from '@/ui/layout/empty-state';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

/** For a material's screen, once a change of recipe or a swap has taken it off the order. */
export function NoLongerNeeded() {
  const { t } = useLocale();
  return (
    <Screen title={t('ordering.material')}>
      <EmptyState
        icon={Package}
        title={t('ordering.notNeeded')}
        hint={t('ordering.notNeededHint')}
      />
    </Screen>
  );
}
