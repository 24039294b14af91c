import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { type Color, useColors } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: Color;
  /** Right-aligned, in digits of equal width. */
  figure?: boolean;
}

export function Text({ variant = 'body', color, figure, style, ...props }: Props) {
  const isQuiet = variant === 'detail' || variant === 'caption';
  const ink = useColors()[color ?? (isQuiet ? 'muted' : 'text')];
  return (
    <NativeText
      {...props}
      style={[variants[variant], figure && styles.figure, { color: ink }, style]}
    />
  );
}

const variants = StyleSheet.create({
  display: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 25, fontWeight: '500' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
});

const styles = StyleSheet.create({
  figure: { fontVariant: ['tabular-nums'], textAlign: 'right' },
});
