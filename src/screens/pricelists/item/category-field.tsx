import { useRead } from '@/data/reads';
import { fold } from '@/domain/directory/search-text';
import { listCategories, type ListScope } from '@/store/pricelists/read';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/forms/fields/text-field';
import { Inline } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';

const SUGGESTIONS = 3;

interface Props {
  scope: ListScope;
  value: string;
  onChange: (category: string) => void;
}

/** Free text that suggests the list's categories, so that one does not get two spellings. */
export function CategoryField({ scope, value, onChange }: Props) {
  const { t } = useLocale();
  const categories = useRead(listCategories, scope) ?? [];
  const typed = fold(value.trim());
  const isOpen = typed !== '' && !categories.includes(value);
  const suggestions = isOpen ? categories.filter((name) => fold(name).includes(typed)) : [];
  return (
    <TextField
      label={t('import.role.category')}
      value={value}
      onChangeText={onChange}
      below={
        suggestions.length > 0 && (
          <Inline wrap>
            {suggestions.slice(0, SUGGESTIONS).map((name) => (
              <Button key={name} variant="quiet" label={name} onPress={() => onChange(name)} />
            ))}
          </Inline>
        )
      }
    />
  );
}
