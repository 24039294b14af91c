import { field, launchApp, restart, see, seeNo, tap, type } from '@test/app';

async function openSettings(group) {
  await tap('Settings');
  await tap(group);
}

test('a currency must be a real code, and it and the language last', async () => {
  await launchApp();
  await openSettings('Currency');
  await type('Currency code', 'EUT');
  await tap('Save');
  await see(/^Enter a three-letter currency code/);
  await type('Currency code', ' chf');
  await tap('Save');
  await tap('Language');
  await tap('Español');
  await see('Moneda');

  await restart();
  await tap('Ajustes');
  await see('CHF');
});

test('a bad rate blocks saving only while it is in view', async () => {
  await launchApp();
  await openSettings('Tax');
  await type('Tax rate', '8,875');
  await type('Name of the tax', 'Sales tax');
  await tap('Save');
  await tap(/^Sales tax 8.875%$/);

  await type('Tax rate', '120');
  await tap('Save');
  await see('Must be at most 100');
  await tap('I charge tax');
  await tap('Save');
  await tap('I charge no tax');
  await tap('I charge tax');
  expect((await field('Tax rate')).props.value).toBe('8.875');
});

test('defaults may be emptied, and a form saved untouched', async () => {
  await launchApp();
  await openSettings('Validity, deposit and terms');
  await type('Days that an estimate is valid', '');
  await type('Deposit', '');
  await tap('Save');
  await seeNo('Leave empty for no limit.');
  await tap('Validity, deposit and terms');
  expect((await field('Days that an estimate is valid')).props.value).toBe('');
  expect((await field('Deposit')).props.value).toBe('0');
  await tap('Save');
  await see('Numbering');
});

test('a counter that is set back skips the numbers in use', async () => {
  await launchApp();
  for (const counter of ['0011', '0012']) {
    await openSettings('Numbering');
    await type('Prefix', 'Q');
    await type('Next estimate number', '11');
    await tap('Save');
    await tap('Back');
    await tap('New estimate');
    await type('Client name', `Client ${counter}`);
    await tap('Start estimate');
    await field('Description');
    await restart();
    await type('Name, street, phone or number', 'q-');
    await see(new RegExp(`^Q-\\d{4}-${counter}`));
    await tap('Clear search');
  }
});
