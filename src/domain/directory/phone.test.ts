import { dialledNumber } from './phone';

test.each([
  ['+44 (0)20 7946 0000', '+442079460000'],
  ['(555) 010-0199', '5550100199'],
  ['030/123 456', '030123456'],
  ['mobile 0612 345 678, office 0205 550 100', '0612345678'],
  ['612 345 678 / 915 550 100', '612345678'],
])('%s is dialled as %s', (typed, dialled) => {
  expect(dialledNumber(typed)).toBe(dialled);
});
