import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { Icon } from '@/ui/icon';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { makeStyles, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { Action } from '@/ui/use-action';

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
