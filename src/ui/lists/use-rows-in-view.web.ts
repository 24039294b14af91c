import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import { afterNextFrame } from '../layout/after-next-frame.web';

/** Enough to fill a phone's screen, so that a list usually opens with one render and one layout. */
const FIRST_ROWS = 7;
const DRAWN_BEYOND_VIEW = 300;
/** For a row that has never been drawn. */
const GUESSED_HEIGHT = 72;

/** The rows from `first` up to `end` are drawn. Blank space stands in for the others. */
interface Drawn {
  first: number;
  end: number;
  above: number;
  below: number;
}

interface Target {
  index: number;
  /** 0 puts the row at the top of the view, and 1 at its bottom. */
  viewPosition?: number;
}

/** Works out which rows to draw in `body`, as `scroller` scrolls and as either changes its size. */
export function useRowsInView(
  count: number,
  keyAt: (index: number) => string,
  onEndReached: (() => void) | null | undefined,
  firstRows = FIRST_ROWS,
) {
  const scroller = useRef<HTMLDivElement>(null);
  const body = useRef<HTMLDivElement>(null);
  const jump = useRef<Target & { onArrived: () => void }>(null);
  const rowsPerView = useRef(firstRows);
  const [heights] = useState(() => new Map<string, number>());
  const [drawn, setDrawn] = useState<Drawn>({ first: 0, end: firstRows, above: 0, below: 0 });
  const end = Math.min(drawn.end, count);
  const first = Math.min(drawn.first, end);
  const heightAt = (index: number) => heights.get(keyAt(index)) ?? GUESSED_HEIGHT;

  function drawing(from: number, to: number): Drawn {
    // At the list's end there is room for rows that may follow, which then need no second render.
    const next = { first: from, end: to < count ? to : Math.max(to + 1, firstRows) };
    let [above, below] = [0, 0];
    for (let index = 0; index < from; index++) above += heightAt(index);
    for (let index = to; index < count; index++) below += heightAt(index);
    return { ...next, above, below };
  }

  /** The rows that are in view or within `margin` of it, as the page is laid out now. */
  function measure(margin: number): [from: number, to: number] {
    const [view, box] = [scroller.current, body.current];
    if (!view || !box || view.clientHeight === 0) return [first, end];
    [...box.children].forEach((row, at) => {
      heights.set(keyAt(first + at), row.getBoundingClientRect().height);
    });
    // Distances are taken from the first drawn row, whose place is known and not guessed.
    let [from, top] = [first, box.getBoundingClientRect().top - view.getBoundingClientRect().top];
    while (from > 0 && top > -margin) top -= heightAt(--from);
    while (from < count - 1 && top + heightAt(from) <= -margin) top += heightAt(from++);
    let to = from;
    while (to < count && top < view.clientHeight + margin) top += heightAt(to++);
    return [from, to];
  }

  const drawBeyondView = useEffectEvent(() => {
    if (jump.current) return;
    const [from, to] = measure(DRAWN_BEYOND_VIEW);
    const willDo = from >= first && to <= end && end - first < 2 * (to - from);
    const next = willDo ? drawing(first, end) : drawing(from, to);
    if (JSON.stringify(next) !== JSON.stringify(drawn)) setDrawn(next);
    if (count > 0 && count - to < FIRST_ROWS) onEndReached?.();
  });

  const drawView = useEffectEvent(() => {
    const row = jump.current && body.current?.children[jump.current.index - first];
    if (row && scroller.current) scrollTo(row, scroller.current, jump.current?.viewPosition);
    const [from, to] = measure(0);
    rowsPerView.current = Math.max(firstRows, to - from);
    // More rows may move the one that is jumped to, so the jump lasts until the view is full.
    if (from < first || to > end) return setDrawn(drawing(from, to));
    jump.current?.onArrived();
    jump.current = null;
  });

  // What is in view is drawn before the frame, and what lies beyond it after.
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- only a layout tells what is in view
    drawView();
    return afterNextFrame(() => drawBeyondView());
  }, [drawn, count]);

  useEffect(() => {
    const [view, box] = [scroller.current, body.current];
    if (!view || !box) return;
    let cancel: (() => void) | undefined;
    function onMoved() {
      cancel ??= afterNextFrame(() => {
        cancel = undefined;
        drawBeyondView();
      });
    }
    const observer = new ResizeObserver(onMoved);
    observer.observe(view);
    observer.observe(box);
    view.addEventListener('scroll', onMoved);
    return () => {
      observer.disconnect();
      view.removeEventListener('scroll', onMoved);
      cancel?.();
    };
  }, []);

  function scrollToIndex({ index, viewPosition = 0 }: Target) {
    return new Promise<void>((onArrived) => {
      if (index < 0 || index >= count) return onArrived();
      jump.current?.onArrived();
      jump.current = { index, viewPosition, onArrived };
      const rows = rowsPerView.current;
      const from = Math.max(0, Math.min(index - Math.ceil(rows * viewPosition), count - rows));
      const to = Math.min(count, Math.max(from + rows, index + 1));
      // Rows that stay in view must not be mounted again, or a field in one would lose the focus.
      const isNear = from <= end && to >= first;
      setDrawn(isNear ? drawing(Math.min(first, from), Math.max(end, to)) : drawing(from, to));
    });
  }

  return {
    scroller,
    body,
    drawn: { ...drawn, first, end },
    scrollToIndex,
    computeVisibleIndices() {
      const [from, to] = measure(0);
      return { startIndex: from, endIndex: to - 1 };
    },
  };
}

function scrollTo(row: Element, view: Element, viewPosition = 0) {
  const { top, height } = row.getBoundingClientRect();
  const wantedTop = view.getBoundingClientRect().top + (view.clientHeight - height) * viewPosition;
  view.scrollTop += top - wantedTop;
}
