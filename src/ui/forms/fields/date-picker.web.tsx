import { useState } from 'react';

import { useColors, useIsDark } from '../../theme/theme';
import type { DatePickerProps } from './date-picker';
import { FieldFrame } from './field-frame';

export function DatePicker({ value, onChange, ...field }: DatePickerProps) {
  // A date typed digit by digit passes through ones that nobody means, such as the year 0002.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const theme = { color: useColors().text, colorScheme: useIsDark() ? 'dark' : 'light' };
  return (
    <FieldFrame {...field}>
      <input
        type="date"
        aria-label={field.label}
        min="1900-01-01"
        max="9999-12-31"
        value={unfinished ?? value ?? ''}
        onBlur={() => setUnfinished(null)}
        onChange={({ target }) => {
          const isDate = target.value !== '' && target.validity.valid;
          setUnfinished(isDate ? null : target.value);
          if (isDate) onChange(target.value);
        }}
        style={{ ...style, ...theme }}
      />
    </FieldFrame>
  );
}

const style = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 52,
  marginTop: -22,
  padding: '23px 12px 7px',
  border: 0,
  borderRadius: 10,
  background: 'none',
  font: '1rem -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
} as const;
