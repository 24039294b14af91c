import { type ReactNode, useRef } from 'react';
import { object } from 'yup';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import { BLANK_CLIENT, type ClientFields } from '@/domain/directory/client';
import { LANGUAGE_OPTIONS } from '@/i18n/languages';
import { useNamesakeQuestion } from '@/parts/directory/use-namesake-question';
import { completeClient, createClient, getClient, updateClient } from '@/store/directory/clients';
import { SaveButton } from '@/ui/controls/save-button';
import { fieldRules } from '@/ui/forms/field-rules';
import { FormSelect, FormText } from '@/ui/forms/form-fields';
import { KEYBOARDS } from '@/ui/forms/keyboards';
import { useScreenForm } from '@/ui/forms/use-screen-form';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

interface Params {
  id?: string;
  /** What a new client's name starts as. */
  name?: string;
  returnTo?: 'ProjectForm';
}

export function ClientFormScreen({ id, name = '', returnTo }: Params): ReactNode {
  if (id) return <StoredClientForm id={id} />;
  return <ClientForm values={{ ...BLANK_CLIENT, name }} returnTo={returnTo} />;
}

function StoredClientForm({ id }: { id: string }) {
  const client = useRead(getClient, id);
  return client ? <ClientForm id={id} values={client} /> : <LoadingScreen />;
}

function ClientForm({ id, values, returnTo }: Params & { values: ClientFields }) {
  const { t } = useLocale();
  const store = useStore();
  const navigator = useNavigator();
  const { text, requiredText, email } = fieldRules(t);
  const askAboutNamesakes = useNamesakeQuestion();
  /** The client whom a new one turned out to be. */
  const knownId = useRef<string>(undefined);
  const { control, submit, getValues } = useScreenForm({
    values,
    schema: object({
      name: requiredText,
      company: text,
      email,
      phone: text,
      address: text,
      taxNumber: text,
      notes: text,
    }),
    async save(fields) {
      const storedId = id ?? knownId.current;
      if (!storedId) return store.write(createClient, fields);
      await store.write(id ? updateClient : completeClient, storedId, fields);
      return storedId;
    },
    onSaved: (clientId) =>
      returnTo ? navigator.popTo(returnTo, { clientId }, { merge: true }) : navigator.goBack(),
  });
  async function save() {
    const namesake = id ? null : await askAboutNamesakes(getValues('name'));
    if (namesake === undefined) return;
    knownId.current = namesake?.id;
    await submit();
  }
  const field = (name: keyof ClientFields) => ({ control, name, label: t(`clients.${name}`) });
  const languages = [{ value: null, label: t('clients.appLanguage') }, ...LANGUAGE_OPTIONS];

  return (
    <Screen
      title={t(id ? 'clients.edit' : 'clients.new')}
      exit="close"
      layout="form"
      footer={<SaveButton onPress={save} />}
    >
      <FormText {...field('name')} {...KEYBOARDS.name} autoFocus={!id} />
      <FormText {...field('company')} {...KEYBOARDS.name} />
      <FormText {...field('phone')} {...KEYBOARDS.phone} />
      <FormText {...field('email')} {...KEYBOARDS.email} />
      <FormText {...field('address')} {...KEYBOARDS.name} multiline />
      <FormText {...field('taxNumber')} {...KEYBOARDS.code} />
      <FormSelect {...field('language')} options={languages} />
      <FormText {...field('notes')} multiline />
    </Screen>
  );
}
