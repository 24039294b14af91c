import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { type CalendarDate, calendarDateOf, localNoonOf } from '@/domain/numbers/calendar-date';

import { Button } from '../../controls/button';
import { Stack } from '../../layout/layout';
import { useDialogs } from '../../overlays/dialogs';
import { useLocale } from '../../theme/locale';
import { ButtonField } from './button-field';
import type { FieldProps } from './field-frame';

export interface DatePickerProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
}

export function DatePicker({ value, onChange, ...field }: DatePickerProps) {
  const { t, format, tag } = useLocale();
  const dialogs = useDialogs();

  async function open() {
    const start = value ? localNoonOf(value) : new Date();
    const pick = (date: Date) => onChange(calendarDateOf(date));
    if (Platform.OS === 'android') {
      return DateTimePickerAndroid.open({ value: start, onValueChange: (_, date) => pick(date) });
    }
    // The iOS calendar also reports a turn of its month wheel, so only Done picks.
    let shown = start;
    const isDone = await dialogs.ask({ title: field.label }, (answer) => (
      <Stack padded>
        <DateTimePicker
          display="inline"
          locale={tag}
          value={start}
          onValueChange={(_, date) => (shown = date)}
        />
        <Button variant="primary" label={t('common.done')} onPress={() => answer(true)} />
      </Stack>
    ));
    if (isDone) pick(shown);
  }

  return <ButtonField {...field} text={value ? format.date(value) : undefined} onPress={open} />;
}
