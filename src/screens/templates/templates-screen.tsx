import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import { describeTemplate, NoTemplates } from '@/parts/templates/origin-list';
import { DAYS_KEPT } from '@/store/deleted/deletions';
import { deleteTemplate, listTemplates, type TemplateSummary } from '@/store/templates/templates';
import { Stack } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import { List } from '@/ui/lists/list';
import { Row } from '@/ui/lists/row';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

export function TemplatesScreen(): ReactNode {
  const { t } = useLocale();
  const templates = useRead(listTemplates);
  return (
    <Screen title={t('templates.title')} layout="fill">
      <List
        data={templates}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TemplateRow template={item} />}
        ListEmptyComponent={templates && <NoTemplates />}
        ListFooterComponent={
          templates?.length ? (
            <Stack padded>
              <Text variant="detail">{t('templates.changeHint')}</Text>
            </Stack>
          ) : null
        }
      />
    </Screen>
  );
}

function TemplateRow({ template }: { template: TemplateSummary }) {
  const locale = useLocale();
  const { t } = locale;
  const store = useStore();
  const dialogs = useDialogs();
  const navigation = useNavigator();
  const { id, name } = template;

  async function remove() {
    const question = {
      title: t('templates.delete.title', { name }),
      message: t('templates.delete.message', { days: DAYS_KEPT }),
    };
    if (await dialogs.confirmDelete(question)) await store.write(deleteTemplate, id);
  }

  const showMenu = () =>
    dialogs.menu(name, [
      {
        label: t('pricelists.rename'),
        icon: Pencil,
        onPress: () => navigation.push('RenameTemplate', { id }),
      },
      { label: t('common.delete'), icon: Trash, destructive: true, onPress: remove },
    ]);
  return <Row title={name} detail={describeTemplate(template, locale)} onPress={showMenu} />;
}
