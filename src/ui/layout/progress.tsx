import { ActivityIndicator, View } from 'react-native';

import { Text } from '../theme/text';
import { makeStyles, useColors } from '../theme/theme';
import { Inline, Stack } from './layout';

interface Props {
  label: string;
  /** From 0 to 1, where that is known. */
  done?: number;
}

export function Progress({ label, done }: Props) {
  const styles = useStyles();
  const { selected } = useColors();
  if (done === undefined) {
    return (
      <Inline gap="md">
        <ActivityIndicator aria-label={label} color={selected} />
        <Text style={styles.label}>{label}</Text>
      </Inline>
    );
  }
  const percent = Math.round(done * 100);
  return (
    <Stack gap="sm">
      <Text>{label}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  label: { flexShrink: 1 },
  track: { borderRadius: 4, backgroundColor: colors.divider },
  bar: { height: 8, borderRadius: 4, backgroundColor: colors.selected },
}));
