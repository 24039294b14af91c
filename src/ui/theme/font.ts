import { useWindowDimensions } from 'react-native';

/** A length that follows the user's text size. A phone scales fonts and line heights by itself. */
export function fontLength(size: number): number {
  return size;
}

export function useSystemTextScale(): number {
  return useWindowDimensions().fontScale;
}
