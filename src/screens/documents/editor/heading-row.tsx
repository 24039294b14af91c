import { memo } from 'react';

import type { Cents } from '@/domain/decimal';
import { type DocumentKind, KINDS } from '@/domain/document';
import type { Line } from '@/domain/line';
import { useLocale } from '@/ui/locale';
import { SectionHeading } from '@/ui/row';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { useNavigator } from '../../common/navigation';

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
