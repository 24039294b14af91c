import { useNavigator } from '@/data/navigation';
import { useRead } from '@/data/reads';
import { getProject } from '@/store/directory/projects';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

import { describeSize } from './describe-size';
import { RoomList } from './room-list';

export function RoomsScreen({ projectId }: { projectId: string }) {
  const { t, format } = useLocale();
  const navigation = useNavigator();
  return (
    <RoomList
      title={t('measure.rooms')}
      subtitle={useRead(getProject, projectId)?.name}
      projectId={projectId}
      renderRoom={(room) => (
        <Row
          title={room.name}
          detail={describeSize(room, format)}
          onPress={() => navigation.push('RoomForm', { projectId, id: room.id })}
        />
      )}
    />
  );
}
