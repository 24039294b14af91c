import Tags from 'lucide-react-native/icons/tags';

import type { Item } from '@/domain/pricelist';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useLocale } from '@/ui/locale';

import { ItemBrowser } from '../../pricelists/browser/item-browser';
import { useImportPricelist } from '../../pricelists/import/use-import-pricelist';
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
          <EmptyState icon={Tags} title={t('picker.empty')} hint={t('picker.emptyHint')}>
            <Button label={t('pricelists.import')} onPress={importPricelist} />
          </EmptyState>
        }
      />
    </>
  );
}
