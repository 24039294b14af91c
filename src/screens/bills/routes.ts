import { BillScreen } from './bill-screen';
import { NewBillScreen } from './new-bill-screen';
import { RevisedBillScreen } from './revised-bill-screen';

export const billRoutes = {
  BillPreview: { screen: () => NewBillScreen, path: 'new-estimate/bill' },
  Bill: { screen: () => BillScreen, path: 'documents/:id/bill' },
  RevisedBill: { screen: () => RevisedBillScreen, path: 'documents/:id/bill/revised' },
};
