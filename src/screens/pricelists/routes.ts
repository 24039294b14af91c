import { ImportScreen } from './import/import-screen';
import { PricelistScreen } from './pricelist-screen';
import { PricelistsScreen } from './pricelists-screen';

export const pricelistRoutes = {
  Pricelists: { screen: PricelistsScreen, path: 'pricelists' },
  Pricelist: { screen: PricelistScreen, path: 'pricelists/:id' },
  ImportPreview: { screen: ImportScreen, path: 'import' },
};
