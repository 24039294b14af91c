import { useController } from 'react-hook-form';
import { object } from 'yup';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import { hasSupplier, type Pricelist, type PricelistFields } from '@/domain/catalogue/pricelist';
import { KindSegments } from '@/parts/catalogue/kind-segments';
import { usePrices } from '@/parts/catalogue/use-prices';
import { createPricelist, updatePricelist } from '@/store/pricelists/lists';
import { getPricelist } from '@/store/pricelists/read';
import { SaveButton } from '@/ui/controls/save-button';
import { fieldRules } from '@/ui/forms/field-rules';
import { FormNumber, FormText } from '@/ui/forms/form-fields';
import { KEYBOARDS } from '@/ui/forms/keyboards';
import { useScreenForm } from '@/ui/forms/use-screen-form';
import { Pair } from '@/ui/layout/layout';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

export function PricelistFormScreen({ id }: { id?: string }) {
  return id ? <StoredListForm id={id} /> : <PricelistForm />;
}

function StoredListForm({ id }: { id: string }) {
  const list = useRead(getPricelist, id);
  return list ? <PricelistForm list={list} /> : <LoadingScreen />;
}

function PricelistForm({ list }: { list?: Pricelist }) {
  const { t } = useLocale();
  const [store, navigator] = [useStore(), useNavigator()];
  const rules = fieldRules(t);
  const prices = usePrices();
  const { name = '', kind = 'service', supplier = '', supplierEmail = '' } = list ?? {};
  const { deliveryCharge = null, freeDeliveryFrom = null } = list ?? {};

  const { control, submit } = useScreenForm({
    values: { name, kind, supplier, supplierEmail, deliveryCharge, freeDeliveryFrom },
    schema: object({
      name: rules.requiredText,
      supplier: rules.text,
      supplierEmail: rules.email,
      deliveryCharge: rules.optionalNumber,
      freeDeliveryFrom: rules.optionalNumber,
    }),
    async save(fields: PricelistFields) {
      if (!list) return store.write(createPricelist, fields);
      await store.write(updatePricelist, list.id, fields);
      return list.id;
    },
    onSaved: (id) => (list ? navigator.goBack() : navigator.replace('Pricelist', { id })),
  });
  const chosenKind = useController({ control, name: 'kind' }).field;

  return (
    <Screen
      layout="form"
      exit="close"
      title={list?.name ?? t('pricelists.newList')}
      footer={<SaveButton onPress={submit} />}
    >
      <KindSegments value={chosenKind.value} onChange={chosenKind.onChange} />
      {list && hasSupplier(list.kind) !== hasSupplier(chosenKind.value) && (
        <Text variant="detail">
          {t(hasSupplier(list.kind) ? 'pricelists.nowWork' : 'pricelists.nowBought')}
        </Text>
      )}
      <FormText control={control} name="name" label={t('pricelists.name')} autoFocus={!list} />
      {hasSupplier(chosenKind.value) && (
        <>
          <FormText
            control={control}
            name="supplier"
            label={t('pricelists.supplier')}
            {...KEYBOARDS.name}
          />
          <FormText
            control={control}
            name="supplierEmail"
            label={t('details.supplierEmail')}
            {...KEYBOARDS.email}
          />
          <Pair>
            <FormNumber
              grow
              optional
              control={control}
              name="deliveryCharge"
              label={t('pricelists.deliveryCharge')}
              {...prices.entry}
            />
            <FormNumber
              grow
              optional
              control={control}
              name="freeDeliveryFrom"
              label={t('pricelists.freeDeliveryFrom')}
              {...prices.entry}
            />
          </Pair>
          <Text variant="caption">{t('pricelists.deliveryHint')}</Text>
        </>
      )}
    </Screen>
  );
}
