import Tags from 'lucide-react-native/icons/tags';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useNavigator } from '@/data/navigation';
import type { Item, PricelistKind } from '@/domain/catalogue/pricelist';
import type { Origin } from '@/domain/templates/template';
import { ItemBrowser } from '@/parts/catalogue/item-browser';
import { useImportPricelist } from '@/parts/catalogue/use-import-pricelist';
import { OriginList } from '@/parts/templates/origin-list';
import { Button } from '@/ui/controls/button';
import { Segments } from '@/ui/controls/choices';
import { Box } from '@/ui/layout/box';
import { EmptyState } from '@/ui/layout/empty-state';
import { useLocale } from '@/ui/theme/locale';
import { space } from '@/ui/theme/theme';

import type { Picking } from './use-picking';

interface Props {
  picking: Picking;
  selectedIds?: ReadonlyMap<string, Item>;
  onPressItem: (item: Item) => unknown;
  /** What else a search among the services may be meant for. */
  renderMore?: (query: string, found: readonly Item[]) => ReactElement;
  /** Instead of opening a template or past work above this screen. */
  onPressOrigin?: (origin: Origin) => unknown;
  onEnter?: (takeFirst: () => Promise<Item | undefined>) => unknown;
}

/** The items of each kind that the user has, and for an estimate templates and past jobs too. */
export function PickableItems({ picking, onPressOrigin, renderMore, ...selection }: Props) {
  const { t } = useLocale();
  const navigation = useNavigator();
  const importPricelist = useImportPricelist({ kind: picking.kind });
  const [chosenTab, setChosenTab] = useState<'items' | 'templates'>();
  const { kind, kinds, takesTemplates, hasNoItems } = picking;
  const showsTemplates = takesTemplates && (chosenTab ? chosenTab === 'templates' : hasNoItems);
  const tabs = [
    ...(kinds.length > 0 ? kinds : [kind]).map((value) => ({
      value,
      label: t(`common.pricelistKinds.${value}`),
    })),
    ...(takesTemplates ? [{ value: null, label: t('templates.title') }] : []),
  ];

  function chooseTab(chosen: PricelistKind | null) {
    setChosenTab(chosen ? 'items' : 'templates');
    if (chosen) picking.chooseKind(chosen);
  }
  const openOrigin = (origin: Origin) => navigation.push('AddTemplate', picking.paramsFor(origin));

  return (
    <>
      {tabs.length > 1 && (
        <Box style={styles.tabs}>
          <Segments
            label={t('pricelists.kind')}
            options={tabs}
            value={showsTemplates ? null : kind}
            onChange={chooseTab}
          />
        </Box>
      )}
      {showsTemplates ? (
        <OriginList target={picking.target()} onChoose={onPressOrigin ?? openOrigin} />
      ) : (
        <ItemBrowser
          {...selection}
          kind={kind}
          renderMore={kind === 'service' ? renderMore : undefined}
          present={picking.asOffered}
          empty={
            kinds.length > 0 ? (
              <></>
            ) : (
              <EmptyState icon={Tags} title={t('picker.empty')} hint={t('picker.emptyHint')}>
                <Button label={t('pricelists.import')} onPress={importPricelist} />
              </EmptyState>
            )
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.lg, paddingTop: space.md },
});
