import { useState } from 'react';

import { useIsInFront, useSettings } from '@/data/reads';

/** Cost and margin show when Settings says so, or from a tap until the screen is left. */
export function useCostReveal(wasAsked = false) {
  const { showMargin } = useSettings();
  const [isAsked, setIsAsked] = useState(wasAsked);
  if (!useIsInFront() && isAsked) setIsAsked(false);
  return { isShown: showMargin || isAsked, reveal: () => setIsAsked(true) };
}
