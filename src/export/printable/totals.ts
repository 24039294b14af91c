import type { Document } from '@/domain/documents/document';
import type { PrintedTotal } from '@/domain/documents/printable';
import type { Cents, Percent } from '@/domain/numbers/decimal';
import { isCountedWork } from '@/domain/ordering/work';
import type { Totals } from '@/domain/pricing/pricing';

import { figuresFor, type Reader } from './reader';

export function printedTotals({ header, lines }: Document, totals: Totals, reader: Reader) {
  const { t, format } = reader;
  const figure = figuresFor(reader);
  const printed: PrintedTotal[] = [];

  function add(kind: PrintedTotal['kind'], label: string, amount: Cents, rate?: Percent) {
    const currency = kind === 'total' || kind === 'deposit' ? header.currency : undefined;
    const total = { kind, label, amount: figure.money(amount, currency) };
    printed.push(rate === undefined ? total : { ...total, rate: figure.percent(rate) });
  }

  const { discountAmount, discountRate } = header;
  // While credits outweigh the work it comes to nothing, but a changed quantity can bring it back.
  const isDiscounted = (discountAmount ?? discountRate) > 0 && lines.some(isCountedWork);
  const taxed = totals.rates.some(({ rate }) => rate > 0) ? totals.rates : [];
  const isTaxed = taxed.length > 0;
  // French and German documents say of each sum whether it holds the tax.
  if (isTaxed) add('subtotal', t('printed.subtotalBeforeTax'), totals.subtotal);
  else if (isDiscounted) add('subtotal', t('totals.subtotal'), totals.subtotal);
  if (isDiscounted) {
    printed.push({
      kind: 'discount',
      label: t('totals.discount'),
      amount: figure.money(-totals.discount),
      ...(discountAmount === null
        ? { rate: figure.percent(discountRate) }
        : { fixed: figure.money(discountAmount).value }),
    });
    if (isTaxed) add('net', t('totals.net'), totals.net);
  }
  if (taxed.length > 1) {
    for (const { rate, net } of taxed) add('netAtRate', t('printed.netAt'), net, rate);
  }
  for (const { rate, vat } of taxed) {
    if (rate > 0) add('tax', format.taxName(header.taxName), vat, rate);
  }
  add('total', t(isTaxed ? 'printed.totalWithTax' : 'totals.total'), totals.total);
  if (totals.deposit > 0n) add('deposit', t('totals.deposit'), totals.deposit, header.depositRate);
  return printed;
}
