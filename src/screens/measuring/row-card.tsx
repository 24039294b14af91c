import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { StyleSheet, View } from 'react-native';

import type { Unit } from '@/domain/catalogue/units';
import { completeRow } from '@/domain/measuring/draft-row';
import { geometryOf } from '@/domain/measuring/geometry';
import { rowQuantityText } from '@/domain/measuring/row';
import { IconButton } from '@/ui/controls/button';
import { FieldError, useFieldStyles } from '@/ui/forms/fields/field-frame';
import { Input, useTextLimit } from '@/ui/forms/fields/input';
import { Badge } from '@/ui/layout/badge';
import { Inline, Stack } from '@/ui/layout/layout';
import { useRowStyles } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { useTextSize } from '@/ui/theme/text-size';
import { space, TARGET, useColors } from '@/ui/theme/theme';

import { RowFields } from './row-fields';
import { type RowActions, useRowMenu } from './use-row-menu';

interface Props extends RowActions {
  number: number;
  unit: Unit;
  showsMissing: boolean;
  isJustAdded: boolean;
}

export function RowCard(props: Props) {
  const { row, number, unit, onChange } = props;
  const { t, format } = useLocale();
  const numbered = t('measure.row', { number });
  const showMenu = useRowMenu(props, row.label || numbered);
  const { isCramped } = useTextSize();
  const complete = completeRow(row);
  const name = useTextLimit('line', {
    value: row.label,
    onChangeText: (label) => onChange({ label }),
  });

  return (
    <View role="group" aria-label={row.label || numbered} style={useRowStyles().row}>
      <Inline wrap={isCramped} gap="xs" style={styles.head}>
        <Input
          aria-label={t('measure.rowName', { number })}
          placeholder={t('measure.nameRow')}
          placeholderTextColor={useColors().muted}
          value={row.label}
          onChangeText={name.onChangeText}
          style={[useFieldStyles().input, styles.label, isCramped && styles.ownLine]}
        />
        {row.deduct && <Badge label={t('measure.deduct')} tone="danger" />}
        <Text variant="strong" figure style={styles.figure}>
          {complete && rowQuantityText(complete, unit, format.number)}
        </Text>
        <IconButton
          icon={EllipsisVertical}
          color="muted"
          label={t('measure.rowMenu', { number })}
          onPress={showMenu}
        />
      </Inline>
      <Stack gap="sm" style={styles.fields}>
        {name.refusal ? <FieldError message={name.refusal} /> : null}
        <RowFields {...props} system={geometryOf(unit).system} />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingLeft: space.lg, marginBottom: -space.xs, justifyContent: 'flex-end' },
  label: { flex: 1, minWidth: 0, minHeight: TARGET, padding: 0, fontWeight: '500' },
  ownLine: { flexBasis: '100%' },
  figure: { paddingLeft: space.xs },
  fields: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
