import Clock from 'lucide-react-native/icons/clock';
import Tags from 'lucide-react-native/icons/tags';

import type { Suggestion } from '@/domain/known-prices/suggestions';
import type { Denomination } from '@/domain/numbers/currency';
import type { Action } from '@/ui/controls/use-action';
import { joinDetails } from '@/ui/lists/details';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

interface Props {
  suggestion: Suggestion;
  header: Denomination;
  /** Makes it one of several that the arrow keys choose from. */
  selected?: boolean;
  onPress: Action;
}

export function SuggestionRow({ suggestion, header, selected, onPress }: Props) {
  const { t, format } = useLocale();
  const { description, unit, price, lastUse, item } = suggestion;
  const date = lastUse?.date;
  return (
    <Row
      icon={item ? Tags : Clock}
      title={description}
      detail={joinDetails(
        item && (item.code || item.category),
        !!date && t('known.lastUsed', { date: format.date(date) }),
      )}
      figure={price === null ? undefined : format.price(price, header.decimals)}
      aside={<Text variant="detail">{format.unit(unit)}</Text>}
      onPress={onPress}
      {...(selected !== undefined && { role: 'radio', 'aria-checked': selected })}
    />
  );
}
