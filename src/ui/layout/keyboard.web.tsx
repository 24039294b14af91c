// A browser shrinks the page for its keyboard and scrolls to the field by itself.
import { type PropsWithChildren, useRef } from 'react';
import { ScrollView, type ScrollViewProps, useWindowDimensions } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';

export const OverKeyboard = ({ children }: PropsWithChildren) => children;

const HEIGHT_LEFT_BY_A_KEYBOARD = 520;

export function useIsKeyboardUp(): boolean {
  return useWindowDimensions().height < HEIGHT_LEFT_BY_A_KEYBOARD;
}

export function KeyboardAwareScrollView(props: ScrollViewProps) {
  const scroller = useRef<never>(null);
  const onContentSizeChange = () => keepScrollableByKeys(scroller.current);
  return <ScrollView {...props} ref={scroller} onContentSizeChange={onContentSizeChange} />;
}

/** Arrow keys scroll whatever holds the focus, so content with no control takes the focus itself. */
export function keepScrollableByKeys(scroller: HTMLElement | null) {
  if (scroller?.querySelector('input, [tabindex="0"]')) scroller.removeAttribute('tabindex');
  else scroller?.setAttribute('tabindex', '0');
}
