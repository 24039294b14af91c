import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTextSize } from '../theme/text-size';
import { space } from '../theme/theme';
import { Box, type BoxProps } from './box';

interface Props extends BoxProps {
  gap?: keyof typeof space | 'none';
  /** Inset from the screen's edges. */
  padded?: boolean;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 'md', padded, grow, style, ...props }: Props) {
  return (
    <Box {...props} style={[gaps[gap], padded && styles.padded, grow && styles.grow, style]} />
  );
}

export function Inline({ gap = 'sm', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return <Stack {...props} gap={gap} style={[styles.inline, wrap && styles.wrap, style]} />;
}

/** Text, with its figure or badge at the right; or below, when large text needs the width. */
export function Spread({ aside, children, style, ...props }: Props & { aside?: ReactNode }) {
  const { isCramped } = useTextSize();
  return (
    <Stack
      {...props}
      gap={isCramped ? 'xs' : 'md'}
      style={[!isCramped && styles.inline, style, isCramped && styles.stacked]}
    >
      <Box style={!isCramped && styles.grow}>{children}</Box>
      {aside}
    </Stack>
  );
}

/** Fields or buttons side by side, which share the width and wrap when large text needs it. */
export function Pair({ style, ...props }: Props) {
  return <Inline {...props} wrap style={[styles.pair, style]} />;
}

const gaps = StyleSheet.create({
  none: {},
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
});

const styles = StyleSheet.create({
  padded: { padding: space.lg },
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  stacked: { alignItems: 'stretch' },
  wrap: { flexWrap: 'wrap' },
  pair: { alignItems: 'flex-start', gap: space.md },
});
