import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Text } from '../theme/text';
import { Stack } from './layout';

interface Props {
  label: string;
  /** From 0 to 1, where that is known. */
  done?: number;
}

export function Progress({ label, done }: Props) {
  return (
    <Stack gap="sm">
      <Text>{label}</Text>
      <View style={bar}>
        <ProgressBar
          aria-label={label}
          progress={done}
          indeterminate={done === undefined}
          style={bar}
        />
      </View>
    </Stack>
  );
}

const bar = { height: 8, borderRadius: 4 };
