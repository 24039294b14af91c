import { useNavigator } from '@/data/navigation';
import { useRead } from '@/data/reads';
import { ClientRow } from '@/parts/directory/client-row';
import { DocumentRow } from '@/parts/directory/document-row';
import { ProjectRow } from '@/parts/directory/project-row';
import { searchEverything } from '@/store/directory/home';
import { NoMatches } from '@/ui/layout/empty-state';
import { Stack } from '@/ui/layout/layout';
import { joinDetails } from '@/ui/lists/details';
import { SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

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
