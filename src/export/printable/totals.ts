import type { PublicDocument } from '@/domain/documents/fields';
import { isGoods } from '@/domain/documents/line';
import { countedLines } from '@/domain/documents/outline';
import type { PrintedTotal } from '@/domain/documents/printable';
import type { Cents, Percent } from '@/domain/numbers/decimal';
import type { Totals } from '@/domain/pricing/pricing';

import { figuresFor, type Reader } from './reader';

export function printedTotals({ header, lines }: PublicDocument, totals: Totals, reader: Reader) {
  const { t, format } = reader;
  const figure = figuresFor(reader, header);
  const printed: PrintedTotal[] = [];

  function total(kind: PrintedTotal['kind'], label: string, amount: Cents, rate?: Percent) {
    const hasSign = kind === 'total' || kind === 'deposit';
    const row: PrintedTotal = {
      kind,
      label,
      amount: hasSign ? figure.money(amount) : figure.amount(amount),
    };
    return rate === undefined ? row : { ...row, rate: figure.percent(rate) };
  }
  const add = (...row: Parameters<typeof total>) => printed.push(total(...row));

  const { discountAmount, discountRate } = header;
  // While credits outweigh the work it comes to nothing, but a changed quantity can bring it back.
  const isDiscounted = (discountAmount ?? discountRate) > 0 && countedLines(lines).some(isGoods);
  const taxed = totals.rates.some(({ rate }) => rate > 0) ? totals.rates : [];
  const isTaxed = taxed.length > 0;
  // French and German documents say of each sum whether it holds the tax.
  if (isTaxed) add('subtotal', t('printed.subtotalBeforeTax'), totals.subtotal);
  else if (isDiscounted || totals.rounding !== 0n)
    add('subtotal', t('totals.subtotal'), totals.subtotal);
  if (isDiscounted) {
    printed.push({
      kind: 'discount',
      label: t('totals.discount'),
      amount: figure.amount(-totals.discount),
      ...(discountAmount === null
        ? { rate: figure.percent(discountRate) }
        : { fixed: figure.amount(discountAmount).value }),
    });
    if (isTaxed) add('net', t('totals.net'), totals.net);
  }
  if (taxed.length > 1) {
    for (const { rate, net } of taxed) add('netAtRate', t('printed.netAt'), net, rate);
  }
  for (const { rate: whole, taxes } of taxed.filter(({ rate }) => rate > 0)) {
    for (const { name, rate, amount } of taxes) {
      const tax = total('tax', name || format.taxName(header.taxName), amount, rate);
      printed.push(rate === whole ? tax : { ...tax, partOf: figure.percent(whole).value });
    }
  }
  if (totals.rounding !== 0n) add('rounding', t('totals.rounding'), totals.rounding);
  add('total', t(isTaxed ? 'printed.totalWithTax' : 'totals.total'), totals.total);
  if (totals.deposit > 0n) add('deposit', t('totals.deposit'), totals.deposit, header.depositRate);
  return printed;
}
