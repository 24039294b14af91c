import Check from 'lucide-react-native/icons/check';

import { Button } from '@/ui/button';
import { useLocale } from '@/ui/locale';
import type { Action } from '@/ui/use-action';

export function SaveButton({ onPress }: { onPress: Action }) {
  const { t } = useLocale();
  return <Button variant="primary" icon={Check} label={t('common.save')} onPress={onPress} />;
}
