import { device, field, launchApp, see, seeNo, tap, type } from '@test/app';
import { Linking, Platform } from 'react-native';

async function createClient(fields) {
  for (const [label, text] of Object.entries(fields)) await type(label, text);
  await tap('Save');
}

test('a client is found by company, called, edited and deleted', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launchApp();
  await tap('Create a client');
  await createClient({ Name: 'Bo Berg' });
  await tap('Clients');
  await tap('New client');
  await createClient({
    Name: ' Ann Lee ',
    Company: 'Café Núñez',
    Phone: '+44 (0)7700 900123',
    Email: 'ann@example.com',
    Address: '12 Mill Lane #2',
  });
  await type('Search by name or company', 'nunez cafe');
  await seeNo('Bo Berg');
  await tap('Ann Lee');

  for (const detail of ['+44 (0)7700 900123', 'ann@example.com', '12 Mill Lane #2'])
    await tap(detail);
  expect(openURL.mock.calls.flat()).toEqual([
    'tel:+447700900123',
    'mailto:ann@example.com',
    `${Platform.OS === 'ios' ? 'maps:' : 'geo:0,0'}?q=12%20Mill%20Lane%20%232`,
  ]);
  openURL.mockRejectedValue(new Error('No activity found'));
  await tap('ann@example.com');
  await see('No app on this device can open that.');

  await tap('Edit');
  await tap('Language of documents: Same as the app');
  await tap('Español');
  await tap('Save');
  await seeNo('Edit client');
  await see('Español');

  await tap('Delete client');
  await tap('Delete');
  await see('Nothing matches');
});

test('nothing typed is lost to a bad email, a full disk or a stray tap', async () => {
  await launchApp();
  await tap('Create a client');
  await createClient({ Name: 'Ann Lee', Email: 'ann@' });
  await see('Enter an address like name@example.com');

  device.diskFull = true;
  await createClient({ Email: '' });
  await see(/the storage is full/);
  await tap('Close');
  await tap('Keep editing');
  expect((await field('Name')).props.value).toBe('Ann Lee');

  device.diskFull = false;
  await tap('Save');
  await tap('Clients');
  await see('Ann Lee');
});
