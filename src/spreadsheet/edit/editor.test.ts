import { FORMULA_CASES, formulaWorkbook } from '@test/formula-cases';

import { editWorkbook } from './editor';

const pace = () => undefined;

/** Column E as the saved file has it, after A1 was changed. */
async function results(formulas, more) {
  const book = await editWorkbook(formulaWorkbook(formulas, more), pace);
  book.sheets[0].write(1, 0, 10.35);
  const [sheet] = (await editWorkbook(await book.save(pace), pace)).sheets;
  return formulas
    .map((_, at) => sheet.cell(at + 1, 4).value)
    .map((value) => value?.message ?? value);
}

test.each(FORMULA_CASES)('%s is %p', async (formula, value) => {
  expect(await results([formula])).toEqual([value]);
});

test.each([
  'GAMMA(A1)',
  'INDIRECT("A1")',
  'A1*"1,5"',
  'A1+[1]Other!A1',
  'A1+E1',
  'A1+OFFSET(A1,-999999999,0)',
  'SUM(A1',
  'constructor(A1)',
])('%s is left without a result', async (formula) => {
  expect(await results([formula, 'E1+1'])).toEqual([undefined, undefined]);
});

test('a formula that no change reaches keeps its result', async () => {
  expect(await results(['GAMMA(A2)', '[1]Other!A1'])).toEqual([-999, -999]);
});

test("a table's columns are found by name", async () => {
  const more = {
    'xl/worksheets/_rels/sheet1.xml.rels':
      '<Relationships><Relationship Type="x/table" Target="../tables/t.xml"/></Relationships>',
    'xl/tables/t.xml':
      '<table displayName="Work" ref="A1:B2" headerRowCount="0"><tableColumn name="Unit price"/><tableColumn name="Trade"/></table>',
  };
  expect(
    await results(['Work[[#This Row],[Unit price]]*2', 'SUM(Work[Unit price])'], more),
  ).toEqual([20.7, 12.35]);
});

test('a chain of thousands of formulas is followed from its far end', async () => {
  const chain = Array.from({ length: 5_000 }, (_, at) => (at < 4_999 ? `E${at + 2}+1` : 'A1'));
  expect((await results(chain))[0]).toBeCloseTo(5_009.35, 6);
});
