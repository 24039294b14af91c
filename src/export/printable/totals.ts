import type { Cents, Percent } from '@/domain/decimal';
import type { DocumentHeader } from '@/domain/document';
import type { Totals } from '@/domain/pricing';
import type { PrintedTotal } from '@/domain/printable';

import { figuresFor, type Reader } from './reader';

export function printedTotals(header: DocumentHeader, totals: Totals, reader: Reader) {
  const { t, format } = reader;
  const figure = figuresFor(reader);
  const printed: PrintedTotal[] = [];

  function add(kind: PrintedTotal['kind'], label: string, amount: Cents, rate?: Percent) {
    const currency = kind === 'total' || kind === 'deposit' ? header.currency : undefined;
    const total = { kind, label, amount: figure.money(amount, currency) };
    printed.push(rate === undefined ? total : { ...total, rate: figure.percent(rate) });
  }

  const isDiscounted = totals.discount > 0n;
  const taxed = totals.rates.some(({ rate }) => rate > 0) ? totals.rates : [];
  const isTaxed = taxed.length > 0;
  // French and German documents say of each sum whether it holds the tax.
  if (isTaxed) add('subtotal', t('printed.subtotalBeforeTax'), totals.subtotal);
  else if (isDiscounted) add('subtotal', t('totals.subtotal'), totals.subtotal);
  if (isDiscounted) {
    const rate = header.discountAmount === null ? header.discountRate : undefined;
    add('discount', t('totals.discount'), -totals.discount, rate);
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
