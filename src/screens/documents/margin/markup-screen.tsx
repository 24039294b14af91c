import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { object } from 'yup';

import { useNavigator } from '@/data/navigation';
import { useSettings, useStore } from '@/data/reads';
import { ONE_PRICE } from '@/domain/numbers/decimal';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { sellingPrice } from '@/domain/pricing/markup';
import { usePrices } from '@/parts/catalogue/use-prices';
import { HiddenCostsScreen, useAreCostsHidden } from '@/parts/common/hidden-costs';
import { updateSettings } from '@/store/directory/settings';
import { SaveButton } from '@/ui/controls/save-button';
import { fieldRules } from '@/ui/forms/field-rules';
import { FormNumber } from '@/ui/forms/form-fields';
import { useScreenForm } from '@/ui/forms/use-screen-form';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

const EXAMPLE_PRICE = 100 * ONE_PRICE;

/** Asked once, when the first material or product is picked into an estimate. */
export function MarkupScreen() {
  const { t } = useLocale();
  const { write } = usePrices();
  const store = useStore();
  const navigation = useNavigator();
  const { markup, purchaseTaxRate, chargesTax, currency } = useSettings();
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
    currency,
    chargesTax,
    markup: valid(typed.markup),
    purchaseTaxRate: valid(typed.purchaseTaxRate),
  });
  // The first answer gives nothing away, but a browser's history can lead here again after it.
  const [wasAnswered] = useState(markup !== null);
  if (useAreCostsHidden() && wasAnswered)
    return <HiddenCostsScreen title={t('margin.markupTitle')} />;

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
          {t('margin.example', { list: write(EXAMPLE_PRICE), price: write(price) })}
        </Text>
      )}
    </Screen>
  );
}
