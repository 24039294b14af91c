import { type PropsWithChildren, useState } from 'react';

import { type Change, CHANGES, type ReimportPlan } from '@/domain/catalogue/reimport';
import { Tabs } from '@/parts/preview/tabs';
import { Stack } from '@/ui/layout/layout';
import { List } from '@/ui/lists/list';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { type Entry, EntryRow } from './entry-row';

export interface RowGroup {
  name: Change | 'accepted' | 'rejected' | 'skipped';
  entries: readonly Entry[];
  /** Where `entries` are only the first few. */
  count?: number;
}

interface Props extends PropsWithChildren {
  /** What a re-import would change. `counts` are given where it holds only the first few of each kind. */
  plan: ReimportPlan | undefined;
  counts?: Record<Change, number>;
  /** The file's rows by what became of them. */
  rows: RowGroup[];
  /** Which of them is open at first, if nothing changes. */
  usual?: RowGroup['name'];
}

const sizeOf = ({ count, entries }: RowGroup) => count ?? entries.length;

/** The preview of a spreadsheet or a catalogue: a tab for each kind of change and of row. */
export function PreviewRows({ plan, counts, rows, usual, children }: Props) {
  const { t, format } = useLocale();
  const [chosen, setChosen] = useState<RowGroup['name']>();
  const changes = CHANGES.map((name): RowGroup => ({
    name,
    entries: plan?.[name] ?? [],
    count: counts?.[name],
  })).filter(sizeOf);
  const groups = [...changes, ...rows];
  const named = (wanted = changes[0]?.name ?? usual) => groups.find(({ name }) => name === wanted);
  const shown = named(chosen) ?? named() ?? groups[0];
  const more = shown ? sizeOf(shown) - shown.entries.length : 0;

  return (
    <List
      data={shown?.entries}
      getItemType={() => shown?.name}
      ListHeaderComponent={
        <>
          {children}
          {plan && changes.length === 0 && <Note text={t('pricelists.reimport.unchanged')} />}
          <Tabs
            tabs={groups.map((group) => ({
              name: group.name,
              label: t(`pricelists.groups.${group.name}`),
              count: sizeOf(group),
            }))}
            shown={shown?.name}
            onChoose={setChosen}
          />
        </>
      }
      ListFooterComponent={
        more > 0 ? <Note text={t('pricelists.trade.more', { more: format.count(more) })} /> : null
      }
      renderItem={({ item }) => <EntryRow entry={item} />}
    />
  );
}

function Note({ text }: { text: string }) {
  return (
    <Stack padded>
      <Text>{text}</Text>
    </Stack>
  );
}
