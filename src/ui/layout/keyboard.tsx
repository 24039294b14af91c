import { useKeyboardState } from 'react-native-keyboard-controller';

export {
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

export function useIsKeyboardUp(): boolean {
  return useKeyboardState((state) => state.isVisible);
}
