import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';

import { IconButton } from '../controls/button';
import { useInsets } from '../layout/insets';
import { Stack } from '../layout/layout';
import { useLocale } from '../theme/locale';
import { Text } from '../theme/text';
import { makeStyles, space, TARGET } from '../theme/theme';
import { Overlay, type OverlayProps } from './overlay';

/** Questions and menus rise from the bottom, where the thumb is. */
export function Sheet({ message, children, ...overlay }: OverlayProps & { message?: string }) {
  const { t } = useLocale();
  const styles = useStyles();
  const { bottom, left, right } = useInsets();
  const padding = { paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <Overlay {...overlay}>
      <ScrollView style={styles.sheet} contentContainerStyle={padding}>
        <Stack gap="xs" style={styles.heading}>
          <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
            {overlay.label}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
        </Stack>
        {children}
        <View style={styles.foot} />
        {/* Last, so that focus starts on the first answer. */}
        <View style={styles.close}>
          <IconButton
            label={t('common.close')}
            icon={X}
            color="muted"
            onPress={overlay.onDismiss}
          />
        </View>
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
  foot: { height: space.sm },
  title: { marginRight: TARGET - space.sm },
  close: { position: 'absolute', top: space.xs, right: space.xs },
  heading: { padding: space.lg, paddingBottom: space.sm },
}));
