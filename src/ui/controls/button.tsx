import { createContext, memo, type RefObject, use, useImperativeHandle } from 'react';

import { type Glyph, Icon } from '../theme/icon';
import { Text } from '../theme/text';
import { useTextSize } from '../theme/text-size';
import { type Color, makeStyles, RADIUS, space } from '../theme/theme';
import { Touchable } from './touchable';
import { type Action, useAction } from './use-action';

/** What the amber button of a form does, so that Enter in a field can do the same. */
export const MainAction = createContext<RefObject<(() => void) | null> | null>(null);

export interface ButtonProps {
  label: string;
  onPress: Action;
  icon?: Glyph;
  disabled?: boolean;
  /** Is meant to be tapped several times in a row, like Undo. */
  repeats?: boolean;
}

const INK = {
  primary: 'onAccent',
  outlined: 'text',
  danger: 'danger',
  quiet: 'text',
} as const satisfies Record<string, Color>;

interface Props extends ButtonProps {
  /** A screen has one `primary`, the amber one. */
  variant?: keyof typeof INK;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Button(props: Props) {
  const press = useAction(props.onPress);
  const mainAction = use(MainAction);
  const isMain = props.variant === 'primary' && !props.disabled;
  useImperativeHandle(isMain ? mainAction : null, () => press);
  return <ButtonFace {...props} onPress={press} />;
}

const ButtonFace = memo(function ButtonFace({
  label,
  icon,
  variant = 'outlined',
  grow,
  ...props
}: Props) {
  const styles = useStyles();
  const isQuiet = variant === 'quiet';
  // The amber button says it all in words, and gives up its icon so that two buttons share a row.
  const showsIcon = !useTextSize().isCramped || variant !== 'primary';
  return (
    <Touchable {...props} style={[styles.button, styles[variant], grow && styles.grow]}>
      {icon && showsIcon && <Icon glyph={icon} color={INK[variant]} />}
      <Text
        variant={isQuiet ? 'label' : 'strong'}
        color={INK[variant]}
        style={[styles.label, isQuiet && styles.link]}
      >
        {label}
      </Text>
    </Touchable>
  );
});

type IconButtonProps = ButtonProps & { icon: Glyph; color?: Color };

export function IconButton(props: IconButtonProps) {
  return <IconFace {...props} onPress={useAction(props.onPress)} />;
}

const IconFace = memo(function IconFace({ label, icon, color, ...props }: IconButtonProps) {
  return (
    <Touchable {...props} aria-label={label} style={useStyles().iconButton}>
      <Icon glyph={icon} color={color} size={22} />
    </Touchable>
  );
});

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: RADIUS,
  },
  primary: { backgroundColor: colors.accent },
  outlined: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  danger: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.surface },
  quiet: { minHeight: 48, paddingHorizontal: space.sm },
  grow: { flexGrow: 1, minWidth: '40%' },
  label: { flexShrink: 1, textAlign: 'center', fontWeight: '700' },
  link: { textDecorationLine: 'underline' },
  iconButton: { alignItems: 'center', borderRadius: RADIUS },
}));
