import type { ReactNode } from 'react';

import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { fieldRules } from '@/ui/forms/field-rules';
import { FormNumber, FormText } from '@/ui/forms/form-fields';
import { useLocale } from '@/ui/theme/locale';

import { SettingsForm, useSettingsForm } from './settings-form';

const DAYS = { ...NUMBER_RULES.counter, max: 999 };

export function EstimateDefaultsScreen(): ReactNode {
  const { t } = useLocale();
  const { text, optionalNumber } = fieldRules(t);
  const { field, submit } = useSettingsForm({
    validDays: optionalNumber,
    depositRate: optionalNumber.transform((entry) => entry ?? 0),
    terms: text,
  });
  return (
    <SettingsForm title={t('settings.estimates')} onSave={submit}>
      <FormNumber
        {...field('validDays')}
        rule={DAYS}
        optional
        hint={t('settings.hints.validDays')}
      />
      <FormNumber {...field('depositRate')} rule={NUMBER_RULES.share} suffix="%" optional />
      <FormText {...field('terms')} multiline />
    </SettingsForm>
  );
}
