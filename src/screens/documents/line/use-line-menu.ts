import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import ListTree from 'lucide-react-native/icons/list-tree';
import Rows from 'lucide-react-native/icons/rows-3';
import Tags from 'lucide-react-native/icons/tags';
import TextIcon from 'lucide-react-native/icons/text-align-start';

import { useNavigator } from '@/data/navigation';
import { isFixed } from '@/domain/bills/lock';
import { fieldsOf, type Line } from '@/domain/documents/line';
import { isAlternative } from '@/domain/documents/outline';
import { useAddLine } from '@/parts/document/use-add-line';
import type { DocumentProps } from '@/parts/document/with-document';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import { useDuplicateLines } from '../selection/use-duplicate-lines';

export function useLineMenu({ open, state }: DocumentProps, line: Line) {
  const { header, lines } = state.document;
  const { t } = useLocale();
  const dialogs = useDialogs();
  const navigation = useNavigator();
  const duplicateLines = useDuplicateLines(open);
  const { blankLine } = useAddLine();

  async function duplicate() {
    const [lineId = line.id] = await duplicateLines([line.id]);
    navigation.replace('Line', { id: header.id, lineId });
  }

  async function openRecipe() {
    await open.settle();
    navigation.push('LineRecipe', { id: header.id, lineId: line.id });
  }

  return () =>
    dialogs.menu(line.description, [
      lines.length > 1 &&
        !isFixed(header, line) && {
          label: t('line.move'),
          icon: ArrowUpDown,
          onPress() {
            open.startSelecting(line.id);
            navigation.popTo('Editor', { id: header.id });
          },
        },
      // A heading here would end the choice, and the alternatives below it would all be counted.
      !isAlternative(lines, lines.indexOf(line)) &&
        !isFixed(header, line) && {
          label: t('line.startSection'),
          icon: Rows,
          onPress: () =>
            navigation.replace('Section', { ...blankLine(header.id), aboveId: line.id }),
        },
      {
        label: t('line.addText'),
        icon: TextIcon,
        onPress: () => navigation.replace('Text', { ...blankLine(header.id), belowId: line.id }),
      },
      { label: t('line.duplicate'), icon: Copy, onPress: duplicate },
      fieldsOf(line).sourceItemId === null && {
        label: t('pricelists.item.saveLine'),
        icon: Tags,
        onPress: () => navigation.navigate('SaveLine', { id: header.id, lineId: line.id }),
      },
      line.kind === 'work' && { label: t('recipes.title'), icon: ListTree, onPress: openRecipe },
    ]);
}
