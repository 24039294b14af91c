import { type RefObject, useEffect } from 'react';

import { hasInvalidField, hasInvalidText } from '@/data/document/invalid-text';
import type { DocumentProps } from '@/parts/document/with-document';
import type { ListRef } from '@/ui/lists/list';

/** "Correct the field marked in red" is no help while that field is far out of sight. */
export function useScrollToInvalid(
  { open, state }: DocumentProps,
  list: RefObject<ListRef | null>,
) {
  useEffect(() => {
    const { document, invalidText } = open.getState();
    if (!hasInvalidText(invalidText)) return;
    const index = document.lines.findIndex(({ id }) => hasInvalidField(invalidText, id));
    if (index < 0) list.current?.scrollToTop({ animated: false });
    else void list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
  }, [open, list, state.refusals]);
}
