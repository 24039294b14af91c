import { fileName } from './file-name';

test.each([
  ['E-2027-0007 Bathroom refit', 'E-2027-0007 Bathroom refit.xlsx'],
  [
    'Flat 2/B: kitchen [option 1] & hallway repairs?',
    'Flat 2 B kitchen option 1 & hallway repairs.xlsx',
  ],
  ['../..\\secret\u0000\n', 'secret.xlsx'],
  ['Baño 🧱\ud83e', 'Baño 🧱.xlsx'],
  ['con', 'con_.xlsx'],
  ['???', '_.xlsx'],
])('%j is saved as %j', (title, name) => {
  expect(fileName(title, 'xlsx')).toBe(name);
});

test('the longest name fits a file system', () => {
  expect(Buffer.byteLength(fileName('🧱'.repeat(500), 'xlsx'))).toBeLessThanOrEqual(255);
});
