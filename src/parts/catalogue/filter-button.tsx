import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { Touchable } from '@/ui/controls/touchable';
import type { Action } from '@/ui/controls/use-action';
import { Inline } from '@/ui/layout/layout';
import { Icon } from '@/ui/theme/icon';
import { Text } from '@/ui/theme/text';
import { makeStyles, space } from '@/ui/theme/theme';

/** A chip that opens a choice, and is filled while that choice narrows the list. */
export function FilterButton(props: { label: string; isActive: boolean; onPress: Action }) {
  const styles = useStyles();
  const color = props.isActive ? 'onSelected' : 'text';
  return (
    <Touchable onPress={props.onPress} style={styles.shrink}>
      <Inline gap="xs" style={[styles.chip, props.isActive && styles.active]}>
        <Text variant="detail" color={color} numberOfLines={1} style={styles.shrink}>
          {props.label}
        </Text>
        <Icon glyph={ChevronDown} color={color} size={16} />
      </Inline>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  shrink: { flexShrink: 1 },
  chip: {
    borderWidth: 1,
    borderRadius: 18,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    paddingHorizontal: space.md,
    paddingVertical: 7,
  },
  active: { backgroundColor: colors.selected, borderColor: colors.selected },
}));
