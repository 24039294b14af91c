import Hash from 'lucide-react-native/icons/hash';
import Languages from 'lucide-react-native/icons/languages';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';

import { useNavigator } from '@/data/navigation';
import { usePagedRead, useRead, useStore } from '@/data/reads';
import type { Client } from '@/domain/directory/client';
import { LANGUAGE_NAMES, supportedLanguage } from '@/i18n/languages';
import { ContactRow } from '@/parts/directory/contact-row';
import { ProjectRow } from '@/parts/directory/project-row';
import { deleteClient, getClient } from '@/store/directory/clients';
import { listProjects } from '@/store/directory/project-summaries';
import { Button } from '@/ui/controls/button';
import { Pair } from '@/ui/layout/layout';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { SectionHint } from '@/ui/layout/section-hint';
import { FactRow } from '@/ui/lists/fact-row';
import { List } from '@/ui/lists/list';
import { Row, SectionHeading } from '@/ui/lists/row';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

export function ClientScreen({ id }: { id: string }): ReactNode {
  const { t } = useLocale();
  const store = useStore();
  const navigator = useNavigator();
  const dialogs = useDialogs();
  const client = useRead(getClient, id);
  const { rows: projects, loadMore } = usePagedRead(listProjects, { clientId: id });
  if (!client || !projects) return <LoadingScreen />;

  const remove = async () => {
    if (projects.length > 0) {
      const message = t('errors.store.clientHasProjects');
      await dialogs.notice({ title: t('clients.cannotDelete'), message });
    } else if (
      await dialogs.confirmDelete({ title: t('clients.deleteNamed', { name: client.name }) })
    ) {
      await store.write(deleteClient, id);
      navigator.goBack();
    }
  };
  const edit = () => navigator.navigate('ClientForm', { id });
  // Never a second project screen in the stack, which could go on showing a deleted project.
  const openProject = (projectId: string) =>
    navigator.navigate('Project', { id: projectId }, { pop: true });
  const addProject = () => navigator.navigate('ProjectForm', { clientId: id });

  return (
    <Screen
      title={client.name}
      layout="fill"
      actions={[{ icon: Trash, label: t('clients.delete'), onPress: remove }]}
      footer={
        <Pair>
          <Button grow icon={Pencil} label={t('common.edit')} onPress={edit} />
          <Button
            grow
            variant="primary"
            icon={Plus}
            label={t('projects.new')}
            onPress={addProject}
          />
        </Pair>
      }
    >
      <List
        data={projects}
        keyExtractor={(project) => project.id}
        renderItem={({ item }) => (
          <ProjectRow project={item} onPress={() => openProject(item.id)} />
        )}
        onEndReached={loadMore}
        ListHeaderComponent={<ClientFacts client={client} />}
        ListEmptyComponent={<SectionHint text={t('projects.emptyHint')} />}
      />
    </Screen>
  );
}

function ClientFacts({ client }: { client: Client }) {
  const { t } = useLocale();
  const language = client.language && LANGUAGE_NAMES[supportedLanguage(client.language)];
  return (
    <>
      <Row icon={User} title={client.name} titleLines={6} detail={client.company} />
      <ContactRow kind="phone" value={client.phone} />
      <ContactRow kind="email" value={client.email} />
      <ContactRow kind="address" value={client.address} />
      <FactRow icon={Hash} label={t('clients.taxNumber')} value={client.taxNumber} />
      <FactRow icon={Languages} label={t('clients.language')} value={language} />
      <FactRow icon={StickyNote} label={t('clients.notes')} value={client.notes} />
      <SectionHeading title={t('projects.title')} />
    </>
  );
}
