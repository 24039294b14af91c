import { type Ref, useImperativeHandle, useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** Arrow keys scroll whatever holds the focus, so content with no control takes the focus itself. */
export function ReachableScrollView({ ref, ...props }: ScrollViewProps & { ref?: Ref<unknown> }) {
  const scroller = useRef<never>(null);
  useImperativeHandle(ref, () => scroller.current, []);

  function onContentSizeChange(width: number, height: number) {
    props.onContentSizeChange?.(width, height);
    const element = scroller.current as HTMLElement | null;
    if (element?.querySelector('input, [tabindex="0"]')) element.removeAttribute('tabindex');
    else element?.setAttribute('tabindex', '0');
  }
  return <ScrollView {...props} ref={scroller} onContentSizeChange={onContentSizeChange} />;
}
