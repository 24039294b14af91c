import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import { View } from 'react-native';

import { isReadOnly } from '@/domain/documents/document';
import { isSection } from '@/domain/documents/line';
import { outline } from '@/domain/documents/outline';
import type { DocumentProps } from '@/parts/document/with-document';
import { Button, type ButtonProps, IconButton } from '@/ui/controls/button';
import { SearchField } from '@/ui/forms/fields/search-field';
import { Inline } from '@/ui/layout/layout';
import { useDialogs } from '@/ui/overlays/dialogs';
import type { Glyph } from '@/ui/theme/icon';
import { useLocale } from '@/ui/theme/locale';
import { useTextSize } from '@/ui/theme/text-size';
import { makeStyles, space } from '@/ui/theme/theme';

import { sectionOptions } from './rows/heading-row';

/** The ways around a long document: search, a jump to a section, and folding all of them. */
export function FindBar({ open, state: { document, view } }: DocumentProps) {
  const { header, lines } = document;
  const { t } = useLocale();
  const dialogs = useDialogs();
  const styles = useStyles();
  const headingIds = lines.filter(isSection).map(({ id }) => id);
  const isFolded = headingIds.some((id) => view.folded.has(id));

  async function jump() {
    const options = sectionOptions(lines, [...outline(lines).sections.values()], t);
    const id = await dialogs.choose({ title: t('editor.find.jump'), options });
    if (!id) return;
    const folded = new Set([...view.folded].filter((other) => other !== id));
    open.changeView({ query: null, folded });
    open.reveal(id, 0);
  }

  function foldOrUnfold() {
    open.changeView({ query: '', folded: new Set(isFolded ? [] : headingIds) });
    // The list keeps its offset, which would show only the last of the headings.
    if (!isFolded && lines[0]) open.reveal(lines[0].id, 0);
  }

  return (
    <View style={styles.bar}>
      <SearchField
        autoFocus
        label={t('editor.find.search')}
        value={view.query ?? ''}
        onChangeText={(query) => open.changeView({ query })}
      />
      <Inline wrap gap="none">
        {headingIds.length > 0 && (
          <>
            <Tool icon={TableOfContents} label={t('editor.find.jump')} onPress={jump} />
            <Tool
              icon={isFolded ? UnfoldVertical : FoldVertical}
              label={t(isFolded ? 'editor.find.unfoldAll' : 'editor.find.foldAll')}
              onPress={foldOrUnfold}
            />
          </>
        )}
        {!view.selected && !isReadOnly(header) && (
          <Tool
            icon={ListChecks}
            label={t('selection.select')}
            onPress={() => open.changeView({ selected: new Set() })}
          />
        )}
      </Inline>
    </View>
  );
}

/** With large text, the words would leave the lines no room. */
function Tool(props: ButtonProps & { icon: Glyph }) {
  return useTextSize().isCramped ? (
    <IconButton {...props} />
  ) : (
    <Button variant="quiet" {...props} />
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    padding: space.sm,
    paddingBottom: 0,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
