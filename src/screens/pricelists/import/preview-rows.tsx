import { type PropsWithChildren, useState } from 'react';

import { type Change, CHANGES, type ReimportPlan } from '@/domain/catalogue/reimport';
import type { ImportPreview } from '@/import';
import { Stack } from '@/ui/layout/layout';
import { List } from '@/ui/lists/list';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { type Entry, EntryRow } from './entry-row';
import { Tabs } from './tabs';

const ROWS = ['accepted', 'rejected', 'skipped'] as const;
type Group = Change | (typeof ROWS)[number];

interface Props extends PropsWithChildren {
  preview: ImportPreview;
  plan: ReimportPlan | undefined;
}

/** The file's rows by what became of them and, on a re-import, by what they change. */
export function PreviewRows({ preview, plan, children }: Props) {
  const { t, format } = useLocale();
  const [chosen, setChosen] = useState<Group>();
  const hasRows = preview.missing.length === 0;
  const changes =
    plan && preview.accepted.length > 0
      ? CHANGES.map((value) => ({ value, entries: plan[value] })).filter(
          ({ entries }) => entries.length > 0,
        )
      : [];
  const rows = ROWS.map((value) => ({ value, entries: preview[value] })).filter(
    ({ value, entries }) => value !== 'skipped' || entries.length > 0,
  );
  const groups: { value: Group; entries: readonly Entry[] }[] = [...changes, ...rows];

  const usual = changes[0]?.value ?? (preview.rejected.length > 0 ? 'rejected' : 'accepted');
  const shown = groups.find(({ value }) => value === chosen)?.value ?? usual;
  const options = groups.map(({ value, entries }) => ({
    value,
    label: `${t(`pricelists.groups.${value}`)} ${format.count(entries.length)}`,
  }));

  return (
    <List
      data={groups.find(({ value }) => value === shown)?.entries}
      getItemType={() => shown}
      ListHeaderComponent={
        <>
          {children}
          {plan && preview.accepted.length > 0 && changes.length === 0 && (
            <Stack padded>
              <Text>{t('pricelists.reimport.unchanged')}</Text>
            </Stack>
          )}
          {hasRows && <Tabs options={options} value={shown} onChange={setChosen} />}
        </>
      }
      renderItem={({ item }) => <EntryRow entry={item} />}
    />
  );
}
