import { memo } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { Words, type WordsProps } from '../layout/box';
import { fontLength } from './font';
import { useTextSize } from './text-size';
import { type Color, useColors } from './theme';

interface Props extends WordsProps {
  variant?: Variant;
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
  const ink = inkOf(useColors()[color ?? (isQuiet ? 'muted' : 'text')]);
  const { scale } = useTextSize();
  const ownSize = limitedSize(variant, scale);
  return (
    <Words
      {...props}
      // Larger text gets more lines, so that it says as much before it is cut.
      numberOfLines={numberOfLines && Math.ceil(numberOfLines * scale)}
      allowFontScaling={!ownSize}
      style={[variants[variant], ownSize, figure && styles.figure, ink, style]}
    />
  );
});

/** One style for each colour in use. In a browser that is a class, which is cheaper than a value. */
const inks: Partial<Record<string, TextStyle>> = {};
const inkOf = (color: string) => (inks[color] ??= StyleSheet.create({ ink: { color } }).ink);

function sized(size: number, lineHeight: number) {
  return { fontSize: fontLength(size), lineHeight: fontLength(lineHeight) };
}

const variants = StyleSheet.create({
  display: { fontWeight: '700' },
  title: { fontWeight: '500' },
  large: { ...sized(18, 25), fontWeight: '500' },
  strong: { ...sized(16, 22), fontWeight: '500' },
  body: sized(16, 22),
  label: { ...sized(14, 20), fontWeight: '700' },
  detail: sized(14, 20),
  caption: sized(12, 16),
  barTitle: { fontWeight: '500' },
  barLongTitle: { fontWeight: '500' },
  barDetail: {},
});

type Variant = keyof typeof variants;

/** What is large already grows less, as in the phones' own apps, and so does the top bar. */
const LIMITED: Partial<Record<Variant, { size: number; lineHeight: number; maxScale: number }>> = {
  display: { size: 24, lineHeight: 30, maxScale: 1.5 },
  title: { size: 20, lineHeight: 25, maxScale: 1.6 },
  barTitle: { size: 20, lineHeight: 25, maxScale: 1.25 },
  barLongTitle: { size: 16, lineHeight: 19, maxScale: 1.25 },
  barDetail: { size: 12, lineHeight: 16, maxScale: 1.25 },
};

/** Scaled here, since Android applies `maxFontSizeMultiplier` to a font but not to its lines. */
function limitedSize(variant: Variant, textScale: number) {
  const limited = LIMITED[variant];
  if (!limited) return undefined;
  const scale = Math.min(textScale, limited.maxScale);
  return { fontSize: limited.size * scale, lineHeight: limited.lineHeight * scale };
}

const styles = StyleSheet.create({
  figure: { fontVariant: ['tabular-nums'], textAlign: 'right' },
});
