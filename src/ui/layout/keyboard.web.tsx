// A browser shrinks the page for its keyboard and scrolls to the field by itself.
import { useWindowDimensions } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardStickyView } from 'react-native';
export { ReachableScrollView as KeyboardAwareScrollView } from './reachable-scroll.web';

const HEIGHT_LEFT_BY_A_KEYBOARD = 520;

export function useIsKeyboardUp(): boolean {
  return useWindowDimensions().height < HEIGHT_LEFT_BY_A_KEYBOARD;
}
