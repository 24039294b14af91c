import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';

import { isReadOnly } from '@/domain/document';
import { lastWorkIndex } from '@/domain/document-edits';
import type { Line } from '@/domain/line';
import { List } from '@/ui/list';

import type { DocumentProps } from '../with-document';
import { EditorHead } from './editor-head';
import { HeadingRow } from './heading-row';
import { LineRow } from './line-row';
import { ListEnd } from './list-end';
import { useQuantityFocus } from './use-quantity-focus';
import { useScrollToAdded } from './use-scroll-to-added';

export function LineList(props: DocumentProps) {
  const { open, state } = props;
  const { header, lines } = state.document;
  const list = useRef<FlashListRef<Line>>(null);
  const focus = useQuantityFocus(open, list);
  useScrollToAdded(lines, list);
  const lastWork = lastWorkIndex(lines);

  // Rows get only their own plain values, so an edit redraws just the rows whose figures it changed.
  function renderItem({ item: line, index }: { item: Line; index: number }) {
    const row = {
      line,
      documentId: header.id,
      kind: header.kind,
      amount: state.pricing.amounts[index] ?? 0n,
      readOnly: isReadOnly(header),
    };
    if (line.isHeading) return <HeadingRow {...row} />;
    const percentBase = state.pricing.percentBases.get(index);
    return (
      <LineRow
        {...row}
        {...{ open, focus, percentBase }}
        hasWorkBelow={percentBase !== undefined && index < lastWork}
        invalidQuantity={state.invalidText[`${line.id}/quantity`]}
        taxName={header.chargesTax ? header.taxName : null}
      />
    );
  }

  return (
    <List
      ref={list}
      data={lines}
      extraData={state}
      renderItem={renderItem}
      keyExtractor={(line) => line.id}
      getItemType={(line) => String(line.isHeading)}
      ListHeaderComponent={<EditorHead {...props} />}
      ListFooterComponent={
        isReadOnly(header) ? null : <ListEnd header={header} isEmpty={lines.length === 0} />
      }
    />
  );
}
