declare module 'react-native-web' {
  import type { CSSProperties, ReactElement } from 'react';

  export const StyleSheet: {
    (styles: unknown[]): [className: string, inline: CSSProperties | undefined];
    create<Styles>(styles: Styles): Styles;
  };
  export function unstable_createElement(tag: string, props: object): ReactElement;
}
