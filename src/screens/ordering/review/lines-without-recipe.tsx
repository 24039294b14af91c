import { useNavigator } from '@/data/navigation';
import { parentStart } from '@/domain/catalogue/parent-text';
import { type GoodsLine, lacksQuantity, numbered, parentTextOf } from '@/domain/documents/line';
import { Stack } from '@/ui/layout/layout';
import { joinDetails } from '@/ui/lists/details';
import { List } from '@/ui/lists/list';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

export function LinesWithoutRecipe({ id, lines }: { id: string; lines: readonly GoodsLine[] }) {
  const { t, format } = useLocale();
  const navigator = useNavigator();
  return (
    <List
      data={lines}
      keyExtractor={(line) => line.id}
      ListHeaderComponent={
        <Stack padded>
          <Text variant="detail">{t('ordering.noRecipeHint')}</Text>
        </Stack>
      }
      renderItem={({ item: line }) => (
        <Row
          title={numbered(line)}
          detail={joinDetails(
            lacksQuantity(line)
              ? t('bill.quantityMissing')
              : format.quantity(line.quantity, line.unit),
            parentStart({ parentText: parentTextOf(line) }),
          )}
          aside={
            <Text variant="label" style={link}>
              {t('recipes.write')}
            </Text>
          }
          onPress={() => navigator.navigate('LineRecipe', { id, lineId: line.id })}
        />
      )}
    />
  );
}

const link = { textDecorationLine: 'underline' } as const;
