import { DiscountsScreen } from './discounts-screen';
import { ImportScreen } from './import/import-screen';
import { ItemScreen } from './item/item-screen';
import { SaveLineScreen } from './item/save-line-screen';
import { PricelistFormScreen } from './pricelist-form';
import { PricelistScreen } from './pricelist-screen';
import { PricelistsScreen } from './pricelists-screen';
import { RaisePricesScreen } from './raise-prices-screen';

export const pricelistRoutes = {
  Pricelists: { screen: () => PricelistsScreen, path: 'pricelists' },
  Pricelist: { screen: () => PricelistScreen, path: 'pricelists/:id' },
  PricelistForm: { screen: () => PricelistFormScreen, path: 'pricelist-form/:id?' },
  ItemForm: { screen: () => ItemScreen, path: 'pricelists/:pricelistId/item/:id?' },
  RaisePrices: { screen: () => RaisePricesScreen, path: 'pricelists/:id/raise' },
  Discounts: { screen: () => DiscountsScreen, path: 'pricelists/:id/discounts' },
  ImportPreview: { screen: () => ImportScreen, path: 'import' },
  SaveLine: { screen: () => SaveLineScreen, path: 'save-line/:id/:lineId' },
};
