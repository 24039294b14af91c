import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import type { LengthSystem } from '@/domain/measuring/length';
import type { Room } from '@/domain/measuring/room';
import { listRooms } from '@/store/rooms';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { useLocale } from '@/ui/locale';
import { Screen } from '@/ui/screen';
import type { TopBarProps } from '@/ui/top-bar';

import { useNavigator } from '../common/navigation';
import { useRead } from '../common/store';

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
