import { rowsXml, workbookParts, zip } from './workbooks';

/** A1 is changed from 1 to 10.35 before these are worked out. */
export const FORMULA_CASES = [
  ['ROUND(A1*1.5,2)', 15.53],
  ['ROUND(-A1*1.5,2)', -15.53],
  ['ROUNDUP(A1,-1)+ROUNDDOWN(A1,1)+TRUNC(A1)+INT(-A1)', 29.3],
  ['CEILING(A1,0.5)+FLOOR(A1,5)+MROUND(A1,0.25)', 30.75],
  ['-2^2+A1*10%', 5.035],
  ['SUM(A1:A5)', 16.35],
  ['SUM(A:A)+SUM(A1,,A3)', 26.7],
  ['PRODUCT(A1:A2)+MAX(A1:A4)-MIN(A1:A4)+ABS(-1)', 30.05],
  ['AVERAGE(A1:A2)+COUNT(A1:A5)+COUNTA(A1:A5)', 13.175],
  ['SUBTOTAL(9,A1:C2)', 12.35],
  ['SUMPRODUCT(A1:A2,A1:A2)', 111.1225],
  ['SUMPRODUCT((B1:B2="roof")*A1:A2)', 10.35],
  ['SUMIF(B1:B4,"Roof",A1:A4)+SUMIF(A1:A4,">3")', 28.7],
  ['SUMIFS(A1:A4,B1:B4,"roof",A1:A4,"<5")+COUNTIF(A1:A4,">=4")', 6],
  ['IF(A1>0,A1*2,1/0)', 20.7],
  ['IF(OR(A1="",A5=""),"",A1)', ''],
  ['IF(AND(ISNUMBER(A1),NOT(ISBLANK(A2)),ISTEXT(A3)),N(A1)+N(A3),0)', 10.35],
  ['IFERROR(A1*A3,-1)', -1],
  ['A1/A5', '#DIV/0!'],
  ['"Total "&ROUND(A1,0)', 'Total 10'],
  ['VLOOKUP(A1,A1:B2,2,FALSE)', 'roof'],
  ['INDEX(A1:A2,MATCH("walls",B1:B2,0))', 2],
  ['SUM(A1:OFFSET(A3,-1,0))', 12.35],
  ['A1*Factor', 20.7],
  ["'The rest'!A1+1", 21.7],
];

/** The formulas go down column E, each with a stored result that is wrong. */
export function formulaWorkbook(formulas, more = {}) {
  const data = [[1, 'roof', { f: 'SUBTOTAL(9,A1:A2)', v: 3 }], [2, 'walls'], ['text'], [4, 'roof']];
  const rows = Array.from({ length: Math.max(formulas.length, data.length) }, (_, at) => {
    const [a = '', b = '', c = ''] = data[at] ?? [];
    return [a, b, c, '', formulas[at] ? { f: formulas[at], v: -999 } : ''];
  });
  const rest = rowsXml([[{ f: 'Data!A1*2', v: 2 }]]);
  const parts = workbookParts({
    sheets: [
      { name: 'Data', xml: rowsXml(rows) },
      { name: 'The rest', xml: rest },
    ],
  });
  const names = '<definedNames><definedName name="Factor">Data!$A$2</definedName></definedNames>';
  parts['xl/workbook.xml'] = parts['xl/workbook.xml'].replace(
    '</sheets>',
    () => `</sheets>${names}`,
  );
  return zip({ ...parts, ...more });
}
