import { useEffect, useLayoutEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { announce } from '../controls/access';
import { Touchable } from '../controls/touchable';
import type { Action, WatchStaleness } from '../controls/use-action';
import { useInsets } from '../layout/insets';
import { TOP_BAR_HEIGHT } from '../layout/top-bar';
import { Text } from '../theme/text';
import { useTextSize } from '../theme/text-size';
import { COLUMN_WIDTH, makeStyles, RADIUS, space, TARGET } from '../theme/theme';

export interface ToastAction {
  label: string;
  onPress: Action;
  /** For an action that can stop being possible. The toast goes as soon as it has. */
  watch?: WatchStaleness;
}

interface Notice {
  message: string;
  action?: ToastAction;
  isError?: boolean;
  /** Shown even while toasts are held back: it answers a tap of whoever holds the device. */
  isUrgent?: boolean;
}

let latest: Notice | null = null;
let stopWatching: (() => void) | undefined;
let holds = 0;
const listeners = new Set<() => void>();

function setLatest(notice: Notice | null) {
  stopWatching?.();
  latest = notice;
  stopWatching = notice?.action?.watch?.(clearToasts);
  listeners.forEach((listener) => listener());
}

/** Takes the place of any toast that is showing. */
export function showToast(notice: Notice) {
  setLatest(notice);
}

function clearToasts() {
  setLatest(null);
}

/**
 * For a screen that someone else looks at. It takes away the toast that is showing, and the latest of
 * those that come meanwhile waits until the screen has closed.
 */
export function useHoldToasts() {
  useLayoutEffect(() => {
    holds++;
    clearToasts();
    return () => {
      holds--;
      listeners.forEach((listener) => listener());
    };
  }, []);
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function ToastHost() {
  const notice = useSyncExternalStore(subscribe, () =>
    holds && !latest?.isUrgent ? null : latest,
  );
  useEffect(() => clearToasts, []);
  return notice && <Toast notice={notice} />;
}

/** At the top, since the total and the main action at the bottom must never be covered. */
function Toast({ notice }: { notice: Notice }) {
  const { message, action, isError } = notice;
  const styles = useStyles();
  const { top } = useInsets();
  const color = isError ? 'danger' : 'onSelected';
  useEffect(() => {
    announce(notice.message);
    const timer = setTimeout(clearToasts, notice.action || notice.isError ? 7_000 : 3_000);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <View testID="toast" style={[styles.place, { top }]}>
      <View
        role="alert"
        style={[styles.toast, useTextSize().isCramped && styles.wrapped, isError && styles.error]}
        // A tap on the message puts it away.
        onStartShouldSetResponder={() => true}
        onResponderRelease={clearToasts}
      >
        <Text variant="detail" color={color} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              clearToasts();
              return action.onPress();
            }}
          >
            <Text variant="label" color={color} style={styles.action}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  place: {
    position: 'absolute',
    marginTop: TOP_BAR_HEIGHT + space.sm,
    width: '100%',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    width: '92%',
    maxWidth: COLUMN_WIDTH,
    minHeight: TARGET,
    paddingHorizontal: space.lg,
    borderRadius: RADIUS,
    backgroundColor: colors.selected,
    boxShadow: `0 2px 10px ${colors.scrim}`,
  },
  wrapped: { flexWrap: 'wrap' },
  error: { backgroundColor: colors.dangerFill },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: space.md, fontWeight: '500' },
  action: { textAlign: 'right', textDecorationLine: 'underline' },
}));
