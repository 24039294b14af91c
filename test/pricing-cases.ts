import { newLine } from '@/domain/documents/line';
import { decimalsOf } from '@/domain/numbers/currency';
import { parseDecimal } from '@/domain/numbers/decimal';

const scaled = (text, decimals) => (text == null ? null : Number(parseDecimal(text, decimals)));

/** A case's lines in reading order. A `heading` holds those down to the next, a `section` its own. */
function linesOfCase(entries, depth = 0, lines = []) {
  let isUnderHeading = false;
  for (const entry of entries) {
    const index = lines.length;
    const add = (fields) => lines.push(newLine(`line-${index}`, fields));
    if (entry.heading || entry.section) {
      isUnderHeading = Boolean(entry.heading);
      add({ kind: 'section', depth, description: `Section ${index}` });
      linesOfCase(entry.section ?? [], depth + 1, lines);
      const picked = lines.slice(index).filter((line) => line.depth === depth + 1)[entry.picked];
      if (picked) lines[index].choice = { recommendedId: picked.id, pickedId: null };
    } else {
      add({
        kind: entry.text ? 'text' : 'work',
        depth: depth + Number(isUnderHeading),
        description: `Line ${index}`,
        unit: entry.unit,
        quantity: scaled(entry.quantity, 3),
        unitPrice: scaled(entry.unitPrice, 4),
        vatRate: scaled(entry.vatPct, 3),
        option: entry.option ?? null,
      });
    }
  }
  return lines;
}

/** A case from `cases/` as the lines and terms that the app prices. */
export function documentOfCase({ currency = 'GBP', discountAmount, taxParts = [], ...worked }) {
  return {
    lines: linesOfCase(worked.lines),
    terms: {
      currency,
      decimals: decimalsOf(currency),
      discountRate: scaled(worked.discountPct, 3),
      discountAmount: discountAmount ? parseDecimal(discountAmount, 2) : null,
      chargesTax: true,
      vatRate: scaled(worked.vatPct, 3),
      taxParts: taxParts.map((rate, index) => ({ name: `Tax ${index}`, rate: scaled(rate, 3) })),
      depositRate: scaled(worked.depositPct, 3) ?? 0,
    },
  };
}
