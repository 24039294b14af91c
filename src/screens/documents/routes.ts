import { AgreeScreen } from './agree/agree-screen';
import { ClientViewScreen } from './client-view/client-view-screen';
import { DetailsScreen } from './details/details-screen';
import { EditorScreen } from './editor/editor-screen';
import { CreditScreen } from './extras/credit-screen';
import { HistoryScreen } from './history/history-screen';
import { KeptCopyScreen } from './history/kept-copy-screen';
import { LineScreen } from './line/line-screen';
import { SectionScreen } from './line/section-screen';
import { TextScreen } from './line/text-screen';
import { MarkupScreen } from './margin/markup-screen';
import { PriceToMarginScreen } from './margin/price-to-margin-screen';
import { PickerScreen } from './picker/picker-screen';
import { PriceBillScreen } from './price-bill/price-bill-screen';
import { LinesPricesScreen, LinesTaxRateScreen } from './selection/change-screens';
import { SendOrderScreen } from './sharing/send-order-screen';

export const documentRoutes = {
  Editor: { screen: () => EditorScreen, path: 'documents/:id' },
  Details: { screen: () => DetailsScreen, path: 'documents/:id/details' },
  Picker: { screen: () => PickerScreen, path: 'documents/:id/add' },
  Line: { screen: () => LineScreen, path: 'documents/:id/lines/:lineId' },
  Section: { screen: () => SectionScreen, path: 'documents/:id/sections/:lineId' },
  Text: { screen: () => TextScreen, path: 'documents/:id/texts/:lineId' },
  LinesTaxRate: { screen: () => LinesTaxRateScreen, path: 'documents/:id/tax-rate' },
  LinesPrices: { screen: () => LinesPricesScreen, path: 'documents/:id/change-prices' },
  PriceToMargin: { screen: () => PriceToMarginScreen, path: 'documents/:id/margin' },
  PriceBill: { screen: () => PriceBillScreen, path: 'documents/:id/price' },
  Agree: { screen: () => AgreeScreen, path: 'documents/:id/agree' },
  Markup: { screen: () => MarkupScreen, path: 'markup' },
  ClientView: { screen: () => ClientViewScreen, path: 'documents/:id/client' },
  Credit: { screen: () => CreditScreen, path: 'documents/:id/credit' },
  SendOrder: { screen: () => SendOrderScreen, path: 'documents/:id/send' },
  History: { screen: () => HistoryScreen, path: 'documents/:id/history' },
  KeptCopy: { screen: () => KeptCopyScreen, path: 'history/:copyId' },
};
