import { StyleSheet, View } from 'react-native';

import type { LengthSystem } from '@/domain/measuring/length';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { lengthInput } from '@/parts/rooms/length-input';
import { PitchField } from '@/parts/rooms/pitch-field';
import { useFieldChain } from '@/parts/rooms/use-field-chain';
import { NumberField } from '@/ui/forms/fields/number-field';
import type { NumberEntry } from '@/ui/forms/fields/use-number-entry';
import { Inline, Stack } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { useTextSize } from '@/ui/theme/text-size';

import type { RowActions } from './use-row-menu';

interface Props extends RowActions {
  system: LengthSystem;
  /** Whether an empty field is an error yet. */
  showsMissing: boolean;
  isJustAdded: boolean;
}

const FLAT = ['length', 'width', 'height'] as const;
const UPRIGHT = ['length', 'height'] as const;
const SHARES = {
  count: { grow: 1, width: 58 },
  metric: { grow: 2, width: 82 },
  imperial: { grow: 2, width: 122 },
};

export function RowFields({ row, onChange, system, showsMissing, isJustAdded }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const { pitch, dimensions } = row;
  const names = (row.upright ? UPRIGHT : FLAT).slice(0, dimensions.length);
  const isVolume = dimensions.length === 3;
  const { scale } = useTextSize();
  const share = (kind: keyof typeof SHARES) =>
    isVolume && scale <= 1
      ? styles.half
      : { flexGrow: SHARES[kind].grow, flexBasis: SHARES[kind].width * scale };
  const chained = useFieldChain(names);
  const field = (entry: NumberEntry) => ({
    entry,
    optional: true,
    error: showsMissing && entry === null ? t('errors.field.required') : undefined,
  });

  return (
    <>
      <Inline wrap gap="xs" style={styles.fields}>
        <View style={share('count')}>
          <NumberField
            {...field(row.count)}
            label={t('measure.count')}
            autoFocus={isJustAdded && names.length === 0}
            rule={NUMBER_RULES.quantity}
            onChange={(count) => onChange({ count })}
          />
        </View>
        {names.map((name, index) => (
          <Inline key={index} gap="xs" style={[styles.fields, share(system)]}>
            <Text aria-hidden color="muted" style={styles.times}>
              ×
            </Text>
            <Stack grow>
              <NumberField
                {...field(dimensions[index] ?? null)}
                {...lengthInput(system, locale)}
                label={t(`measure.${name}`)}
                autoFocus={isJustAdded && index === 0}
                {...chained(name)}
                onChange={(entry) =>
                  onChange({
                    dimensions: dimensions.map((old, at) => (at === index ? entry : old)),
                  })
                }
              />
            </Stack>
          </Inline>
        ))}
      </Inline>
      {pitch && (
        <PitchField
          pitch={pitch}
          error={field(pitch.value).error}
          onChange={(typed) => onChange({ pitch: typed })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  // Four in a row would cut off the digits on a small phone.
  half: { flexGrow: 1, flexBasis: '45%' },
  times: { paddingTop: 16 },
});
