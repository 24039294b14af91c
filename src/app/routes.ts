import type { ReactNode } from 'react';

import { billRoutes } from '@/screens/bills/routes';
import { clientRoutes } from '@/screens/clients/routes';
import { documentRoutes } from '@/screens/documents/routes';
import { homeRoutes } from '@/screens/home/routes';
import { measuringRoutes } from '@/screens/measuring/routes';
import { orderingRoutes } from '@/screens/ordering/routes';
import { pricelistRoutes } from '@/screens/pricelists/routes';
import { projectRoutes } from '@/screens/projects/routes';
import { backupRoutes } from '@/screens/settings/backup/routes';
import { settingsRoutes } from '@/screens/settings/routes';
import { templateRoutes } from '@/screens/templates/routes';

/**
 * Each screen with its address. A screen's props are its params, which are all strings. It is given
 * by a function, so that its code is loaded when it is first opened and not at launch.
 */
export const ROUTES = {
  ...homeRoutes,
  ...clientRoutes,
  ...projectRoutes,
  ...measuringRoutes,
  ...settingsRoutes,
  ...backupRoutes,
  ...documentRoutes,
  ...billRoutes,
  ...pricelistRoutes,
  ...orderingRoutes,
  ...templateRoutes,
} satisfies Routes;

export type Routes = Record<string, { path: string; screen: () => (params: never) => ReactNode }>;

type ParamsOf<Screen> = Screen extends (params: infer Params) => unknown
  ? object extends Params
    ? (Params & object) | undefined
    : Params
  : never;

type ParamsByRoute = {
  [Name in keyof typeof ROUTES]: ParamsOf<ReturnType<(typeof ROUTES)[Name]['screen']>>;
};

declare module '@/data/navigation' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RouteParams extends ParamsByRoute {}
}
