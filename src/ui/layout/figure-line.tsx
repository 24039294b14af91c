import { StyleSheet } from 'react-native';

import { Text } from '../theme/text';
import type { Color } from '../theme/theme';
import { Inline } from './layout';

interface Props {
  label: string;
  figure: string;
  variant?: 'detail' | 'strong' | 'display';
  color?: Color;
}

/** A label and its figure, read out as one: "Total €594.00". */
export function FigureLine({ label, figure, variant = 'detail', color }: Props) {
  return (
    <Inline wrap accessible role="group" aria-label={`${label} ${figure}`} style={styles.line}>
      <Text variant={variant} color={color} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} color={color} figure style={styles.figure}>
        {figure}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  label: { flexShrink: 1 },
  figure: { flexGrow: 1, flexShrink: 1 },
});
