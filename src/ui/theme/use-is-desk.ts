import { useWindowDimensions } from 'react-native';

import { useTextSize } from './text-size';

/** A tablet or a desktop. A phone on its side is as wide, but has no height for a table. */
export function useIsDesk(): boolean {
  const { width, height } = useWindowDimensions();
  return width / useTextSize().scale >= 760 && height >= 560;
}
