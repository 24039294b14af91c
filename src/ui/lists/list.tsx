import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import { ScreenScroll } from '../layout/screen';
import { ListCell } from './list-cell';

const DRAWN_BEYOND_VIEW = 250;
/** Each batch of a new list's rows is laid out before the next, so they come a few at a time. */
const FIRST_ROWS = { initialDrawBatchSize: 4 };

/** Draws only the rows in view. It goes in a `Screen` whose layout is `fill`. */
export function List<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }) {
  return (
    <FlashList
      renderScrollComponent={ScreenScroll}
      CellRendererComponent={ListCell}
      onEndReachedThreshold={1}
      drawDistance={DRAWN_BEYOND_VIEW}
      overrideProps={FIRST_ROWS}
      // Otherwise a new first row, such as a better search result, would arrive out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
