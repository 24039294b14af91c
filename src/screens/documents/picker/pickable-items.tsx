import Tags from 'lucide-react-native/icons/tags';

import type { Item } from '@/domain/catalogue/pricelist';
import { ItemBrowser } from '@/parts/catalogue/item-browser';
import { useImportPricelist } from '@/parts/catalogue/use-import-pricelist';
import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/layout/empty-state';
import { useLocale } from '@/ui/theme/locale';

import { KindChoice } from './kind-choice';
import type { Picking } from './use-picking';

interface Props {
  picking: Picking;
  selectedIds?: ReadonlyMap<string, Item>;
  onPressItem: (item: Item) => unknown;
}

export function PickableItems({ picking, ...selection }: Props) {
  const { t } = useLocale();
  const importPricelist = useImportPricelist({ kind: picking.kind });
  return (
    <>
      <KindChoice {...picking} />
      <ItemBrowser
        {...selection}
        kind={picking.kind}
        present={picking.asOffered}
        empty={
          picking.kinds.length > 0 ? (
            <></>
          ) : (
            <EmptyState icon={Tags} title={t('picker.empty')} hint={t('picker.emptyHint')}>
              <Button label={t('pricelists.import')} onPress={importPricelist} />
            </EmptyState>
          )
        }
      />
    </>
  );
}
