import { mixed, string } from 'yup';

import type { Translate } from '@/i18n/translator';

export function fieldRules(t: Translate) {
  const text = string().trim();
  const optionalNumber = mixed()
    .nullable()
    .test('number', t('errors.field.notANumber'), (entry) => typeof entry !== 'string');
  return {
    text,
    requiredText: text.required(t('errors.field.required')),
    email: text.email(t('errors.field.email')),
    optionalNumber,
    number: optionalNumber.required(t('errors.field.notANumber')),
  };
}
