import { type RefObject, useEffect, useLayoutEffect, useRef } from 'react';

import { hasInvalidField, hasInvalidText } from '@/data/document/invalid-text';
import { shownLines } from '@/data/document/view';
import { useNavigator } from '@/data/navigation';
import { sectionToAddTo } from '@/domain/documents/arranging/placing';
import type { DocumentProps } from '@/parts/document/with-document';
import type { ListRef } from '@/ui/lists/list';

/** Scrolls the list to the lines that need to be seen, and tells the document which are in view. */
export function useListPosition({ open, state }: DocumentProps, list: RefObject<ListRef | null>) {
  const { lines } = state.document;
  const { goal, query } = state.view;
  const navigation = useNavigator();
  /** The line that was last added or jumped to. Work goes on in its section while it is in view. */
  const anchorId = useRef<string>(undefined);
  const previous = useRef(lines);

  // A line that is added comes into view, since its quantity is what is typed next.
  useLayoutEffect(() => {
    const before = previous.current;
    previous.current = lines;
    if (lines.length <= before.length || before.length === 0) return;
    const index = lines.findIndex((line, at) => line.id !== before[at]?.id);
    const id = lines[index]?.id ?? '';
    anchorId.current = id;
    if (shownLines(open.getState()) !== lines) return open.reveal(id);
    // Gliding there would draw every row on the way.
    void list.current?.scrollToIndex({ index, viewPosition: 0.4, animated: false });
  }, [open, lines, list]);

  useEffect(() => {
    if (query?.trim()) list.current?.scrollToTop({ animated: false });
  }, [list, query]);

  useEffect(() => {
    if (!goal) return;
    anchorId.current = goal.id;
    const index = shownLines(open.getState()).findIndex(({ id }) => id === goal.id);
    const { viewPosition } = goal;
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition, animated: false });
  }, [open, list, goal]);

  // "Correct the field marked in red" is no help while that field is out of sight.
  useEffect(() => {
    const { document, invalidText } = open.getState();
    if (!hasInvalidText(invalidText)) return;
    const line = document.lines.find(({ id }) => hasInvalidField(invalidText, id));
    if (line) return open.reveal(line.id);
    // The field is in the header, whose place the search takes.
    open.changeView({ query: null });
    list.current?.scrollToTop({ animated: false });
  }, [open, list, state.refusals]);

  useEffect(
    () =>
      open.setSectionFinder(() => {
        if (!list.current || !navigation.isFocused()) return undefined;
        const now = open.getState();
        const shown = shownLines(now);
        const { startIndex, endIndex } = list.current.computeVisibleIndices();
        const inView = shown.slice(startIndex, endIndex + 1);
        const last = inView.at(-1);
        const line =
          inView.find(({ id }) => id === anchorId.current) ??
          (last === shown.at(-1) ? last : inView[Math.floor((inView.length - 1) / 2)]);
        return line && sectionToAddTo(now.document.lines, line);
      }),
    [open, list, navigation],
  );
}
