import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { installation } from '@/data/installation';
import { useRead, useStore } from '@/data/reads';
import { useToday } from '@/data/use-today';
import { calendarDateOf, daysBetween } from '@/domain/numbers/calendar-date';
import { bringBack } from '@/store/deleted/bring-back';
import { DAYS_KEPT, type Deletion, listDeletions } from '@/store/deleted/deletions';
import { Badge } from '@/ui/layout/badge';
import { EmptyState } from '@/ui/layout/empty-state';
import { Stack } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import { joinDetails } from '@/ui/lists/details';
import { List } from '@/ui/lists/list';
import { Row } from '@/ui/lists/row';
import { useDialogs } from '@/ui/overlays/dialogs';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

const DAYS_OF_WARNING = 3;
const KIND_NAMES = { project: 'home.project', template: 'templates.kind' } as const;

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useLocale();
  const deletions = useRead(listDeletions);
  const hint = t('projects.deleted.hint', { days: DAYS_KEPT });
  return (
    <Screen title={t('projects.deleted.title')} layout="fill">
      <List
        data={deletions}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DeletionRow deletion={item} />}
        ListHeaderComponent={
          deletions?.length ? (
            <Stack padded>
              <Text variant="detail">{hint}</Text>
            </Stack>
          ) : undefined
        }
        ListEmptyComponent={
          deletions && <EmptyState icon={Trash} title={t('projects.deleted.empty')} hint={hint} />
        }
      />
    </Screen>
  );
}

function DeletionRow({ deletion }: { deletion: Deletion }) {
  const { t } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();
  const { id, kind, clientName, numbers, deletedAt } = deletion;
  const kindName = t(
    kind === 'project' || kind === 'template' ? KIND_NAMES[kind] : `common.kinds.${kind}`,
  );
  const name = deletion.name || kindName;
  const detail = joinDetails(kindName, kind !== 'project' && numbers.join(), clientName);
  const count = Math.max(1, DAYS_KEPT - daysBetween(calendarDateOf(deletedAt), useToday()));

  async function offer() {
    const confirm = t('projects.deleted.bringBack');
    const holds = joinDetails(clientName, ...numbers);
    if (!(await dialogs.confirm({ title: name, message: holds, confirm }))) return;
    const { names, renumbered } = await bringBack(installation, store, id);
    const message = t('projects.deleted.broughtBack', { names: [...new Set(names)].join(', ') });
    const changes = renumbered.map((change) => t('projects.deleted.renumbered', change));
    if (changes.length > 0) await dialogs.notice({ title: message, message: changes.join('\n') });
    else showToast({ message });
  }

  return (
    <Row
      title={name}
      detail={detail}
      aside={
        <Badge
          tone={count > DAYS_OF_WARNING ? 'neutral' : 'warning'}
          label={t('home.daysLeft', { count })}
        />
      }
      onPress={offer}
    />
  );
}
