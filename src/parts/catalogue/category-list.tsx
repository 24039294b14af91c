import { useMemo, useState } from 'react';

import { isFoundBy } from '@/domain/directory/search-text';
import { SearchField } from '@/ui/forms/fields/search-field';
import { Stack } from '@/ui/layout/layout';
import { List } from '@/ui/lists/list';
import { OptionRow } from '@/ui/overlays/option-row';
import { useLocale } from '@/ui/theme/locale';

interface Props {
  categories: readonly string[];
  /** Undefined stands for all of them. */
  chosen?: string;
  /** Whether "All categories" comes first. */
  offersAll?: boolean;
  searchLabel?: string;
  onChoose: (category: string | undefined) => void;
}

/** Searchable and virtualised, since a supplier's list can have hundreds of categories. */
export function CategoryList({
  categories,
  chosen,
  offersAll = true,
  searchLabel,
  onChoose,
}: Props) {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const options = useMemo(() => {
    const matching = categories.filter((name) => isFoundBy(name, query));
    return (offersAll ? [undefined, ...matching] : matching).map((name) => ({ name }));
  }, [categories, offersAll, query]);

  return (
    <>
      <Stack padded>
        <SearchField
          label={searchLabel ?? t('pricelists.searchCategories')}
          value={query}
          onChangeText={setQuery}
        />
      </Stack>
      <List
        data={options}
        keyExtractor={({ name }) => name ?? ''}
        renderItem={({ item: { name } }) => (
          <OptionRow
            label={name ?? t('pricelists.allCategories')}
            isChosen={name === chosen}
            onPress={() => onChoose(name)}
          />
        )}
      />
    </>
  );
}
