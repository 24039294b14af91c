import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '../controls/button';
import { type Glyph, Icon } from '../theme/icon';
import { Text } from '../theme/text';
import { useTextSize } from '../theme/text-size';
import { RADIUS, space, TARGET, type Tone, useColors } from '../theme/theme';
import { Inline, Stack } from './layout';

interface Props {
  title: string;
  detail?: string;
  icon?: Glyph;
  tone?: Tone;
  actions?: readonly ButtonProps[];
}

/** Something to know or to decide, which stays until it is dealt with. */
export function Banner({ title, detail, icon, tone = 'warning', actions = [] }: Props) {
  const fill = { backgroundColor: useColors()[`${tone}Fill`] };
  const { scale, isCramped } = useTextSize();
  // The least width that the message keeps before its actions go below it.
  const flexBasis = (actions.length > 1 || detail ? 190 : 140) * scale;
  return (
    <Inline wrap role={tone === 'danger' ? 'alert' : undefined} style={[styles.banner, fill]}>
      <Inline gap="md" style={[styles.message, { flexBasis }]}>
        {icon && !isCramped && <Icon glyph={icon} />}
        <Stack grow gap="none">
          <Text variant="label">{title}</Text>
          {detail ? (
            <Text variant="detail" color="text">
              {detail}
            </Text>
          ) : null}
        </Stack>
      </Inline>
      <Inline wrap gap="none" style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} variant="quiet" {...action} />
        ))}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: RADIUS,
    paddingLeft: space.md,
    paddingRight: space.xs,
    justifyContent: 'flex-end',
    columnGap: 0,
    rowGap: 0,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET,
    paddingVertical: space.sm,
    paddingRight: space.xs,
  },
  actions: { justifyContent: 'flex-end', maxWidth: '100%' },
});
