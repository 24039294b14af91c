import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { NUMBER_RULES } from '@/domain/number-rules';
import { setUpBusiness } from '@/store/set-up-business';
import { SwitchField } from '@/ui/fields/switch-field';
import { fieldRules } from '@/ui/form/field-rules';
import { FormNumber, FormText } from '@/ui/form/form-fields';
import { useLocale } from '@/ui/locale';
import { Text } from '@/ui/text';

import { KEYBOARDS } from '../clients/keyboards';
import { SettingsForm, useSettingsForm, whileChargingTax } from './settings-form';

/** The least that an estimate needs before it is sent. */
export function BusinessSetupScreen({ documentId }: { documentId?: string }): ReactNode {
  const { t } = useLocale();
  const { requiredText, number } = fieldRules(t);
  const { field, submit, control, setValue } = useSettingsForm(
    {
      companyName: requiredText,
      vatRate: whileChargingTax(true, number),
    },
    (tx, changes) => setUpBusiness(tx, changes, documentId),
  );
  const chargesTax = useWatch({ control, name: 'chargesTax' });
  return (
    <SettingsForm title={t('settings.business')} onSave={submit}>
      <Text color="muted">{t('settings.hints.setup')}</Text>
      <FormText {...field('companyName')} {...KEYBOARDS.name} autoFocus />
      {chargesTax && <FormNumber {...field('vatRate')} rule={NUMBER_RULES.taxRate} suffix="%" />}
      <SwitchField
        label={t('settings.noTax')}
        value={!chargesTax}
        onChange={(chargesNone) => setValue('chargesTax', !chargesNone, { shouldDirty: true })}
      />
    </SettingsForm>
  );
}
