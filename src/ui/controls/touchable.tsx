import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';

import { TARGET } from '../theme/theme';
import { pressKeys } from './access';
import { type Action, useAction } from './use-action';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: Action;
  style?: ViewProps['style'];
}

/** Anything that can be tapped: large enough for a thumb, and visibly pressed. */
export function Touchable({ onPress, role = 'button', style, ...props }: TouchableProps) {
  const press = useAction(onPress);
  return (
    <Pressable
      {...props}
      {...(!props.disabled && pressKeys(role, press))}
      role={role}
      onPress={press}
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
