import type { Item } from '@/domain/catalogue/pricelist';
import type { DocumentHeader } from '@/domain/documents/document';
import { findPastLines, type Suggestion, suggestionsOf } from '@/domain/known-prices/suggestions';
import { SuggestionRow } from '@/parts/known-prices/suggestion-row';
import { useLatestLines } from '@/parts/known-prices/use-line-suggestions';
import { NoMatches } from '@/ui/layout/empty-state';
import { SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

interface Props {
  header: DocumentHeader;
  query: string;
  /** The few items that the search has found. */
  items: readonly Item[];
  onPress: (suggestion: Suggestion) => unknown;
}

/** The past lines that a search in the picker finds, below its items. */
export function PastMatches({ header, query, items, onPress }: Props) {
  const { t } = useLocale();
  const lines = findPastLines(useLatestLines(header, true), query);
  const suggestions = suggestionsOf(lines, items).filter(({ past }) => past);
  if (suggestions.length === 0) return items.length === 0 && <NoMatches />;
  return (
    <>
      <SectionHeading title={t('known.pastLines')} />
      {suggestions.map((suggestion) => (
        <SuggestionRow
          key={suggestion.key}
          {...{ suggestion, header }}
          onPress={() => onPress(suggestion)}
        />
      ))}
    </>
  );
}
