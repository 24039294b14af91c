import { ScrollView } from 'react-native';

import { Box } from '../layout/box';
import { Text } from '../theme/text';
import { makeStyles, RADIUS, space } from '../theme/theme';
import { Touchable } from './touchable';

interface Props<Value> {
  /** What is being chosen, for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** Two to four choices that share the width. */
export function Segments<Value>({ label, ...choice }: Props<Value>) {
  return (
    <Box role="radiogroup" aria-label={label} style={useStyles().segments}>
      <Options {...choice} shape="segment" />
    </Box>
  );
}

/** Filters, which scroll sideways when there are many. */
export function Chips<Value>({ label, ...choice }: Props<Value>) {
  const styles = useStyles();
  return (
    <Box>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <Box role="radiogroup" aria-label={label} style={styles.chips}>
          <Options {...choice} shape="chip" />
        </Box>
      </ScrollView>
    </Box>
  );
}

function Options<Value>(props: Omit<Props<Value>, 'label'> & { shape: 'segment' | 'chip' }) {
  const { options, value, onChange, shape } = props;
  const styles = useStyles();
  return options.map((option) => {
    const isChosen = option.value === value;
    return (
      <Touchable
        key={option.label}
        role="radio"
        aria-checked={isChosen}
        onPress={() => onChange(option.value)}
        style={shape === 'segment' && [styles.segment, isChosen && styles.chosen]}
      >
        <Box style={shape === 'chip' && [styles.chip, isChosen && styles.chosen]}>
          <Text variant="label" color={isChosen ? 'onSelected' : 'text'} style={styles.label}>
            {option.label}
          </Text>
        </Box>
      </Touchable>
    );
  });
}

const useStyles = makeStyles((colors) => {
  const outlined = { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface };
  return {
    segments: {
      ...outlined,
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: RADIUS,
      overflow: 'hidden',
    },
    segment: { flexGrow: 1, paddingHorizontal: space.sm },
    chips: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
    chip: { ...outlined, borderRadius: 18, paddingHorizontal: space.md, paddingVertical: 7 },
    chosen: { backgroundColor: colors.selected, borderColor: colors.selected },
    label: { textAlign: 'center', fontWeight: '500' },
  };
});
