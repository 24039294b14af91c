import { useEffect, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { TopLayer } from '../overlays/overlay';
import { TARGET } from '../theme/theme';

export const DOUBLE_TAP_MS = 350;

interface Tap {
  pageX: number;
  pageY: number;
}

let showShield: ((tap: Tap) => void) | undefined;

export function shieldSpot(event: GestureResponderEvent | undefined) {
  const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses at no spot.
  if (pageX > 0) showShield?.({ pageX, pageY });
}

/**
 * A tap often puts another control under the finger: Cancel where Confirm was, or a sheet's Delete.
 * So an unseen patch covers the spot for as long as a double tap takes.
 */
export function TapShield() {
  const [tap, setTap] = useState<Tap | null>(null);
  useEffect(() => {
    showShield = setTap;
    const timer = tap ? setTimeout(() => setTap(null), DOUBLE_TAP_MS) : undefined;
    return () => clearTimeout(timer);
  }, [tap]);
  if (!tap) return null;

  const corner = { left: tap.pageX - TARGET / 2, top: tap.pageY - TARGET / 2 };
  return (
    <TopLayer>
      <View aria-hidden testID="tap-shield" collapsable={false} style={[patch, corner]} />
    </TopLayer>
  );
}

const patch = { position: 'absolute', width: TARGET, height: TARGET } as const;
