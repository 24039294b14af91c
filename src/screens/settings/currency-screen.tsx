import type { ReactNode } from 'react';

import { CURRENCY_CODES } from '@/domain/currency';
import { fieldRules } from '@/ui/form/field-rules';
import { FormText } from '@/ui/form/form-fields';
import { useLocale } from '@/ui/locale';

import { KEYBOARDS } from '../clients/keyboards';
import { SettingsForm, useSettingsForm } from './settings-form';

export function CurrencyScreen(): ReactNode {
  const { t } = useLocale();
  const { field, submit } = useSettingsForm({
    currency: fieldRules(t).text.uppercase().oneOf(CURRENCY_CODES, t('settings.unknownCurrency')),
  });
  return (
    <SettingsForm title={t('settings.currency')} onSave={submit}>
      <FormText
        {...field('currency')}
        {...KEYBOARDS.code}
        hint={t('settings.hints.currency')}
        autoFocus
        selectTextOnFocus
      />
    </SettingsForm>
  );
}
