import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';

import { type Color, useColors } from './theme';

/** Import each from `lucide-react-native/icons/NAME`, so that only those in use are shipped. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  color?: Color;
  size?: number;
}

export const Icon = memo(function Icon({ glyph: Drawing, color = 'text', size = 20 }: Props) {
  return <Drawing aria-hidden color={useColors()[color]} size={size} style={keepsItsSize} />;
});

const keepsItsSize = { flexShrink: 0 };
