// A browser shrinks the page for its keyboard and scrolls to the field by itself.
import { type PropsWithChildren, useEffect, useRef } from 'react';
import { type ScrollViewProps, useWindowDimensions } from 'react-native';

import { Box } from './box';

export { Fragment as KeyboardProvider } from 'react';

export const OverKeyboard = ({ children }: PropsWithChildren) => children;

const HEIGHT_LEFT_BY_A_KEYBOARD = 520;

export function useIsKeyboardUp(): boolean {
  return useWindowDimensions().height < HEIGHT_LEFT_BY_A_KEYBOARD;
}

export function KeyboardAwareScrollView({ contentContainerStyle, children }: ScrollViewProps) {
  const scroller = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const observer = new ResizeObserver(() => keepScrollableByKeys(scroller.current));
    if (scroller.current?.firstElementChild) observer.observe(scroller.current.firstElementChild);
    return () => observer.disconnect();
  }, []);
  return (
    <div ref={scroller} className="scroller">
      <Box style={contentContainerStyle}>{children}</Box>
    </div>
  );
}

/** Arrow keys scroll whatever holds the focus, so content with no control takes the focus itself. */
export function keepScrollableByKeys(scroller: HTMLElement | null) {
  if (scroller?.querySelector('input, [tabindex="0"]')) scroller.removeAttribute('tabindex');
  else scroller?.setAttribute('tabindex', '0');
}
