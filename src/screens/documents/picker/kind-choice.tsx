import { StyleSheet, View } from 'react-native';

import type { PricelistKind } from '@/domain/catalogue/pricelist';
import { KindSegments } from '@/parts/catalogue/kind-segments';
import { space } from '@/ui/theme/theme';

interface Props {
  kinds: readonly PricelistKind[];
  kind: PricelistKind;
  chooseKind: (kind: PricelistKind) => void;
}

/** Services, materials or products, for a user who has more than one of them. */
export function KindChoice({ kinds, kind, chooseKind }: Props) {
  if (kinds.length < 2) return null;
  return (
    <View style={styles.choice}>
      <KindSegments kinds={kinds} value={kind} onChange={chooseKind} />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: space.lg, paddingTop: space.md },
});
