import { object } from 'yup';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import { fold } from '@/domain/directory/search-text';
import { type TemplateContents, workCount } from '@/domain/templates/template';
import { LEFT_OUT } from '@/domain/text';
import { type DocumentProps, withDocument } from '@/parts/document/with-document';
import { useRowLabels } from '@/parts/rooms/room-words';
import { found } from '@/store/db/errors';
import { readForSaving } from '@/store/templates/origins';
import {
  listTemplates,
  renameTemplate,
  saveTemplate,
  type TemplateSummary,
} from '@/store/templates/templates';
import { Button } from '@/ui/controls/button';
import { SaveButton } from '@/ui/controls/save-button';
import { fieldRules } from '@/ui/forms/field-rules';
import { FormSwitch, FormText } from '@/ui/forms/form-fields';
import { useScreenForm } from '@/ui/forms/use-screen-form';
import { Banner } from '@/ui/layout/banner';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { joinDetails } from '@/ui/lists/details';
import { useDialogs } from '@/ui/overlays/dialogs';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

interface Params {
  /** Saves only this section. */
  headingId?: string;
}

const named = (templates: readonly TemplateSummary[], name: string) =>
  templates.find((template) => fold(template.name) === fold(name.trim()));

export const SaveTemplateScreen = withDocument<Params>(function SaveTemplate(props) {
  const { id, projectId } = props.state.document.header;
  const labels = useRowLabels(projectId);
  const saving = useRead(readForSaving, { fromId: id, headingId: props.headingId }, labels);
  const templates = useRead(listTemplates);
  if (!saving || !templates) return <LoadingScreen />;
  return <SaveForm {...props} {...saving} templates={templates} />;
});

interface Props extends DocumentProps {
  name: string;
  plain: TemplateContents;
  withNotes: TemplateContents;
  templates: TemplateSummary[];
}

function SaveForm({ state, name: offered, plain, withNotes, templates }: Props) {
  const { t } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();
  const navigation = useNavigator();
  const hasNotes = JSON.stringify(plain) !== JSON.stringify(withNotes);
  const reworded = plain.lines.filter(({ wasReworded }) => wasReworded);

  const { control, submit, setValue } = useScreenForm({
    values: { name: offered, keepsNotes: false },
    schema: object({ name: fieldRules(t).requiredText }),
    async save({ name, keepsNotes }) {
      const replaced = named(templates, name);
      const question = {
        title: t('templates.replace.title', { name: replaced?.name }),
        message: t('templates.replace.message'),
        confirm: t('templates.replace.confirm'),
      };
      if (replaced && !(await dialogs.confirm(question))) return false;
      await store.write(saveTemplate, keepsNotes ? withNotes : plain, { name, id: replaced?.id });
      showToast({ message: t('templates.saved', { name }) });
      return true;
    },
    isFinished: (isSaved) => isSaved,
    onSaved: () => navigation.goBack(),
  });

  async function replaceOne() {
    const options = templates.map(({ name }) => ({ value: name, label: name }));
    const name = await dialogs.choose({ title: t('templates.replace.choose'), options });
    if (name === undefined) return;
    setValue('name', name);
    await submit();
  }

  return (
    <Screen
      title={t('templates.save')}
      subtitle={state.document.header.title}
      exit="close"
      layout="form"
      footer={<SaveButton onPress={submit} />}
    >
      <FormText
        control={control}
        name="name"
        label={t('templates.name')}
        hint={joinDetails(
          t('prices.lines', { count: workCount(plain) }),
          plain.roomCount > 0 && t('templates.measuresItself'),
        )}
        autoFocus
        selectTextOnFocus
      />
      {hasNotes && (
        <FormSwitch
          control={control}
          name="keepsNotes"
          label={t('templates.keepNotes')}
          hint={t('templates.keepNotesHint')}
        />
      )}
      {reworded.length > 0 && (
        <Banner
          tone="info"
          title={t('templates.notices.reworded')}
          detail={reworded.map(({ description }) => description.trim() || LEFT_OUT).join('\n')}
        />
      )}
      <Text variant="detail">{t('templates.saveHint')}</Text>
      {templates.length > 0 && (
        <Button variant="quiet" label={t('templates.replace.choose')} onPress={replaceOne} />
      )}
    </Screen>
  );
}

export function RenameTemplateScreen({ id }: { id: string }) {
  const templates = useRead(listTemplates);
  if (!templates) return <LoadingScreen />;
  const { name } = found(templates.find((template) => template.id === id));
  return (
    <RenameForm {...{ id, name }} others={templates.filter((template) => template.id !== id)} />
  );
}

function RenameForm({ id, name, others }: { id: string; name: string; others: TemplateSummary[] }) {
  const { t } = useLocale();
  const store = useStore();
  const navigation = useNavigator();
  const { control, submit } = useScreenForm({
    values: { name },
    schema: object({
      name: fieldRules(t).requiredText.test(
        'free',
        t('templates.nameTaken'),
        (typed) => !named(others, typed),
      ),
    }),
    save: (values) => store.write(renameTemplate, id, values.name),
    onSaved: () => navigation.goBack(),
  });
  return (
    <Screen
      title={t('pricelists.rename')}
      exit="close"
      layout="form"
      footer={<SaveButton onPress={submit} />}
    >
      <FormText control={control} name="name" label={t('templates.name')} autoFocus />
    </Screen>
  );
}
