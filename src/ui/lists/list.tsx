import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { ScreenScroll } from '../layout/screen';

export type ListRef = Pick<
  FlashListRef<unknown>,
  'scrollToIndex' | 'scrollToOffset' | 'scrollToTop' | 'computeVisibleIndices'
>;

/** What both this and the browser's list do. */
export type ListProps<Row> = {
  ref?: Ref<ListRef>;
  /** How many rows usually fill a phone's screen. A browser draws that many in its first pass. */
  firstRows?: number;
} & Pick<
  FlashListProps<Row>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'extraData'
  | 'onEndReached'
  | 'role'
  | 'tabIndex'
> &
  Partial<Record<`List${'Header' | 'Footer' | 'Empty'}Component`, ReactElement | null>>;

const DRAWN_BEYOND_VIEW = 250;
/** Each batch of a new list's rows is laid out before the next, so they come a few at a time. */
const FIRST_ROWS = { initialDrawBatchSize: 4 };

/** Draws only the rows in view. It goes in a `Screen` whose layout is `fill`. */
export function List<Row>({ ref, firstRows: _, ...props }: ListProps<Row>) {
  return (
    <FlashList
      ref={ref as Ref<FlashListRef<Row>>}
      renderScrollComponent={ScreenScroll}
      onEndReachedThreshold={1}
      drawDistance={DRAWN_BEYOND_VIEW}
      overrideProps={FIRST_ROWS}
      // Otherwise a new first row, such as a better search result, would arrive out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
