import type { Printable } from '@/domain/printable';
import { FigureLine } from '@/ui/figure-line';

export function PrintedTotal({ printable }: { printable: Printable }) {
  const total = printable.totals.find(({ kind }) => kind === 'total');
  return total && <FigureLine variant="display" label={total.label} figure={total.amount.text} />;
}
