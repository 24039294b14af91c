import { type PropsWithChildren, useState } from 'react';

import { type Aspects, type Comparison, type LineChange, roleOf } from '@/domain/bills/comparison';
import type { AmountDifference } from '@/domain/bills/stated-total';
import {
  isCharge,
  lacksQuantity,
  type Line,
  numbered,
  parentTextOf,
} from '@/domain/documents/line';
import type { Locale } from '@/i18n/locale';
import type { SpreadsheetPreview } from '@/import/bill/sheets/choices';
import { Tabs } from '@/parts/preview/tabs';
import { Stack } from '@/ui/layout/layout';
import { joinDetails } from '@/ui/lists/details';
import { List } from '@/ui/lists/list';
import { Row, SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

type Entry = Line | LineChange | AmountDifference | SpreadsheetPreview['unread'][number];

export interface RowGroup {
  name: keyof Comparison | 'differing' | 'unread' | 'positions';
  entries: readonly Entry[];
  /** Where not every entry counts, as headings do not. */
  count?: number;
}

/** How much of a text is quoted, and how much of that comes before the first word that differs. */
const QUOTE = { length: 70, lead: 20 };

export function groupsOf(comparison: Comparison): RowGroup[] {
  return (['revised', 'added', 'removed', 'renumbered'] as const).map((name) => ({
    name,
    entries: comparison[name],
  }));
}

/** A tab for each group that has any rows, below the children. */
export function BillRows({
  groups,
  decimals,
  children,
}: PropsWithChildren<{ groups: RowGroup[]; decimals: number }>) {
  const { t } = useLocale();
  const [chosen, setChosen] = useState<RowGroup['name']>();
  const filled = groups.filter(({ entries }) => entries.length > 0);
  const shown = filled.find(({ name }) => name === chosen) ?? filled[0];
  const tabs = filled.map(({ name, entries, count = entries.length }) => ({
    name,
    count,
    label: t(`bill.groups.${name}`),
  }));
  return (
    <List
      data={shown?.entries}
      getItemType={(entry) => ('kind' in entry ? entry.kind : shown?.name)}
      ListHeaderComponent={
        <>
          {children}
          <Tabs tabs={tabs} shown={shown?.name} onChoose={setChosen} />
        </>
      }
      renderItem={({ item }) => <EntryRow entry={item} decimals={decimals} />}
    />
  );
}

function EntryRow({ entry, decimals }: { entry: Entry; decimals: number }) {
  const locale = useLocale();
  const { t, format } = locale;
  if ('address' in entry) {
    return (
      <Row
        title={entry.text}
        detail={joinDetails(entry.sheet, entry.address, t('bill.readAsBlank'))}
      />
    );
  }
  if ('changed' in entry) {
    const changes = entry.changed.map((aspect) => describeChange(aspect, entry, decimals, locale));
    return <Row title={numbered(entry.line)} detail={changes.join('\n')} />;
  }
  if ('ours' in entry) {
    const row = !!entry.place && t('pricelists.preview.row', { row: entry.place.row });
    const ours = format.amount(entry.ours, decimals);
    const stated =
      entry.stated === null
        ? t('bill.noAmount')
        : t('bill.statedAmount', { amount: format.amount(entry.stated, decimals) });
    return (
      <Row
        title={numbered(entry.line)}
        detail={`${working(entry.line, decimals, locale)} = ${ours}\n${joinDetails(stated, entry.place?.sheet ?? '', row)}`}
      />
    );
  }
  if (entry.kind === 'section') return <SectionHeading title={numbered(entry)} />;
  if (!isCharge(entry)) {
    return (
      <Stack padded>
        <Text variant="detail" numberOfLines={3}>
          {numbered(entry)}
        </Text>
      </Stack>
    );
  }
  const role = roleOf(entry);
  const detail = joinDetails(
    working(entry, decimals, locale),
    role !== 'counted' && t(`bill.kind.${role}`),
    quote(parentTextOf(entry)),
  );
  return <Row title={numbered(entry)} detail={detail} />;
}

/** "40 m³ × 31.00". */
function working(line: Line, decimals: number, { t, format }: Locale): string {
  if (!isCharge(line)) return '';
  const quantity = lacksQuantity(line)
    ? `${t('bill.quantityMissing')} (${format.unit(line.unit)})`
    : format.quantity(Number(line.quantity), line.unit);
  const price = line.kind === 'percent' ? null : line.unitPrice;
  return price === null ? quantity : `${quantity} × ${format.price(price, decimals)}`;
}

function describeChange(
  aspect: keyof Aspects,
  { before, after }: LineChange,
  decimals: number,
  { t, format }: Locale,
): string {
  const change = (label: string, write: (aspects: Aspects) => string) =>
    `${label}: ${write(before) || '–'} → ${write(after) || '–'}`;
  switch (aspect) {
    case 'section':
      return t('bill.moved');
    case 'role':
      return change(t('bill.role.kind'), ({ role }) => t(`bill.kind.${role}`));
    case 'unit':
      return change(t('bill.role.unit'), ({ unit }) => format.unit(unit));
    case 'quantity':
      return change(t('bill.role.quantity'), ({ quantity, unit }) =>
        quantity === null ? '' : format.quantity(quantity, unit),
      );
    case 'rate':
      return change(t('bill.role.rate'), ({ rate }) =>
        rate === null ? '' : format.price(rate, decimals),
      );
    default: {
      const start = startOfDifference(before[aspect], after[aspect]);
      const label =
        aspect === 'parentText' ? t('import.role.parentText') : t(`bill.role.${aspect}`);
      return change(label, (aspects) => quote(aspects[aspect], start));
    }
  }
}

/** A long text is quoted from just before where it differs, or both quotes would read the same. */
function startOfDifference(one: string, other: string): number {
  if (Math.max(one.length, other.length) <= QUOTE.length) return 0;
  let at = 0;
  while (at < one.length && one[at] === other[at]) at++;
  return at <= QUOTE.lead ? 0 : at - QUOTE.lead;
}

function quote(text: string, start = 0): string {
  const end = start + QUOTE.length;
  return `${start > 0 ? '…' : ''}${text.slice(start, end).replace(/\s+/g, ' ')}${text.length > end ? '…' : ''}`;
}
