import type { PropsWithChildren } from 'react';
import { createPortal } from 'react-dom';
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

/** Above the modal too. A press on it leaves the focus where it is. */
export function TopLayer({ children }: PropsWithChildren) {
  return createPortal(
    <div style={topLayer} onMouseDown={(event) => event.preventDefault()}>
      {children}
    </div>,
    document.body,
  );
}

const topLayer = { position: 'fixed', top: 0, left: 0, zIndex: 10_000 } as const;

const styles = StyleSheet.create({
  sheet: { marginTop: 'auto', maxHeight: '90%' },
  dialog: { margin: 'auto', width: 480, borderRadius: 16, overflow: 'hidden' },
});
