import Calendar from 'lucide-react-native/icons/calendar';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import User from 'lucide-react-native/icons/user';

import type { Client } from '@/domain/client';
import type { Project } from '@/domain/project';
import { useLocale } from '@/ui/locale';
import { Row } from '@/ui/row';

import { ContactRow } from '../clients/contact-row';
import { joinDetails } from '../common/details';
import { FactRow } from '../common/fact-row';
import { useNavigator } from '../common/navigation';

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
