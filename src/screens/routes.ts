import { backupRoutes } from './backup/routes';
import { clientRoutes } from './clients/routes';
import { documentRoutes } from './documents/routes';
import { homeRoutes } from './home/routes';
import { orderingRoutes } from './ordering/routes';
import { pricelistRoutes } from './pricelists/routes';
import { projectRoutes } from './projects/routes';
import { roomRoutes } from './rooms/routes';
import { settingsRoutes } from './settings/routes';

/** Each screen with its address. A screen's props are its params, which are all strings. */
export const ROUTES = {
  ...homeRoutes,
  ...clientRoutes,
  ...projectRoutes,
  ...roomRoutes,
  ...settingsRoutes,
  ...backupRoutes,
  ...documentRoutes,
  ...pricelistRoutes,
  ...orderingRoutes,
};

type ParamsOf<Screen> = Screen extends (params: infer Params) => unknown
  ? object extends Params
    ? (Params & object) | undefined
    : Params
  : never;

export type RouteParams = {
  [Name in keyof typeof ROUTES]: ParamsOf<(typeof ROUTES)[Name]['screen']>;
};
