import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';

import { TARGET } from '../theme/theme';
import { pressKeys } from './access';
import { shieldSpot } from './tap-shield';
import { type Action, useAction } from './use-action';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: Action;
  style?: ViewProps['style'];
  /** Is meant to be tapped several times in a row, like Undo. Others take a double tap as one. */
  repeats?: boolean;
}

/** Anything that can be tapped: large enough for a thumb, and visibly pressed. */
export function Touchable({ onPress, role = 'button', style, repeats, ...props }: TouchableProps) {
  const press = useAction(onPress);
  return (
    <Pressable
      {...props}
      {...(!props.disabled && pressKeys(role, press))}
      role={role}
      onPress={(event) => {
        if (!repeats) shieldSpot(event);
        press();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
