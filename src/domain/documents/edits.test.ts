import { BLANK_ITEM } from '../catalogue/pricelist';
import { moveLine, moveToSection } from './edits';
import { lineFromItem, newLine } from './line';

/** Capitals are headings, and % is a percent line. */
const documentOf = (ids) => ({
  header: {},
  lines: [...ids].map((id) =>
    newLine(id, { isHeading: /[A-Z]/.test(id), unit: id === '%' ? 'pct' : 'u' }),
  ),
});
const after = (edit, ids) =>
  edit(documentOf(ids))
    .lines.map((line) => line.id)
    .join('');

test('a line moves to any place', () => {
  expect(after(moveLine('a', 1), 'abc')).toBe('bac');
  expect(after(moveLine('c', 0), 'abc')).toBe('cab');
  expect(after(moveLine('%', Infinity), 'a%bc')).toBe('abc%');
});

test('a line moved to a section goes after its work, and above a closing percentage', () => {
  expect(after(moveToSection('c', 'A'), 'AaBbc')).toBe('AacBb');
  expect(after(moveToSection('a', 'B'), 'AaBb%')).toBe('ABba%');
  expect(after(moveToSection('a', 'B'), 'AaBCc')).toBe('ABaCc');
});

describe('a picked item', () => {
  const pick = (fields) => lineFromItem('line', { ...BLANK_ITEM, id: 'item', ...fields });

  test.each([
    ['m2', 125_000, 1_000],
    ['pct', 125_000, 12_500],
    ['pct', 0, 1_000],
    ['pct', 1_500_000, 1_000],
  ])('in %s at %i starts at quantity %i', (unit, unitPrice, quantity) => {
    expect(pick({ unit, unitPrice }).quantity).toBe(quantity);
  });

  test('has its category in front only when its description repeats', () => {
    const item = { description: '12 mm', category: 'Rebar' };
    expect(pick(item).description).toBe('12 mm');
    expect(pick({ ...item, repeatsDescription: true }).description).toBe('Rebar: 12 mm');
  });
});
