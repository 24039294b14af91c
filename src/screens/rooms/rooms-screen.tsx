import { getProject } from '@/store/projects';
import { useLocale } from '@/ui/locale';

import { useRead } from '../common/store';
import { RoomList } from './room-list';
import { RoomRow } from './room-row';

export function RoomsScreen({ projectId }: { projectId: string }) {
  return (
    <RoomList
      title={useLocale().t('measure.rooms')}
      subtitle={useRead(getProject, projectId)?.name}
      projectId={projectId}
      renderRoom={(room) => <RoomRow room={room} />}
    />
  );
}
