import { useSettings } from '@/data/reads';
import type { ItemChange, ItemFields } from '@/domain/catalogue/pricelist';
import { decimalsOf } from '@/domain/numbers/currency';
import type { Price } from '@/domain/numbers/decimal';
import { shortened } from '@/domain/text';
import type { ColumnRole, RejectedRow, SkippedRow } from '@/import';
import type { CatalogueOverview } from '@/import/formats/catalogue';
import { ItemRow } from '@/parts/catalogue/item-row';
import { joinDetails } from '@/ui/lists/details';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

export type Entry =
  ItemFields | ItemChange | RejectedRow | SkippedRow | CatalogueOverview['rejected'][number];

const LONGEST_QUOTE = 60;
/** Saved with an item, and not shown by its row anyway. */
const EXTRAS = ['taxRate', 'labour', 'material', 'cost', 'packSize', 'discountGroup'] as const;
/** These rows have no fault: they wait for an answer from the user. */
const WAITING: readonly RejectedRow['reason'][] = ['unknownUnit', 'noRate', 'ambiguousNumber'];

export function EntryRow({ entry }: { entry: Entry }) {
  const { t } = useLocale();
  if ('before' in entry) return <ChangedItem {...entry} />;
  if (!('reason' in entry)) return <NewItem item={entry} />;
  if (!('row' in entry)) {
    const detail = joinDetails(entry.code, t(`import.rejected.${entry.reason}`));
    return <Row title={entry.description || entry.code} detail={detail} detailColor="danger" />;
  }

  const place = joinDetails(entry.sheet ?? '', t('pricelists.preview.row', { row: entry.row }));
  if ('text' in entry) {
    return <Row title={entry.text} detail={`${place} · ${t(`import.skipped.${entry.reason}`)}`} />;
  }
  const text = shortened(entry.value, LONGEST_QUOTE);
  const quote = text && ` ${t('pricelists.preview.quoted', { text })}`;
  return (
    <Row
      title={entry.description || place}
      detail={`${place} · ${t(`import.rejected.${entry.reason}`)}${quote}`}
      detailColor={WAITING.includes(entry.reason) ? undefined : 'danger'}
    />
  );
}

function NewItem({ item }: { item: ItemFields }) {
  const { t } = useLocale();
  const { price, fieldsOf } = useFieldTexts();
  const fields = fieldsOf(item);
  const isConverted = item.listPrice !== null && item.listPrice !== item.fullPrice;
  const note = joinDetails(
    isConverted && t('import.inFile', { price: price(item.listPrice) }),
    ...EXTRAS.map((role) => fields[role] && `${t(`import.role.${role}`)} ${fields[role]}`),
  );
  return <ItemRow item={item} note={note} />;
}

function ChangedItem({ before, after }: ItemChange) {
  const { t } = useLocale();
  const { fieldsOf } = useFieldTexts();
  const [was, is] = [fieldsOf(before), fieldsOf(after)];
  const changes = (Object.keys(was) as (keyof typeof was)[])
    .filter((role) => was[role] !== is[role])
    .map((role) => {
      const [from, to] = [was[role], is[role]].map((text) => shortened(text, LONGEST_QUOTE) || '–');
      return `${t(`import.role.${role}`)} ${from} → ${to}`;
    });
  return <ItemRow item={after} note={joinDetails(...changes)} />;
}

function useFieldTexts() {
  const { format } = useLocale();
  const decimals = decimalsOf(useSettings().currency);
  const price = (value: Price | null) => (value === null ? '' : format.price(value, decimals));
  const fieldsOf = (item: ItemFields) =>
    ({
      code: item.code,
      description: item.description,
      unit: format.unit(item.unit),
      price: price(item.unitPrice),
      category: item.category,
      cost: price(item.cost),
      packSize: item.packSize === null ? '' : format.quantity(item.packSize, item.unit),
      fullPrice: price(item.fullPrice),
      minQuantity: item.breaks
        .map((it) => `${format.quantity(it.from)}: ${price(it.price)}`)
        .join(', '),
      discountGroup: item.discountGroup,
      taxRate: item.taxRate === null ? '' : format.percent(item.taxRate),
      labour: price(item.labour),
      material: price(item.material),
      parentText: item.parentText,
      longText: item.longText,
      barcode: item.barcode,
      makerCode: item.makerCode,
    }) satisfies Partial<Record<ColumnRole, string>>;
  return { price, fieldsOf };
}
