import File from 'lucide-react-native/icons/file';

import type { Origin } from '@/domain/templates/template';
import { OriginList } from '@/parts/templates/origin-list';
import { Screen } from '@/ui/layout/screen';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

export interface StartingPoint {
  origin: Origin;
  name: string;
}

interface Props {
  /** With null for a blank estimate. */
  onChoose: (chosen: StartingPoint | null) => void;
  onExit: () => void;
}

/** A step within New estimate, so that what was typed there stays. */
export function StartFromChooser({ onChoose, onExit }: Props) {
  const { t } = useLocale();
  return (
    <Screen title={t('templates.startFrom')} layout="fill" onExit={onExit}>
      <OriginList
        onChoose={(origin, name) => onChoose({ origin, name })}
        first={<Row icon={File} title={t('templates.blank')} onPress={() => onChoose(null)} />}
      />
    </Screen>
  );
}
