import { anyLines, anyTerms, SEEDED } from '@test/any-document';
import { documentOfCase } from '@test/pricing-cases';
import fc from 'fast-check';

import { pickAlternative } from '../documents/edits';
import { alternativesIn } from '../documents/outline';
import { choiceDifferences, optionAdditions } from './options';
import { priceDocument } from './pricing';

test('an option adds its overheads and tax, less its discount', () => {
  const { lines, terms } = documentOfCase({
    lines: [
      { unit: 'm2', quantity: '10', unitPrice: '45.00' },
      { unit: 'u', quantity: '1', unitPrice: '390.00', option: 'open' },
      { unit: 'pct', quantity: '10' },
    ],
    discountPct: '5',
    vatPct: '20',
  });
  expect(optionAdditions(lines, terms)).toEqual(new Map([[1, 48_906n]]));
});

test('what an option adds is what pricing the whole document both ways gives', () => {
  const property = fc.property(anyLines(), anyTerms, (drawn, terms) => {
    const lines = drawn.map((line) => (line.choice ? { ...line, choice: null } : line));
    const totalWith = (index, option) =>
      priceDocument(lines.with(index, { ...lines[index], option }), terms).total;
    const expected = lines.flatMap((line, index) =>
      line.option ? [[index, totalWith(index, 'chosen') - totalWith(index, 'open')]] : [],
    );
    expect(optionAdditions(lines, terms)).toEqual(new Map(expected));
  });
  fc.assert(property, SEEDED);
});

test('what an alternative changes is what pricing the whole document with it picked gives', () => {
  const property = fc.property(anyLines(), anyTerms, (lines, header) => {
    const totalOf = (document) => priceDocument(document.lines, header).total;
    const expected = alternativesIn(lines).flatMap(({ section, indexes }) =>
      indexes.map((index) => {
        const picked = pickAlternative(lines[section.index].id, lines[index].id)({ header, lines });
        return [index, totalOf(picked) - totalOf({ lines })];
      }),
    );
    expect(choiceDifferences(lines, header)).toEqual(new Map(expected));
  });
  fc.assert(property, SEEDED);
});
