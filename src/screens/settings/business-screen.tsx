import type { ReactNode } from 'react';

import { fieldRules } from '@/ui/forms/field-rules';
import { FormText } from '@/ui/forms/form-fields';
import { KEYBOARDS } from '@/ui/forms/keyboards';
import { useLocale } from '@/ui/theme/locale';

import { LogoField } from './logo-field';
import { SettingsForm, useSettingsForm } from './settings-form';

export function BusinessScreen(): ReactNode {
  const { t } = useLocale();
  const { text } = fieldRules(t);
  const { field, submit } = useSettingsForm({
    companyName: text,
    headerLines: text,
    taxNumber: text,
  });
  return (
    <SettingsForm title={t('settings.business')} onSave={submit}>
      <FormText {...field('companyName')} {...KEYBOARDS.name} />
      <FormText {...field('headerLines')} hint={t('settings.hints.headerLines')} multiline />
      <FormText {...field('taxNumber')} {...KEYBOARDS.code} />
      <LogoField />
    </SettingsForm>
  );
}
