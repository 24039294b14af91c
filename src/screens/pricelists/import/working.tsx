import { Button } from '@/ui/button';
import { useLocale } from '@/ui/locale';
import { Progress } from '@/ui/progress';
import { Screen } from '@/ui/screen';
import type { TopBarProps } from '@/ui/top-bar';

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
