import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileClock from 'lucide-react-native/icons/file-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Truck from 'lucide-react-native/icons/truck';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import { hasSupplier, type Pricelist } from '@/domain/catalogue/pricelist';
import { ItemBrowser } from '@/parts/catalogue/item-browser';
import { useImportPricelist } from '@/parts/catalogue/use-import-pricelist';
import { HiddenCostsScreen, useAreCostsHidden } from '@/parts/common/hidden-costs';
import { deletePricelist } from '@/store/pricelists/lists';
import { getPricelist } from '@/store/pricelists/read';
import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/layout/empty-state';
import { Pair } from '@/ui/layout/layout';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { joinDetails } from '@/ui/lists/details';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import { usePricelistFiles } from './use-pricelist-files';

export function PricelistScreen({ id }: { id: string }) {
  const list = useRead(getPricelist, id);
  const areCostsHidden = useAreCostsHidden();
  if (!list) return <LoadingScreen />;
  if (areCostsHidden && hasSupplier(list.kind)) return <HiddenCostsScreen title={list.name} />;
  return <PricelistDetail list={list} />;
}

function PricelistDetail({ list }: { list: Pricelist }) {
  const { t } = useLocale();
  const navigator = useNavigator();
  const { reimport, openMenu } = usePricelistActions(list);
  const openItem = (id?: string) => navigator.navigate('ItemForm', { pricelistId: list.id, id });
  const count = t('common.items', { count: list.itemCount });

  return (
    <Screen
      layout="fill"
      title={list.name}
      subtitle={joinDetails(t(`common.pricelistKinds.${list.kind}`), count, list.supplier)}
      actions={[{ label: t('common.more'), icon: EllipsisVertical, onPress: openMenu }]}
      footer={
        <Pair>
          {list.sourceFileName !== '' && (
            <Button grow label={reimport.label} onPress={reimport.onPress} />
          )}
          <Button
            grow
            variant="primary"
            icon={Plus}
            label={t('pricelists.item.add')}
            onPress={() => openItem()}
          />
        </Pair>
      }
    >
      <ItemBrowser
        kind={list.kind}
        pricelistId={list.id}
        onPressItem={({ id }) => openItem(id)}
        empty={
          <EmptyState
            icon={Tags}
            title={t('pricelists.noItems')}
            hint={t('pricelists.noItemsHint')}
          />
        }
      />
    </Screen>
  );
}

function usePricelistActions(list: Pricelist) {
  const { id, name, kind, itemCount } = list;
  const { t } = useLocale();
  const [store, navigator, dialogs] = [useStore(), useNavigator(), useDialogs()];
  const { shareList } = usePricelistFiles();
  const reimport = {
    label: t('pricelists.reimport.action'),
    icon: RefreshCw,
    onPress: useImportPricelist({ id }),
  };
  const edit = () => navigator.navigate('PricelistForm', { id });

  async function remove() {
    const question = {
      title: t('pricelists.deleteTitle', { name }),
      message: t('pricelists.documentsStay'),
    };
    if (!(await dialogs.confirmDelete(question))) return;
    await store.write(deletePricelist, id);
    navigator.goBack();
  }

  const openMenu = () =>
    dialogs.menu(name, [
      { label: t('pricelists.rename'), icon: Pencil, onPress: edit },
      hasSupplier(kind)
        ? { label: t('pricelists.kindAndSupplier'), icon: Truck, onPress: edit }
        : { label: t('pricelists.kind'), icon: Tags, onPress: edit },
      hasSupplier(kind) && {
        label: t('pricelists.discount.title'),
        icon: Percent,
        onPress: () => navigator.navigate('Discounts', { id }),
      },
      reimport,
      {
        label: t('prices.affected'),
        icon: FileClock,
        onPress: () => navigator.navigate('PriceRises', { id }),
      },
      itemCount > 0 && {
        label: t('pricelists.raise.title'),
        icon: TrendingUp,
        onPress: () => navigator.navigate('RaisePrices', { id }),
      },
      itemCount > 0 && {
        label: t('pricelists.export.action'),
        icon: Share2,
        onPress: () => shareList(list),
      },
      { label: t('common.delete'), icon: Trash, destructive: true, onPress: remove },
    ]);
  return { reimport, openMenu };
}
