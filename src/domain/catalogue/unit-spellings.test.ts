import { builtInUnit, knownUnit, unitKey, unitsToOffer } from './unit-spellings';

test.each([
  ['u', ['ud', 'pce', 'Each', 'Stk.', 'ШТ.', 'Цена за штуку']],
  ['ml', ['m', 'LM', 'lfm', 'm.l.', 'пог. м']],
  ['m2', ['m²', 'M 2', 'm^2', 'sq.m', 'qm', 'mq', 'м2', '€/m²', 'per sqm']],
  ['m3', ['m³', 'cu. m', 'mc']],
  ['pct', ['%', 'Per cent']],
  [undefined, ['kg', 'LF', 'SF', '100 m', 'mm', 'cm', 'MT', 'metre depth', 'constructor', '']],
])('%s is spelled %j', (unit, spellings) => {
  expect(spellings.map(builtInUnit)).toEqual(spellings.map(() => unit));
});

test('own units match whatever their case, but not whatever their size', () => {
  expect(unitKey(' Kg.')).toBe(unitKey('kg'));
  expect(unitKey('2.5 l')).not.toBe(unitKey('25 l'));
});

test('an offered unit is known by its label once it is in use', () => {
  expect([
    knownUnit('día', ['day']),
    knownUnit('día', ['day', 'Día']),
    knownUnit('día', []),
  ]).toEqual(['day', 'Día', undefined]);
});

test("the user's own spelling of an offered unit takes its place", () => {
  expect(unitsToOffer(['Std.', 'day', 'kg']).join(' ')).toBe('u ml m2 m3 pct job Std. day kg');
});

test('where feet are used they come first, as the user spells them', () => {
  expect(unitsToOffer(['bag', 'sf'], true).join(' ')).toBe(
    'LF sf SY CY SQ u hour day job bag pct ml m2 m3',
  );
});
