import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Stack } from '../layout';
import { Text } from '../text';
import { makeStyles, space } from '../theme';
import { Overlay, type OverlayProps } from './overlay';

/** Questions and menus rise from the bottom, where the thumb is. */
export function Sheet({ message, children, ...overlay }: OverlayProps & { message?: string }) {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const padding = { paddingBottom: bottom + space.sm, paddingLeft: left, paddingRight: right };
  return (
    <Overlay {...overlay}>
      <ScrollView style={styles.sheet} contentContainerStyle={padding}>
        <Stack gap="xs" style={styles.heading}>
          <Text role="heading" variant="title" numberOfLines={3}>
            {overlay.label}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
        </Stack>
        {children}
      </ScrollView>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  sheet: {
    flexGrow: 0,
    backgroundColor: colors.surface,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
  },
  heading: { padding: space.lg, paddingBottom: space.sm },
}));
