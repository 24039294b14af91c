import Ruler from 'lucide-react-native/icons/ruler';

import { useNavigator } from '@/data/navigation';
import type { Line } from '@/domain/documents/line';
import { Touchable } from '@/ui/controls/touchable';
import { Inline } from '@/ui/layout/layout';
import { Icon } from '@/ui/theme/icon';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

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
