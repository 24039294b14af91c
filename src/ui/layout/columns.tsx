import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../theme/theme';
import { useIsDesk } from '../theme/use-is-desk';
import { Box } from './box';

/** On a tablet or desktop `side` stands at the left, in a `roomy` screen. On a phone it is first. */
export function Columns({ side, children }: PropsWithChildren<{ side: ReactNode }>) {
  const isDesk = useIsDesk();
  return (
    <Box style={isDesk && styles.columns}>
      <Box style={isDesk && styles.side}>{side}</Box>
      <Box style={isDesk && styles.main}>{children}</Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg, paddingTop: space.md },
  side: { width: '42%', maxWidth: 400 },
  main: { flex: 1, minWidth: 0, paddingRight: space.lg },
});
