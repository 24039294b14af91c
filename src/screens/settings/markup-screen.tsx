import type { ReactNode } from 'react';

import { NUMBER_RULES } from '@/domain/number-rules';
import { fieldRules } from '@/ui/form/field-rules';
import { FormNumber } from '@/ui/form/form-fields';
import { useLocale } from '@/ui/locale';

import { HiddenCostsScreen, useAreCostsHidden } from '../common/hidden-costs';
import { SettingsForm, useSettingsForm } from './settings-form';

export function MarkupScreen(): ReactNode {
  const { t } = useLocale();
  const { optionalNumber } = fieldRules(t);
  const { field, submit } = useSettingsForm({
    markup: optionalNumber,
    marginFloor: optionalNumber,
  });
  if (useAreCostsHidden()) return <HiddenCostsScreen title={t('settings.markup')} />;
  return (
    <SettingsForm title={t('settings.markup')} onSave={submit}>
      <FormNumber
        {...field('markup')}
        rule={NUMBER_RULES.markup}
        suffix="%"
        optional
        hint={t('settings.hints.markup')}
      />
      <FormNumber
        {...field('marginFloor')}
        rule={NUMBER_RULES.share}
        suffix="%"
        optional
        hint={t('settings.hints.marginFloor')}
      />
    </SettingsForm>
  );
}
