import { createContext, type RefObject } from 'react';

/** What the amber button of a form does, so that Enter in a field can do the same. */
export const MainAction = createContext<RefObject<(() => void) | null> | null>(null);
