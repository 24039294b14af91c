import { searchEverything } from '@/store/home';
import { NoMatches } from '@/ui/empty-state';
import { Stack } from '@/ui/layout';
import { useLocale } from '@/ui/locale';
import { SectionHeading } from '@/ui/row';
import { Text } from '@/ui/text';

import { ClientRow } from '../clients/client-row';
import { joinDetails } from '../common/details';
import { useNavigator } from '../common/navigation';
import { useRead } from '../common/store';
import { DocumentRow } from '../projects/document-row';
import { ProjectRow } from '../projects/project-row';

export function SearchResults({ query }: { query: string }) {
  const { t } = useLocale();
  const navigator = useNavigator();
  const results = useRead(searchEverything, query);
  if (!results) return null;
  if (results.isEmpty) return <NoMatches />;

  const { clients, projects, documents } = results;
  return (
    <>
      {clients.length > 0 && <SectionHeading title={t('clients.title')} />}
      {clients.map((client) => (
        <ClientRow
          key={client.id}
          client={client}
          onPress={() => navigator.navigate('Client', { id: client.id })}
        />
      ))}
      {projects.length > 0 && <SectionHeading title={t('projects.title')} />}
      {projects.map((project) => (
        <ProjectRow
          key={project.id}
          project={project}
          onPress={() => navigator.navigate('Project', { id: project.id })}
        />
      ))}
      {documents.length > 0 && <SectionHeading title={t('home.documents')} />}
      {documents.map((document) => (
        <DocumentRow
          key={document.id}
          document={document}
          detail={joinDetails(document.number, document.clientName)}
        />
      ))}
      {results.mayHaveMore && (
        <Stack padded>
          <Text variant="detail">{t('home.narrowSearch')}</Text>
        </Stack>
      )}
    </>
  );
}
