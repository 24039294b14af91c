import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useLocale } from '../theme/locale';

export interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Not a native modal: iOS would refuse to open the share sheet while that was still closing. */
export function Overlay({ onDismiss, children }: OverlayProps) {
  // Not a percentage: on iOS, Paper wraps the content in a view that is only as high as the content.
  const maxHeight = Math.round(useWindowDimensions().height * 0.85);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={useLocale().t('common.close')}
        style={styles.wrapper}
        contentContainerStyle={{ maxHeight }}
      >
        {children}
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
});
