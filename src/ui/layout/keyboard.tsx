import { type PropsWithChildren, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardAwareScrollView, KeyboardProvider } from 'react-native-keyboard-controller';

export function useIsKeyboardUp(): boolean {
  return useKeyboardState((state) => state.isVisible);
}

/** In a lower window, a footer on top of the keyboard would hide the field being typed in. */
const HEIGHT_FOR_RIDING_FOOTER = 500;

/** Rides on the keyboard, and says how much that hides above it. */
export function OverKeyboard(props: PropsWithChildren<{ onHeight?: (height: number) => void }>) {
  const { onHeight, children } = props;
  const [height, setHeight] = useState(0);
  const rides = useWindowDimensions().height >= HEIGHT_FOR_RIDING_FOOTER;
  useEffect(() => onHeight?.(rides ? height : 0), [onHeight, rides, height]);
  return (
    <KeyboardStickyView enabled={rides} offset={{ opened: useSafeAreaInsets().bottom }}>
      <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>
    </KeyboardStickyView>
  );
}
