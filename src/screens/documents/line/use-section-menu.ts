import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import ListTree from 'lucide-react-native/icons/list-tree';

import { useNavigator } from '@/data/navigation';
import { isForClient } from '@/domain/documents/kinds';
import type { Line } from '@/domain/documents/line';
import { SECTION_LEVELS } from '@/domain/documents/outline';
import { useAddLine } from '@/parts/document/use-add-line';
import type { DocumentProps } from '@/parts/document/with-document';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import { usePriceToMarginAction } from '../margin/use-price-to-margin-action';
import { useDuplicateLines } from '../selection/use-duplicate-lines';

export function useSectionMenu({ open, state }: DocumentProps, heading: Line) {
  const { id } = state.document.header;
  const { t } = useLocale();
  const dialogs = useDialogs();
  const navigation = useNavigator();
  const { blankLine } = useAddLine();
  const duplicate = useDuplicateLines(open);
  const priceToMargin = usePriceToMarginAction(state.document);

  return () =>
    dialogs.menu(heading.description, [
      heading.depth < SECTION_LEVELS - 1 && {
        label: t('line.section.addInside'),
        icon: ListTree,
        onPress: () => navigation.replace('Section', blankLine(id, heading.id)),
      },
      {
        label: t('line.section.move'),
        icon: ArrowUpDown,
        onPress() {
          open.startSelecting(heading.id);
          navigation.popTo('Editor', { id });
        },
      },
      {
        label: t('line.section.duplicate'),
        icon: Copy,
        async onPress() {
          const [lineId = heading.id] = await duplicate([heading.id]);
          navigation.replace('Section', { id, lineId });
        },
      },
      priceToMargin(heading.id),
      isForClient(state.document.header) && {
        label: t('templates.save'),
        icon: LayoutTemplate,
        async onPress() {
          await open.settle();
          navigation.push('SaveTemplate', { id, headingId: heading.id });
        },
      },
    ]);
}
