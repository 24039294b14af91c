import { field, launchApp, restart, see, seeNo, tap, type } from '@test/app';
import { openSampleEstimate } from '@test/samples';

const valueOf = async (label) => (await field(label)).props.value;

test('a client is created from the project form, which keeps what was typed', async () => {
  await launchApp();
  await tap('Projects');
  await tap('New project');
  await type('Name', 'Garage roof');
  await tap('Save');
  await see('Choose a client');

  await tap('Client: Choose');
  await type('Search by name or company', 'Ann Lee');
  await tap('New client');
  expect(await valueOf('Name')).toBe('Ann Lee');
  await type('Address', '12 Mill Lane');
  await tap('Save');
  await seeNo('New client');
  await see('Ann Lee');
  expect([await valueOf('Name'), await valueOf('Site address')]).toEqual([
    'Garage roof',
    '12 Mill Lane',
  ]);

  await tap('Save');
  await see('Ann Lee · today');
  await tap('Active');
  await see('No projects here');
});

test('a project is edited, and deleted only after a question', async () => {
  await launchApp();
  await tap('Try with sample data');
  await tap('Sample bathroom refit');
  await tap('Edit project');
  await type('Name', 'Shower room');
  await tap('Status: Prospect');
  await tap('Completed');
  await tap('Save');
  await see('Shower room');
  await see('Completed');

  await tap('More actions');
  await tap('Delete project');
  await see('Delete “Shower room”?');
  await tap('Delete');
  await see('Price your first job');
});

test('an estimate is copied to a project that is made on the way', async () => {
  await openSampleEstimate();
  await tap('More actions');
  await tap(/^Other actions/);
  await tap('Copy to another project');
  await tap('New project');
  await type('Name', 'Upstairs');
  await tap('Client: Choose');
  await tap('Sample client');
  await see('Sample client');
  await tap('Save');
  await tap('Upstairs');
  await see('Remove wall tiles');

  await tap('Back');
  await see('Add material list');
  await seeNo('Material lists');
  await see(/^E-\d{4}-0001 · /);
  await seeNo(/^SAMPLE/);
});

test('extra work joins its estimate’s total once it is accepted', async () => {
  const fromMenu = async (action) => {
    await tap('More actions');
    await tap(action);
  };
  const accept = async () => {
    await fromMenu('Mark as sent');
    await see(/ · Sent$/);
    await fromMenu('Mark accepted');
    await see(/ · Accepted$/);
  };
  await openSampleEstimate();
  await accept();
  await tap('Add extra work');
  await see(/ · Draft$/);
  await tap('Add line');
  await tap('Take out bath, basin and toilet');
  await tap(/^Add 1/);
  await see(/ · Draft$/);
  await accept();

  await restart();
  await tap('$3,504.55');
  await see('Total with accepted extras');
  for (const total of ['$3,364.55', '$140.00', '$3,504.55']) await see(total);
});
