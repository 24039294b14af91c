import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { DOCUMENT_KINDS, type DocumentKind } from '@/domain/document';
import { listProjectDocuments } from '@/store/document-summaries';
import { createDocument } from '@/store/documents/create';
import { getProjectWithClient } from '@/store/projects';
import { Button } from '@/ui/button';
import { Columns } from '@/ui/columns';
import { useLocale } from '@/ui/locale';
import { Screen } from '@/ui/screen';

import { LoadingScreen } from '../common/loading-screen';
import { useNavigator } from '../common/navigation';
import { useRead, useStore } from '../common/store';
import { useOpenNewDocument } from '../documents/use-open-new-document';
import { ProjectOrders } from '../ordering/deliveries/project-orders';
import { DocumentSection } from './document-section';
import { ProjectHeader } from './project-header';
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
    const title = kind === 'estimate' ? project.name : t(`common.kinds.${kind}`);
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
        {DOCUMENT_KINDS.map((kind) => (
          <DocumentSection key={kind} kind={kind} documents={documents} onAdd={() => add(kind)} />
        ))}
      </Columns>
    </Screen>
  );
}
