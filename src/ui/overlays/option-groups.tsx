import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Box } from '../layout/box';
import { useTextSize } from '../theme/text-size';
import { makeStyles, space } from '../theme/theme';

/** What an icon and the longest words of a label need. */
const LEAST_COLUMN = 176;

/** A long menu in two columns, with a rule above each group. Large text gets one column. */
export function OptionGroups({ groups }: { groups: readonly ReactNode[][] }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { scale } = useTextSize();
  const cell = width / 2 >= LEAST_COLUMN * scale ? styles.half : styles.whole;
  return groups.map((rows, group) => (
    <Box key={group} style={styles.group}>
      {rows.map((row, index) => (
        <Box key={index} style={cell}>
          {row}
        </Box>
      ))}
    </Box>
  ));
}

const useStyles = makeStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  half: { width: '50%' },
  whole: { width: '100%' },
}));
