import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead } from '@/data/reads';
import { completeRoom, type Room } from '@/domain/measuring/draft-room';
import type { LengthSystem } from '@/domain/measuring/length';
import { describeSize } from '@/parts/rooms/room-words';
import { getProject } from '@/store/directory/projects';
import { listRooms } from '@/store/directory/rooms';
import { Button } from '@/ui/controls/button';
import { Badge } from '@/ui/layout/badge';
import { EmptyState } from '@/ui/layout/empty-state';
import { Screen } from '@/ui/layout/screen';
import type { TopBarProps } from '@/ui/layout/top-bar';
import { List } from '@/ui/lists/list';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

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

export function RoomRow({ room }: { room: Room }) {
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const complete = completeRoom(room);
  return (
    <Row
      title={room.name.trim() || t('measure.room')}
      detail={complete ? describeSize(complete, format) : undefined}
      aside={!complete && <Badge tone="danger" label={t('measure.unfinishedRoom')} />}
      onPress={() => navigation.push('RoomForm', { projectId: room.projectId, id: room.id })}
    />
  );
}

interface Props extends TopBarProps {
  projectId: string;
  /** How a new room is measured, where the line that it is wanted for says so. */
  system?: LengthSystem;
  renderRoom: (room: Room) => ReactElement;
}

export function RoomList({ projectId, system, renderRoom, ...bar }: Props) {
  const { t } = useLocale();
  const navigation = useNavigator();
  const rooms = useRead(listRooms, projectId);
  return (
    <Screen
      {...bar}
      layout="fill"
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={t('measure.newRoom')}
          onPress={() => navigation.push('RoomForm', { projectId, ...(system && { system }) })}
        />
      }
    >
      <List
        data={rooms}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderRoom(item)}
        ListEmptyComponent={
          rooms && (
            <EmptyState
              icon={DoorOpen}
              title={t('measure.noRooms')}
              hint={t('measure.noRoomsHint')}
            />
          )
        }
      />
    </Screen>
  );
}
