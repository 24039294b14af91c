import Pencil from 'lucide-react-native/icons/pencil';

import { lengthText } from '@/domain/measuring/length';
import type { Room } from '@/domain/measuring/room';
import { Icon } from '@/ui/icon';
import { useLocale } from '@/ui/locale';
import { Row } from '@/ui/row';

import { useNavigator } from '../common/navigation';

export function RoomRow({ room }: { room: Room }) {
  const { format } = useLocale();
  const navigation = useNavigator();
  const { id, projectId, length, width, height, system } = room;
  const sizes = [length, width, height].map((size) => lengthText(size, system, format.number));
  return (
    <Row
      title={room.name}
      detail={sizes.join(' × ') + (system === 'metric' ? ` ${format.unit('ml')}` : '')}
      aside={<Icon glyph={Pencil} color="muted" size={18} />}
      onPress={() => navigation.push('RoomForm', { projectId, id })}
    />
  );
}
