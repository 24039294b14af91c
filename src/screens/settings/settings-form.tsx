import { type PropsWithChildren, useState } from 'react';
import { object, type ObjectShape } from 'yup';

import { useNavigator } from '@/data/navigation';
import { useSettings, useStore } from '@/data/reads';
import type { Settings } from '@/domain/directory/settings';
import type english from '@/i18n/locales/en.json';
import { changeSettings, listDraftsBehind } from '@/store/directory/change-settings';
import { SaveButton } from '@/ui/controls/save-button';
import type { Action } from '@/ui/controls/use-action';
import { useScreenForm } from '@/ui/forms/use-screen-form';
import { Screen } from '@/ui/layout/screen';
import { joinDetails } from '@/ui/lists/details';
import { useDialogs } from '@/ui/overlays/dialogs';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';

type FieldName = keyof typeof english.settings.fields;

const DRAFTS_NAMED = 5;

interface Options {
  /** What the form starts with, where that is not what is stored. */
  shown?: Partial<Settings>;
  /** Settings that follow from what was typed, or are to be saved even if untouched. */
  implied?: (values: Settings) => Partial<Settings>;
  /** The draft that the form was opened from, where the user will see the change for themselves. */
  documentId?: string;
}

/** Saves what the user changed, and offers it to the open drafts. */
export function useSettingsForm(rules: ObjectShape, { shown, implied, documentId }: Options = {}) {
  const { t } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();
  const navigator = useNavigator();
  const [opened] = useState({ ...useSettings(), ...shown });

  async function wantsDraftsUpdated(changes: Partial<Settings>) {
    const drafts = await store.read(listDraftsBehind, changes);
    if (drafts.length === 0) return false;
    const names = drafts
      .slice(0, DRAFTS_NAMED)
      .map(({ number, title }) => joinDetails(number, title));
    if (drafts.length > DRAFTS_NAMED) names.push('…');
    const note = t(changes.currency ? 'details.notConverted' : 'settings.drafts.ownStays');
    return dialogs.confirm({
      title: t('settings.drafts.question', { count: drafts.length }),
      message: `${names.join('\n')}\n\n${note}`,
      confirm: t('settings.drafts.update'),
      cancel: t('settings.drafts.leave'),
    });
  }

  const form = useScreenForm({
    values: opened,
    schema: object(rules),
    async save(values) {
      const changes = { ...changedSettings(opened, values), ...implied?.(values) };
      return store.write(changeSettings, changes, await wantsDraftsUpdated(changes));
    },
    onSaved(updated) {
      navigator.goBack();
      if (updated.every((id) => id === documentId)) return;
      showToast({ message: t('settings.drafts.updated', { count: updated.length }) });
    },
  });
  const { control } = form;
  const field = (name: FieldName) => ({ control, name, label: t(`settings.fields.${name}`) });
  return { ...form, field };
}

/** Half-typed fields that a switch has since hidden are left out: text for a number, and parts. */
function changedSettings(before: Settings, { taxParts: _taxParts, ...after }: Settings) {
  const isChanged = ([key, value]: [string, unknown]) => {
    const old = before[key as keyof Settings];
    return value !== old && (typeof value === 'string') === (typeof old === 'string');
  };
  return Object.fromEntries(Object.entries(after).filter(isChanged)) as Partial<Settings>;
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
