import type { DocumentHeader } from '@/domain/documents/document';
import type { DeliveryState } from '@/domain/ordering/deliveries';
import type { Difference } from '@/domain/ordering/differences';
import type { ListedItem } from '@/domain/ordering/material';
import type { Need } from '@/domain/ordering/plan';
import type { Locale } from '@/i18n/locale';
import { joinDetails } from '@/ui/lists/details';

/** "Supplier A · 21.90 / m² · packs of 1.44 m²". */
export function describeSupply(
  { supplier, unit, unitPrice, packSize }: ListedItem,
  { t, format }: Locale,
  decimals: number,
) {
  return joinDetails(
    supplier,
    unitPrice !== null && `${format.price(unitPrice, decimals)}\u00a0/\u00a0${format.unit(unit)}`,
    packSize !== null && t('ordering.packsOf', { size: format.quantity(packSize, unit) }),
  );
}

const NAMED_LINES = 3;

/** The first few of the lines that a material is for, and how many more there are. */
export function describeSources({ demands }: Need, { t }: Locale): string {
  if (demands.length === 0) return t('ordering.notNeeded');
  const names = new Set(demands.flatMap(({ lines }) => lines.map((line) => line.description)));
  const named = [...names].slice(0, NAMED_LINES).join('; ');
  const more = names.size - NAMED_LINES;
  const lines = more > 0 ? t('ordering.andMore', { named, more }) : named;
  return joinDetails(
    names.size > 0 && t('ordering.for', { lines }),
    demands.some(({ lines }) => lines.length === 0) && t('ordering.byHand'),
  );
}

const TOLD_DIFFERENCES = 6;

/** One sentence a material: what the supplier was asked for, and what the review has now. */
export function describeDifferences(differences: readonly Difference[], { t, format }: Locale) {
  const sentences = differences.slice(0, TOLD_DIFFERENCES).map((difference) => {
    const { description, unit } = difference.material;
    return t(`ordering.differs.${difference.kind}`, {
      material: description,
      ordered: format.quantity(difference.ordered, unit),
      by: 'by' in difference ? format.quantity(difference.by, unit) : '',
      replacement: 'replacement' in difference ? difference.replacement.description : '',
    });
  });
  const [named, more] = [sentences.join('\n'), differences.length - TOLD_DIFFERENCES];
  const told = more > 0 ? t('ordering.andMore', { named, more }) : named;
  // What is merely missing goes on a new order, which the review offers.
  const isOnlyShort = differences.every(({ kind }) => kind === 'more');
  return isOnlyShort ? told : `${told}\n${t('ordering.differs.hint')}`;
}

/** How much of an order is outstanding, and by when it was wanted. */
export function describeDelivery(
  state: DeliveryState,
  { neededBy }: DocumentHeader,
  { t, format }: Locale,
) {
  if (state.outstanding === 0) return { title: t('deliveries.complete'), detail: '' };
  return {
    title: t('deliveries.outstanding', { count: state.outstanding }),
    detail:
      neededBy === null
        ? ''
        : t(state.isLate ? 'deliveries.lateSince' : 'editor.neededBy', {
            date: format.date(neededBy),
          }),
  };
}
