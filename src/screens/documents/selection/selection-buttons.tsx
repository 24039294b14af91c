import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Diff from 'lucide-react-native/icons/diff';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Landmark from 'lucide-react-native/icons/landmark';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { isSearching } from '@/data/document/view';
import { useNavigator } from '@/data/navigation';
import {
  type LineIds,
  possibleTargets,
  withLinesStepped,
} from '@/domain/documents/arranging/moving';
import {
  adjustableLines,
  linesToRemove,
  makeOptional,
  possibleOptions,
  removeLines,
} from '@/domain/documents/arranging/selection';
import { moveToSection, stepLines } from '@/domain/documents/edits';
import { isForClient } from '@/domain/documents/kinds';
import { isCredit, isGoods } from '@/domain/documents/line';
import { shortened } from '@/domain/text';
import type { DocumentProps } from '@/parts/document/with-document';
import { Button, IconButton } from '@/ui/controls/button';
import { Inline } from '@/ui/layout/layout';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import { nameOf, sectionOptions } from '../editor/rows/heading-row';
import { usePriceToMarginAction } from '../margin/use-price-to-margin-action';
import { useDuplicateLines } from './use-duplicate-lines';

/** The question before a deletion names this many lines, and counts the rest. */
const NAMED_LINES = 8;
const NAME_LENGTH = 60;

/** The arrows stay under the thumb while the lines travel, and do for a screen reader what dragging does. */
export function SelectionButtons(props: DocumentProps & { selected: LineIds }) {
  const { open, state, selected: ids } = props;
  const { header, lines } = state.document;
  const { t } = useLocale();
  const dialogs = useDialogs();
  const navigation = useNavigator();
  const duplicate = useDuplicateLines(open);
  const priceToMargin = usePriceToMarginAction(state.document);
  const chosen = lines.filter(({ id }) => ids.has(id));
  const firstId = chosen[0]?.id ?? '';

  const step = (by: 1 | -1) => ({
    repeats: true,
    // During a search, a step would pass a line that is out of sight.
    disabled: isSearching(state.view) || !withLinesStepped(lines, ids, by),
    onPress() {
      open.edit(stepLines(ids, by));
      open.reveal(firstId);
    },
  });

  async function remove() {
    const removed = linesToRemove(lines, ids);
    const names = removed
      .slice(0, NAMED_LINES)
      .map((line) => shortened(nameOf(line, t), NAME_LENGTH));
    const unnamed = removed.length - names.length;
    const message = [...names, ...(unnamed > 0 ? [t('selection.andMore', { more: unnamed })] : [])];
    const title = t('selection.deleteQuestion', { count: removed.length });
    if (!(await dialogs.confirmDelete({ title, message: message.join('\n') }))) return;
    open.edit(removeLines(new Set(removed.map(({ id }) => id))));
    open.changeView({ selected: open.getState().document.lines.length > 0 ? new Set() : null });
  }

  function showActions() {
    const targets = sectionOptions(lines, possibleTargets(lines, ids), t);
    const adjustable = isForClient(header) ? adjustableLines(lines, ids) : [];
    const optional = isForClient(header) ? possibleOptions(lines, ids) : [];
    const areOptions = optional.every(({ option }) => option !== null);
    async function pickSection() {
      const id = await dialogs.choose({ title: t('selection.toSection'), options: targets });
      if (!id) return;
      open.edit(moveToSection(ids, id));
      open.reveal(firstId);
    }
    return dialogs.menu(t('selection.count', { count: chosen.length }), [
      targets.length > 0 && {
        label: t('selection.toSection'),
        icon: FolderInput,
        onPress: pickSection,
      },
      !chosen.every(isCredit) && {
        label: t('selection.copy'),
        icon: Copy,
        onPress: async () => open.changeView({ selected: new Set(await duplicate(ids)) }),
      },
      optional.length > 0 && {
        label: t(areOptions ? 'selection.notOptional' : 'selection.optional'),
        icon: SquareDashed,
        onPress: () => open.edit(makeOptional(ids, !areOptions)),
      },
      adjustable.length > 0 &&
        header.chargesTax && {
          label: t('selection.taxRate'),
          icon: Landmark,
          onPress: () => navigation.push('LinesTaxRate', { id: header.id }),
        },
      chosen.some((line) => isGoods(line) && line.unitPrice !== null) && {
        label: t('selection.changePrices'),
        icon: Diff,
        onPress: () => navigation.push('LinesPrices', { id: header.id }),
      },
      priceToMargin(),
      { label: t('common.delete'), icon: Trash, destructive: true, onPress: remove },
    ]);
  }

  return (
    <Inline wrap style={styles.buttons}>
      <IconButton icon={ArrowUp} label={t('selection.up')} {...step(-1)} />
      <IconButton icon={ArrowDown} label={t('selection.down')} {...step(1)} />
      <Inline wrap style={styles.buttons}>
        <Button
          grow
          label={t('selection.actions')}
          disabled={chosen.length === 0}
          onPress={showActions}
        />
        <Button
          grow
          variant="primary"
          label={t('common.done')}
          onPress={() => open.changeView({ selected: null })}
        />
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  buttons: { flexGrow: 1, flexShrink: 1, minWidth: 220, maxWidth: 480 },
});
