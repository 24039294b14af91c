import {
  answer,
  back,
  by,
  exitStep,
  field,
  finish,
  menu,
  sampleEstimate,
  see,
  sheet,
  tapText,
  type,
} from './visitor';

const find = (item) => (visitor) => visitor.type('pricelists.searchItems', visitor.t(item));
const pickItem = (item) => by(find(item), item);

export const pricelists = [
  ['Pricelists', 'pricelists', by('samples.try', see('home.recent'), 'home.pricelists')],
  ['Pricelist', 'pricelist', by('samples.lists.service')],
  ['ItemForm', 'item', pickItem('samples.items.wallTiling')],
  ['ItemRecipe', 'recipe', field('recipes.title')],
  ['ItemRecipe', 'choose a material', by('ordering.add', see('ordering.pick'))],
  [
    'Pricelist',
    'pricelist menu',
    by(exitStep, see('recipes.ratioHint'), back, back, sheet('common.more')),
  ],
  ['PricelistForm', 'rename', answer('pricelists.rename')],
  [
    'RaisePrices',
    'raise prices',
    by(back, menu('pricelists.raise.title'), type('pricelists.raise.by', '5')),
  ],
  [
    'PriceRises',
    'estimates affected',
    by(
      (visitor) => visitor.leave(() => visitor.pressEnterIn('pricelists.raise.by')),
      menu('prices.affected'),
    ),
  ],
  ['UpdatePrices', 'update prices', by('samples.job.project')],
];

const csv = (price) => `code,description,unit,price
A1,Wall tiling,m2,${price}
A2,Reinforcing bar 12 mm,kg,1.35
A3,Oak door,u,POA
`;
const DATANORM = `V;050;A;20270106;NOK;Merchant;
A;N;1;Copper pipe;15 mm;MTR;1;1;612;;Pipes;;
A;N;2;Wall plug;8 mm;PCE;1;100;0;;Fixings;;
A;N;3;Ball valve;;PCE;1;1;POA;;Pipes;;
`;
const pick = (key, content) => (visitor) => visitor.pick(key, 'merchant.csv', content);

export const importing = [
  [
    'ImportPreview',
    'refused file',
    by(pick('pricelists.import', '%PDF-1.7'), see('pricelists.preview.refused')),
  ],
  [
    'ImportPreview',
    'exchange rate',
    by(back, pick('pricelists.import', DATANORM), see('pricelists.trade.rate')),
  ],
  [
    'ImportPreview',
    'trade catalogue',
    by(
      (visitor) => visitor.type('import.rates.worth', '2', { currency: 'NOK' }),
      'common.done',
      see('pricelists.trade.groups'),
    ),
  ],
  [
    'ImportPreview',
    'product groups',
    by('pricelists.trade.groups', see('pricelists.trade.tickAll')),
  ],
  [
    'ImportPreview',
    'missing columns',
    by(
      exitStep,
      back,
      pick('pricelists.import', 'code,description\nA1,Wall tiling\n'),
      see('pricelists.preview.chooseColumns'),
    ),
  ],
  [
    'ImportPreview',
    'tax and currency questions',
    by(
      back,
      pick('pricelists.import', 'description,unit,price inc VAT\nWall tile,m2,CHF 24.00\n'),
      see('import.answer.enterTax'),
    ),
  ],
  ['ImportPreview', 'tax and currency', by('import.answer.enterTax', see('import.rates.taxHint'))],
  [
    'ImportPreview',
    'import preview',
    by(
      exitStep,
      back,
      pick('pricelists.import', csv('42.00')),
      see('pricelists.preview.keepUnits'),
    ),
  ],
  [
    'ImportPreview',
    'columns',
    by('pricelists.preview.columns', see('pricelists.preview.columnsHint')),
  ],
  ['ImportPreview', 'other units', by(exitStep, 'pricelists.preview.units', see('common.done'))],
  [
    'ImportPreview',
    're-import',
    by(
      exitStep,
      finish('pricelists.preview.confirm'),
      'home.pricelists',
      tapText(/^merchant/i),
      pick('pricelists.reimport.action', csv('45.00')),
      see('pricelists.preview.confirm'),
    ),
  ],
  ['PricelistForm', 'new pricelist', by(back, back, 'pricelists.newList')],
  [
    'Pricelist',
    'no items',
    by(
      'common.pricelistKinds.material',
      type('pricelists.name', 'Yard'),
      'common.save',
      see('pricelists.noItems'),
    ),
  ],
  [
    'Discounts',
    'my discount',
    by(menu('pricelists.discount.title'), see('pricelists.discount.purpose')),
  ],
  [
    'ItemForm',
    'item details',
    by(
      back,
      'pricelists.item.add',
      field('pricelists.item.more'),
      see('pricelists.item.sharesHint'),
    ),
  ],
];

export const ordering = [
  ['OrderReview', 'order materials', by(sampleEstimate, menu('ordering.title'))],
  ['OrderMaterial', 'material', by('samples.items.wallTile')],
  ['OrderSwap', 'swap', by('ordering.swap', see('ordering.pick'))],
  ['OrderSwap', 'swap ratio', by(pickItem('samples.items.cement'), see('ordering.ratio.hint'))],
  ['LineRecipe', 'line recipe', by(back, 'samples.items.wallTiling')],
  [
    'OrderAdd',
    'add a material',
    by(
      back,
      back,
      'ordering.add',
      pickItem('samples.items.cement'),
      see('ordering.extraQuantityHint'),
    ),
  ],
  [
    'OrderReview',
    'orders made',
    by(back, (visitor) => visitor.tap('ordering.make', { count: 1 }), see('ordering.covered')),
  ],
  [
    'Editor',
    'material list',
    (visitor) => visitor.user.tap(new RegExp(visitor.t('statuses.draft'))),
  ],
  ['SendOrder', 'send to supplier', by(sheet('sharing.share'), answer('sharing.order.title'))],
  ['Deliveries', 'deliveries', by(back, menu('editor.moveTo.ordered'), 'deliveries.title')],
];
