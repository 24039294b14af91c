import Calendar from 'lucide-react-native/icons/calendar';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import User from 'lucide-react-native/icons/user';

import { useNavigator } from '@/data/navigation';
import type { Client } from '@/domain/directory/client';
import type { Project } from '@/domain/directory/project';
import { ContactRow } from '@/parts/directory/contact-row';
import { joinDetails } from '@/ui/lists/details';
import { FactRow } from '@/ui/lists/fact-row';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

export function ProjectHeader({ project, client }: { project: Project; client: Client }) {
  const { t, format } = useLocale();
  const navigator = useNavigator();
  const startDate = project.startDate && format.date(project.startDate);
  return (
    <>
      <Row
        icon={User}
        title={client.name}
        detail={joinDetails(client.company, client.phone)}
        onPress={() => navigator.navigate('Client', { id: client.id }, { pop: true })}
      />
      <ContactRow kind="address" value={project.siteAddress} />
      <FactRow icon={Calendar} label={t('projects.startDate')} value={startDate} />
      <FactRow icon={StickyNote} label={t('projects.notes')} value={project.notes} />
    </>
  );
}
