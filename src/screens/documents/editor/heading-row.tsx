import { memo } from 'react';

import { useNavigator } from '@/data/navigation';
import { type DocumentKind, KINDS } from '@/domain/documents/kinds';
import type { Line } from '@/domain/documents/line';
import { isUnnamed } from '@/domain/documents/readiness';
import type { Cents } from '@/domain/numbers/decimal';
import { Touchable } from '@/ui/controls/touchable';
import { Stack } from '@/ui/layout/layout';
import { joinDetails } from '@/ui/lists/details';
import { SectionHeading, useRowStyles } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

export interface RowProps<Shown extends Line = Line> {
  documentId: string;
  kind: DocumentKind;
  line: Shown;
  amount: Cents;
  decimals: number;
  /** A section's, where sections nest. */
  number?: string;
  isCounted: boolean;
  readOnly: boolean;
}

/** A line without an amount of its own: a section's heading, or a text. */
export const HeadingRow = memo(function HeadingRow(props: RowProps) {
  const { documentId, kind, line, amount, decimals, number, isCounted, readOnly } = props;
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const name = isUnnamed(line) ? t('editor.unfinished') : line.description;
  const { row } = useRowStyles();
  const isSection = line.kind === 'section';
  const title = joinDetails(
    number ? `${number} ${name}` : name,
    isSection && line.choice !== null && t('editor.chooseOne'),
    !isCounted && t('editor.notChosen'),
  );
  const heading = !isSection ? (
    <Stack padded style={row}>
      <Text color={isUnnamed(line) ? 'danger' : 'text'} numberOfLines={4}>
        {name}
      </Text>
    </Stack>
  ) : (
    <SectionHeading title={title}>
      {KINDS[kind].hasTotals && amount !== 0n && (
        <Text variant="label" color="neutral" figure>
          {format.amount(amount, decimals)}
        </Text>
      )}
    </SectionHeading>
  );
  if (readOnly) return heading;
  return (
    <Touchable
      onPress={() =>
        navigation.push(isSection ? 'Section' : 'Text', { id: documentId, lineId: line.id })
      }
    >
      {heading}
    </Touchable>
  );
});
