import type { NavigationAction, NavigationContainerRef } from '@react-navigation/native';
import type { RefObject } from 'react';

import { ROUTES, type Routes } from './routes';

export type NavigatorRef = RefObject<Pick<NavigationContainerRef<object>, 'dispatch'> | null>;

/** A phone's bundle is bytecode, of which only what runs is read, so it has every route at once. */
export function useRoutes(_navigator: NavigatorRef): {
  routes: Routes | null;
  onUnhandledAction?: (action: NavigationAction) => void;
} {
  return { routes: ROUTES };
}
