import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';

import { parentStart } from '@/domain/catalogue/parent-text';
import type { ItemFields } from '@/domain/catalogue/pricelist';
import { PERCENT_UNIT } from '@/domain/catalogue/units';
import type { Action } from '@/ui/controls/use-action';
import { joinDetails } from '@/ui/lists/details';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { usePrices } from './use-prices';

/** This much of a parent's text leaves room for the sub-item's own. */
const PARENT_LENGTH = 70;

interface Props {
  item: ItemFields;
  /** Said after the code and the category. */
  note?: string;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress?: Action;
}

export function ItemRow({ item, note, isSelected, onPress }: Props) {
  const { t, format } = useLocale();
  const prices = usePrices();
  const unit = format.unit(item.unit);
  const isPlain = item.unitPrice === null || item.unit === 'u' || item.unit === PERCENT_UNIT;
  const last = item.breaks.at(-1);
  const bestBreak = last
    ? t('pricelists.fromQuantity', {
        price: prices.write(last.price),
        quantity: format.quantity(last.from),
      })
    : '';
  return (
    <Row
      title={
        item.parentText
          ? `${parentStart(item, PARENT_LENGTH)} › ${item.description}`
          : item.description
      }
      titleLines={item.parentText ? 5 : 3}
      detail={joinDetails(item.code, item.category, note ?? '', bestBreak)}
      figure={item.unitPrice === null ? undefined : prices.write(item.unitPrice)}
      aside={
        <>
          <Text variant="detail">{isPlain ? unit : t('pricelists.per', { unit })}</Text>
          {item.fullPrice !== null && (
            <Text variant="caption" figure>
              {t('pricelists.listed', { price: prices.write(item.fullPrice) })}
            </Text>
          )}
        </>
      }
      {...(onPress && { onPress })}
      {...(isSelected !== undefined && {
        role: 'checkbox',
        'aria-checked': isSelected,
        icon: isSelected ? SquareCheck : Square,
      })}
    />
  );
}
