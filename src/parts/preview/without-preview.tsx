import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import type { PropsWithChildren } from 'react';

import { Button } from '@/ui/controls/button';
import type { Action } from '@/ui/controls/use-action';
import { EmptyState } from '@/ui/layout/empty-state';
import { Screen } from '@/ui/layout/screen';
import type { TopBarProps } from '@/ui/layout/top-bar';
import { useLocale } from '@/ui/theme/locale';

interface Props extends PropsWithChildren {
  bar: TopBarProps;
  chooseFile: Action;
}

/** Why a file cannot be read, where that is known. The children are other ways on. */
export function RefusedFile({
  reason,
  children,
  ...props
}: Props & { reason: string | undefined }) {
  const { t } = useLocale();
  return (
    <AskingForFile {...props}>
      <EmptyState
        icon={FileX}
        title={t('pricelists.preview.refused')}
        hint={reason ?? t('pricelists.preview.unreadable')}
      >
        {children}
      </EmptyState>
    </AskingForFile>
  );
}

/** A browser forgets the picked file when it reloads. */
export function NoFile({ title, hint, ...props }: Props & { title: string; hint: string }) {
  return (
    <AskingForFile {...props}>
      <EmptyState icon={FileUp} title={title} hint={hint} />
    </AskingForFile>
  );
}

function AskingForFile({ bar, chooseFile, children }: Props) {
  const { t } = useLocale();
  return (
    <Screen
      {...bar}
      footer={
        <Button variant="primary" label={t('pricelists.preview.chooseFile')} onPress={chooseFile} />
      }
    >
      {children}
    </Screen>
  );
}
