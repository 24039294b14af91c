import type { DimensionValue } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { SafeAreaProvider as InsetsProvider } from 'react-native-safe-area-context';

/** How far the notch and the home bar reach in. In a browser they are not numbers, so never add. */
export const useInsets: () => Record<'top' | 'bottom' | 'left' | 'right', DimensionValue> =
  useSafeAreaInsets;
