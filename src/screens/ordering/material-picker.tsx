import Tags from 'lucide-react-native/icons/tags';

import type { Item } from '@/domain/pricelist';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useLocale } from '@/ui/locale';
import { Screen } from '@/ui/screen';
import type { TopBarProps } from '@/ui/top-bar';

import { ItemBrowser } from '../pricelists/browser/item-browser';
import { useImportPricelist } from '../pricelists/import/use-import-pricelist';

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
