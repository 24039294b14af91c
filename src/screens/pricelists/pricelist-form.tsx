import { useController } from 'react-hook-form';
import { object } from 'yup';

import { hasSupplier, type Pricelist, type PricelistFields } from '@/domain/pricelist';
import { createPricelist, updatePricelist } from '@/store/pricelists/lists';
import { getPricelist } from '@/store/pricelists/read';
import { fieldRules } from '@/ui/form/field-rules';
import { FormText } from '@/ui/form/form-fields';
import { useScreenForm } from '@/ui/form/use-screen-form';
import { useLocale } from '@/ui/locale';
import { Screen } from '@/ui/screen';

import { KEYBOARDS } from '../clients/keyboards';
import { LoadingScreen } from '../common/loading-screen';
import { useNavigator } from '../common/navigation';
import { SaveButton } from '../common/save-button';
import { useRead, useStore } from '../common/store';
import { KindSegments } from './kind-segments';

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
  const { name = '', kind = 'service', supplier = '', supplierEmail = '' } = list ?? {};

  const { control, submit } = useScreenForm({
    values: { name, kind, supplier, supplierEmail },
    schema: object({ name: rules.requiredText, supplier: rules.text, supplierEmail: rules.email }),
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
      {!list && <KindSegments value={chosenKind.value} onChange={chosenKind.onChange} />}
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
        </>
      )}
    </Screen>
  );
}
