import type { ComponentType, Ref } from 'react';
import { Text, type TextProps, View, type ViewInstance, type ViewProps } from 'react-native';

type WithoutEvents<Props> = Omit<Props, `on${string}`>;

export type BoxProps = WithoutEvents<ViewProps> & { ref?: Ref<ViewInstance> };
export type WordsProps = WithoutEvents<TextProps>;

/** A `View` that takes no events, which makes it much cheaper in a browser. */
export const Box: ComponentType<BoxProps> = View;

/** The same for React Native's `Text`. Screens use the theme's, which is made of this. */
export const Words: ComponentType<WordsProps> = Text;
