import { StyleSheet } from 'react-native';

import type { ProjectStatus } from '@/domain/directory/project';
import type { DocumentStatus } from '@/domain/documents/kinds';

import { useLocale } from '../theme/locale';
import { Text } from '../theme/text';
import { space, type Tone, useColors } from '../theme/theme';
import { Box } from './box';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  return (
    <Box style={[styles.badge, { backgroundColor: useColors()[`${tone}Fill`] }]}>
      <Text variant="caption" color={tone} style={styles.label}>
        {label}
      </Text>
    </Box>
  );
}

const STATUS_TONES: Record<DocumentStatus | ProjectStatus, Tone> = {
  draft: 'neutral',
  sent: 'info',
  accepted: 'success',
  rejected: 'danger',
  ordered: 'success',
  prospect: 'neutral',
  active: 'info',
  completed: 'success',
  cancelled: 'danger',
};

export function StatusBadge({ status }: { status: DocumentStatus | ProjectStatus }) {
  return <Badge label={useLocale().t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

const styles = StyleSheet.create({
  badge: { borderRadius: 12, paddingHorizontal: space.sm, paddingVertical: 2 },
  label: { fontWeight: '500' },
});
