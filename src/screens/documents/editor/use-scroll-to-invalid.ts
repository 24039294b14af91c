import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect } from 'react';

import { hasInvalidField, hasInvalidText } from '@/data/document/invalid-text';
import type { Line } from '@/domain/documents/line';
import type { DocumentProps } from '@/parts/document/with-document';

/** "Correct the field marked in red" is no help while that field is far out of sight. */
export function useScrollToInvalid(
  { open, state }: DocumentProps,
  list: RefObject<FlashListRef<Line> | null>,
) {
  useEffect(() => {
    const { document, invalidText } = open.getState();
    if (!hasInvalidText(invalidText)) return;
    const index = document.lines.findIndex(({ id }) => hasInvalidField(invalidText, id));
    if (index < 0) list.current?.scrollToTop({ animated: false });
    else void list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
  }, [open, list, state.refusals]);
}
