import { type ReactNode, useEffect } from 'react';
import { object } from 'yup';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import type { Client } from '@/domain/directory/client';
import { BLANK_PROJECT, PROJECT_STATUSES, type ProjectFields } from '@/domain/directory/project';
import { isForClient } from '@/domain/documents/kinds';
import { createProject, getProjectDraft, updateProject } from '@/store/directory/projects';
import { listProjectDocuments } from '@/store/documents/summaries';
import { SaveButton } from '@/ui/controls/save-button';
import { fieldRules } from '@/ui/forms/field-rules';
import { ButtonField } from '@/ui/forms/fields/button-field';
import { FormDate, FormSelect, FormText } from '@/ui/forms/form-fields';
import { KEYBOARDS } from '@/ui/forms/keyboards';
import { useScreenForm } from '@/ui/forms/use-screen-form';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

/** `clientId` changes when the client chooser, or a new client's form, returns here. */
export function ProjectFormScreen({ id, clientId }: { id?: string; clientId?: string }): ReactNode {
  const draft = useRead(getProjectDraft, id, clientId);
  if (!draft) return <LoadingScreen />;
  const { project, client } = draft;
  const blank = {
    ...BLANK_PROJECT,
    clientId: client?.id ?? '',
    siteAddress: client?.address ?? '',
  };
  return <ProjectForm id={id} values={project ?? blank} client={client} />;
}

interface Props {
  id: string | undefined;
  values: ProjectFields;
  client: Client | null;
}

function ProjectForm({ id, values, client }: Props) {
  const { t } = useLocale();
  const store = useStore();
  const navigator = useNavigator();
  const dialogs = useDialogs();
  const { text, requiredText } = fieldRules(t);
  const { control, submit, setValue, getValues, getFieldState, formState } = useScreenForm({
    values,
    schema: object({
      name: requiredText,
      clientId: text.required(t('clients.choose')),
      siteAddress: text,
      notes: text,
    }),
    save: async (fields) => {
      await (id ? store.write(updateProject, id, fields) : store.write(createProject, fields));
    },
    onSaved: () => navigator.goBack(),
  });

  /** Says what another client means for the documents that the first one already has. */
  async function agreesToHandOver() {
    if (!id || !client || client.id === values.clientId) return true;
    const documents = (await store.read(listProjectDocuments, id)).filter(isForClient);
    const effects = documents.flatMap(({ status, number, clientName }) => {
      if (status === 'accepted') return t('projects.handOver.accepted', { number, clientName });
      return status === 'sent' ? t('projects.handOver.sent', { number, clientName }) : [];
    });
    if (effects.length === 0) return true;
    return dialogs.confirm({
      title: t('projects.handOver.title', { name: client.name }),
      message: [...effects, t('projects.handOver.rest', { name: client.name })].join('\n\n'),
      confirm: t('projects.handOver.confirm'),
    });
  }
  async function save() {
    if (await agreesToHandOver()) await submit();
  }

  useEffect(() => {
    if (!client || client.id === getValues('clientId')) return;
    setValue('clientId', client.id, { shouldDirty: true, shouldValidate: true });
    if (!id && !getFieldState('siteAddress').isDirty) setValue('siteAddress', client.address);
  }, [id, client, getValues, getFieldState, setValue]);

  const field = (name: Exclude<keyof ProjectFields, 'clientId'>) => ({
    control,
    name,
    label: t(`projects.${name}`),
  });
  const statuses = PROJECT_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }));

  return (
    <Screen
      title={t(id ? 'projects.edit' : 'projects.new')}
      exit="close"
      layout="form"
      footer={<SaveButton onPress={save} />}
    >
      <FormText {...field('name')} autoFocus={!id} />
      <ButtonField
        label={t('projects.client')}
        text={client?.name}
        error={formState.errors.clientId?.message}
        onPress={() => navigator.navigate('ClientChooser')}
      />
      <FormText {...field('siteAddress')} {...KEYBOARDS.name} multiline />
      <FormSelect {...field('status')} options={statuses} />
      <FormDate {...field('startDate')} />
      <FormText {...field('notes')} multiline />
    </Screen>
  );
}
