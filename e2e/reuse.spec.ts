import { expect, test } from './support/test';

test.beforeEach(async ({ page, user }) => {
  await page.goto('./');
  await user.tap('Try with sample data');
  await user.see('Includes sample data');
});

/** From Home to the screen that asks for the room. */
async function startFrom(user, origin, client = 'Client B') {
  await user.tap('New estimate');
  await user.type('Client name', client);
  await user.tap(/^Start from: /);
  await user.tap(origin);
  await user.tap('Start estimate');
}

/** Types into the field that has the cursor, and goes on with Next. */
async function typeOn(page, user, ...entries) {
  await expect(user.field('Room name')).toBeFocused();
  for (const text of entries) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }
}

const seeMeasured = (user, line, quantity) =>
  user.seeLabelled(new RegExp(`^Measurements of ${line}.*: ${quantity}\\s`));

test('a 15-line bathroom for a new client and a new room takes at most 6 taps from Home', async ({
  page,
  user,
}) => {
  // The page does the counting, and nothing is typed but into the field that has the cursor.
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, { capture: true });
  });
  await user.tap('New estimate');
  await expect(user.field('Client name')).toBeFocused();
  await page.keyboard.type('Client B');
  await user.tap(/^Start from: /);
  await user.tap(/^Bathroom refit/);
  await user.tap('Start estimate');
  await typeOn(page, user, 'En suite', '10', '8', '8', '3', '7', '2', '3');
  await user.tap('Add 15 lines');
  await user.see('15 lines added');

  // 36' × 8' less a door of 3' × 7' and a window of 2' × 3' are 261 SF, and the floor is 80 SF.
  await seeMeasured(user, 'Remove wall tiles', '24.2\\d+');
  await seeMeasured(user, 'Lift floor tiles', '7.431');
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(6);
});

test('several rooms give a section each, and a corrected room updates the draft', async ({
  page,
  app,
  user,
}) => {
  await startFrom(user, /^Painting a room/);
  await user.tap('Add 6 lines');
  await user.see('Give the room that these lines are measured from.');
  await user.tap('Metres');
  await user.field('Room name').focus();
  await typeOn(page, user, 'Hall', '4', '2', '2.5');
  await user.tap('Another room');
  await typeOn(page, user, 'Den', '5', '3');
  await user.tap('Add 12 lines');
  await user.see('12 lines added');
  // 8 and 15 m² at 13.50, 30 and 40 m² at 12.50, 12 and 16 m at 4.50, and two doors at 70.
  await app.editor.seeFigure('Total', '$1,451.50');

  await user.tap(/^Measurements of Cover and protect floor: 8/);
  await user.tap('From a room');
  await user.tap('Edit Hall');
  await user.type('Length', '5');
  await user.tap('Back');
  await user.see(/\$1,451\.50 → \$1,550\.00/);
  await user.tap('Update');
  await user.see('1 draft updated');
  await user.see('Hall · 5.00 × 2.00 × 2.50 m');
  await user.tap('Back');
  await user.seeValue('Length', '5.00');
  await user.tap('Use this quantity');
  await app.editor.seeFigure('Total', '$1,550.00');
});

test('an earlier estimate comes at today’s prices, without its client’s room', async ({
  page,
  user,
}) => {
  await user.tap('Pricelists');
  await user.tap(/^Sample services/);
  await user.tap(/^Remove wall tiles/);
  await user.type(/^(Unit )?[Pp]rice/, '10');
  await user.tap('Save');
  await user.see('10.00');
  await page.goto('./');

  await startFrom(user, /^Sample bathroom refit/);
  await typeOn(page, user, 'Cloakroom');
  await user.see('1 price has changed');
  await user.see('was $9.00');
  await user.see('1 line to check');
  await user.tap('Metres');
  await user.field('Room name').focus();
  await typeOn(page, user, '', '2', '1', '2.5');
  await user.tap(/^Add \d+ lines$/);
  await user.see(/lines added · 1 price has changed · 1 line to check$/);
  await seeMeasured(user, 'Remove wall tiles', '15');
  await user.seeNo(/Sample client|Bathroom/);
});

test('a section is saved as a template, picked into another job, renamed and deleted', async ({
  page,
  app,
  user,
}) => {
  await user.tap('Sample bathroom refit');
  await user.tap(/^SAMPLE · /);
  await user.tap('Strip out');
  await user.seeValue('Section name', 'Strip out');
  await user.tap('More actions');
  await user.tap('Save as template');
  await user.type('Template name', 'Clear out');
  await user.tap('Save');
  await user.see('Saved as the template Clear out');

  await page.goto('./');
  await app.home.startEstimate({ client: 'Client B', project: 'Flat' });
  await user.tap('Lift floor tiles');
  await user.tap('Templates');
  await user.type('Search templates and jobs', 'plumb');
  await user.see('Sections of past jobs');
  await user.tap('Clear search');
  await user.tap(/^Clear out/);
  await typeOn(page, user, 'Loo', '6', '4', '8');
  await user.tap('Add 3 lines');
  await user.see('3 lines added · 1 line to check');
  await user.see(/Loo: Strip out$/);
  await user.see('Lift floor tiles');

  await page.goto('./?/templates');
  await user.tap(/^Clear out/);
  await user.tap('Rename');
  await user.type('Template name', 'Gutting');
  await user.tap('Save');
  await user.tap(/^Gutting/);
  await user.tap('Delete');
  await user.see('Delete the template Gutting?');
  await user.tap('Delete');
  await user.seeNo('Gutting');
});
