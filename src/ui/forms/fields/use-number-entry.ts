import { useState } from 'react';

import type { NumberProblem, NumberRule } from '@/domain/numbers/number-rules';
import { readTypedNumber, type TypedNumber } from '@/domain/numbers/typed-number';
import type { Locale } from '@/i18n/locale';

import { useLocale } from '../../theme/locale';

/** What a number field holds: a scaled integer, null when empty, or the text that is not valid. */
export type NumberEntry = number | null | string;

/** For what is not written as a plain number, such as feet and inches. */
export interface Notation {
  read: (text: string) => TypedNumber;
  write: (value: number) => string;
}

export interface NumberEntryProps {
  entry: NumberEntry;
  rule: NumberRule;
  notation?: Notation;
  /** Whether it may be left empty. */
  optional?: boolean;
  onChange: (entry: NumberEntry) => void;
  /** Takes the place of `onChange` for a number, where the text says more than the number does. */
  onRead?: (value: number, text: string) => void;
  onBlur?: () => void;
}

/** Turns keystrokes into entries, and an entry into what its input shows. */
export function useNumberEntry(props: NumberEntryProps) {
  const { entry, rule, optional, onChange, onBlur } = props;
  const locale = useLocale();
  const { read, write }: Notation = props.notation ?? {
    read: (text) => readTypedNumber(text, rule, locale.format.decimalMark),
    write: (value) => locale.format.entry(value, rule),
  };
  // "12," must stay as it was typed, but only for as long as it still says what the entry is.
  const [typed, setTyped] = useState<{ text: string; entry: NumberEntry } | null>(null);
  const shown = typeof entry === 'number' ? write(entry) : (entry ?? '');
  const problem = typeof entry === 'string' ? read(entry).problem : null;

  function onChangeText(text: string) {
    const reading = read(text);
    const whenUnread = optional && text.trim() === '' ? null : text;
    const next = reading.problem ? whenUnread : reading.value;
    setTyped({ text, entry: next });
    if (props.onRead && typeof next === 'number') props.onRead(next, text);
    else onChange(next);
  }

  const isUnfinished = typed !== null && UNFINISHED.test(typed.text);
  return {
    error: problem && !isUnfinished ? describeProblem(problem, rule, locale) : undefined,
    readings: (problem?.kind === 'ambiguous' ? problem.readings : []).map((value) => ({
      label: write(value),
      onPress: () => onChange(value),
    })),
    input: {
      // Some fields show 0 as empty, which must not swallow the start of "0.5".
      value: typed && (typed.entry || null) === (entry || null) ? typed.text : shown,
      inputMode: 'decimal' as const,
      selectTextOnFocus: true,
      onChangeText,
      onBlur() {
        setTyped(null);
        onBlur?.();
      },
    },
  };
}

/** On the way to a number, so not worth an error until the field is left. */
const UNFINISHED = /(^|[-+*/x(.,])\s*$/;

function describeProblem(problem: NumberProblem, rule: NumberRule, { t, format }: Locale): string {
  switch (problem.kind) {
    case 'tooSmall':
      return rule.min === 1
        ? t('errors.field.positive')
        : t('errors.field.tooSmall', { min: format.number(rule.min, rule.scale) });
    case 'tooLarge':
      return t('errors.field.tooLarge', { max: format.number(rule.max, rule.scale) });
    case 'tooManyDecimals':
      return problem.allowed === 0
        ? t('errors.field.wholeNumber')
        : t('errors.field.tooManyDecimals', { allowed: problem.allowed });
    default:
      return t(`errors.field.${problem.kind}`);
  }
}
