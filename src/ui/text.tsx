import { memo } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { fontLength } from './font';
import { useTextSize } from './text-size';
import { type Color, useColors } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: Color;
  /** Right-aligned, in digits of equal width. */
  figure?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color,
  figure,
  numberOfLines,
  style,
  ...props
}: Props) {
  const isQuiet = variant === 'detail' || variant === 'caption';
  const ink = useColors()[color ?? (isQuiet ? 'muted' : 'text')];
  const { scale } = useTextSize();
  return (
    <NativeText
      {...props}
      // Larger text gets more lines, so that it says as much before it is cut.
      numberOfLines={numberOfLines && Math.ceil(numberOfLines * scale)}
      maxFontSizeMultiplier={MAX_SCALES[variant]}
      style={[variants[variant], figure && styles.figure, { color: ink }, style]}
    />
  );
});

/** What is large already grows less, as in the phones' own apps, and so does the top bar. */
const MAX_SCALES: Partial<Record<string, number>> = {
  display: 1.5,
  title: 1.6,
  barTitle: 1.25,
  barLongTitle: 1.25,
  barDetail: 1.25,
};

function sized(size: number, lineHeight: number, maxScale?: number) {
  return { fontSize: fontLength(size, maxScale), lineHeight: fontLength(lineHeight, maxScale) };
}

const variants = StyleSheet.create({
  display: { ...sized(24, 30, MAX_SCALES.display), fontWeight: '700' },
  title: { ...sized(20, 25, MAX_SCALES.title), fontWeight: '500' },
  large: { ...sized(18, 25), fontWeight: '500' },
  strong: { ...sized(16, 22), fontWeight: '500' },
  body: sized(16, 22),
  label: { ...sized(14, 20), fontWeight: '700' },
  detail: sized(14, 20),
  caption: sized(12, 16),
  barTitle: { ...sized(20, 25, MAX_SCALES.barTitle), fontWeight: '500' },
  barLongTitle: { ...sized(16, 19, MAX_SCALES.barLongTitle), fontWeight: '500' },
  barDetail: sized(12, 16, MAX_SCALES.barDetail),
});

const styles = StyleSheet.create({
  figure: { fontVariant: ['tabular-nums'], textAlign: 'right' },
});
