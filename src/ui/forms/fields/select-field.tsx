import { type Option, useDialogs } from '../../overlays/dialogs';
import { ButtonField } from './button-field';
import type { FieldProps } from './field-frame';

export interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
  disabled?: boolean;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>) {
  const dialogs = useDialogs();
  async function pick() {
    const picked = await dialogs.choose({ title: field.label, options, chosen: value });
    if (picked !== undefined) await onChange(picked);
  }
  const text = options.find((option) => option.value === value)?.label;
  return <ButtonField {...field} text={text} onPress={pick} />;
}
