import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';

import type { ItemFields } from '@/domain/pricelist';
import { PERCENT_UNIT } from '@/domain/units';
import { useLocale } from '@/ui/locale';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import type { Action } from '@/ui/use-action';

import { joinDetails } from '../../common/details';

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
  const unit = format.unit(item.unit);
  const isPlain = item.unitPrice === null || item.unit === 'u' || item.unit === PERCENT_UNIT;
  return (
    <Row
      title={item.description}
      titleLines={3}
      detail={joinDetails(item.code, item.category, note ?? '')}
      figure={item.unitPrice === null ? undefined : format.price(item.unitPrice)}
      aside={<Text variant="detail">{isPlain ? unit : t('pricelists.per', { unit })}</Text>}
      {...(onPress && { onPress })}
      {...(isSelected !== undefined && {
        role: 'checkbox',
        'aria-checked': isSelected,
        icon: isSelected ? SquareCheck : Square,
      })}
    />
  );
}
