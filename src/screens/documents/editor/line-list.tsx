import ListPlus from 'lucide-react-native/icons/list-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { isSearching, shownLines } from '@/data/document/view';
import { hasFixedQuantity, isFixed } from '@/domain/bills/lock';
import { blockEnd } from '@/domain/documents/arranging/moving';
import { lastWorkIndex } from '@/domain/documents/arranging/placing';
import { isReadOnly } from '@/domain/documents/document';
import { awaitsMeasuring, isCharge, isGoods, type Line } from '@/domain/documents/line';
import { isAlternative, outline } from '@/domain/documents/outline';
import type { DocumentProps } from '@/parts/document/with-document';
import { Box } from '@/ui/layout/box';
import { EmptyState } from '@/ui/layout/empty-state';
import { List, type ListRef } from '@/ui/lists/list';
import { useLocale } from '@/ui/theme/locale';
import { useIsDesk } from '@/ui/theme/use-is-desk';

import { DragStrip } from '../selection/drag-strip';
import { type DrawnRows, SelectRow } from '../selection/select-row';
import { AddByHand } from './add-by-hand';
import { useCellFocus } from './cell-focus';
import { EditorHead } from './editor-head';
import { FindBar } from './find-bar';
import { HeadingRow, numberOf } from './rows/heading-row';
import { LineRow } from './rows/line-row';
import { TableRow } from './rows/table-row';
import { Table, TableHeading } from './table';
import { useListPosition } from './use-list-position';

export function LineList(props: DocumentProps) {
  const { open, state } = props;
  const { document, view } = state;
  const { header, lines } = document;
  const { selected } = view;
  const shown = useMemo(() => shownLines({ document, view }), [document, view]);
  const [drawn] = useState<DrawnRows>(() => new Map());
  const { t } = useLocale();
  const list = useRef<ListRef>(null);
  const focus = useCellFocus(open, list);
  useListPosition(props, list);
  const isDesk = useIsDesk();
  const [Row, Heading] = isDesk ? [TableRow, TableHeading] : [LineRow, HeadingRow];
  const lastWork = lastWorkIndex(lines);
  const { sections } = outline(lines);
  const isMeasuring =
    !isReadOnly(header) && lines.some((line) => isGoods(line) && line.measurements);
  // Between the results of a search there is no telling where a line would land.
  const canDrag = selected !== null && !isSearching(view);

  // Rows get only their own plain values, so an edit redraws just the rows whose figures it changed.
  function renderItem({ item: line, index: at }: { item: Line; index: number }) {
    const index = shown === lines ? at : lines.indexOf(line);
    const section = sections.get(index);
    const canFold = section && !isSearching(view) && blockEnd(lines, index) > index + 1;
    const row = {
      open,
      number: section && numberOf(line, section),
      isFolded: canFold ? view.folded.has(line.id) : undefined,
      documentId: header.id,
      kind: header.kind,
      amount: state.pricing.amounts[index] ?? 0n,
      decimals: header.decimals,
      isCounted: !!state.pricing.isCounted[index],
      readOnly: isReadOnly(header),
    };
    if (selected) {
      const look = { isSelected: selected.has(line.id), isInTable: isDesk, hasGrip: canDrag };
      return <SelectRow key={line.id} {...row} {...look} {...{ line, drawn }} />;
    }
    if (!isCharge(line)) return <Heading {...row} line={line} />;
    const percentBase = state.pricing.percentBases.get(index);
    return (
      <Row
        // The list reuses a row for other lines, which must not inherit what was being typed.
        key={line.id}
        {...row}
        {...{ line, focus, percentBase }}
        isOption={
          line.option !== null &&
          !isAlternative(lines, index) &&
          !(line.bill?.isAlternative && isFixed(header, line))
        }
        hasFixedQuantity={hasFixedQuantity(header, line)}
        hasWorkBelow={line.kind === 'percent' && !line.baseIds && index < lastWork}
        isOutsideSections={percentBase !== undefined && sections.size > 0}
        offersMeasuring={isMeasuring && awaitsMeasuring(line)}
        invalidQuantity={state.invalidText[`${line.id}/quantity`]}
        invalidPrice={state.invalidText[`${line.id}/unitPrice`]}
        taxName={header.chargesTax ? header.taxName : null}
      />
    );
  }

  const rows = {
    ref: list,
    data: shown,
    firstRows: 9,
    extraData: state,
    renderItem,
    keyExtractor: (line: Line) => line.id,
    getItemType: (line: Line) => String(isCharge(line)),
  };
  const empty =
    lines.length === 0 ? (
      <EmptyState icon={ListPlus} title={t('editor.empty')} hint={t('editor.emptyHint')} />
    ) : (
      shown.length === 0 && (
        <EmptyState icon={SearchX} title={t('editor.find.none')} hint={t('editor.find.noneHint')} />
      )
    );
  const head = !selected && view.query === null ? <EditorHead {...props} /> : null;
  const findBar = view.query !== null && <FindBar {...props} />;
  const dragStrip = canDrag && <DragStrip {...{ open, list, drawn }} />;

  if (isDesk) {
    return (
      <>
        {head}
        {findBar}
        <Table {...{ open, focus, header }}>
          <Box style={styles.fill}>
            {empty || <List {...rows} role="rowgroup" />}
            {dragStrip}
          </Box>
        </Table>
      </>
    );
  }
  return (
    <>
      {findBar}
      <Box style={styles.fill}>
        <List
          {...rows}
          ListHeaderComponent={head}
          ListFooterComponent={
            <>
              {empty}
              {head && !isReadOnly(header) && <AddByHand open={open} />}
            </>
          }
        />
        {dragStrip}
      </Box>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
