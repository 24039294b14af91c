import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

export {
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

export function useIsKeyboardUp(): boolean {
  return useKeyboardState((state) => state.isVisible);
}

/** The height of a view that rides on the keyboard, and the `onLayout` that measures it. */
export function useHeightOverKeyboard() {
  const [height, setHeight] = useState(0);
  const measure = (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height);
  return [height, measure] as const;
}
