import { StyleSheet, View } from 'react-native';

import type { PricelistKind } from '@/domain/pricelist';
import { Segments } from '@/ui/choices';
import { useLocale } from '@/ui/locale';
import { space } from '@/ui/theme';

interface Props {
  kinds: readonly PricelistKind[];
  kind: PricelistKind;
  chooseKind: (kind: PricelistKind) => void;
}

/** Services, materials or products, for a user who has more than one of them. */
export function KindChoice({ kinds, kind, chooseKind }: Props) {
  const { t } = useLocale();
  if (kinds.length < 2) return null;
  return (
    <View style={styles.choice}>
      <Segments
        label={t('pricelists.title')}
        options={kinds.map((value) => ({ value, label: t(`common.pricelistKinds.${value}`) }))}
        value={kind}
        onChange={chooseKind}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: space.lg, paddingTop: space.md },
});
