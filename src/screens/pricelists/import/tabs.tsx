import { View } from 'react-native';

import { Touchable } from '@/ui/controls/touchable';
import { Text } from '@/ui/theme/text';
import { makeStyles, space } from '@/ui/theme/theme';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** They wrap onto more rows, so that no count is ever out of view. */
export function Tabs<Value>({ options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isChosen && styles.chosen]}
          >
            <Text variant="label" color={isChosen ? 'text' : 'muted'} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderBottomWidth: 3,
    borderColor: colors.divider,
  },
  chosen: { borderColor: colors.selected },
  label: { textAlign: 'center' },
}));
