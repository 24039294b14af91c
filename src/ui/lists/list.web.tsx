import {
  memo,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import type { ListProps } from './list';

/** Enough to fill a phone's screen, so that a list usually opens with one render and one layout. */
const FIRST_ROWS = 7;
const DRAWN_BEYOND_VIEW = 300;
const GUESSED_HEIGHT = 72;

/** The rows from `first` up to `end` are drawn. Blank space stands in for the others. */
interface Drawn {
  first: number;
  end: number;
  above: number;
  below: number;
}

interface Jump {
  index: number;
  viewPosition: number;
  onArrived: () => void;
}

/**
 * Draws the rows in view in the page's own flow. FlashList places each row itself, which in a browser
 * costs several layouts a screen and leaves Tab and screen readers out of order.
 */
export function List<Row>(props: ListProps<Row>) {
  const { ref, keyExtractor, renderItem, extraData, onEndReached, role, tabIndex } = props;
  const rows = props.data ?? [];
  const keyAt = (index: number) => keyExtractor?.(rows[index] as Row, index) ?? String(index);
  const scroller = useRef<HTMLDivElement>(null);
  const body = useRef<HTMLDivElement>(null);
  const [heights] = useState(() => new Map<string, number>());
  const heightAt = (index: number) => heights.get(keyAt(index)) ?? GUESSED_HEIGHT;
  const jump = useRef<Jump>(null);
  const [drawn, setDrawn] = useState<Drawn>({ first: 0, end: FIRST_ROWS, above: 0, below: 0 });
  const end = Math.min(drawn.end, rows.length);
  const first = Math.min(drawn.first, end);

  function drawing(from: number, to: number): Drawn {
    const next = { first: from, end: to, above: 0, below: 0 };
    rows.forEach((_, index) => {
      if (index < from) next.above += heightAt(index);
      if (index >= to) next.below += heightAt(index);
    });
    return next;
  }

  /** Draws what is in view now and `margin` beyond, unless that is drawn already. */
  function fill(margin: number) {
    const [view, box] = [scroller.current, body.current];
    if (!view || !box || view.clientHeight === 0) return;
    [...box.children].forEach((row, at) => {
      heights.set(keyAt(first + at), row.getBoundingClientRect().height);
    });

    // Distances are taken from the first drawn row, whose place is known and not guessed.
    let [from, top] = [first, box.getBoundingClientRect().top - view.getBoundingClientRect().top];
    while (from > 0 && top > -margin) top -= heightAt(--from);
    while (from < rows.length - 1 && top + heightAt(from) <= -margin) top += heightAt(from++);
    let to = from;
    while (to < rows.length && top < view.clientHeight + margin) top += heightAt(to++);

    const isCovered = from >= first && to <= end;
    if (margin > 0 || !isCovered) {
      const next =
        isCovered && end - first < 2 * (to - from) ? drawing(first, end) : drawing(from, to);
      // A short list keeps room for the rows that may follow, which then need no second render.
      if (next.end === rows.length) next.end = Math.max(next.end + 1, FIRST_ROWS);
      if (Object.entries(next).some(([key, value]) => drawn[key as keyof Drawn] !== value))
        setDrawn(next);
    }
    if (margin > 0 && rows.length > 0 && rows.length - to < FIRST_ROWS) onEndReached?.();
  }

  const arriveOrFill = useEffectEvent(() => {
    const [view, row] = [
      scroller.current,
      body.current?.children[(jump.current?.index ?? -1) - first],
    ];
    if (jump.current && view && row) scrollToRow(view, row, jump.current.viewPosition);
    jump.current?.onArrived();
    jump.current = null;
    fill(0);
  });
  const fillBeyondView = useEffectEvent(() => fill(DRAWN_BEYOND_VIEW));

  // What is in view is drawn before the frame, and what lies beyond it after.
  useLayoutEffect(() => {
    arriveOrFill();
    return afterNextFrame(() => fillBeyondView());
  }, [drawn, rows.length]);

  useEffect(() => {
    let cancel: (() => void) | undefined;
    const observer = new ResizeObserver(() => {
      cancel?.();
      cancel = afterNextFrame(() => fillBeyondView());
    });
    for (const element of [scroller.current, body.current]) if (element) observer.observe(element);
    return () => {
      observer.disconnect();
      cancel?.();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    scrollToTop: () => scroller.current?.scrollTo(0, 0),
    scrollToOffset: ({ offset }) => scroller.current?.scrollTo(0, offset),
    scrollToIndex: ({ index, viewPosition = 0 }) =>
      new Promise((onArrived) => {
        if (index < 0) return onArrived();
        jump.current?.onArrived();
        jump.current = { index, viewPosition, onArrived };
        const before = Math.ceil(FIRST_ROWS * viewPosition);
        const from = Math.max(0, Math.min(index - before, rows.length - FIRST_ROWS));
        setDrawn(drawing(from, Math.max(from + FIRST_ROWS, index + 1)));
      }),
  }));

  return (
    <div
      ref={scroller}
      {...{ role, tabIndex }}
      style={scrolling}
      onScroll={() => fill(DRAWN_BEYOND_VIEW)}
    >
      {props.ListHeaderComponent}
      <div style={{ ...blank, height: drawn.above }} />
      <div ref={body}>
        {rows.slice(first, end).map((item, at) => (
          <Cell key={keyAt(first + at)} index={first + at} {...{ item, renderItem, extraData }} />
        ))}
      </div>
      <div style={{ ...blank, height: drawn.below }} />
      {rows.length === 0 && props.ListEmptyComponent}
      {props.ListFooterComponent}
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

/** 0 puts the row at the top of the view, and 1 at its bottom. */
function scrollToRow(view: Element, row: Element, viewPosition: number) {
  const { top, height } = row.getBoundingClientRect();
  const wantedTop = view.getBoundingClientRect().top + (view.clientHeight - height) * viewPosition;
  view.scrollTop += top - wantedTop;
}

function afterNextFrame(work: () => void): () => void {
  let timer: number | undefined;
  const frame = requestAnimationFrame(() => (timer = window.setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

// When a guessed height is corrected, the browser keeps a row in its place, and never a blank.
const blank = { flexShrink: 0, overflowAnchor: 'none' } as const;
const column = { display: 'flex', flexDirection: 'column' } as const;
// `strict` tells the browser that nothing in the list can move anything outside it.
const scrolling = { ...column, flex: 1, overflow: 'hidden auto', contain: 'strict' } as const;
