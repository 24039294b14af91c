import type { FieldKey } from '@/data/document/invalid-text';
import type { OpenDocument } from '@/data/document/open-document';
import type { Edit } from '@/domain/documents/edits';
import type { NumberEntry } from '@/ui/forms/fields/use-number-entry';

/** The props that make a number field save as it is typed in. */
export function bindNumber<Value extends number | null>(
  { open, invalidText }: { open: OpenDocument; invalidText: Partial<Record<FieldKey, string>> },
  key: FieldKey,
  value: Value,
  toEdit: (value: Value) => Edit,
) {
  return {
    entry: invalidText[key] ?? value,
    // Only an optional field gives null, and only a nullable value is bound to one.
    onChange: (entry: NumberEntry) =>
      open.type(key, typeof entry === 'string' ? entry : toEdit(entry as Value)),
    onBlur: open.endTyping,
  };
}

/** The props that make a text field save as it is typed in. */
export function bindText(
  open: OpenDocument,
  key: FieldKey,
  value: string,
  toEdit: (text: string) => Edit,
) {
  return {
    value,
    onChangeText: (text: string) => open.type(key, toEdit(text)),
    onBlur: open.endTyping,
  };
}
