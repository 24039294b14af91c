import type { ReactNode } from 'react';

import { Stack } from '@/ui/layout';
import { useLocale } from '@/ui/locale';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { BackupRows } from './backup-rows';
import { CopyRows } from './copy-rows';
import { useCopies } from './use-copies';
import { useRestore } from './use-restore';

export function BackupScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title={t('backup.title')}>
      <BackupRows />
      <CopyRows copies={useCopies() ?? []} onRestore={useRestore().fromCopy} />
      <Stack padded>
        <Text variant="detail">{t('backup.copies.hint')}</Text>
      </Stack>
    </Screen>
  );
}
