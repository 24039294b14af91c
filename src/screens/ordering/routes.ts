import { DeliveriesScreen } from './deliveries/deliveries-screen';
import { PriceRisesScreen } from './prices/price-rises-screen';
import { UpdatePricesScreen } from './prices/update-prices-screen';
import { ItemRecipeScreen, LineRecipeScreen } from './recipe/recipe-screens';
import { OrderAddScreen } from './review/add-screen';
import { OrderMaterialScreen } from './review/material-screen';
import { OrderReviewScreen } from './review/review-screen';
import { OrderSwapScreen } from './review/swap-screen';

export const orderingRoutes = {
  ItemRecipe: { screen: () => ItemRecipeScreen, path: 'recipes/:itemId' },
  LineRecipe: { screen: () => LineRecipeScreen, path: 'documents/:id/lines/:lineId/recipe' },
  OrderReview: { screen: () => OrderReviewScreen, path: 'documents/:id/order' },
  OrderAdd: { screen: () => OrderAddScreen, path: 'documents/:id/order/add' },
  OrderMaterial: { screen: () => OrderMaterialScreen, path: 'documents/:id/order/material' },
  OrderSwap: { screen: () => OrderSwapScreen, path: 'documents/:id/order/swap' },
  Deliveries: { screen: () => DeliveriesScreen, path: 'documents/:id/deliveries' },
  PriceRises: { screen: () => PriceRisesScreen, path: 'pricelists/:id/affected' },
  UpdatePrices: { screen: () => UpdatePricesScreen, path: 'documents/:id/prices' },
};
