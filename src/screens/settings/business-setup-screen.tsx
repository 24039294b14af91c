import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { TaxPartsFields } from '@/parts/common/money-fields';
import { fieldRules } from '@/ui/forms/field-rules';
import { SwitchField } from '@/ui/forms/fields/switch-field';
import { FormNumber, FormText } from '@/ui/forms/form-fields';
import { KEYBOARDS } from '@/ui/forms/keyboards';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { SettingsForm, useSettingsForm } from './settings-form';
import { partsAndTheirRate, rateRules } from './tax-screen';

/** The least that an estimate needs before it is sent. */
export function BusinessSetupScreen({ documentId }: { documentId?: string }): ReactNode {
  const { t } = useLocale();
  const { requiredText, number } = fieldRules(t);
  const { field, submit, control, setValue } = useSettingsForm(
    { companyName: requiredText, ...rateRules(t, number) },
    { implied: partsAndTheirRate, documentId },
  );
  const [chargesTax, parts] = useWatch({ control, name: ['chargesTax', 'taxParts'] });
  return (
    <SettingsForm title={t('settings.business')} onSave={submit}>
      <Text color="muted">{t('settings.hints.setup')}</Text>
      <FormText {...field('companyName')} {...KEYBOARDS.name} autoFocus />
      {chargesTax && parts.length === 0 && (
        <FormNumber {...field('vatRate')} rule={NUMBER_RULES.taxRate} suffix="%" />
      )}
      {chargesTax && <TaxPartsFields control={control} />}
      <SwitchField
        label={t('settings.noTax')}
        value={!chargesTax}
        onChange={(chargesNone) => setValue('chargesTax', !chargesNone, { shouldDirty: true })}
      />
    </SettingsForm>
  );
}
