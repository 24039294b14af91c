import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { fieldRules } from '@/ui/forms/field-rules';
import { FormNumber, FormSwitch, FormText } from '@/ui/forms/form-fields';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { SettingsForm, useSettingsForm, whileChargingTax } from './settings-form';

const RATE = { rule: NUMBER_RULES.taxRate, suffix: '%', optional: true };

export function TaxScreen(): ReactNode {
  const { t } = useLocale();
  const { text, optionalNumber } = fieldRules(t);
  const { field, submit, control } = useSettingsForm({
    taxName: text,
    noTaxNote: text,
    vatRate: whileChargingTax(true, optionalNumber),
    purchaseTaxRate: whileChargingTax(false, optionalNumber),
  });
  const chargesTax = useWatch({ control, name: 'chargesTax' });
  return (
    <SettingsForm title={t('settings.tax')} onSave={submit}>
      <FormSwitch {...field('chargesTax')} />
      {chargesTax && (
        <>
          <FormNumber {...field('vatRate')} {...RATE} />
          <FormText {...field('taxName')} placeholder={t('totals.vat')} autoCorrect={false} />
        </>
      )}
      {!chargesTax && (
        <>
          <FormText {...field('noTaxNote')} hint={t('settings.hints.noTaxNote')} multiline />
          <FormNumber
            {...field('purchaseTaxRate')}
            {...RATE}
            hint={t('settings.hints.purchaseTaxRate')}
          />
        </>
      )}
      <Text variant="detail">{t('settings.hints.newOnly')}</Text>
    </SettingsForm>
  );
}
