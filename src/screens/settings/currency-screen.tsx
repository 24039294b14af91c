import type { ReactNode } from 'react';

import { currencyRule } from '@/parts/common/money-fields';
import { FormText } from '@/ui/forms/form-fields';
import { KEYBOARDS } from '@/ui/forms/keyboards';
import { useLocale } from '@/ui/theme/locale';

import { SettingsForm, useSettingsForm } from './settings-form';

export function CurrencyScreen(): ReactNode {
  const { t } = useLocale();
  const { field, submit } = useSettingsForm({ currency: currencyRule(t) });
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
