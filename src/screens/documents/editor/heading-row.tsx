import { memo } from 'react';

import { useNavigator } from '@/data/navigation';
import { type DocumentKind, KINDS } from '@/domain/documents/document';
import type { Line } from '@/domain/documents/line';
import type { Cents } from '@/domain/numbers/decimal';
import { Touchable } from '@/ui/controls/touchable';
import { SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

export interface RowProps {
  documentId: string;
  kind: DocumentKind;
  line: Line;
  amount: Cents;
  readOnly: boolean;
}

export const HeadingRow = memo(function HeadingRow(props: RowProps) {
  const { documentId, kind, line, amount, readOnly } = props;
  const { format } = useLocale();
  const navigation = useNavigator();
  const heading = (
    <SectionHeading title={line.description}>
      {KINDS[kind].hasTotals && (
        <Text variant="label" color="neutral" figure>
          {format.money(amount)}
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
