import { useWatch } from 'react-hook-form';
import { object } from 'yup';

import { ONE_PRICE } from '@/domain/decimal';
import { sellingPrice } from '@/domain/markup';
import { NUMBER_RULES } from '@/domain/number-rules';
import { updateSettings } from '@/store/settings';
import { fieldRules } from '@/ui/form/field-rules';
import { FormNumber } from '@/ui/form/form-fields';
import { useScreenForm } from '@/ui/form/use-screen-form';
import { useLocale } from '@/ui/locale';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { useNavigator } from '../../common/navigation';
import { SaveButton } from '../../common/save-button';
import { useSettings, useStore } from '../../common/store';

const EXAMPLE_PRICE = 100 * ONE_PRICE;

/** Asked once, when the first material or product is picked into an estimate. */
export function MarkupScreen() {
  const { t, format } = useLocale();
  const store = useStore();
  const navigation = useNavigator();
  const { markup, purchaseTaxRate, chargesTax } = useSettings();
  const { number } = fieldRules(t);
  const { control, submit } = useScreenForm({
    values: { markup, purchaseTaxRate },
    schema: object({ markup: number, ...(!chargesTax && { purchaseTaxRate: number }) }),
    save: (fields) => store.write(updateSettings, fields),
    onSaved: () => navigation.goBack(),
  });
  const typed = useWatch({ control });
  const valid = (entry: unknown) => (typeof entry === 'number' ? entry : null);
  const price = sellingPrice(EXAMPLE_PRICE, {
    chargesTax,
    markup: valid(typed.markup),
    purchaseTaxRate: valid(typed.purchaseTaxRate),
  });

  return (
    <Screen
      title={t('margin.markupTitle')}
      exit="close"
      layout="form"
      footer={<SaveButton onPress={submit} />}
    >
      <Text>{t('margin.markupIntro')}</Text>
      <FormNumber
        autoFocus
        control={control}
        name="markup"
        label={t('margin.markup')}
        suffix="%"
        rule={NUMBER_RULES.markup}
      />
      {!chargesTax && (
        <FormNumber
          control={control}
          name="purchaseTaxRate"
          label={t('margin.purchaseTax')}
          hint={t('margin.purchaseTaxHint')}
          suffix="%"
          rule={NUMBER_RULES.taxRate}
        />
      )}
      {price !== null && (
        <Text variant="strong">
          {t('margin.example', { list: format.price(EXAMPLE_PRICE), price: format.price(price) })}
        </Text>
      )}
    </Screen>
  );
}
