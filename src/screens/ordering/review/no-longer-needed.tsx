import Package from 'lucide-react-native/icons/package';

import { EmptyState } from '@/ui/empty-state';
import { useLocale } from '@/ui/locale';
import { Screen } from '@/ui/screen';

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
