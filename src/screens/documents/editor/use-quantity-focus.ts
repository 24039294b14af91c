import { type RefObject, useMemo } from 'react';
import { Keyboard, type TextInputInstance } from 'react-native';

import type { OpenDocument } from '@/data/document/open-document';
import { hasTypedQuantity } from '@/domain/documents/line';
import type { ListRef } from '@/ui/lists/list';

export interface QuantityFocus {
  register: (lineId: string, input: TextInputInstance | null) => void;
  moveBelow: (lineId: string) => Promise<void>;
}

/** Lets Next walk down the quantities, also to a row that the list has not drawn yet. */
export function useQuantityFocus(open: OpenDocument, list: RefObject<ListRef | null>) {
  return useMemo((): QuantityFocus => {
    const inputs = new Map<string, TextInputInstance>();
    return {
      register(lineId, input) {
        if (input) inputs.set(lineId, input);
        else inputs.delete(lineId);
      },
      async moveBelow(lineId) {
        const { lines } = open.getState().document;
        const from = lines.findIndex((line) => line.id === lineId);
        const index = lines.findIndex((line, at) => at > from && hasTypedQuantity(line));
        const next = lines[index];
        if (!next) return Keyboard.dismiss();
        if (!inputs.has(next.id)) await list.current?.scrollToIndex({ index, viewPosition: 0.3 });
        inputs.get(next.id)?.focus();
      },
    };
  }, [open, list]);
}
