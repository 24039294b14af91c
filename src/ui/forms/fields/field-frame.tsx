import { type ReactNode, useEffect } from 'react';

import { announce } from '../../controls/access';
import { Box } from '../../layout/box';
import { Inline, Stack } from '../../layout/layout';
import { fontLength } from '../../theme/font';
import { Text } from '../../theme/text';
import { useTextSize } from '../../theme/text-size';
import { makeStyles, RADIUS, space } from '../../theme/theme';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shares a row's width with its neighbours. `wide` has room for a long figure and its unit. */
  grow?: boolean | 'wide';
  /** At the right, inside the outline: a unit or a button. */
  trailing?: ReactNode;
}

interface Props extends FieldProps {
  isFocused?: boolean;
  /** Of the error or hint, for the input to refer to. */
  noteId?: string;
  /** Fills the outline, under the label, so that a tap anywhere in the field reaches it. */
  children: ReactNode;
  below?: ReactNode;
}

export function FieldFrame({
  label,
  error,
  hint,
  grow,
  trailing,
  isFocused,
  noteId,
  children,
  below,
}: Props) {
  const styles = useFieldStyles();
  const { scale } = useTextSize();
  const flexBasis = (grow === 'wide' ? LEAST_WIDTH * 2 : LEAST_WIDTH) * scale;
  return (
    <Stack gap="xs" style={!!grow && [styles.grow, { flexBasis }]}>
      <Inline
        gap="none"
        style={[styles.outline, isFocused && styles.focused, !!error && styles.invalid]}
      >
        <Box style={styles.body}>
          <Text
            aria-hidden
            variant="caption"
            color={error ? 'danger' : 'muted'}
            style={styles.label}
          >
            {label}
          </Text>
          {children}
        </Box>
        {trailing}
      </Inline>
      {error ? <FieldError id={noteId} message={error} /> : null}
      {hint && !error ? (
        <Text id={noteId} variant="caption">
          {hint}
        </Text>
      ) : null}
      {below}
    </Stack>
  );
}

export function FieldError({ id, message }: { id?: string; message: string }) {
  useEffect(() => announce(message), [message]);
  return (
    <Text id={id} role="alert" variant="detail" color="danger">
      {message}
    </Text>
  );
}

const LABEL_HEIGHT = 22;
const LEAST_WIDTH = 80;

export const useFieldStyles = makeStyles((colors) => ({
  grow: { flexGrow: 1, flexShrink: 1 },
  outline: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.selected, boxShadow: `0 0 0 1px ${colors.selected}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  body: { flex: 1, minWidth: 0 },
  label: { paddingTop: 6, paddingLeft: space.md, pointerEvents: 'none' },
  value: {
    minHeight: 52,
    marginTop: -LABEL_HEIGHT,
    paddingTop: LABEL_HEIGHT + 1,
    paddingBottom: 7,
    paddingHorizontal: space.md,
    borderRadius: RADIUS,
  },
  input: { fontSize: fontLength(16), color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
  suffix: { paddingRight: space.md, paddingTop: LABEL_HEIGHT - 6 },
}));
