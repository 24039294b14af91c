import { memo } from 'react';

import { useNavigator } from '@/data/navigation';
import { type DocumentKind, KINDS } from '@/domain/documents/kinds';
import type { Line } from '@/domain/documents/line';
import { isUnnamed } from '@/domain/documents/readiness';
import type { Cents } from '@/domain/numbers/decimal';
import { Touchable } from '@/ui/controls/touchable';
import { SectionHeading } from '@/ui/lists/row';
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
  readOnly: boolean;
}

export const HeadingRow = memo(function HeadingRow(props: RowProps) {
  const { documentId, kind, line, amount, decimals, number, readOnly } = props;
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const name = isUnnamed(line) ? t('editor.unfinished') : line.description;
  const heading = (
    <SectionHeading title={number ? `${number} ${name}` : name}>
      {KINDS[kind].hasTotals && line.kind === 'section' && (
        <Text variant="label" color="neutral" figure>
          {format.amount(amount, decimals)}
        </Text>
      )}
    </SectionHeading>
  );
  if (readOnly) return heading;
  return (
    <Touchable onPress={() => navigation.push('Section', { id: documentId, lineId: line.id })}>
      {heading}
    </Touchable>
  );
});
