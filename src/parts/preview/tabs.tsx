import { View } from 'react-native';

import { Touchable } from '@/ui/controls/touchable';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { makeStyles, space } from '@/ui/theme/theme';

interface Props<Name> {
  tabs: readonly { name: Name; label: string; count: number }[];
  shown: Name | undefined;
  onChoose: (name: Name) => void;
}

/** The groups of a preview's rows, each with how many it holds. */
export function Tabs<Name extends string>({ tabs, shown, onChoose }: Props<Name>) {
  const { format } = useLocale();
  const styles = useStyles();
  return (
    <View role={shown && 'tablist'} style={styles.tabs}>
      {tabs.map(({ name, label, count }) => (
        <Touchable
          key={name}
          role="tab"
          aria-selected={name === shown}
          onPress={() => onChoose(name)}
          style={[styles.tab, name === shown && styles.chosen]}
        >
          <Text variant="label" color={name === shown ? 'text' : 'muted'} style={styles.label}>
            {`${label} ${format.count(count)}`}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // They wrap onto more rows, so that no count is ever out of view.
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
