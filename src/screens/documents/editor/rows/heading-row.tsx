import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';

import type { OpenDocument } from '@/data/document/open-document';
import { useNavigator } from '@/data/navigation';
import { type DocumentKind, KINDS } from '@/domain/documents/kinds';
import { type Line, numbered } from '@/domain/documents/line';
import type { Section } from '@/domain/documents/outline';
import { hasNameLeftOut, isUnnamed, needsWords } from '@/domain/documents/readiness';
import type { Cents } from '@/domain/numbers/decimal';
import type { Translate } from '@/i18n/translator';
import { Touchable } from '@/ui/controls/touchable';
import { Box } from '@/ui/layout/box';
import { joinDetails } from '@/ui/lists/details';
import { Icon } from '@/ui/theme/icon';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { useTextSize } from '@/ui/theme/text-size';
import { makeStyles, space, TARGET } from '@/ui/theme/theme';

export interface RowProps<Shown extends Line = Line> {
  open: OpenDocument;
  documentId: string;
  kind: DocumentKind;
  line: Shown;
  amount: Cents;
  decimals: number;
  /** A section's. */
  number?: string;
  /** Undefined for what cannot be folded: a line, an empty section, and any during a search. */
  isFolded?: boolean;
  isCounted: boolean;
  readOnly: boolean;
}

/** A heading's number is shown apart from its name. */
export function nameOf(line: Line, t: Translate): string {
  if (isUnnamed(line)) return t('editor.unfinished');
  return line.kind === 'section' ? line.description : numbered(line);
}

/** A section of a client's bill has the client's number or none, since ours would contradict theirs. */
export const numberOf = (heading: Line, section: Section | undefined) =>
  heading.bill?.key ? heading.bill.number : section?.number;

/** Sections to choose from, by their headings' ids. */
export function sectionOptions(lines: readonly Line[], sections: readonly Section[], t: Translate) {
  return sections.flatMap((section) => {
    const line = lines[section.index];
    return line
      ? { value: line.id, label: `${numberOf(line, section)} ${nameOf(line, t)}`.trim() }
      : [];
  });
}

/** A line without an amount of its own: a section's heading, or a text. */
export const HeadingRow = memo(function HeadingRow(props: RowProps) {
  const { documentId, kind, line, amount, decimals, number, isCounted, readOnly } = props;
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const styles = useStyles();
  const { isCramped } = useTextSize();
  const name = nameOf(line, t);
  const isSection = line.kind === 'section';
  const title = joinDetails(
    name,
    isSection && line.choice !== null && t('editor.chooseOne'),
    !isCounted && t('editor.notChosen'),
  );
  const content = !isSection ? (
    <Text color={needsWords(line) ? 'danger' : 'text'} numberOfLines={4}>
      {name}
    </Text>
  ) : (
    <>
      <Text variant="label" color="muted">
        {number}
      </Text>
      <Text
        role="heading"
        aria-level={2}
        variant="label"
        color={hasNameLeftOut(line) ? 'danger' : 'neutral'}
        style={[styles.title, isCramped && styles.wholeTitle]}
      >
        {title}
      </Text>
      {KINDS[kind].hasTotals && amount !== 0n && (
        <Text variant="label" color="neutral" figure>
          {format.amount(amount, decimals)}
        </Text>
      )}
    </>
  );
  const style = isSection ? styles.heading : styles.text;
  const body = readOnly ? (
    <Box style={style}>{content}</Box>
  ) : (
    <Touchable
      style={style}
      onPress={() =>
        navigation.push(isSection ? 'Section' : 'Text', { id: documentId, lineId: line.id })
      }
    >
      {content}
    </Touchable>
  );
  if (!isSection) return body;
  return (
    <Box style={styles.row}>
      <FoldButton {...props} />
      {body}
    </Box>
  );
});

export function FoldButton({ open, line, isFolded }: Pick<RowProps, 'open' | 'line' | 'isFolded'>) {
  const { t } = useLocale();
  const styles = useStyles();
  if (isFolded === undefined) return <Box style={styles.fold} />;
  function toggle() {
    const folded = new Set(open.getState().view.folded);
    if (!folded.delete(line.id)) folded.add(line.id);
    open.changeView({ folded });
  }
  return (
    <Touchable
      repeats
      aria-label={t(isFolded ? 'editor.unfold' : 'editor.fold', { section: nameOf(line, t) })}
      style={styles.fold}
      onPress={toggle}
    >
      <Icon glyph={isFolded ? ChevronRight : ChevronDown} color="muted" />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.divider },
  fold: { width: TARGET, alignItems: 'center' },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    minHeight: TARGET,
    paddingRight: space.lg,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  wholeTitle: { flexBasis: '80%' },
  text: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
