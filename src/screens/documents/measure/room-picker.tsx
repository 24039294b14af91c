import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { geometryOf } from '@/domain/measuring/geometry';
import { type Room, roomParts, roomRows, type RowName } from '@/domain/measuring/room';
import { measuredQuantity, type MeasureRow } from '@/domain/measuring/row';
import type { Unit } from '@/domain/units';
import { Stack } from '@/ui/layout';
import { useLocale } from '@/ui/locale';
import { Row } from '@/ui/row';
import { space } from '@/ui/theme';

import { RoomList } from '../../rooms/room-list';
import { RoomRow } from '../../rooms/room-row';

interface Props {
  projectId: string;
  description: string;
  unit: Unit;
  /** With no rows when the user goes back. */
  onPick: (rows: MeasureRow[]) => void;
}

/** The project's rooms, each with what it can give a line of this unit. */
export function RoomPicker({ projectId, description, unit, onPick }: Props) {
  const { t, format } = useLocale();

  function renderRoom(room: Room) {
    const labelOf = (name: RowName) => `${t(`measure.parts.${name}`)}, ${room.name}`;
    return (
      <View role="group" aria-label={room.name} style={styles.room}>
        <RoomRow room={room} />
        <Stack gap="none">
          {roomParts(unit).map((part) => {
            const rows = roomRows(room, part, unit, labelOf);
            return (
              <Row
                key={part}
                icon={Plus}
                title={t(`measure.parts.${part}`)}
                figure={format.quantity(measuredQuantity(rows, unit), unit)}
                onPress={() => onPick(rows)}
              />
            );
          })}
        </Stack>
      </View>
    );
  }

  return (
    <RoomList
      title={t('measure.fromRoom')}
      subtitle={description}
      onExit={() => onPick([])}
      projectId={projectId}
      system={geometryOf(unit).system}
      renderRoom={renderRoom}
    />
  );
}

const styles = StyleSheet.create({
  room: { paddingBottom: space.lg },
});
