import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';

import type { ItemFields } from '@/domain/catalogue/pricelist';
import { PERCENT_UNIT } from '@/domain/catalogue/units';
import type { Action } from '@/ui/controls/use-action';
import { joinDetails } from '@/ui/lists/details';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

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
