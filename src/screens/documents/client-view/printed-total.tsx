import type { Printable } from '@/domain/documents/printable';
import { FigureLine } from '@/ui/layout/figure-line';

export function PrintedTotal({ printable }: { printable: Printable }) {
  const total = printable.totals.find(({ kind }) => kind === 'total');
  return total && <FigureLine variant="display" label={total.label} figure={total.amount.text} />;
}
