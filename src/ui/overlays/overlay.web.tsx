import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLUMN_WIDTH, useColors } from '../theme/theme';
import type { OverlayProps } from './overlay';

/** The browser's modal holds the keyboard's focus, and closes on Escape. */
export function Overlay({ label, onDismiss, children }: OverlayProps) {
  const isWide = useWindowDimensions().width > COLUMN_WIDTH;
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: useColors().scrim }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
      />
      <View style={[styles.sheet, isWide && styles.dialog]}>{children}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { marginTop: 'auto', maxHeight: '90%' },
  dialog: { margin: 'auto', width: 480, borderRadius: 16, overflow: 'hidden' },
});
