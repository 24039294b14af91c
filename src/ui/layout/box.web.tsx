// react-native-web gives each view and text a dozen hooks for gestures and measuring. These take no
// events, so they are bare elements with its styles. The page's style sheet holds their defaults.
import { StyleSheet as resolveStyles, unstable_createElement } from 'react-native-web';

import type { BoxProps, WordsProps } from './box';

const className = (name: string) => ({ $$css: true, [name]: name });
const [box, words, oneLine, someLines] = ['box', 'words', 'one-line', 'some-lines'].map(className);

export function Box({ style, ...props }: BoxProps) {
  return element([box, style], props);
}

export function Words({ style, numberOfLines, allowFontScaling: _, ...props }: WordsProps) {
  const cut = numberOfLines && (numberOfLines > 1 ? clampedTo(numberOfLines) : oneLine);
  return element([words, cut, style], props, 'auto');
}

const clamps: object[] = [];
const clampedTo = (lines: number) =>
  (clamps[lines] ??= [
    someLines,
    resolveStyles.create({ clamp: { WebkitLineClamp: lines } }).clamp,
  ]);

function element(styles: unknown[], { children, ...props }: BoxProps | WordsProps, dir?: 'auto') {
  // A role or a label is left to react-native-web, which picks the tag and attributes for it.
  if (Object.keys(props).length > 0) {
    return unstable_createElement('div', { ...props, style: styles, dir, children });
  }
  const [className, style] = resolveStyles(styles);
  return <div {...{ className, style, dir, children }} />;
}
