import {
  answer,
  back,
  by,
  dismiss,
  field,
  finish,
  menu,
  open,
  sampleEstimate,
  see,
  sheet,
  type,
} from './visitor';

const typeQuantity = (text) => (visitor) =>
  visitor.type('editor.quantityOf', text, { line: visitor.t('samples.items.removeSuite') });

const findCement = (visitor) =>
  visitor.type('pricelists.searchItems', visitor.t('samples.items.cement'));

export const editing = [
  ['Editor', 'editor', sampleEstimate],
  ['Editor', 'invalid quantity', typeQuantity('1.23456')],
  ['Editor', 'editor menu', by(typeQuantity('2'), sheet('common.more'))],
  [
    'Editor',
    'margin',
    by(answer('editor.menu.prices'), answer('margin.show'), ({ user, t }) =>
      user.see(new RegExp(`^${t('margin.title')}`)),
    ),
  ],
  ['Editor', 'rates and breakdown', by('editor.rates', 'totals.total', see('totals.subtotal'))],
  ['Details', 'details', (visitor) => visitor.user.tap(new RegExp(visitor.t('details.edit')))],
  ['Section', 'section', by(back, 'editor.rates', 'totals.total', 'samples.categories.stripOut')],
  [
    'PriceToMargin',
    'price to a margin',
    by(menu('margin.target.title'), type('margin.title', '30')),
  ],
  ['Editor', 'finding', by(back, back, 'editor.find.open', see('editor.find.foldAll'))],
  ['Editor', 'selecting', by('selection.select', 'editor.find.close', 'selection.all')],
  [
    'LinesTaxRate',
    'tax rate of lines',
    by(sheet('selection.actions'), answer('selection.taxRate')),
  ],
  [
    'LinesPrices',
    'prices of lines',
    by(back, sheet('selection.actions'), answer('selection.changePrices')),
  ],
  [
    'Text',
    'text line',
    by(back, 'common.done', 'samples.items.removeWallTiles', menu('line.addText')),
  ],
  [
    'CopyToProject',
    'copy to a project',
    by(back, menu('editor.menu.others'), answer('projects.copyTo')),
  ],
  ['Picker', 'picker', by(back, 'editor.addLine', see('pricelists.allCategories'))],
  ['Picker', 'categories', by('pricelists.allCategories')],
  [
    'Markup',
    'markup question',
    by(
      'pricelists.allCategories',
      'common.pricelistKinds.material',
      findCement,
      'samples.items.cement',
    ),
  ],
];

export const measuring = [
  ['Line', 'line', by(sampleEstimate, 'samples.items.removeWallTiles', 'line.more')],
  ['Line', 'units', by(field('line.unit'), see('line.otherUnit'))],
  ['Measure', 'measure', by(dismiss, 'measure.title')],
  ['Measure', 'rooms to measure from', by('measure.fromRoom', see('measure.newRoom'))],
  [
    'RoomForm',
    'room',
    by(
      'measure.newRoom',
      type('measure.roomName', 'Bathroom'),
      type('measure.length', '3.2'),
      type('measure.width', '2.4'),
      type('measure.height', '2.5'),
      'measure.add.door',
    ),
  ],
  [
    'Measure',
    'from a room',
    by(type('measure.width', '0.8'), type('measure.height', '2.05'), finish('common.done')),
  ],
  ['Measure', 'measured rows', by('measure.parts.walls', see('measure.use'))],
  ['Editor', 'measured line', by(finish('measure.use'), finish('common.done'))],
  [
    'Line',
    'custom line',
    by(
      'editor.addLine',
      'picker.custom',
      type('line.description', 'Skip hire'),
      type('line.unitPrice', '12345.67'),
    ),
  ],
  ['SaveLine', 'save a line', menu('pricelists.item.saveLine')],
  ['Rooms', 'rooms', by(back, back, back, menu('measure.rooms'))],
];

const sign = ({ user, t }) =>
  user.draw(t('signing.pad'), [
    [20, 70],
    [45, 30],
    [90, 75],
    [160, 40],
  ]);

export const closing = [
  [
    'Agree',
    'agree a total',
    by(
      sampleEstimate,
      menu('editor.menu.prices'),
      answer('agree.title'),
      see('agree.confirm'),
      ({ user }) => user.type(/./, '2000'),
    ),
  ],
  [
    'Editor',
    'agreed total changed',
    by(finish('agree.confirm'), typeQuantity('2'), see('agree.keep')),
  ],
  ['Editor', 'share', by('agree.keep', sheet('sharing.share'))],
  ['Editor', 'toast', by(answer('sharing.formats.excel'), see('sharing.markedSent'))],
  ['ClientView', 'client view', by('signing.clientView', answer('signing.anyway'))],
  ['ClientView', 'signing', by('signing.sign', see('signing.pad'))],
  [
    'ClientView',
    'signed',
    by(type('signing.name', 'Client A'), sign, 'signing.accept', see('signing.send')),
  ],
  ['Editor', 'read-only', by(back, see('editor.locked'))],
  ['History', 'history', by(menu('editor.menu.others'), answer('sharing.history.title'))],
  ['KeptCopy', 'kept copy', by('statuses.sent')],
  ['Editor', 'extra work', by(back, back, finish('extras.add'), see('extras.creditWork'))],
  ['Credit', 'credit', by('extras.creditWork')],
  [
    'Editor',
    'credited',
    by('extras.dropAll', finish('common.done'), menu('editor.moveTo.sent'), see('statuses.sent')),
  ],
  ['Project', 'project with extra work', by(back, back)],
  ['Home', 'home with work waiting', by(back, see('statuses.sent'))],
  [
    'Pricelist',
    'hidden costs',
    by('home.pricelists', 'samples.lists.material', see('margin.hidden')),
  ],
  ['Waiting', 'waiting', open('waiting')],
];
