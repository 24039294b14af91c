import Minus from 'lucide-react-native/icons/minus';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Slope from 'lucide-react-native/icons/triangle-right';

import type { DraftRow } from '@/domain/measuring/draft-row';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

export interface RowActions {
  row: DraftRow;
  onChange: (fields: Partial<DraftRow>) => void;
  onRemove: () => void;
}

export function useRowMenu({ row, onChange, onRemove }: RowActions, title: string) {
  const { t } = useLocale();
  const dialogs = useDialogs();
  const isArea = row.dimensions.length === 2;

  return () =>
    dialogs.menu(title, [
      {
        label: t(row.deduct ? 'measure.makeAddition' : 'measure.makeDeduction'),
        icon: row.deduct ? Plus : Minus,
        onPress: () => onChange({ deduct: !row.deduct }),
      },
      isArea && {
        label: t(row.upright ? 'measure.useWidth' : 'measure.useHeight'),
        icon: row.upright ? MoveHorizontal : MoveVertical,
        onPress: () => onChange({ upright: !row.upright }),
      },
      ...(['degrees', 'rise'] as const).map(
        (kind) =>
          isArea &&
          row.pitch?.kind !== kind && {
            label: t(`measure.pitchIn.${kind}`),
            icon: Slope,
            onPress: () => onChange({ pitch: { kind, value: null }, upright: false }),
          },
      ),
      row.pitch !== null && {
        label: t('measure.noPitch'),
        icon: MoveHorizontal,
        onPress: () => onChange({ pitch: null }),
      },
      { label: t('measure.removeRow'), icon: Trash, destructive: true, onPress: onRemove },
    ]);
}
