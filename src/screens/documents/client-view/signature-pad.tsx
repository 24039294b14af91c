import { useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { pathOf, type Point, type Stroke } from '@/domain/documents/signature';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { makeStyles, RADIUS, space, useColors } from '@/ui/theme/theme';

interface Props {
  strokes: readonly Stroke[];
  onChange: (change: (strokes: readonly Stroke[]) => readonly Stroke[]) => void;
}

const HEIGHT = 160;

/** Takes a finger, a pen or a mouse. Keep it out of anything that scrolls. */
export function SignaturePad({ strokes, onChange }: Props) {
  const { t } = useLocale();
  const styles = useStyles();
  const corner = useRef<Point>([0, 0]);
  const width = useRef(Infinity);

  // From the page, since a location is relative to whichever view the finger has strayed over.
  function pointOf({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Point {
    const within = (value: number, most: number) => Math.max(0, Math.min(value, most));
    const [left, top] = corner.current;
    return [within(pageX - left, width.current), within(pageY - top, HEIGHT)];
  }

  function start(event: GestureResponderEvent) {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    corner.current = [pageX - locationX, pageY - locationY];
    const point = pointOf(event);
    onChange((all) => [...all, [point]]);
  }

  function draw(event: GestureResponderEvent) {
    const point = pointOf(event);
    onChange((all) => [...all.slice(0, -1), [...(all.at(-1) ?? []), point]]);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('signing.pad')}
      onLayout={({ nativeEvent }) => {
        width.current = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={start}
      onResponderMove={draw}
      style={[styles.pad, browserLeavesTouchesAlone]}
    >
      <View style={styles.paper}>
        <Text variant="detail" style={styles.prompt}>
          {t('signing.pad')}
        </Text>
        <Svg width="100%" height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Path
            d={pathOf(strokes)}
            stroke={useColors().text}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
            fill="none"
          />
        </Svg>
      </View>
    </View>
  );
}

const browserLeavesTouchesAlone = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

const useStyles = makeStyles((colors) => ({
  pad: {
    height: HEIGHT,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.sunken,
    overflow: 'hidden',
  },
  paper: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'none' },
  prompt: {
    marginHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));
