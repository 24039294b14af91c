import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useKeptRead, usePagedRead, useStore } from '@/data/reads';
import { distinctCategories, spellingsOf } from '@/domain/catalogue/categories';
import type { Item } from '@/domain/catalogue/pricelist';
import { type ListScope, listWithCategories } from '@/store/pricelists/read';
import { searchItems } from '@/store/pricelists/search-items';
import { useAction } from '@/ui/controls/use-action';
import { SearchField } from '@/ui/forms/fields/search-field';
import { NoMatches } from '@/ui/layout/empty-state';
import { Inline, Stack } from '@/ui/layout/layout';
import { List, type ListRef } from '@/ui/lists/list';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';
import { space } from '@/ui/theme/theme';

import { CategoryList } from './category-list';
import { FilterButton } from './filter-button';
import { ItemRow } from './item-row';

const FEW_ITEMS = 5;

interface Props extends ListScope {
  onPressItem: (item: Item) => unknown;
  /** Enter in the search. It is given a way to the first match, which also empties the search. */
  onEnter?: (takeFirst: () => Promise<Item | undefined>) => unknown;
  /** Makes the rows checkboxes. The owner toggles them in `onPressItem`. */
  selectedIds?: Pick<ReadonlySet<string>, 'has'>;
  /** Gives an item the price that a client may see. The supplier's other prices are then left out. */
  present?: (item: Item) => Item;
  /** What else a search may be meant for. It follows the items when they are few, or none. */
  renderMore?: (query: string, found: readonly Item[]) => ReactElement;
  /** Shown instead when there are no items at all. */
  empty: ReactElement;
}

/** Search, filters and rows, for a `Screen` whose layout is `fill`. */
export function ItemBrowser(props: Props) {
  const { kind, pricelistId, onPressItem, onEnter, selectedIds, present, empty } = props;
  const store = useStore();
  const { t } = useLocale();
  const dialogs = useDialogs();
  const [query, setQuery] = useState('');
  const [chosenListId, setChosenListId] = useState<string>();
  const [chosenCategory, setChosenCategory] = useState<string>();
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);

  const lists = useKeptRead(listWithCategories, { kind, pricelistId });
  const chosenList = lists?.find(({ id }) => id === chosenListId);
  const scope = { kind, pricelistId: pricelistId ?? chosenList?.id };
  const shownLists = chosenList ? [chosenList] : (lists ?? []);
  const categories = shownLists.flatMap((each) => each.categories);
  const category = chosenCategory && spellingsOf(chosenCategory, categories)[0];
  const inListOrder = pricelistId !== undefined;
  const { rows, loadMore } = usePagedRead(searchItems, { ...scope, category, query, inListOrder });

  // The rows on screen may be some keys behind a quick typist, so the search is made again.
  async function takeFirst() {
    const [first] = await store.read(
      searchItems,
      { ...scope, category, query },
      { offset: 0, limit: 1 },
    );
    if (first) setQuery('');
    return first;
  }
  const enter = useAction(() => query.trim() && onEnter?.(takeFirst));

  const list = useRef<ListRef>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, category, chosenListId]);

  // A keystroke leaves this as it is, so the rows are drawn only when they change.
  const spansLists = shownLists.length > 1;
  const renderItem = useCallback(
    ({ item }: { item: Item }) => (
      <ItemRow
        item={present ? { ...present(item), fullPrice: null, breaks: [] } : item}
        note={spansLists ? lists?.find(({ id }) => id === item.pricelistId)?.name : undefined}
        isSelected={selectedIds?.has(item.id)}
        onPress={() => onPressItem(item)}
      />
    ),
    [lists, onPressItem, present, selectedIds, spansLists],
  );

  if (!lists) return null;
  if (lists.every(({ itemCount }) => itemCount === 0)) return empty;
  if (isChoosingCategory) {
    const choose = (name: string | undefined) => {
      setChosenCategory(name);
      setIsChoosingCategory(false);
    };
    return (
      <CategoryList
        categories={distinctCategories(categories)}
        chosen={category}
        onChoose={choose}
      />
    );
  }

  const findsFew = rows && rows.length < FEW_ITEMS && query.trim() !== '';
  const more = findsFew ? props.renderMore?.(query, rows) : null;

  const chooseList = async () => {
    const options = [
      { value: '', label: t('pricelists.allLists') },
      ...lists.map(({ id, name }) => ({ value: id, label: name })),
    ];
    const title = t('pricelists.title');
    const id = await dialogs.choose({ title, options, chosen: chosenList?.id ?? '' });
    if (id !== undefined) setChosenListId(id);
  };

  return (
    <>
      <Stack gap="xs" style={styles.filters}>
        <SearchField
          label={t('pricelists.searchItems')}
          value={query}
          onChangeText={setQuery}
          {...(onEnter && {
            onSubmitEditing: enter,
            submitBehavior: 'submit',
            blurOnSubmit: false,
          })}
        />
        <Inline style={styles.chips}>
          {lists.length > 1 && (
            <FilterButton
              label={chosenList?.name ?? t('pricelists.allLists')}
              isActive={!!chosenList}
              onPress={chooseList}
            />
          )}
          {categories.length > 0 && (
            <FilterButton
              label={category ?? t('pricelists.allCategories')}
              isActive={!!category}
              onPress={() => setIsChoosingCategory(true)}
            />
          )}
        </Inline>
      </Stack>
      <List
        ref={list}
        data={rows}
        // By place, so that a new search rewrites the rows in view and need not mount them again.
        keyExtractor={(_item, index) => `${index}`}
        onEndReached={loadMore}
        ListEmptyComponent={rows && !more ? <NoMatches /> : null}
        ListFooterComponent={more}
        renderItem={renderItem}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  chips: { minHeight: space.xs },
});
