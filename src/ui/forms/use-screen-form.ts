import { yupResolver } from '@hookform/resolvers/yup';
import { type DefaultValues, type FieldValues, type Resolver, useForm } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';

import { useLeaveGuard } from './use-leave-guard';

interface Options<Values, Saved> {
  values: Values;
  /** Needs only the fields that have rules. */
  schema: AnyObjectSchema;
  /** If this fails, the form stays as it was typed. */
  save: (values: Values) => Promise<Saved>;
  /** Where saving can end with the form still open, as when a question after it is closed. */
  isFinished?: (saved: Saved) => boolean;
  onSaved: (saved: Saved) => void;
}

/** A form that fills a screen: checked on Save, and not left with changes without a question. */
export function useScreenForm<Values extends FieldValues, Saved>(options: Options<Values, Saved>) {
  const form = useForm<Values>({
    defaultValues: options.values as DefaultValues<Values>,
    resolver: yupResolver(options.schema) as Resolver<Values>,
  });
  const release = useLeaveGuard(form.formState.isDirty);
  const submit = form.handleSubmit(async (values) => {
    const saved = await options.save(values);
    if (options.isFinished?.(saved) === false) return form.reset(values);
    release();
    options.onSaved(saved);
  });
  return { ...form, release, submit: () => submit() };
}
