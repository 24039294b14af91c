import Share from 'lucide-react-native/icons/share-2';
import { useWatch } from 'react-hook-form';
import { object } from 'yup';

import { useNavigator } from '@/data/navigation';
import { changeHeader } from '@/domain/documents/edits';
import { ShowCostsButton, useHidesPricesOf } from '@/parts/common/hidden-costs';
import { type DocumentProps, withDocument } from '@/parts/document/with-document';
import { Button } from '@/ui/controls/button';
import { fieldRules } from '@/ui/forms/field-rules';
import { FormDate, FormSwitch, FormText } from '@/ui/forms/form-fields';
import { KEYBOARDS } from '@/ui/forms/keyboards';
import { useScreenForm } from '@/ui/forms/use-screen-form';
import { Screen } from '@/ui/layout/screen';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { formatOptions } from './use-send';
import { useShareDocument } from './use-share-document';

export const SendOrderScreen = withDocument(SendOrder, { hidesCostsItself: true });

function SendOrder({ open, state }: DocumentProps) {
  const { header } = state.document;
  const { supplier, supplierEmail, neededBy, deliveryAddress, willCollect, showsPricesToSupplier } =
    header;
  const { t } = useLocale();
  const dialogs = useDialogs();
  const navigation = useNavigator();
  // The file is as easily opened as the screen, so it has no prices while those are hidden.
  const arePricesHidden = useHidesPricesOf(header.kind);
  const { shareAs } = useShareDocument(open);

  const rules = fieldRules(t);
  const { control, submit } = useScreenForm({
    values: {
      supplier,
      supplierEmail,
      neededBy,
      deliveryAddress,
      willCollect,
      showsPricesToSupplier: showsPricesToSupplier && !arePricesHidden,
    },
    schema: object({
      supplier: rules.requiredText,
      supplierEmail: rules.email,
      deliveryAddress: rules.text.when('willCollect', {
        is: false,
        then: () => rules.requiredText,
      }),
    }),
    async save(fields) {
      open.edit(
        changeHeader(arePricesHidden ? { ...fields, showsPricesToSupplier: false } : fields),
      );
      await open.settle();
      const format = await dialogs.choose({
        title: t('sharing.order.title'),
        options: formatOptions(t),
      });
      return format !== undefined && shareAs(format, 'order');
    },
    isFinished: (hasLeft) => hasLeft,
    onSaved: () => navigation.goBack(),
  });
  const isCollected = useWatch({ control, name: 'willCollect' });

  return (
    <Screen
      title={t('sharing.order.title')}
      subtitle={header.title}
      exit="close"
      layout="form"
      footer={
        <Button variant="primary" icon={Share} label={t('sharing.order.send')} onPress={submit} />
      }
    >
      <FormText control={control} name="supplier" label={t('details.supplier')} />
      <FormText
        control={control}
        name="supplierEmail"
        label={t('details.supplierEmail')}
        {...KEYBOARDS.email}
      />
      <FormDate control={control} name="neededBy" label={t('details.neededBy')} />
      <FormSwitch control={control} name="willCollect" label={t('printed.weCollect')} />
      {!isCollected && (
        <FormText
          multiline
          control={control}
          name="deliveryAddress"
          label={t('sharing.order.address')}
        />
      )}
      {arePricesHidden ? (
        <>
          <Text variant="detail">{t('sharing.order.withoutPrices')}</Text>
          <ShowCostsButton />
        </>
      ) : (
        <FormSwitch
          control={control}
          name="showsPricesToSupplier"
          label={t('sharing.order.showPrices')}
        />
      )}
    </Screen>
  );
}
