import { splitOffUnit } from './typed-quantity';

test.each([
  ['12.5 m2', '12.5', 'm2'],
  ['12,5qm', '12,5', 'm2'],
  ['3.2 x 2.4 m²', '3.2 x 2.4', 'm2'],
  ['5 days', '5', 'day'],
  ['180 lf', '180', 'LF'],
  ['8 bags', '8', 'bags'],
])('%s is %s of %s', (text, figure, unit) => {
  expect(splitOffUnit(text)).toEqual({ figure, unit });
});

test.each(['12', '', '2 x', '2 x 3', '2x3', '12o', '1 o0', '3 m x 4 m', '10 percent', 'm2'])(
  '“%s” names no unit',
  (text) => expect(splitOffUnit(text)).toEqual({ figure: text }),
);
