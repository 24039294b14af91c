import X from 'lucide-react-native/icons/x';

import type { CalendarDate } from '@/domain/numbers/calendar-date';

import { IconButton } from '../../controls/button';
import { useLocale } from '../../theme/locale';
import { DatePicker } from './date-picker';
import type { FieldProps } from './field-frame';

export interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** Given when the date may be left out. */
  onClear?: () => void;
}

export function DateField({ onClear, ...picker }: DateFieldProps) {
  const label = useLocale().t('common.clear', { field: picker.label });
  const clear = onClear && picker.value && <IconButton label={label} icon={X} onPress={onClear} />;
  return <DatePicker {...picker} trailing={clear} />;
}
