import { View } from 'react-native';

import { wholeTextInBrief } from '@/domain/catalogue/parent-text';
import type { Unit } from '@/domain/catalogue/units';
import type { DocumentHeader } from '@/domain/documents/document';
import type { KnownPrice } from '@/domain/known-prices/known-price';
import { describeSource } from '@/parts/known-prices/describe';
import { Stack } from '@/ui/layout/layout';
import { Progress } from '@/ui/layout/progress';
import { joinDetails } from '@/ui/lists/details';
import { Row, SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

interface Props {
  /** Undefined while the user's prices are being read. */
  likely: readonly KnownPrice[] | undefined;
  /** The one that the arrow keys have reached. */
  chosen: KnownPrice | undefined;
  unit: Unit;
  header: DocumentHeader;
  onTake: (known: KnownPrice) => unknown;
}

export function LikelyPrices({ likely, chosen, unit, header, onTake }: Props) {
  const locale = useLocale();
  const { t, format } = locale;
  if (!likely?.length) {
    return (
      <Stack padded>
        {likely ? (
          <Text variant="detail">{t('known.noneAlike', { unit: format.unit(unit) })}</Text>
        ) : (
          <Progress label={t('known.looking')} />
        )}
      </Stack>
    );
  }
  return (
    <>
      <SectionHeading title={t('known.likeliest')} />
      <View role="radiogroup" aria-label={t('known.likeliest')}>
        {likely.map((known) => (
          <Row
            key={known.id}
            role="radio"
            aria-checked={known === chosen}
            title={wholeTextInBrief(known)}
            titleLines={3}
            detail={joinDetails(
              known.category,
              known.source.id === header.id && t('known.thisBill'),
              describeSource(known.source, locale),
            )}
            figure={format.price(known.price, header.decimals)}
            onPress={() => onTake(known)}
          />
        ))}
      </View>
    </>
  );
}
