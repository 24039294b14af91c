import Tags from 'lucide-react-native/icons/tags';

import type { Item } from '@/domain/catalogue/pricelist';
import { ItemBrowser } from '@/parts/catalogue/item-browser';
import { useImportPricelist } from '@/parts/catalogue/use-import-pricelist';
import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/layout/empty-state';
import { Screen } from '@/ui/layout/screen';
import type { TopBarProps } from '@/ui/layout/top-bar';
import { useLocale } from '@/ui/theme/locale';

const SUPPLY_KINDS = ['material', 'product'] as const;

interface Props extends Pick<TopBarProps, 'subtitle' | 'onExit'> {
  onPick: (item: Item) => unknown;
}

/** A step of a screen: choosing one item from the suppliers' lists. */
export function MaterialPicker({ onPick, ...bar }: Props) {
  const { t } = useLocale();
  const importList = useImportPricelist({ kind: 'material' });
  return (
    <Screen {...bar} title={t('ordering.pick')} exit="close" layout="fill">
      <ItemBrowser
        kind={SUPPLY_KINDS}
        onPressItem={onPick}
        empty={
          <EmptyState
            icon={Tags}
            title={t('ordering.noSupplies')}
            hint={t('ordering.noSuppliesHint')}
          >
            <Button variant="primary" label={t('pricelists.import')} onPress={importList} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
