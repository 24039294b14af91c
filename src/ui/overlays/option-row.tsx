import Check from 'lucide-react-native/icons/check';
import { Platform, StyleSheet } from 'react-native';

import { Touchable } from '../controls/touchable';
import { Stack } from '../layout/layout';
import { type Glyph, Icon } from '../theme/icon';
import { Text } from '../theme/text';
import { space } from '../theme/theme';

export interface OptionLook {
  label: string;
  detail?: string;
  icon?: Glyph;
  destructive?: boolean;
}

interface Props extends OptionLook {
  isChosen?: boolean;
  onPress: () => void;
}

// A browser knows no selected button, and a phone no current one.
const CHOSEN = Platform.OS === 'web' ? { 'aria-current': true } : { 'aria-selected': true };

export function OptionRow(props: Props) {
  const { label, detail, icon, destructive, isChosen, onPress } = props;
  const color = destructive ? 'danger' : 'text';
  return (
    <Touchable onPress={onPress} {...(isChosen && CHOSEN)} style={styles.option}>
      {icon && <Icon glyph={icon} color={color} size={22} />}
      <Stack grow gap="none">
        <Text variant={isChosen ? 'strong' : 'body'} color={color}>
          {label}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </Stack>
      {isChosen && <Icon glyph={Check} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
