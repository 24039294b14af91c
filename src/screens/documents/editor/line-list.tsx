import ListPlus from 'lucide-react-native/icons/list-plus';
import { type RefObject, useEffect, useRef } from 'react';

import { hasInvalidField, hasInvalidText } from '@/data/document/invalid-text';
import { isReadOnly } from '@/domain/documents/document';
import { awaitsMeasuring, isCharge, isGoods, type Line } from '@/domain/documents/line';
import { isAlternative, outline } from '@/domain/documents/outline';
import { lastWorkIndex } from '@/domain/documents/placing';
import type { DocumentProps } from '@/parts/document/with-document';
import { EmptyState } from '@/ui/layout/empty-state';
import { List, type ListRef } from '@/ui/lists/list';
import { useLocale } from '@/ui/theme/locale';
import { useIsDesk } from '@/ui/theme/use-is-desk';

import { AddByHand } from './add-by-hand';
import { EditorHead } from './editor-head';
import { HeadingRow } from './heading-row';
import { LineRow } from './line-row';
import { Table, TableHeading } from './table';
import { TableRow } from './table-row';
import { useCellFocus } from './cell-focus';

export function LineList(props: DocumentProps) {
  const { open, state } = props;
  const { header, lines } = state.document;
  const { t } = useLocale();
  const list = useRef<ListRef>(null);
  const focus = useCellFocus(open, list);
  useScrollToAdded(lines, list);
  useScrollToInvalid(props, list);
  const isDesk = useIsDesk();
  const [Row, Heading] = isDesk ? [TableRow, TableHeading] : [LineRow, HeadingRow];
  const lastWork = lastWorkIndex(lines);
  const { sections, isNested } = outline(lines);
  const isMeasuring =
    !isReadOnly(header) && lines.some((line) => isGoods(line) && line.measurements);

  // Rows get only their own plain values, so an edit redraws just the rows whose figures it changed.
  function renderItem({ item: line, index }: { item: Line; index: number }) {
    const row = {
      documentId: header.id,
      kind: header.kind,
      amount: state.pricing.amounts[index] ?? 0n,
      decimals: header.decimals,
      isCounted: !!state.pricing.isCounted[index],
      readOnly: isReadOnly(header),
    };
    if (!isCharge(line)) {
      const number = isNested ? sections.get(index)?.number : undefined;
      return <Heading {...row} {...{ line, number }} />;
    }
    const percentBase = state.pricing.percentBases.get(index);
    return (
      <Row
        // The list reuses a row for other lines, which must not inherit what was being typed.
        key={line.id}
        {...row}
        {...{ line, open, focus, percentBase }}
        isOption={line.option !== null && !isAlternative(lines, index)}
        hasWorkBelow={percentBase !== undefined && index < lastWork}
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
    data: lines,
    extraData: state,
    renderItem,
    keyExtractor: (line: Line) => line.id,
    getItemType: (line: Line) => String(isCharge(line)),
  };
  const empty = lines.length === 0 && (
    <EmptyState icon={ListPlus} title={t('editor.empty')} hint={t('editor.emptyHint')} />
  );

  if (isDesk) {
    return (
      <>
        <EditorHead {...props} />
        <Table {...{ open, focus, header }}>{empty || <List {...rows} role="rowgroup" />}</Table>
      </>
    );
  }
  return (
    <List
      {...rows}
      ListHeaderComponent={<EditorHead {...props} />}
      ListFooterComponent={
        <>
          {empty}
          {!isReadOnly(header) && <AddByHand documentId={header.id} />}
        </>
      }
    />
  );
}

/** Brings lines into view when they are added, since their quantities are what is typed next. */
function useScrollToAdded(lines: readonly Line[], list: RefObject<ListRef | null>) {
  const previous = useRef(lines);
  useEffect(() => {
    const before = previous.current;
    previous.current = lines;
    if (lines.length <= before.length || before.length === 0) return;
    const index = lines.findIndex((line, at) => line.id !== before[at]?.id);
    // Gliding there would draw every row on the way.
    void list.current?.scrollToIndex({ index, viewPosition: 0.4, animated: false });
  }, [lines, list]);
}

/** "Correct the field marked in red" is no help while that field is far out of sight. */
function useScrollToInvalid({ open, state }: DocumentProps, list: RefObject<ListRef | null>) {
  useEffect(() => {
    const { document, invalidText } = open.getState();
    if (!hasInvalidText(invalidText)) return;
    const index = document.lines.findIndex(({ id }) => hasInvalidField(invalidText, id));
    if (index < 0) list.current?.scrollToTop({ animated: false });
    else void list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
  }, [open, list, state.refusals]);
}
