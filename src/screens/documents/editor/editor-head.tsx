import Lock from 'lucide-react-native/icons/lock';

import { isReadOnly } from '@/domain/document';
import { Banner } from '@/ui/banner';
import { Stack } from '@/ui/layout';
import { useLocale } from '@/ui/locale';

import type { DocumentProps } from '../with-document';
import { HeaderCard } from './header-card';
import { useStatusChange } from './use-status-change';

/** What scrolls away above the lines: anything that needs attention, then the header. */
export function EditorHead(props: DocumentProps) {
  const { header } = props.state.document;
  const { t } = useLocale();
  const moveTo = useStatusChange(props.open);

  return (
    <Stack padded>
      {isReadOnly(header) && (
        <Banner
          tone="success"
          icon={Lock}
          title={t('editor.locked')}
          actions={[{ label: t('editor.moveTo.draft'), onPress: () => moveTo('draft') }]}
        />
      )}
      <HeaderCard {...props} />
    </Stack>
  );
}
