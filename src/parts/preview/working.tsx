import Check from 'lucide-react-native/icons/check';

import { Button } from '@/ui/controls/button';
import type { Action } from '@/ui/controls/use-action';
import { Pair } from '@/ui/layout/layout';
import { Progress } from '@/ui/layout/progress';
import { Screen } from '@/ui/layout/screen';
import type { TopBarProps } from '@/ui/layout/top-bar';
import { useLocale } from '@/ui/theme/locale';

interface Props {
  bar: TopBarProps;
  label: string;
  done: number;
  onCancel: Action | undefined;
}

export function Working({ bar, label, done, onCancel }: Props) {
  return (
    <Screen {...bar} layout="form" footer={<CancelAndConfirm onCancel={onCancel} />}>
      <Progress label={label} done={done} />
    </Screen>
  );
}

/** Both keep their places while the list is saved, so that a double tap on Confirm cannot cancel. */
export function CancelAndConfirm({
  onCancel,
  onConfirm,
}: {
  onCancel?: Action;
  onConfirm?: Action;
}) {
  const { t } = useLocale();
  return (
    <Pair>
      <Button grow label={t('common.cancel')} disabled={!onCancel} onPress={() => onCancel?.()} />
      <Button
        grow
        variant="primary"
        icon={Check}
        label={t('pricelists.preview.confirm')}
        disabled={!onConfirm}
        onPress={() => onConfirm?.()}
      />
    </Pair>
  );
}
