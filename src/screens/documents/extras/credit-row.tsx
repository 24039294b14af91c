import { StyleSheet } from 'react-native';

import type { Cents } from '@/domain/numbers/decimal';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import type { CreditableLine } from '@/domain/pricing/creditable';
import { Button } from '@/ui/controls/button';
import { NumberField } from '@/ui/forms/fields/number-field';
import type { NumberEntry } from '@/ui/forms/fields/use-number-entry';
import { Inline, Spread, Stack } from '@/ui/layout/layout';
import { useRowStyles } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

interface Props extends CreditableLine {
  decimals: number;
  entry: NumberEntry;
  credit: Cents | undefined;
  onChange: (entry: NumberEntry) => void;
}

export function CreditRow({ line, remaining, decimals, entry, credit, onChange }: Props) {
  const { t, format } = useLocale();
  const available = `${format.quantity(remaining, line.unit)} × ${format.price(line.unitPrice ?? 0, decimals)}`;
  return (
    <Stack padded gap="sm" role="group" aria-label={line.description} style={useRowStyles().row}>
      <Spread
        style={styles.top}
        aside={
          credit !== undefined && (
            <Text variant="strong" figure>
              {format.amount(-credit, decimals)}
            </Text>
          )
        }
      >
        <Text variant="strong" numberOfLines={3}>
          {line.description}
        </Text>
        <Text variant="detail">{remaining > 0 ? available : t('extras.allCredited')}</Text>
      </Spread>
      {remaining > 0 && (
        <Inline wrap style={styles.top}>
          <NumberField
            grow="wide"
            optional
            label={t('extras.dropped')}
            aria-label={t('extras.droppedOf', { line: line.description })}
            suffix={format.unit(line.unit)}
            rule={{ ...NUMBER_RULES.quantity, max: remaining }}
            entry={entry}
            onChange={onChange}
          />
          <Button label={t('extras.dropAll')} onPress={() => onChange(remaining)} />
        </Inline>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
});
