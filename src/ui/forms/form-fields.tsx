import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { DateField } from './fields/date-field';
import type { FieldProps } from './fields/field-frame';
import { NumberField, type NumberFieldProps } from './fields/number-field';
import { SelectField, type SelectFieldProps } from './fields/select-field';
import { SwitchField, type SwitchFieldProps } from './fields/switch-field';
import { TextField, type TextFieldProps } from './fields/text-field';

/** A field's own props, with its value and changes left to the form. */
type Bound<Values extends FieldValues, Props> = Omit<Props, 'value' | 'entry' | 'onChange'> & {
  control: Control<Values>;
  name: FieldPath<Values>;
};

function useBinding<Values extends FieldValues>(control: Control<Values>, name: FieldPath<Values>) {
  const { field, fieldState } = useController({ control, name });
  return {
    // The form's value type cannot be tied to a field's through a generic name.
    value: field.value as never,
    onChange: field.onChange,
    ref: field.ref,
    error: fieldState.error?.message,
  };
}

export function FormText<V extends FieldValues>({
  control,
  name,
  ...props
}: Bound<V, TextFieldProps>) {
  const { value, onChange, ...binding } = useBinding(control, name);
  // A field whose part of the form has been emptied is drawn once more, with no value.
  return <TextField {...props} {...binding} value={value ?? ''} onChangeText={onChange} />;
}

export function FormNumber<V extends FieldValues>({
  control,
  name,
  ...props
}: Bound<V, NumberFieldProps>) {
  const { value, ...binding } = useBinding(control, name);
  return <NumberField {...props} {...binding} entry={value} />;
}

export function FormSelect<V extends FieldValues>({
  control,
  name,
  ...props
}: Bound<V, SelectFieldProps<unknown>>) {
  const { value, onChange, error } = useBinding(control, name);
  return <SelectField {...props} {...{ value, onChange, error }} />;
}

export function FormSwitch<V extends FieldValues>({
  control,
  name,
  ...props
}: Bound<V, SwitchFieldProps>) {
  const { value, onChange } = useBinding(control, name);
  return <SwitchField {...props} {...{ value, onChange }} />;
}

export function FormDate<V extends FieldValues>(
  props: Bound<V, FieldProps & { required?: boolean }>,
) {
  const { control, name, required, ...field } = props;
  const { value, onChange, error } = useBinding(control, name);
  const onClear = required ? undefined : () => onChange(null);
  return <DateField {...field} {...{ value, onChange, onClear, error }} />;
}
