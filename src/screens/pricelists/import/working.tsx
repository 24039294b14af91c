import { Button } from '@/ui/controls/button';
import { Progress } from '@/ui/layout/progress';
import { Screen } from '@/ui/layout/screen';
import type { TopBarProps } from '@/ui/layout/top-bar';
import { useLocale } from '@/ui/theme/locale';

interface Props {
  bar: TopBarProps;
  label: string;
  done: number;
  onCancel: (() => void) | undefined;
}

export function Working({ bar, label, done, onCancel }: Props) {
  const { t } = useLocale();
  const cancel = (
    <Button label={t('common.cancel')} disabled={!onCancel} onPress={() => onCancel?.()} />
  );
  return (
    <Screen {...bar} layout="form" footer={cancel}>
      <Progress label={label} done={done} />
    </Screen>
  );
}
