import Check from 'lucide-react-native/icons/check';

import { useLocale } from '../theme/locale';
import { Button } from './button';
import type { Action } from './use-action';

export function SaveButton({ onPress }: { onPress: Action }) {
  const { t } = useLocale();
  return <Button variant="primary" icon={Check} label={t('common.save')} onPress={onPress} />;
}
