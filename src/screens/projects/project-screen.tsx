import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import { type DocumentKind, pricesWholeJob } from '@/domain/documents/kinds';
import { useOpenNewDocument } from '@/parts/document/use-open-new-document';
import { getProjectWithClient } from '@/store/directory/projects';
import { createDocument } from '@/store/documents/create';
import { listProjectDocuments } from '@/store/documents/summaries';
import { Button } from '@/ui/controls/button';
import { Columns } from '@/ui/layout/columns';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

import { DocumentSections } from './document-sections';
import { ProjectHeader } from './project-header';
import { ProjectOrders } from './project-orders';
import { useProjectMenu } from './use-project-menu';

export function ProjectScreen({ id }: { id: string }): ReactNode {
  const { t } = useLocale();
  const store = useStore();
  const navigator = useNavigator();
  const openNewDocument = useOpenNewDocument();
  const openMenu = useProjectMenu();
  const header = useRead(getProjectWithClient, id);
  const documents = useRead(listProjectDocuments, id);
  if (!header || !documents) return <LoadingScreen />;

  const { project } = header;
  const edit = () => navigator.navigate('ProjectForm', { id });
  async function add(kind: DocumentKind) {
    const title = pricesWholeJob({ kind }) ? project.name : t(`common.kinds.${kind}`);
    await openNewDocument(await store.write(createDocument, { projectId: id, kind, title }), kind);
  }

  return (
    <Screen
      title={project.name}
      subtitle={t(`statuses.${project.status}`)}
      roomy
      actions={[
        { icon: Pencil, label: t('projects.edit'), onPress: edit },
        { icon: EllipsisVertical, label: t('common.more'), onPress: () => openMenu(project) },
      ]}
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={t('home.newEstimate')}
          onPress={() => add('estimate')}
        />
      }
    >
      <Columns
        side={
          <>
            <ProjectHeader {...header} />
            <ProjectOrders projectId={id} />
          </>
        }
      >
        <DocumentSections documents={documents} clientName={header.client.name} onAdd={add} />
      </Columns>
    </Screen>
  );
}
