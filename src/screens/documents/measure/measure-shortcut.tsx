import Ruler from 'lucide-react-native/icons/ruler';

import type { Line } from '@/domain/line';
import { Icon } from '@/ui/icon';
import { Inline } from '@/ui/layout';
import { useLocale } from '@/ui/locale';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { useNavigator } from '../../common/navigation';

export function MeasureShortcut({ documentId, line }: { documentId: string; line: Line }) {
  const label = useLocale().t('measure.title');
  const navigation = useNavigator();
  return (
    <Touchable
      aria-label={`${label}: ${line.description}`}
      onPress={() => navigation.push('Measure', { id: documentId, lineId: line.id })}
    >
      <Inline gap="xs">
        <Icon glyph={Ruler} size={16} />
        <Text variant="label">{label}</Text>
      </Inline>
    </Touchable>
  );
}
