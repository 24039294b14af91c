import { memo, type ReactNode, useEffect, useImperativeHandle } from 'react';

import { keepScrollableByKeys } from '../layout/keyboard.web';
import type { ListProps } from './list';
import { useRowsInView } from './use-rows-in-view.web';

/**
 * Draws the rows in view in the page's own flow. FlashList places each row itself, which in a browser
 * costs several layouts a screen and leaves Tab and screen readers out of order.
 */
export function List<Row>(props: ListProps<Row>) {
  const { ref, keyExtractor, renderItem, extraData, onEndReached, role, tabIndex } = props;
  const rows = props.data ?? [];
  const keyAt = (index: number) => keyExtractor?.(rows[index] as Row, index) ?? String(index);
  const { scroller, body, drawn, ...steering } = useRowsInView(
    rows.length,
    keyAt,
    onEndReached,
    props.firstRows,
  );
  useEffect(() => {
    if (tabIndex === undefined) keepScrollableByKeys(scroller.current);
  });
  useImperativeHandle(ref, () => ({
    scrollToTop: () => scroller.current?.scrollTo(0, 0),
    scrollToOffset: ({ offset }) => scroller.current?.scrollTo(0, offset),
    ...steering,
  }));

  return (
    <div ref={scroller} {...{ role, tabIndex }} className="scroller">
      {props.ListHeaderComponent}
      <div style={{ ...blank, height: drawn.above }} />
      <div ref={body}>
        {rows.slice(drawn.first, drawn.end).map((item, at) => {
          const index = drawn.first + at;
          return <Cell key={keyAt(index)} {...{ item, index, renderItem, extraData }} />;
        })}
      </div>
      <div style={{ ...blank, height: drawn.below }} />
      {rows.length === 0 && props.ListEmptyComponent}
      {/* Under rows that are not drawn it is out of view, so the first frame does without it. */}
      {(drawn.end === rows.length || drawn.below > 0) && props.ListFooterComponent}
    </div>
  );
}

type CellProps<Row> = Pick<ListProps<Row>, 'renderItem' | 'extraData'> & {
  item: Row;
  index: number;
};

const Cell = memo(function Cell<Row>({ renderItem, ...info }: CellProps<Row>) {
  return <div style={column}>{renderItem?.({ ...info, target: 'Cell' })}</div>;
}) as <Row>(props: CellProps<Row>) => ReactNode;

// When a guessed height is corrected, the browser keeps a row in its place, and never a blank.
const blank = { flexShrink: 0, overflowAnchor: 'none' } as const;
const column = { display: 'flex', flexDirection: 'column' } as const;
