import type { ReactNode } from 'react';

import { Touchable, type TouchableProps } from '../controls/touchable';
import { Box } from '../layout/box';
import { Inline, Spread } from '../layout/layout';
import { type Glyph, Icon } from '../theme/icon';
import { Text } from '../theme/text';
import { useTextSize } from '../theme/text-size';
import { type Color, makeStyles, space, TARGET } from '../theme/theme';

interface Props extends Partial<Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked'>> {
  title: string;
  detail?: string;
  detailColor?: Color;
  icon?: Glyph;
  /** An amount or a count, at the top right. */
  figure?: string;
  /** Under the figure: a badge, say. */
  aside?: ReactNode;
  /** A control of its own, beside the part that is tapped. */
  control?: ReactNode;
  /** Long titles are cut after this many lines. */
  titleLines?: number;
}

export function Row(props: Props) {
  const {
    title,
    detail,
    detailColor,
    icon,
    figure,
    aside,
    control,
    titleLines = 2,
    ...tap
  } = props;
  const styles = useRowStyles();
  const { isCramped } = useTextSize();
  const figures = !!(figure || aside) && (
    <Box style={isCramped ? styles.below : styles.aside}>
      {figure ? (
        <Text variant="strong" figure>
          {figure}
        </Text>
      ) : null}
      {aside}
    </Box>
  );
  const layout = [styles.content, !!control && (isCramped ? styles.ownLine : styles.besideControl)];
  const content = (
    <>
      {icon && <Icon glyph={icon} color="muted" size={22} />}
      <Spread grow aside={figures}>
        <Text variant="strong" numberOfLines={titleLines}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color={detailColor}>
            {detail}
          </Text>
        ) : null}
      </Spread>
    </>
  );

  return (
    <Inline
      gap="none"
      wrap={isCramped}
      style={[styles.row, tap['aria-checked'] === true && styles.checked]}
    >
      {tap.onPress ? (
        <Touchable {...tap} onPress={tap.onPress} style={layout}>
          {content}
        </Touchable>
      ) : (
        <Box style={layout}>{content}</Box>
      )}
      {control ? <Box style={styles.control}>{control}</Box> : null}
    </Inline>
  );
}

interface HeadingProps {
  title: string;
  /** At the right: a sum, or a button that adds to the section. */
  children?: ReactNode;
}

export function SectionHeading({ title, children }: HeadingProps) {
  const { isCramped } = useTextSize();
  const styles = useRowStyles();
  return (
    <Inline wrap={isCramped} style={styles.heading}>
      <Text
        role="heading"
        aria-level={2}
        variant="label"
        color="neutral"
        style={isCramped ? styles.wholeTitle : styles.grow}
      >
        {title}
      </Text>
      {children}
    </Inline>
  );
}

export const useRowStyles = makeStyles((colors) => ({
  row: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.divider },
  checked: { backgroundColor: colors.infoFill },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  aside: { alignItems: 'flex-end', gap: 2, maxWidth: '55%' },
  below: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  ownLine: { flexBasis: '100%' },
  besideControl: { paddingRight: space.xs },
  control: { marginLeft: 'auto', paddingRight: space.sm },
  heading: { minHeight: TARGET, paddingHorizontal: space.lg, paddingTop: space.xs, rowGap: 0 },
  grow: { flex: 1 },
  wholeTitle: { flexGrow: 1, flexShrink: 1 },
}));
