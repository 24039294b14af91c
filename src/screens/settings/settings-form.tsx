import { type PropsWithChildren, useState } from 'react';
import { mixed, object, type ObjectShape, type Schema } from 'yup';

import { useNavigator } from '@/data/navigation';
import { useSettings, useStore } from '@/data/reads';
import type { Settings } from '@/domain/directory/settings';
import type labels from '@/i18n/locales/en/settings.json';
import type { Write } from '@/store/db/store';
import { updateSettings } from '@/store/directory/settings';
import { SaveButton } from '@/ui/controls/save-button';
import type { Action } from '@/ui/controls/use-action';
import { useScreenForm } from '@/ui/forms/use-screen-form';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

type FieldName = keyof typeof labels.fields;

/** Saves only what the user changed, so a counter that has moved on meanwhile is never set back. */
export function useSettingsForm(
  rules: ObjectShape,
  write: Write<[Partial<Settings>], void> = updateSettings,
) {
  const { t } = useLocale();
  const store = useStore();
  const navigator = useNavigator();
  const [opened] = useState(useSettings());
  const form = useScreenForm({
    values: opened,
    schema: object(rules),
    save: (values) => store.write(write, changedSettings(opened, values)),
    onSaved: () => navigator.goBack(),
  });
  const { control } = form;
  const field = (name: FieldName) => ({ control, name, label: t(`settings.fields.${name}`) });
  return { ...form, field };
}

function changedSettings(before: Settings, after: Settings): Partial<Settings> {
  return Object.fromEntries(
    Object.entries(after).filter(
      // Text in place of a number is a half-typed field that a switch has since hidden.
      ([key, value]) => {
        const old = before[key as keyof Settings];
        return value !== old && (typeof value === 'string') === (typeof old === 'string');
      },
    ),
  );
}

export function SettingsForm(props: PropsWithChildren<{ title: string; onSave: Action }>) {
  return (
    <Screen
      title={props.title}
      exit="close"
      layout="form"
      footer={<SaveButton onPress={props.onSave} />}
    >
      {props.children}
    </Screen>
  );
}

/** The rule of a field that shows on one side of the tax switch, and must not block the other. */
export function whileChargingTax(is: boolean, rule: Schema) {
  return mixed()
    .nullable()
    .when('chargesTax', { is, then: () => rule });
}
