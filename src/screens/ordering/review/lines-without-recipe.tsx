import type { WorkLine } from '@/domain/ordering/work';
import { Stack } from '@/ui/layout';
import { List } from '@/ui/list';
import { useLocale } from '@/ui/locale';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';

import { useNavigator } from '../../common/navigation';

export function LinesWithoutRecipe({ id, lines }: { id: string; lines: readonly WorkLine[] }) {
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
          title={line.description}
          detail={format.quantity(line.quantity, line.unit)}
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
