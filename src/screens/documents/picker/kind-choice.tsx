import { StyleSheet, View } from 'react-native';

import type { PricelistKind } from '@/domain/pricelist';
import { space } from '@/ui/theme';

import { KindSegments } from '../../pricelists/kind-segments';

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
