import fc from 'fast-check';

import { BLANK_ITEM } from '../catalogue/pricelist';
import { possibleTargets, withContents, withCopies } from './arranging/moving';
import { sectionToAddTo } from './arranging/placing';
import { linesToRemove, possibleOptions, removeLines, withTicked } from './arranging/selection';
import {
  addLines,
  changeLine,
  moveLine,
  moveLines,
  moveToSection,
  nestSection,
  offerChoice,
  removeLine,
  stepLines,
} from './edits';
import { lineFromItem } from './item-lines';
import { newLine } from './line';
import { countedLines, depthIn, outline } from './outline';

/** Capitals are headings, and % is a percent line. Brackets hold what stands in the heading before. */
function documentOf(text) {
  let depth = 0;
  const lines = [...text].flatMap((id) => {
    if (/[()]/.test(id)) {
      depth += id === '(' ? 1 : -1;
      return [];
    }
    return newLine(id, { depth, ...fieldsOf(id) });
  });
  return { header: { kind: 'estimate' }, lines };
}

/** The client chooses one of what stands in X. */
const fieldsOf = (id) => ({
  kind: /[A-Z]/.test(id) ? 'section' : 'work',
  unit: id === '%' ? 'pct' : 'u',
  choice: id === 'X' ? { recommendedId: null, pickedId: null } : null,
});

function after(edit, text) {
  const { lines } = edit(documentOf(text));
  const { sections, parents } = outline(lines);
  const write = (index) => {
    const inside = sections.get(index)?.children.map(write).join('');
    return lines[index].id + (inside ? `(${inside})` : '');
  };
  return lines.map((_, index) => (parents[index] ? '' : write(index))).join('');
}
const adding = (id, place) => addLines([newLine(id, fieldsOf(id))], place);

test('sections nest four deep and number themselves', () => {
  const { sections } = outline(documentOf('A(B(C(D(E)))F)G').lines);
  expect([...sections.values()].map(({ number }) => number).join(' ')).toBe(
    '1 1.1 1.1.1 1.1.1.1 1.1.1.2 1.2 2',
  );
});

test.each([
  ['n', {}, 'aA(b)', 'aA(bn)'],
  ['N', {}, 'A(B(b))', 'A(B(b))N'],
  ['n', {}, 'A(X(ab))', 'A(X(ab)n)'],
  ['n', { sectionId: 'A' }, 'A(a)B(b)', 'A(an)B(b)'],
  ['n', { sectionId: 'B' }, 'A(a)B(b%)', 'A(a)B(bn%)'],
  ['n', { sectionId: 'A' }, 'A(aB(b))', 'A(anB(b))'],
  ['N', { sectionId: 'A' }, 'A(B(b))C', 'A(B(b)N)C'],
  ['N', { aboveId: 'b' }, 'abcA(d)', 'aN(bc)A(d)'],
  ['N', { aboveId: 'b' }, 'A(abc)', 'A(a)N(bc)'],
  ['n', {}, 'A(a%)', 'A(an%)'],
  ['n', {}, 'X(ab)%', 'X(ab)n%'],
  ['N', {}, 'a%', 'aN%'],
  ['n', { sectionId: 'a' }, 'abA(c)', 'abnA(c)'],
  ['n', { belowId: 'a' }, 'A(a)B', 'A(an)B'],
])('%s added at %j to %s gives %s', (id, place, before, expected) => {
  expect(after(adding(id, place), before)).toBe(expected);
});

test('a section changes level with all that is in it', () => {
  expect(after(nestSection('B', 1), 'A(a)B(bC(c))D')).toBe('A(aB(bC(c)))D');
  expect(after(nestSection('B', 0), 'A(aB(b))D')).toBe('A(a)B(b)D');
  expect(after(nestSection('B', 0), 'X(B(b)C(c)D(d))%')).toBe('X(C(c)D(d))B(b)%');
  expect(after(nestSection('C', 1), 'A(B(C(c)D(d))E)')).toBe('A(B(D(d))C(c)E)');
});

test('closing overheads never become part of an alternative', () => {
  const choice = { recommendedId: null, pickedId: null };
  expect(after(offerChoice('A', choice), 'A(B(b)C(c%))')).toBe('A(B(b)C(c))%');
  expect(after(nestSection('C', 1), 'X(B(b))C(c%)')).toBe('X(B(b)C(c))%');
  expect(after(moveLine('%', Infinity), 'a%X(B(b)C(c))')).toBe('aX(B(b)C(c))%');
});

test('what stood in a deleted section stays, in the same order', () => {
  expect(after(removeLine('B'), 'A(a)B(bc)')).toBe('A(abc)');
  expect(after(removeLine('A'), 'A(aB(b)C(c))')).toBe('aB(b)C(c)');
  expect(after(removeLine('B'), 'X(ab)B(c)')).toBe('X(ab)c');
});

test('a line moves to any place', () => {
  expect(after(moveLine('a', 1), 'abc')).toBe('bac');
  expect(after(moveLine('c', 0), 'abc')).toBe('cab');
  expect(after(moveLine('%', Infinity), 'a%bc')).toBe('abc%');
  expect(after(moveLine('a', 2), 'A(a)B(b)')).toBe('AB(ab)');
});

test.each([
  ['B', 1, 'A(a)B(bc)', 'A(a)B(bc)'],
  ['B', -1, 'A(a)B(bc%)', 'B(bc)A(a%)'],
  ['A', 1, 'A(a)B(bc%)', 'B(bc)A(a%)'],
  ['bd', -1, 'abcd', 'bdac'],
  ['ab', 1, 'A(ab)B(c)', 'AB(abc)'],
  ['A', 1, 'A(aB(b))C(c)', 'C(c)A(aB(b))'],
  ['C', -1, 'X(B(b)C(cd))%', 'X(C(cd)B(b))%'],
  ['C', -1, 'X(bC(c))', 'X(C(c)b)'],
  ['N', -1, 'aX(bc)N(d%)', 'aN(d)X(bc)%'],
  ['B', -1, 'A(aB(b))', 'A(aB(b))'],
  ['B', 1, 'A(B(b))C', 'A(B(b))C'],
])('%s stepped by %i in %s gives %s', (id, by, before, expected) => {
  expect(after(stepLines(new Set(id), by), before)).toBe(expected);
});

test('reordering alternatives does not change which is counted, and none stays an option', () => {
  const { lines } = [
    changeLine('a', { option: 'open' }),
    offerChoice('A', { recommendedId: null, pickedId: null }),
    stepLines(new Set('b'), -1),
  ].reduce((document, edit) => edit(document), documentOf('A(ab)'));
  expect(countedLines(lines)).toMatchObject([{ id: 'A' }, { id: 'a', option: null }]);
});

test('a line moved to a section goes after its work, and above a closing percentage', () => {
  expect(after(moveToSection(new Set('c'), 'A'), 'A(a)B(bc)')).toBe('A(ac)B(b)');
  expect(after(moveToSection(new Set('a'), 'B'), 'A(a)B(b%)')).toBe('AB(ba%)');
  expect(after(moveToSection(new Set('a'), 'B'), 'A(a)BC(c)')).toBe('AB(a)C(c)');
});

test.each([
  ['A', 'c', 'A(a)B(bcde)', 'A(a)B(bcde)'],
  ['A', 'e', 'A(a)B(bcde)C', 'B(bcde)A(a)C'],
  ['B', 'E', 'A(B(b))C(D(d)E(e))', 'AC(D(d)B(b)E(e))'],
  ['B', 'A', 'A(aB(bC(c)))', 'B(bC(c))A(a)'],
  ['aC', 'B', 'A(ax)B(b)C(c%)', 'A(xa)C(c)B(b%)'],
])('%s dropped above %s in %s gives %s', (ids, above, before, expected) => {
  const index = documentOf(before).lines.findIndex(({ id }) => id === above);
  expect(after(moveLines(new Set(ids), index), before)).toBe(expected);
});

test('no move loses a line, takes a moved section apart, or leaves a depth that is not true', () => {
  const document = documentOf('aA(bB(cC(d))X(eD(f)))E(gh)FG(i%)');
  const ids = document.lines.map(({ id }) => id);
  const contentsOf = ({ lines }, id) => [...withContents(lines, [id])].join('');
  const move = fc.oneof(
    fc.nat(ids.length).map((index) => (moved) => moveLines(moved, index)),
    fc.constantFrom(1, -1).map((by) => (moved) => stepLines(moved, by)),
  );
  fc.assert(
    fc.property(fc.subarray(ids, { minLength: 1, maxLength: 3 }), move, (moved, editOf) => {
      const { lines } = editOf(new Set(moved))(document);
      expect(lines.map(({ id }) => id).sort()).toEqual([...ids].sort());
      expect(lines.map(({ depth }) => depth)).toEqual(outline(lines).parents.map(depthIn));
      for (const id of moved) expect(contentsOf({ lines }, id)).toBe(contentsOf(document, id));
    }),
    { seed: 14, numRuns: 1000 },
  );
});

test('a section goes into another as its sub-section, but not into itself or too deep', () => {
  expect(after(moveToSection(new Set('B'), 'A'), 'A(a)B(bC(c))')).toBe('A(aB(bC(c)))');
  const { lines } = documentOf('A(B(C(c)))D(E(e))');
  expect(possibleTargets(lines, new Set('D')).map(({ number }) => number)).toEqual(['1', '1.1']);
});

test('the last section is deleted without the closing overheads', () => {
  expect(after(removeLines(new Set('B')), 'A(a)B(bC(c%))')).toBe('A(a%)');
});

test.each([
  ['Bb', 'aB(b%)', 'aB(b)B(b%)'],
  ['ac', 'abcd', 'abcacd'],
  ['ac', 'A(a)X(bc)', 'A(aa)X(bcc)'],
  ['aXbc', 'aX(bc)', 'aaX(bc)X(bc)'],
  ['AaBb%', 'A(a)B(b%)', 'A(a)B(b)A(a)B(b%%)'],
  ['Aa', 'A(ab)B', 'A(ab)A(a)B'],
])('%s copied in %s gives %s', (ids, before, expected) => {
  const copying = ({ lines }) => {
    const originals = lines.filter(({ id }) => ids.includes(id));
    return { lines: withCopies(lines, new Map(originals.map((line) => [line.id, { ...line }]))) };
  };
  expect(after(copying, before)).toBe(expected);
});

test('credits are deleted together, and an alternative is not offered as an option', () => {
  const idsOf = (lines) => lines.map(({ id }) => id).join('');
  const extra = [newLine('a'), ...[...'bc'].map((id) => newLine(id, { kind: 'credit' }))];
  expect(idsOf(linesToRemove(extra, new Set('a')))).toBe('a');
  expect(idsOf(linesToRemove(extra, new Set('b')))).toBe('bc');
  expect(idsOf(possibleOptions(documentOf('aX(bC(c))').lines, new Set('aXbCc')))).toBe('ac');
});

test('a heading is selected only with all that is in it', () => {
  const { lines } = documentOf('A(aB(bc))D(d%)');
  const all = withTicked(lines, new Set(), ['A', 'D'], true);
  expect([...all].join('')).toBe('AaBbcDd');
  expect([...withTicked(lines, all, ['b'], false)].join('')).toBe('acDd');
});

test.each([
  ['b', 'A(aB(b))C(c)', 'B'],
  ['c', 'A(a)C(c%)', undefined],
  ['b', 'A(X(ab))C', 'A'],
  ['a', 'abC(c)', 'a'],
])('with %s of %s in view, new lines go to %s', (inView, text, expected) => {
  const { lines } = documentOf(text);
  expect(
    sectionToAddTo(
      lines,
      lines.find(({ id }) => id === inView),
    ),
  ).toBe(expected);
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
