// The product's twelve acceptance checks. Each starts on a fresh install, at Home.
import { MATERIALS, PRODUCTS, SERVICES, workbookRows } from './files';

const JOB = { client: 'Client A', project: 'Bathroom refit' };
const TILING = { description: 'Wall tiling', unit: 'Square metre', quantity: '12.5', price: '40' };

/** Ends on the new project's screen, three screens from Home. */
async function createProject({ app, user }) {
  await app.home.openClients();
  await app.clients.create(JOB.client);
  await user.tap(JOB.client);
  await app.clients.addProject(JOB.project);
  await user.tap(JOB.project);
}

async function estimateWithOverheads({ app, user }) {
  await app.home.startEstimate(JOB);
  await app.editor.writeLine(TILING);
  await user.tap('Add custom line');
  await app.editor.writeLine({ description: 'Overheads', unit: 'Percent', quantity: '10' });
}

async function estimateFromPricelist({ app }) {
  await app.pricelists.import(SERVICES);
  await app.home.startEstimate(JOB);
  await app.editor.pick('Wall tiling');
}

export const ACCEPTANCE_CHECKS = {
  async '1. a fresh install shows the empty state'({ user }) {
    await user.see('Import a pricelist');
    await user.see('Create a client');
  },

  async '2. a client with no name is not saved'({ app, user }) {
    await app.home.openClients();
    await user.tap('New client');
    await user.tap('Save');
    await user.see('Fill this in');
    await user.tap('Close');
    await user.see('No clients yet');
  },

  async '3. an import accepts three rows and rejects the one in kg'({ app, user }) {
    await app.home.openPricelists();
    await app.pricelists.preview(SERVICES);
    await user.see('Accepted 3');
    await user.tap('Rejected 1');
    await user.see('Reinforcing bar');
    await user.see(/unknown unit/);
    await user.tap('Confirm');
    await user.seeNo('Import preview');
    await user.see('3 items');
    await user.tap('Services 2027');
    for (const item of ['Wall tiling', 'Skirting', 'Door fitting']) await user.see(item);
    await user.seeNo('Reinforcing bar');
  },

  async '4. a percent line is taken from the line above'({ app, user }) {
    await estimateWithOverheads({ app, user });
    await app.editor.seeBreakdown({ Subtotal: '550.00' });
    await user.see('500.00');
    await user.see('50.00');
  },

  async '5. discount and tax give the net and the total'({ app, user }) {
    await estimateWithOverheads({ app, user });
    await app.editor.setRates({ Discount: '10', 'Sales tax': '20' });
    await app.editor.seeBreakdown({ Net: '495.00' });
    await app.editor.seeFigure('Total', '$594.00');
  },

  async "6. a line's price is edited without changing the pricelist"({ app, user }) {
    await estimateFromPricelist({ app });
    await app.editor.seeBreakdown({ Subtotal: '40.00' });
    await user.tap('Wall tiling');
    await user.type('Unit price', '35');
    await user.tap('Done');
    await app.editor.seeBreakdown({ Subtotal: '35.00' });
    await user.tap('Back');
    await app.home.openPricelists();
    await user.tap('Services 2027');
    await user.see('40.00');
    await user.seeNo('35.00');
  },

  async '7. a shared estimate opens with its lines and totals, and is sent'({ app, user, expect }) {
    await estimateWithOverheads({ app, user });
    await app.editor.setRates({ Discount: '10', 'Sales tax': '20' });
    await user.see('Draft');
    const { name, bytes } = await app.editor.shareAsExcel();
    await user.confirmSending();
    await user.see('Sent');

    const rows = workbookRows(bytes);
    const row = (start) => rows.findLast((cells) => cells.some((cell) => start.test(cell)));
    expect(name).toMatch(/\.xlsx$/);
    expect(row(/^Wall tiling/).slice(-4)).toEqual([12.5, 'm²', 40, 500]);
    expect(row(/^Overheads/).at(-1)).toBe(50);
    const totals = [/^Subtotal/, /^Net/, /^Sales tax/, /^Total/].map((label) => row(label).at(-1));
    expect(totals).toEqual([550, 495, 99, 594]);
  },

  async '8. a material list adds up its costs'({ app, user }) {
    await app.pricelists.import(MATERIALS, 'Materials');
    await createProject({ app, user });
    await app.projects.addMaterialList();
    await app.editor.pick('Fence post', 'Sharp sand');
    await app.editor.setQuantity('Fence post', '4');
    await app.editor.setQuantity('Sharp sand', '2');
    await app.editor.seeFigure('Total', '$208.00');
  },

  async '9. an ordered product list shows codes and quantities, and no total'({ app, user }) {
    await app.pricelists.import(PRODUCTS, 'Products');
    await createProject({ app, user });
    await app.projects.addProductList();
    await app.editor.pick('Basin mixer', 'Towel rail');
    await app.editor.setQuantity('Towel rail', '3');
    await app.editor.chooseFromMenu('Mark ordered');
    await user.see('Ordered');
    await user.see('P-100');
    await user.see('P-200');
    await app.editor.seeQuantity('Basin mixer', '1');
    await app.editor.seeQuantity('Towel rail', '3');
    await user.seeNo('Total');
  },

  async '10. a client with a project cannot be deleted'({ app, user }) {
    await createProject({ app, user });
    await user.tap('Back');
    await user.tap('Delete client');
    await user.see(/^This client has projects/);
    await user.tap('OK');
    await user.tap('Back');
    await user.see(JOB.client);
  },

  async '11. work done with no network outlives a restart'({ app, user }) {
    await user.goOffline();
    await createProject({ app, user });
    await app.projects.addEstimate();
    await app.editor.writeLine(TILING);
    await app.editor.seeFigure('Total', '$500.00');
    await user.tap('Back');
    await user.see('$500.00');
    for (let screens = 3; screens > 0; screens--) await user.tap('Back');
    await app.home.isShown();

    await user.restart();
    await app.home.openClients();
    await user.tap(JOB.client);
    await user.tap(JOB.project);
    await user.tap(/E-\d{4}-0001/);
    await app.editor.seeQuantity('Wall tiling', '12.5');
    await app.editor.seeFigure('Total', '$500.00');
  },

  async "12. deleting a pricelist leaves an estimate's lines unchanged"({ app, user }) {
    await estimateFromPricelist({ app });
    await app.editor.setQuantity('Wall tiling', '2');
    await user.tap('Back');
    await app.home.openPricelists();
    await user.tap('Services 2027');
    await user.tap('More actions');
    await user.tap(/^Delete/);
    await user.see('Delete “Services 2027”?');
    await user.tap('Delete');
    await user.see('No pricelists yet');
    await user.seeNo('Services 2027');
    await user.tap('Back');
    await user.tap(JOB.project);
    await user.tap(/E-\d{4}-0001/);
    await app.editor.seeQuantity('Wall tiling', '2');
    await user.see('× 40.00');
    await app.editor.seeFigure('Total', '$80.00');
  },
};
