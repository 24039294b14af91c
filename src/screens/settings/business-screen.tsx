import type { ReactNode } from 'react';

import { fieldRules } from '@/ui/form/field-rules';
import { FormText } from '@/ui/form/form-fields';
import { useLocale } from '@/ui/locale';

import { KEYBOARDS } from '../clients/keyboards';
import { LogoField } from '../documents/sharing/logo-field';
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
