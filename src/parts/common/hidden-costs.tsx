import Eye from 'lucide-react-native/icons/eye';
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

export interface CostHiding {
  /** The screen is of use without its costs, and leaves them out while they are hidden. */
  hidesCostsItself?: boolean;
}

export function ShowCostsButton({ variant = 'quiet' }: { variant?: 'quiet' | 'primary' }) {
  const { t } = useLocale();
  const store = useStore();
  const show = () => store.write(updateSettings, { costsHidden: false });
  return <Button variant={variant} icon={Eye} label={t('margin.showCosts')} onPress={show} />;
}

/** Stands in for a screen that shows what the user pays. */
export function HiddenCostsScreen({ title }: { title: string }) {
  const { t } = useLocale();
  return (
    <Screen title={title} footer={<ShowCostsButton variant="primary" />}>
      <EmptyState icon={EyeOff} title={t('margin.hidden')} hint={t('margin.hiddenHint')} />
    </Screen>
  );
}
