import X from 'lucide-react-native/icons/x';

import { IconButton } from '../../controls/button';
import { useLocale } from '../../theme/locale';
import { DatePicker, type DatePickerProps } from './date-picker';

interface DateFieldProps extends DatePickerProps {
  /** Given when the date may be left out. */
  onClear?: () => void;
}

export function DateField({ onClear, ...picker }: DateFieldProps) {
  const label = useLocale().t('common.clear', { field: picker.label });
  const clear = onClear && picker.value && <IconButton label={label} icon={X} onPress={onClear} />;
  return <DatePicker {...picker} trailing={clear} />;
}
