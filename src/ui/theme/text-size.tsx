import { createContext, type PropsWithChildren, use, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useSystemTextScale } from './font';

/** The least width, at the usual text size, that holds a description beside its figure. */
const WIDTH_FOR_TWO = 260;

const TextSize = createContext({ scale: 1, isCramped: false });

export function TextSizeProvider({ children }: PropsWithChildren) {
  const scale = useSystemTextScale();
  const isCramped = useWindowDimensions().width / scale < WIDTH_FOR_TWO;
  const size = useMemo(() => ({ scale, isCramped }), [scale, isCramped]);
  return <TextSize value={size}>{children}</TextSize>;
}

/** How much the user has enlarged text, and whether that leaves no room for things side by side. */
export function useTextSize() {
  return use(TextSize);
}
