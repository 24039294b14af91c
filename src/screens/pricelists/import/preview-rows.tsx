import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';

import { type Change, CHANGES, type ReimportPlan } from '@/domain/catalogue/reimport';
import { Touchable } from '@/ui/controls/touchable';
import { Stack } from '@/ui/layout/layout';
import { List } from '@/ui/lists/list';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { makeStyles, space } from '@/ui/theme/theme';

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
  const styles = useStyles();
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
          <View role={shown && 'tablist'} style={styles.tabs}>
            {groups.map((group) => (
              <Touchable
                key={group.name}
                role="tab"
                aria-selected={group === shown}
                onPress={() => setChosen(group.name)}
                style={[styles.tab, group === shown && styles.chosen]}
              >
                <Text
                  variant="label"
                  color={group === shown ? 'text' : 'muted'}
                  style={styles.label}
                >
                  {`${t(`pricelists.groups.${group.name}`)} ${format.count(sizeOf(group))}`}
                </Text>
              </Touchable>
            ))}
          </View>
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

const useStyles = makeStyles((colors) => ({
  // They wrap onto more rows, so that no count is ever out of view.
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderBottomWidth: 3,
    borderColor: colors.divider,
  },
  chosen: { borderColor: colors.selected },
  label: { textAlign: 'center' },
}));
