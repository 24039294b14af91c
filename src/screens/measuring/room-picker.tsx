import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { useNavigator } from '@/data/navigation';
import type { Unit } from '@/domain/catalogue/units';
import type { DocumentHeader } from '@/domain/documents/document';
import { measuredRoom, type Room } from '@/domain/measuring/draft-room';
import { geometryOf } from '@/domain/measuring/geometry';
import { roomParts, roomRows } from '@/domain/measuring/room';
import { measuredQuantity, type MeasureRow } from '@/domain/measuring/row';
import { useReadersLocale } from '@/parts/document/use-printable';
import { describeSize } from '@/parts/rooms/room-words';
import { IconButton } from '@/ui/controls/button';
import { Row, SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

import { RoomList, RoomRow } from './rooms/room-list';

interface Props {
  header: DocumentHeader;
  description: string;
  unit: Unit;
  /** With no rows when the user goes back. */
  onPick: (rows: MeasureRow[]) => void;
}

/** The project's rooms, each with what it can give a line of this unit. */
export function RoomPicker({ header, description, unit, onPick }: Props) {
  const { projectId } = header;
  const { t, format } = useLocale();
  const forClient = useReadersLocale(header)?.t ?? t;
  const labels = forClient('measure.parts', { returnObjects: true });
  const navigation = useNavigator();

  function renderRoom(room: Room) {
    const complete = measuredRoom(room);
    const edit = () => navigation.push('RoomForm', { projectId, id: room.id });
    if (!complete) return <RoomRow room={room} />;
    return (
      <View role="group" aria-label={room.name}>
        <SectionHeading title={`${room.name} · ${describeSize(complete, format)}`}>
          <IconButton
            icon={Pencil}
            color="muted"
            label={t('measure.editRoom', { name: room.name })}
            onPress={edit}
          />
        </SectionHeading>

        {roomParts(unit, complete).map((part) => {
          const rows = roomRows(complete, part, unit, labels);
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
