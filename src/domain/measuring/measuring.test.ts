import { SEEDED } from '@test/any-document';
import fc from 'fast-check';

import { measure } from '@/i18n/locales/en.json';
import { createNumberFormat } from '@/i18n/number-format';

import { changeLine } from '../documents/edits';
import { newLine } from '../documents/line';
import { decimalText } from '../numbers/decimal';
import { inUnit } from './conversion';
import { completeRoom } from './draft-room';
import { geometryOf } from './geometry';
import { FOOT, lengthText } from './length';
import { readPitch } from './pitch';
import { roomRows } from './room';
import { describeRow, measuredQuantity, rowQuantity } from './row';
import { readLength } from './typed-length';

const LABELS = measure.parts;

const row = (dimensions, more) => ({
  label: '',
  deduct: false,
  count: 1_000,
  dimensions,
  upright: false,
  pitch: null,
  ...more,
});
const inches = (text) => {
  const { value, problem } = readLength(text, 'imperial', '.');
  return problem?.kind ?? value / 10_000;
};

const bathroom = {
  name: 'Bathroom',
  system: 'metric',
  length: 3_200,
  width: 2_400,
  height: 2_500,
  pitch: null,
  openings: [
    { kind: 'door', count: 1_000, width: 800, height: 2_050 },
    { kind: 'window', count: 1_000, width: 1_200, height: 1_000 },
  ],
};

test.each([
  ['walls', 'm2', 25_160],
  ['floor', 'm2', 7_680],
  ['ceiling', 'm2', 7_680],
  ['skirting', 'ml', 10_400],
  ['perimeter', 'ml', 11_200],
  ['volume', 'm3', 19_200],
  ['floor', 'SF', 82_688],
])("a room's %s in %s", (part, unit, quantity) => {
  expect(measuredQuantity(roomRows(bathroom, part, unit, LABELS), unit)).toBe(quantity);
});

test.each([
  [`10' 6"`, 126],
  [`10'6`, 126],
  [`10’ 6”`, 126],
  [`10'-6"`, 126],
  [`10 6`, 126],
  [`10-6`, 126],
  [`10 ft 6 in`, 126],
  [`10,5`, 126],
  [`10.5'`, 126],
  [`10'`, 120],
  [`10' 6 1/2"`, 126.5],
  [`10' 6-3/16''`, 126.1875],
  [`10' 11/16"`, 120.6875],
  [`30"`, 30],
  [`10 1/2"`, 10.5],
  [`3/4"`, 0.75],
  [`10+2`, 144],
  [`10'6"+2'`, 150],
  [`10 6 + 8 3`, 225],
  [`12'-2'6"`, 114],
  [`10'6"-6"`, 120],
  [`2x(10'6"+18")`, 288],
  [`10'6"/2`, 63],
  [`10'+`, 'notANumber'],
  [`12-6-2`, 'ambiguous'],
  [`10 1/2`, 'ambiguous'],
  [`10' 1/0"`, 'notANumber'],
  [`ten`, 'notANumber'],
  [`0' 0"`, 'tooSmall'],
  [`1,250`, 'ambiguous'],
])('%s is read in inches as %s', (text, expected) => {
  expect(inches(text)).toBe(expected);
});

test.each([
  ['10 1/2', [`10' 6"`, `10' 1/2"`]],
  ['12-6+8-3', [`20' 9"`, `11'`]],
  ['20-15', [`21' 3"`, `5'`]],
])('%s is offered as %j', (text, expected) => {
  const { readings } = readLength(text, 'imperial', '.').problem;
  const texts = readings.map((length) => lengthText(length, 'imperial', decimalText));
  expect(texts).toEqual(expected);
});

test('any length reads back from its text', () => {
  const anyLength = fc.oneof(
    fc.integer({ min: 1, max: 9_999_999 }),
    fc.integer({ min: 1, max: 9_999 }).map((sixteenths) => sixteenths * 625),
  );
  const property = fc.property(
    anyLength,
    fc.constantFrom('metric', 'imperial'),
    (value, system) => {
      expect(readLength(lengthText(value, system, decimalText), system, '.')).toEqual({ value });
    },
  );
  fc.assert(property, SEEDED);
});

test.each([
  ['L.F.', 10_500],
  ['sq. ft.', 126_000],
  ['ft²', 126_000],
  ['SY', 14_000],
  ['cu yd', 1_556],
])(`10' 6" × 12' × 4" in %s`, (unit, quantity) => {
  const sizes = [10.5 * FOOT, 12 * FOOT, FOOT / 3].slice(0, geometryOf(unit).dimensions);
  expect(rowQuantity(row(sizes), unit)).toBe(quantity);
});

test.each([
  ['degrees', '30°', 57_735],
  ['degrees', '60', 100_000],
  ['rise', '6/12', 55_902],
  ['rise', '9', 62_500],
])('a roof of 10 × 5 at %s %s', (kind, text, quantity) => {
  const pitch = { kind, value: readPitch(text, kind, '.').value };
  expect(rowQuantity(row([10_000, 5_000], { pitch }), 'm2')).toBe(quantity);
});

test('a deduction takes back exactly what the same row adds', () => {
  const sizes = fc.array(fc.integer({ min: 1, max: 50_000 }), { minLength: 3, maxLength: 3 });
  const property = fc.property(sizes, (dimensions) => {
    expect(measuredQuantity([row(dimensions), row(dimensions, { deduct: true })], 'm3')).toBe(0);
  });
  fc.assert(property, SEEDED);
});

test('rows are described in the numbers of the reader', () => {
  const german = createNumberFormat('de');
  const [walls, , door] = roomRows(bathroom, 'walls', 'm2', LABELS);
  const roof = row([10.5 * FOOT, 8 * FOOT], { pitch: { kind: 'rise', value: 9_000 } });
  expect(describeRow(walls, 'm2', german)).toBe('Long walls, Bathroom: 2 × 3,20 × 2,50 = 16,00');
  expect(describeRow(door, 'm2', german)).toBe('Door, Bathroom: 1 × 0,80 × 2,05 = −1,64');
  expect(describeRow(roof, 'SF', german)).toBe(`1 × 10' 6" × 8' (9/12) = 105,00`);
  expect(describeRow(row([], { label: 'Hall', count: 4_000 }), 'u', german)).toBe('Hall: 4');
});

test.each([
  ['SF', { unit: 'sq ft' }, true],
  ['SF', { unitPrice: 1 }, true],
  ['SF', { unit: 'SY' }, false],
  ['SF', { unit: 'm2' }, false],
  ['SF', { quantity: 2_000 }, false],
  ['u', { unit: 'pct' }, false],
])('rows in %s after a change of %o are kept: %s', (unit, fields, isKept) => {
  const measurements = [row(Array(geometryOf(unit).dimensions).fill(FOOT))];
  const { lines } = changeLine(
    'id',
    fields,
  )({ header: { kind: 'estimate' }, lines: [newLine('id', { unit, measurements })] });
  expect(lines[0].measurements ?? null).toBe(isKept ? measurements : null);
});

test.each([
  [1_346_299, 'SF', 'SQ', 13_463],
  [900_000, 'SF', 'SY', 100_000],
  [10_000, 'm2', 'SF', 107_639],
  [27_000, 'CF', 'm3', 765],
  [10_000, 'm2', 'm3', undefined],
  [10_000, 'bag', 'u', undefined],
])('%i thousandths of %s are, in %s, %s', (quantity, from, to, expected) => {
  expect(inUnit({ unit: from, quantity, measurements: null }, to)?.quantity).toBe(expected);
});

test('measured rows go along to the other unit', () => {
  const measured = { unit: 'm2', quantity: 7_680, measurements: [row([3_200, 2_400])] };
  const { quantity, measurements } = inUnit(measured, 'SF');
  expect([quantity, describeRow(measurements[0], 'SF', decimalText)]).toEqual([
    82_688,
    `1 × 10' 6" × 7' 10 1/2" = 82.688`,
  ]);
});

test('so do rows that are not finished', () => {
  const draftRows = [row([3_048, null])];
  for (const measurements of [null, [row([4_000, 5_000])]]) {
    const converted = inUnit({ unit: 'm2', quantity: 20_000, measurements, draftRows }, 'SF');
    expect(converted.draftRows).toEqual([row([120 * 10_000, null])]);
  }
});

test('a room is not complete while its doors and windows do not fit its walls', () => {
  const withDoor = (door) => ({ ...bathroom, openings: [{ ...bathroom.openings[0], ...door }] });
  expect(completeRoom(bathroom)).toEqual(bathroom);
  expect(
    [{ width: 80_000, height: 205_000 }, { height: 2_501 }, { count: 20_000 }]
      .map(withDoor)
      .map(completeRoom),
  ).toEqual([null, null, null]);
});

test('a factor and waste multiply a row before it is rounded, and are part of its working', () => {
  const roof = row([40 * FOOT, 30 * FOOT], {
    pitch: { kind: 'rise', value: 6_000 },
    waste: 10_000,
  });
  const english = createNumberFormat('en');
  expect(describeRow(roof, 'SQ', english)).toBe(`1 × 40' × 30' (6/12) + 10 % = 14.758`);
  expect(describeRow(row([], { count: 3_000, factor: 2_000 }), 'u', english)).toBe('3 × 2 = 6');
});
