import { field, launchApp, restart, see, seeNo, tap, texts, type } from '@test/app';
import { openSampleEstimate } from '@test/samples';

const SEARCH = 'Name, street, phone or number';

async function startEstimate(fields) {
  await tap('New estimate');
  for (const [label, text] of Object.entries(fields)) await type(label, text);
  await tap('Start estimate');
}

afterEach(() => jest.restoreAllMocks());

test('the fast path needs only a name, and finds that client the next time', async () => {
  await launchApp();
  await startEstimate({});
  await see('Fill this in');
  await type('Client name', 'Ann Lee');
  await type('Phone', '07700 900 123');
  await type('Site address', '12 Mill Lane\nLeeds');
  await tap('Start estimate');
  await field('Description');

  await restart();
  await tap('New estimate');
  await type('Client name', 'lee');
  await tap('Ann Lee');
  expect((await field('Site address')).props.value).toBe('12 Mill Lane\nLeeds');
  await tap('Project: New project');
  await tap('12 Mill Lane');
  await tap('Start estimate');
  await field('Description');

  await restart();
  await type(SEARCH, '+447700900123');
  await tap('Ann Lee');
  await tap('12 Mill Lane');
  await see(/^E-\d{4}-0001 · /);
  await see(/^E-\d{4}-0002 · /);
});

test('the samples price a job, and go without the user’s own work', async () => {
  await launchApp();
  await tap('Try with sample data');
  await see('$3,364.55');
  await tap('Sample bathroom refit');
  await tap(/^SAMPLE · /);
  await tap(/Wall tiling.*25.16/);
  await see('−1.64');
  await restart();
  await startEstimate({ 'Client name': 'Ann Lee' });
  await see('Remove wall tiles');

  await restart();
  await tap('Remove');
  await tap('Delete');
  await seeNo('Sample bathroom refit');
  await seeNo('Includes sample data');
  await see('Ann Lee · today');
});

test('a sent estimate is on Home once, with a warning as it runs out', async () => {
  await openSampleEstimate();
  await tap('More actions');
  await tap('Mark as sent');
  await see(/Sent/);

  const clock = Date.now;
  const later = jest.spyOn(Date, 'now');
  for (const [days, warning] of [
    [28, '2 days left'],
    [31, 'Expired'],
  ]) {
    const then = new Date(clock());
    const ahead = then.setDate(then.getDate() + days) - clock();
    later.mockImplementation(() => clock() + ahead);
    await restart();
    await see(warning);
    expect(texts().filter((text) => text === '$3,364.55')).toHaveLength(1);
  }
});

test('the draft that leads to setting up the business takes its tax rate', async () => {
  await launchApp();
  await tap('Try with sample data');
  await tap('Sample bathroom refit');
  await tap(/^SAMPLE · /);
  await tap('Set up');
  await type('Business name', 'Berg Building');
  await tap('Save');
  await see('Enter a number');
  await type('Tax rate', '20');
  await tap('Save');
  await see('$4,037.46');
});

test('a name that is already a client’s is asked about, and what was typed is kept', async () => {
  await launchApp();
  await startEstimate({ 'Client name': 'José Lee' });
  await field('Description');

  await restart();
  await startEstimate({ 'Client name': 'jose  lee', Phone: '07700 900 123' });
  await see('New client');
  await tap('José Lee');
  await field('Description');

  await restart();
  await startEstimate({ 'Client name': 'José Lee' });
  await tap('New client');
  await field('Description');

  await restart();
  await tap('Clients');
  await see('07700 900 123');
  expect(texts().filter((text) => /lee/i.test(text))).toEqual(['José Lee', 'José Lee']);
});
