import type { DraftPitch } from '@/domain/measuring/draft-row';
import { PITCH_RULES, readPitch } from '@/domain/measuring/pitch';
import { NumberField, type NumberFieldProps } from '@/ui/forms/fields/number-field';
import { useLocale } from '@/ui/theme/locale';

interface Props extends Omit<Partial<NumberFieldProps>, 'onChange'> {
  pitch: DraftPitch;
  onChange: (pitch: DraftPitch) => void;
}

export function PitchField({ pitch: { kind, value }, onChange, ...field }: Props) {
  const { t, format } = useLocale();
  return (
    <NumberField
      {...field}
      optional
      entry={value}
      label={t('measure.pitch')}
      suffix={kind === 'rise' ? '/12' : '°'}
      rule={PITCH_RULES[kind]}
      notation={{
        read: (text) => readPitch(text, kind, format.decimalMark),
        write: (pitch) => format.entry(pitch, PITCH_RULES[kind]),
      }}
      onChange={(entry) => onChange({ kind, value: entry })}
    />
  );
}
