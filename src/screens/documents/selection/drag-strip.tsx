import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, View, type ViewInstance } from 'react-native';

import type { OpenDocument } from '@/data/document/open-document';
import { shownLines, viewShowing } from '@/data/document/view';
import { lineBelowDrop, type LineIds, withContents } from '@/domain/documents/arranging/moving';
import { moveLines } from '@/domain/documents/edits';
import type { Line } from '@/domain/documents/line';
import { useAction } from '@/ui/controls/use-action';
import type { ListRef } from '@/ui/lists/list';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { makeStyles, RADIUS, space, TARGET } from '@/ui/theme/theme';

import { nameOf } from '../editor/rows/heading-row';
import type { DrawnRows } from './select-row';

/** A finger that has moved less than this has only touched a grip. */
const SLACK = 8;
/** This near the list's edge it scrolls by a row at a time, and the further beyond, the faster. */
const EDGE = 40;
const SCROLL_EVERY_MS = 120;
const DISTANCE_FOR_A_ROW = 5;
const MOST_ROWS_AT_ONCE = 20;

interface Props {
  open: OpenDocument;
  list: RefObject<ListRef | null>;
  drawn: DrawnRows;
}

interface Drag {
  line: Line;
  ids: LineIds;
  startY: number;
  y: number;
  hasMoved: boolean;
}

/**
 * Lies over the rows' grips and takes the drag for them. A row could not: the list lets go of it
 * once it has scrolled out of view, and the gesture would end there.
 */
export function DragStrip({ open, list, drawn }: Props) {
  const { t } = useLocale();
  const styles = useStyles();
  const strip = useRef<ViewInstance>(null);
  const drag = useRef<Drag | null>(null);
  const [marks, setMarks] = useState<{ label: string; finger: number; gap: number } | null>(null);

  const boxOf = (line: Line | undefined) => line && drawn.get(line.id)?.getBoundingClientRect();
  const edges = () => strip.current?.getBoundingClientRect() ?? { top: 0, bottom: 0 };

  function grab(y: number) {
    const { document, view } = open.getState();
    const line = document.lines.find((each) => (boxOf(each)?.bottom ?? -Infinity) > y);
    if (!line) return;
    const ids = view.selected?.has(line.id) ? view.selected : [line.id];
    drag.current = { line, ids: withContents(document.lines, ids), startY: y, y, hasMoved: false };
  }

  /** The index of the line above which the finger is, and the height at which the drop would land. */
  function gapAt({ y, ids }: Drag) {
    const state = open.getState();
    const [{ lines }, shown, { top, bottom }] = [state.document, shownLines(state), edges()];
    const finger = Math.min(Math.max(y, top), bottom);
    const passed = shown.findLastIndex((line) => {
      const box = boxOf(line);
      return box && box.top + box.height / 2 < finger;
    });
    const next = shown[passed < 0 ? shown.findIndex(({ id }) => drawn.has(id)) : passed + 1];
    const index = next ? lines.indexOf(next) : lines.length;
    const landing = boxOf(lineBelowDrop(lines, ids, index))?.top ?? boxOf(shown[passed])?.bottom;
    return { index, finger: finger - top, gap: (landing ?? finger) - top };
  }

  function follow(y: number) {
    const held = drag.current;
    if (!held) return;
    held.y = y;
    held.hasMoved ||= Math.abs(y - held.startY) > SLACK;
    const more = held.ids.size > 1 ? ` +${held.ids.size - 1}` : '';
    if (held.hasMoved) setMarks({ ...gapAt(held), label: nameOf(held.line, t) + more });
  }

  function letGo() {
    drag.current = null;
    setMarks(null);
  }

  const drop = useAction(() => {
    const held = drag.current;
    letGo();
    if (!held?.hasMoved) return;
    open.edit(moveLines(held.ids, gapAt(held).index));
    open.changeView(viewShowing(open.getState(), held.line.id));
  });

  const scrollAtEdge = useEffectEvent(() => {
    if (!drag.current || !list.current) return;
    const [{ y }, { top, bottom }] = [drag.current, edges()];
    follow(y);
    const beyond = Math.max(top - y, y - bottom);
    if (beyond < -EDGE) return;
    const rows = Math.min(Math.max(1, Math.ceil(beyond / DISTANCE_FOR_A_ROW)), MOST_ROWS_AT_ONCE);
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    const last = shownLines(open.getState()).length - 1;
    const isUp = y < (top + bottom) / 2;
    void list.current.scrollToIndex({
      index: isUp ? Math.max(0, startIndex - rows) : Math.min(last, endIndex + rows),
      viewPosition: isUp ? 0 : 1,
      animated: false,
    });
  });
  const isDragging = marks !== null;
  useEffect(() => {
    if (!isDragging) return;
    const timer = setInterval(() => scrollAtEdge(), SCROLL_EVERY_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  return (
    <View aria-hidden style={styles.overlay}>
      <View
        ref={strip}
        style={[styles.strip, Platform.OS === 'web' && IN_A_BROWSER]}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={({ nativeEvent }) => grab(nativeEvent.pageY)}
        onResponderMove={({ nativeEvent }) => follow(nativeEvent.pageY)}
        onResponderRelease={drop}
        onResponderTerminate={letGo}
      />
      {marks && (
        <>
          <View style={[styles.gap, { top: marks.gap - 1 }]} />
          <View style={[styles.held, { top: Math.max(0, marks.finger - TARGET) }]}>
            <Text variant="label" color="onSelected" numberOfLines={1}>
              {marks.label}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}

/** Without these, a browser takes the drag for scrolling the page or for selecting text. */
const IN_A_BROWSER: object = { touchAction: 'none', userSelect: 'none', cursor: 'grab' };

const useStyles = makeStyles((colors) => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  strip: { width: TARGET, height: '100%' },
  gap: { position: 'absolute', width: '100%', height: 3, backgroundColor: colors.selected },
  held: {
    position: 'absolute',
    left: TARGET,
    maxWidth: '70%',
    padding: space.sm,
    borderRadius: RADIUS,
    backgroundColor: colors.selected,
  },
}));
