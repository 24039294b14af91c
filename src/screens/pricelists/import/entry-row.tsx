import type { ItemChange, ItemFields } from '@/domain/catalogue/pricelist';
import type { Locale } from '@/i18n/locale';
import { FIELD_ROLES, type FieldRole, type RejectedRow, type SkippedRow } from '@/import';
import { ItemRow } from '@/parts/catalogue/item-row';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

export type Entry = ItemFields | ItemChange | RejectedRow | SkippedRow;

const LONGEST_QUOTE = 60;

export function EntryRow({ entry }: { entry: Entry }) {
  const locale = useLocale();
  const { t } = locale;
  if ('before' in entry) return <ItemRow item={entry.after} note={differences(entry, locale)} />;
  if (!('reason' in entry)) return <ItemRow item={entry} note={extras(entry, locale)} />;

  const row = t('pricelists.preview.row', { row: entry.row });
  if ('text' in entry) {
    return <Row title={entry.text} detail={`${row} · ${t(`import.skipped.${entry.reason}`)}`} />;
  }
  const text = entry.value.slice(0, LONGEST_QUOTE);
  const quote = text && ` ${t('pricelists.preview.quoted', { text })}`;
  const detail = `${row} · ${t(`import.rejected.${entry.reason}`)}${quote}`;
  return <Row title={entry.description || row} detail={detail} detailColor="danger" />;
}

function asText(item: ItemFields, { format }: Locale): Record<FieldRole, string> {
  const { code, description, category, unit, unitPrice, cost, packSize } = item;
  return {
    code,
    description,
    category,
    unit: format.unit(unit),
    price: unitPrice === null ? '' : format.price(unitPrice),
    cost: cost === null ? '' : format.price(cost),
    packSize: packSize === null ? '' : format.quantity(packSize, unit),
  };
}

/** What is saved with an item beyond what its row shows anyway. */
function extras(item: ItemFields, locale: Locale): string {
  const text = asText(item, locale);
  return (['cost', 'packSize'] as const)
    .filter((role) => text[role] !== '')
    .map((role) => `${locale.t(`import.role.${role}`)} ${text[role]}`)
    .join(' · ');
}

function differences({ before, after }: ItemChange, locale: Locale): string {
  const [was, is] = [asText(before, locale), asText(after, locale)];
  return FIELD_ROLES.filter((role) => was[role] !== is[role])
    .map((role) => `${locale.t(`import.role.${role}`)} ${was[role] || '–'} → ${is[role] || '–'}`)
    .join(' · ');
}
