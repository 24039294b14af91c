import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform, useWindowDimensions } from 'react-native';

import { type ButtonProps, IconButton } from '../controls/button';
import type { Glyph } from '../theme/icon';
import { useLocale } from '../theme/locale';
import { Text } from '../theme/text';
import { useTextSize } from '../theme/text-size';
import { makeStyles, space, TARGET } from '../theme/theme';
import { Box } from './box';
import { useInsets } from './insets';
import { Inline, Stack } from './layout';

export const TOP_BAR_HEIGHT = 60;
/** On average, in a title at its full size. */
const LETTER_WIDTH = 9.5;

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** `close` is for a task that is finished or abandoned, `back` for a place that is left. */
  exit?: 'back' | 'close' | 'none';
  /** Instead of going back, for a step within a screen. */
  onExit?: () => void;
  actions?: readonly (false | (ButtonProps & { icon: Glyph }))[];
}

/** Its content keeps to `maxWidth`, in line with the screen's column. */
export function TopBar(props: TopBarProps & { maxWidth: number | undefined }) {
  const { title, subtitle, exit = 'back', onExit, actions = [], maxWidth } = props;
  const { t } = useLocale();
  const styles = useStyles();
  const navigation = use(NavigationContext);
  const { top } = useInsets();
  useBackGesture(onExit);
  const buttons = actions.filter(Boolean).length + Number(exit !== 'none');
  const room = useWindowDimensions().width - buttons * TARGET - 2 * space.md;
  const isLong = title.length * LETTER_WIDTH * useTextSize().scale > room;

  return (
    <Box role="banner" style={[styles.bar, { paddingTop: top }]}>
      <Inline gap="none" style={[styles.content, { maxWidth }]}>
        {exit !== 'none' && (
          <IconButton
            label={t(`common.${exit}`)}
            icon={exit === 'back' ? ArrowLeft : X}
            color="onBar"
            onPress={onExit ?? (() => navigation?.goBack())}
          />
        )}
        <Stack grow gap="none" style={exit === 'none' ? styles.firstTitle : styles.title}>
          <Text
            role="heading"
            aria-level={1}
            variant={isLong ? 'barLongTitle' : 'barTitle'}
            color="onBar"
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="barDetail" color="onBarMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {actions.map(
          (action) => action && <IconButton key={action.label} color="onBar" {...action} />,
        )}
      </Inline>
    </Box>
  );
}

/**
 * In a step, no gesture leaves the whole screen. Android's leaves the step, as the bar's button
 * does. The swipe of iOS cannot, so it is off, and a signature's stroke is never taken for it.
 */
function useBackGesture(onExit: (() => void) | undefined) {
  const navigation = use(NavigationContext);
  const isStep = onExit !== undefined;
  // Setting an option draws the navigator again, so a screen without steps sets none.
  useEffect(() => {
    if (!isStep) return;
    navigation?.setOptions({ gestureEnabled: false });
    return () => navigation?.setOptions({ gestureEnabled: true });
  }, [navigation, isStep]);

  const goBack = useEffectEvent(() => {
    if (navigation?.isFocused() === false) return false;
    onExit?.();
    return true;
  });
  // Listens once: the latest listener is asked first, and that must be a sheet over the step.
  useEffect(() => {
    if (!isStep || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => goBack());
    return () => listener.remove();
  }, [isStep]);
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.bar },
  content: {
    width: '100%',
    minHeight: TOP_BAR_HEIGHT,
    alignSelf: 'center',
    paddingHorizontal: space.xs,
  },
  title: { paddingHorizontal: space.xs, paddingVertical: 2 },
  firstTitle: { paddingHorizontal: space.md },
}));
