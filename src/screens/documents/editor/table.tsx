import { type PropsWithChildren, useEffect, useRef } from 'react';
import { View, type ViewInstance } from 'react-native';

import type { OpenDocument } from '@/data/document/open-document';
import { useFromDocument } from '@/data/document/use-document-state';
import { useNavigator } from '@/data/navigation';
import { type DocumentHeader, isReadOnly } from '@/domain/documents/document';
import { KINDS } from '@/domain/documents/kinds';
import { watchUndoKeys } from '@/platform/keys';
import { Inline } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { makeStyles, space } from '@/ui/theme/theme';

import { NewRow } from '../desk/new-row';
import { usePastedRows } from '../desk/use-pasted-rows';
import type { CellFocus } from './cell-focus';
import { HeadingRow, type RowProps } from './rows/heading-row';

interface Props {
  open: OpenDocument;
  focus: CellFocus;
  header: DocumentHeader;
}

export function Table({ children, ...props }: PropsWithChildren<Props>) {
  const { open, header } = props;
  const area = useRef<ViewInstance>(null);
  const isSelecting = useFromDocument(open, ({ view }) => view.selected !== null);
  const takesLines = !isReadOnly(header) && !isSelecting;
  usePastedRows(open, area, takesLines);
  const navigation = useNavigator();
  useEffect(() => watchUndoKeys(() => navigation.isFocused(), open), [navigation, open]);
  const { t } = useLocale();
  const styles = useTableStyles();
  const columns = ['description', 'quantity', 'unitPrice', 'amount'] as const;
  return (
    <View ref={area} style={styles.table}>
      <View role="table" aria-label={header.title} style={styles.table}>
        <Inline role="row" style={[styles.cells, styles.head]}>
          {columns.slice(0, KINDS[header.kind].hasTotals ? undefined : -1).map((column) => (
            <View key={column} role="columnheader" style={styles[column]}>
              <Text variant="label" color="muted">
                {t(`line.${column}`)}
              </Text>
            </View>
          ))}
        </Inline>
        {children}
      </View>
      {takesLines && <NewRow {...props} />}
    </View>
  );
}

/** A row with one cell across the table. */
export function WideRow({ children }: PropsWithChildren) {
  return (
    <View role="row">
      <View role="cell">{children}</View>
    </View>
  );
}

export function TableHeading(props: RowProps) {
  return (
    <WideRow>
      <HeadingRow {...props} />
    </WideRow>
  );
}

export const useTableStyles = makeStyles((colors) => {
  const figures = { width: '18%', maxWidth: 150, alignItems: 'flex-end' } as const;
  return {
    table: { flex: 1 },
    cells: { gap: space.sm, paddingHorizontal: space.lg },
    head: { paddingVertical: space.xs, borderBottomWidth: 1, borderColor: colors.outline },
    description: { flex: 1, minWidth: 0 },
    quantity: { ...figures, width: '22%' },
    unitPrice: figures,
    amount: figures,
  };
});
