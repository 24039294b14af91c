import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import type { OpenDocument } from '@/data/document/open-document';
import { changeLine } from '@/domain/documents/edits';
import type { ChargeLine } from '@/domain/documents/line';
import { Touchable } from '@/ui/controls/touchable';
import { Badge } from '@/ui/layout/badge';
import { Inline } from '@/ui/layout/layout';
import { Icon } from '@/ui/theme/icon';
import { useLocale } from '@/ui/theme/locale';

interface Props {
  open: OpenDocument;
  line: ChargeLine;
  readOnly: boolean;
}

export function OptionToggle({ open, line, readOnly }: Props) {
  const { t } = useLocale();
  const isChosen = line.option === 'chosen';
  const state = t(`editor.option.${isChosen ? 'chosen' : 'open'}`);
  const name = t('editor.option.choose', { line: line.description });
  const badge = <Badge label={state} tone={isChosen ? 'success' : 'neutral'} />;
  if (readOnly) return badge;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={isChosen ? `${name}: ${state}` : name}
      onPress={() => open.edit(changeLine(line.id, { option: isChosen ? 'open' : 'chosen' }))}
    >
      <Inline gap="xs">
        {badge}
        <Icon
          glyph={isChosen ? SquareCheck : Square}
          color={isChosen ? 'success' : 'muted'}
          size={24}
        />
      </Inline>
    </Touchable>
  );
}
