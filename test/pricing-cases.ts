import { newLine } from '@/domain/documents/line';
import { parseDecimal } from '@/domain/numbers/decimal';

const scaled = (text, decimals) => (text == null ? null : Number(parseDecimal(text, decimals)));

/** A case from `cases/` as the lines and terms that the app prices. */
export function documentOfCase({ lines, discountPct, discountAmount, vatPct, depositPct }) {
  return {
    lines: lines.map((line, index) =>
      line.heading
        ? newLine(`line-${index}`, { isHeading: true, description: `Section ${index}` })
        : newLine(`line-${index}`, {
            description: `Line ${index}`,
            unit: line.unit,
            quantity: scaled(line.quantity, 3),
            unitPrice: scaled(line.unitPrice, 4),
            vatRate: scaled(line.vatPct, 3),
            option: line.option ?? null,
          }),
    ),
    terms: {
      discountRate: scaled(discountPct, 3),
      discountAmount: discountAmount ? parseDecimal(discountAmount, 2) : null,
      chargesTax: true,
      vatRate: scaled(vatPct, 3),
      depositRate: scaled(depositPct, 3) ?? 0,
    },
  };
}
