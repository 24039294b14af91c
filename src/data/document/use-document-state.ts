import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useState, useSyncExternalStore } from 'react';

import { keepUnchanged } from '../keep-unchanged';
import type { DocumentState, OpenDocument } from './open-document';

/** The whole state, for a component that each edit has to draw again. */
export function useDocumentState(open: OpenDocument): DocumentState {
  return useSyncExternalStore(useSubscription(open), open.getState);
}

/** Some plain data out of the state. The component is drawn again only when that data differs. */
export function useFromDocument<Part>(open: OpenDocument, select: (state: DocumentState) => Part) {
  const [keep] = useState(keepingLast<Part>);
  return useSyncExternalStore(useSubscription(open), () => keep(select(open.getState())));
}

function keepingLast<Part>() {
  let last: Part | undefined;
  return (next: Part) => (last = keepUnchanged(last, next));
}

/** A covered screen keeps its last drawing until it is in front, so typing draws only the top one. */
function useSubscription(open: OpenDocument) {
  const screen = use(NavigationContext);
  return useCallback(
    (onChange: () => void) => {
      const stops = [
        open.subscribe(() => screen?.isFocused() !== false && onChange()),
        screen?.addListener('focus', onChange),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [open, screen],
  );
}
