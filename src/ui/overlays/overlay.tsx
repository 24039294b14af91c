import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import {
  Animated,
  BackHandler,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { useLocale } from '../theme/locale';
import { useColors } from '../theme/theme';

/** What is drawn last is on top. */
export { Fragment as TopLayer } from 'react';

export interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

const FADE_IN = { toValue: 1, duration: 150, useNativeDriver: true };

/** Not a native modal: iOS would refuse to open the share sheet while that was still closing. */
export function Overlay({ onDismiss, children }: OverlayProps) {
  const maxHeight = Math.round(useWindowDimensions().height * 0.85);
  const [opacity] = useState(() => new Animated.Value(0));
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    Animated.timing(opacity, FADE_IN).start();
    const backKey = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => backKey.remove();
  }, [opacity]);

  return (
    <Animated.View
      aria-modal
      aria-live="polite"
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, atBottom, { opacity }]}
    >
      <Pressable
        role="button"
        aria-label={useLocale().t('common.close')}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: useColors().scrim }]}
      />
      <View testID="sheet" style={{ maxHeight }}>
        {children}
      </View>
    </Animated.View>
  );
}

const atBottom = { justifyContent: 'flex-end' } as const;
