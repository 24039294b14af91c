import { type RefObject, useLayoutEffect, useRef } from 'react';

import type { Line } from '@/domain/documents/line';
import type { ListRef } from '@/ui/lists/list';

/** Brings lines into view when they are added, since their quantities are what is typed next. */
export function useScrollToAdded(lines: readonly Line[], list: RefObject<ListRef | null>) {
  const previous = useRef(lines);
  // Before the frame, so that the old place is never drawn first.
  useLayoutEffect(() => {
    const before = previous.current;
    previous.current = lines;
    if (lines.length <= before.length || before.length === 0) return;
    const index = lines.findIndex((line, at) => line.id !== before[at]?.id);
    // Gliding there would draw every row on the way.
    void list.current?.scrollToIndex({ index, viewPosition: 0.4, animated: false });
  }, [lines, list]);
}
