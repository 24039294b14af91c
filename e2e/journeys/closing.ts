import { pages } from '../pages';

const SERVICES = {
  name: 'services.csv',
  content: `code,description,unit,price,cost
S1,Remove wall tiles,m2,9.00,5.00
S2,Remove skirting,m,4.00,
T1,Wall tiling,m2,42.00,30.00
T2,Floor tiling,m2,39.00,28.00
T3,Heating mat,u,390.00,250.00
X1,Towel rail,u,180.00,
O1,Site overheads,%,10,
`,
};

const BATHROOM = {
  name: 'Bathroom',
  sizes: ['3.20', '2.40', '2.50'],
  openings: [
    ['door', '0.80', '2.05'],
    ['window', '1.20', '1.00'],
  ],
};

/** One visit, from the tape measure to signed extra work. The figures were worked in fractions. */
export async function closeABathroom(user) {
  const app = pages(user);
  await priceFromTheRoom(user, app);
  await negotiate(user, app);
  await signInClientView(user, app);
  await addExtraWork(user, app);
}

async function priceFromTheRoom(user, { home, pricelists, editor, onSite }) {
  await pricelists.import(SERVICES);
  await home.startEstimate({ client: 'Client A', project: 'Bathroom refit' });
  await editor.pick(
    'Remove wall tiles',
    'Remove skirting',
    'Wall tiling',
    'Floor tiling',
    'Heating mat',
    'Site overheads',
  );
  await user.tap('Set up');
  await user.type('Business name', 'Tile works');
  await user.type('Tax rate', '20');
  await user.tap('Save');

  await onSite.openRoomsFor('Remove wall tiles');
  await onSite.addRoom(BATHROOM);
  await onSite.takeFromRoom('Walls');
  for (const [line, part] of [
    ['Remove skirting', 'Skirting'],
    ['Wall tiling', 'Walls'],
    ['Floor tiling', 'Floor'],
  ]) {
    await onSite.openRoomsFor(line);
    await onSite.takeFromRoom(part);
  }
  for (const quantity of [/: 25\.16.m²$/, /: 10\.4.m$/, /: 7\.68.m²$/])
    await user.seeLabelled(quantity);

  for (const line of ['Wall tiling', 'Floor tiling', 'Heating mat']) {
    await user.tap(new RegExp(`^${line}`));
    await user.tap('Option, tax rate and code');
    if (line === 'Heating mat') await user.tap('Offer as an option');
    else await user.type('Sales tax for this line', '10');
    await user.tap('Done');
  }
  for (const [section, firstLine] of [
    ['Strip out', /^Remove wall tiles/],
    ['Tiling', /^Wall tiling/],
  ]) {
    await user.tap(firstLine);
    await editor.chooseFromMenu('Start a section here');
    await user.type('Section name', section);
    await user.tap('Done');
  }
  for (const sectionSum of ['268.04', '1,356.24']) await user.see(sectionSum);
  await editor.seeFigure('Total', '$2,008.42');
}

async function negotiate(user, { editor, onSite }) {
  await editor.chooseFromMenu('Show cost and margin');
  await user.see('Leaves out 1 line with no cost');
  await user.see('645.31');
  await editor.chooseFromMenu('Agree a total');
  await user.type('Agreed total, with Sales tax', '2100');
  await user.see('Must be at most $2,008.42, the total without a discount');
  await user.type('Agreed total, with Sales tax', '1900');
  await user.see('551.32');
  await user.tap('Agree this total');
  await editor.seeBreakdown({ Discount: '−96.46' });

  await user.tap('Choose option Heating mat');
  await user.see('Agreed 1,900.00, now 2,413.38');
  await user.tap('Agree again');
  await onSite.agree('2400');
  await seeTheAgreedFigures(editor);
}

async function signInClientView(user, { onSite }) {
  await user.tap('Client view');
  await user.see('Accept and sign');
  await user.seeNo(/Margin/);
  await onSite.sign('Client A');
  await user.see('Send signed copy');
  await user.tap('Close');
  await user.see('Accepted, so it is read-only');
  await user.seeNo(/Margin/);
}

async function addExtraWork(user, { editor, onSite }) {
  await user.tap('Add extra work');
  await user.tap('Add line');
  await editor.pick('Towel rail');
  await user.tap('Credit dropped work');
  await user.type('Dropped: Floor tiling', '8');
  await user.see('Must be at most 7.68');
  await user.type('Dropped: Floor tiling', '7.68');
  await editor.seeFigure('Credit before tax', '−$313.38');
  await user.tap('Done');
  for (const credit of ['−284.89', '−28.49']) await user.see(credit);
  await editor.seeFigure('Total', '−$131.57');
  await user.tap('Client view');
  await onSite.sign('Client A');
}

/** From Home, after a restart. */
export async function findTheBathroom(user) {
  const { editor } = pages(user);
  await user.see('$2,268.43');
  await user.tap(/^Bathroom refit/);
  await user.see('−$131.57');
  await user.tap(/^Bathroom refit.*2,400\.00/);
  await seeTheAgreedFigures(editor);
}

async function seeTheAgreedFigures(editor) {
  await editor.seeBreakdown({
    Subtotal: '2,215.71',
    Discount: '−108.21',
    Net: '2,107.50',
    'Sales tax 10% on 1,290.00': '129.00',
    'Sales tax 20% on 817.50': '163.50',
  });
  await editor.seeFigure('Total', '$2,400.00');
}
