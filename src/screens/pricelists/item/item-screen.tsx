import Trash from 'lucide-react-native/icons/trash';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import { BLANK_ITEM, type StoredItem } from '@/domain/catalogue/pricelist';
import { PERCENT_UNIT } from '@/domain/catalogue/units';
import { HiddenCostsScreen, useAreCostsHidden } from '@/parts/common/hidden-costs';
import { addItem, deleteItem, getItemInList, updateItem } from '@/store/pricelists/items';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import { ItemForm, useItemForm } from './item-form';
import { RecipeField } from './recipe-field';

export function ItemScreen({ pricelistId, id }: { pricelistId: string; id?: string }) {
  const stored = useRead(getItemInList, pricelistId, id);
  const areCostsHidden = useAreCostsHidden();
  if (!stored) return <LoadingScreen />;
  return areCostsHidden ? (
    <HiddenCostsScreen title={stored.list.name} />
  ) : (
    <ItemEditor {...stored} />
  );
}

function ItemEditor({ list, discounts, item }: Awaited<ReturnType<typeof getItemInList>>) {
  const { t } = useLocale();
  const [store, navigator, dialogs] = [useStore(), useNavigator(), useDialogs()];
  const form = useItemForm({
    kind: list.kind,
    values: item ?? BLANK_ITEM,
    save: (fields) =>
      item ? store.write(updateItem, item.id, fields) : store.write(addItem, list.id, fields),
  });

  async function remove({ id, description }: StoredItem) {
    const title = t('pricelists.deleteTitle', { name: description });
    if (!(await dialogs.confirmDelete({ title, message: t('pricelists.documentsStay') }))) return;
    await store.write(deleteItem, id);
    form.release();
    navigator.goBack();
  }

  return (
    <ItemForm
      form={form}
      pricelistId={list.id}
      discounts={discounts}
      title={t(item ? 'pricelists.item.title' : 'pricelists.item.add')}
      subtitle={list.name}
      actions={[
        item !== null && { label: t('common.delete'), icon: Trash, onPress: () => remove(item) },
      ]}
    >
      {item && list.kind === 'service' && item.unit !== PERCENT_UNIT && (
        <RecipeField itemId={item.id} />
      )}
    </ItemForm>
  );
}
