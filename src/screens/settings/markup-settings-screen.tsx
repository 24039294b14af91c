import type { ReactNode } from 'react';

import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { HiddenCostsScreen, useAreCostsHidden } from '@/parts/common/hidden-costs';
import { fieldRules } from '@/ui/forms/field-rules';
import { FormNumber } from '@/ui/forms/form-fields';
import { useLocale } from '@/ui/theme/locale';

import { SettingsForm, useSettingsForm } from './settings-form';

export function MarkupSettingsScreen(): ReactNode {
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
