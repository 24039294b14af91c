import { View } from 'react-native';

import { Touchable } from '../../controls/touchable';
import { Stack } from '../../layout/layout';
import { Text } from '../../theme/text';
import { makeStyles, space } from '../../theme/theme';

export interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the switch: the platform's own is too small a target on a building site. */
export function SwitchField({ label, hint, value, onChange, disabled }: SwitchFieldProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={hint ? `${label}. ${hint}` : label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack grow gap="none">
        <Text>{label}</Text>
        {hint ? <Text variant="detail">{hint}</Text> : null}
      </Stack>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.selected },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.surface },
}));
