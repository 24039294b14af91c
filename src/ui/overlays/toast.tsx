import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { announce } from '../controls/access';
import { Touchable } from '../controls/touchable';
import type { Action } from '../controls/use-action';
import { Inline } from '../layout/layout';
import { TOP_BAR_HEIGHT } from '../layout/top-bar';
import { Text } from '../theme/text';
import { useTextSize } from '../theme/text-size';
import { COLUMN_WIDTH, makeStyles, RADIUS, space, TARGET } from '../theme/theme';
import { useReducedMotion } from '../theme/use-reduced-motion';

interface Notice {
  message: string;
  action?: { label: string; onPress: Action };
  isError?: boolean;
}

export function showToast(notice: Notice) {
  const visibilityTime = notice.action || notice.isError ? 7_000 : 3_000;
  announce(notice.message);
  Toast.show({ type: 'notice', props: notice, visibilityTime });
}

/** At the top, since the total and the main action at the bottom must never be covered. */
export function ToastHost() {
  const topOffset = useSafeAreaInsets().top + TOP_BAR_HEIGHT + space.sm;
  const animationConfig = useReducedMotion() ? AT_ONCE : undefined;
  return <Toast {...{ config, topOffset, animationConfig }} />;
}

const AT_ONCE = { type: 'timing', duration: 0 } as const;

const config = {
  notice: ({ isVisible, props }: ToastConfigParams<Notice>) =>
    isVisible && <NoticeBar {...props} />,
};

function NoticeBar({ message, action, isError }: Notice) {
  const styles = useStyles();
  const color = isError ? 'danger' : 'onSelected';
  return (
    <Inline
      wrap={useTextSize().isCramped}
      role="alert"
      style={[styles.toast, isError && styles.error]}
    >
      <Text variant="detail" color={color} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            Toast.hide();
            return action.onPress();
          }}
        >
          <Text variant="label" color={color} style={styles.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  toast: {
    justifyContent: 'flex-end',
    rowGap: 0,
    width: '92%',
    maxWidth: COLUMN_WIDTH,
    minHeight: TARGET,
    paddingHorizontal: space.lg,
    borderRadius: RADIUS,
    backgroundColor: colors.selected,
    boxShadow: `0 2px 10px ${colors.scrim}`,
  },
  error: { backgroundColor: colors.dangerFill },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: space.md, fontWeight: '500' },
  action: { textAlign: 'right', textDecorationLine: 'underline' },
}));
