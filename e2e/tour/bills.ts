import { billCsv, PRICED_ROWS, REVISED_ROWS } from '../../test/bill-files';
import { answer, back, by, dismiss, exitStep, finish, menu, see, sheet, type } from './visitor';

const pick = (key, rows) => (visitor) =>
  visitor.leave(() => visitor.pick(key, 'hall.csv', billCsv(rows)));
const tapMatch = (pattern) => (visitor) => visitor.user.tap(pattern);
const ROWS = [...PRICED_ROWS.slice(0, -1), ['2.2', 'Gate', 'u', '', '', ''], PRICED_ROWS.at(-1)];

export const bills = [
  [
    'BillPreview',
    'bill preview',
    by(
      finish('home.newEstimate'),
      pick('bill.fromFile', ROWS),
      type('home.clientName', 'Town council'),
    ),
  ],
  [
    'BillPreview',
    'columns of a bill',
    by('bill.sheetsAndColumns', see('pricelists.preview.columnsHint')),
  ],
  ['PriceBill', 'pricing a bill', by(exitStep, finish('pricelists.preview.confirm'))],
  ['Editor', 'editor of a bill', back],
  ['Line', 'locked position', by(tapMatch(/^1.1 Excavate/), see('bill.lockedLine'))],
  ['Editor', 'returning a bill', by(back, sheet('sharing.share'))],
  [
    'Bill',
    "client's bill",
    by(dismiss, menu('editor.menu.others'), answer('bill.title'), see('bill.same')),
  ],
  [
    'RevisedBill',
    'revised bill',
    by(pick('bill.revision.open', REVISED_ROWS), see('bill.revision.hint')),
  ],
];
