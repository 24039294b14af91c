import { BLANK_CLIENT, withTypedDetails } from './client';

const KNOWN = { ...BLANK_CLIENT, name: 'Ann Lee', phone: '089 123456', email: 'ann@example.com' };

test.each([
  ['', '089 123456'],
  ['+49 89 123456', '089 123456'],
  ['0171 555 0100', '0171 555 0100 / 089 123456'],
])('typing the phone number “%s” for a known client gives %s', (phone, expected) => {
  expect(withTypedDetails(KNOWN, { phone })).toEqual({ ...KNOWN, phone: expected });
});

test('a new email address is taken, and the earlier one is not lost', () => {
  expect(
    withTypedDetails(KNOWN, { ...BLANK_CLIENT, name: 'ann lee', email: 'al@example.com' }),
  ).toEqual({
    ...KNOWN,
    email: 'al@example.com',
    notes: 'ann@example.com',
  });
});
