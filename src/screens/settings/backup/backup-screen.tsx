import type { ReactNode } from 'react';

import { useRestore } from '@/parts/files/use-restore';
import { useSnapshots } from '@/parts/files/use-snapshots';
import { Stack } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { BackupRows } from './backup-rows';
import { SnapshotRows } from './snapshot-rows';

export function BackupScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title={t('backup.title')}>
      <BackupRows />
      <SnapshotRows snapshots={useSnapshots() ?? []} onRestore={useRestore().fromSnapshot} />
      <Stack padded>
        <Text variant="detail">{t('backup.copies.hint')}</Text>
      </Stack>
    </Screen>
  );
}
