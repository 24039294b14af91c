import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead } from '@/data/reads';
import type { LengthSystem } from '@/domain/measuring/length';
import type { Room } from '@/domain/measuring/room';
import { listRooms } from '@/store/directory/rooms';
import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/layout/empty-state';
import { Screen } from '@/ui/layout/screen';
import type { TopBarProps } from '@/ui/layout/top-bar';
import { List } from '@/ui/lists/list';
import { useLocale } from '@/ui/theme/locale';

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
