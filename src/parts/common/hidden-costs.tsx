import EyeOff from 'lucide-react-native/icons/eye-off';

import { useSettings, useStore } from '@/data/reads';
import { type DocumentKind, KINDS } from '@/domain/documents/kinds';
import { updateSettings } from '@/store/directory/settings';
import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/layout/empty-state';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

/** Whether a client may be holding the phone: true from client view until costs are shown again. */
export function useAreCostsHidden(): boolean {
  const { costsHidden, showMargin } = useSettings();
  return costsHidden && !showMargin;
}

/** The prices of a material or product list are what the user pays. */
export function useHidesPricesOf(kind: DocumentKind | undefined): boolean {
  return useAreCostsHidden() && (!kind || KINDS[kind].pricesAreCosts);
}

/** Stands in for a screen that shows what the user pays. */
export function HiddenCostsScreen({ title }: { title: string }) {
  const { t } = useLocale();
  const store = useStore();
  const show = () => store.write(updateSettings, { costsHidden: false });
  return (
    <Screen
      title={title}
      footer={<Button variant="primary" label={t('margin.showCosts')} onPress={show} />}
    >
      <EmptyState icon={EyeOff} title={t('margin.hidden')} hint={t('margin.hiddenHint')} />
    </Screen>
  );
}
