import { getProject } from '@/store/projects';
import { useLocale } from '@/ui/locale';
import { Row } from '@/ui/row';

import { useNavigator } from '../common/navigation';
import { useRead } from '../common/store';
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
