import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderInput from 'lucide-react-native/icons/folder-input';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PackageCheck from 'lucide-react-native/icons/package-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';

import { useNavigator } from '@/data/navigation';
import { useStore } from '@/data/reads';
import { isReadOnly, nextStatuses } from '@/domain/documents/document';
import { isExtraWork, isForClient } from '@/domain/documents/kinds';
import { useDeleteQuestion } from '@/parts/directory/use-delete-question';
import { useCopyCurrency } from '@/parts/document/use-copy-currency';
import { useStatusChange } from '@/parts/document/use-status-change';
import type { DocumentProps } from '@/parts/document/with-document';
import { duplicateDocument } from '@/store/documents/create';
import { deleteDocument } from '@/store/documents/delete';
import { listCopies } from '@/store/documents/history';
import { type MenuAction, useDialogs } from '@/ui/overlays/dialogs';
import { showToast } from '@/ui/overlays/toast';
import type { Glyph } from '@/ui/theme/icon';
import { useLocale } from '@/ui/theme/locale';

import { useDealActions } from '../agree/use-deal-actions';
import { usePriceToMarginAction } from '../margin/use-price-to-margin-action';
import { useShareDocument } from '../sharing/use-share-document';
import { useOrderingActions } from './use-ordering-actions';

const STATUS_ICONS = {
  draft: RotateCcw,
  sent: Send,
  accepted: CircleCheck,
  rejected: CircleX,
  ordered: PackageCheck,
};

export function useEditorMenu({ open, state }: DocumentProps, allowLeaving: () => void) {
  const { header, lines } = state.document;
  const { id, title } = header;
  const { t } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();
  const navigation = useNavigator();
  const askToDelete = useDeleteQuestion();
  const currencyFor = useCopyCurrency();
  const moveTo = useStatusChange(open);
  const dealActions = useDealActions(state.document);
  const priceToMargin = usePriceToMarginAction(state.document);
  const { shareAs } = useShareDocument(open);
  const { order, updatePrices } = useOrderingActions({ open, state });

  async function duplicate() {
    await open.settle();
    // A duplicate of extra work stays in the currency of its estimate.
    const currency = isExtraWork(header) ? header.currency : await currencyFor(header);
    if (!currency) return;
    const copyId = await store.write(duplicateDocument, id, header.projectId, currency);
    navigation.replace('Editor', { id: copyId });
    showToast({ message: t('editor.duplicated') });
  }

  async function copyToProject() {
    await open.settle();
    navigation.push('CopyToProject', { id });
  }

  async function saveAsTemplate() {
    await open.settle();
    navigation.push('SaveTemplate', { id });
  }

  async function remove() {
    if (!(await askToDelete('documents', id, title))) return;
    await store.write(deleteDocument, id);
    allowLeaving();
    navigation.goBack();
  }

  /** An entry that opens a menu of its own, and names what is in it. */
  function group(label: string, icon: Glyph, actions: (MenuAction | false)[]): MenuAction | false {
    const detail = actions.flatMap((action) => (action ? action.label : [])).join(', ');
    return detail !== '' && { label, icon, detail, onPress: () => dialogs.menu(label, actions) };
  }

  // The first menu has nine entries at its fullest, so anything new belongs in one of its groups.
  return async function showMenu() {
    const copies = await store.read(listCopies, id);
    const moves = nextStatuses(header).map((status) => ({
      label: t(`editor.moveTo.${status}`),
      icon: STATUS_ICONS[status],
      onPress: () => moveTo(status),
    }));
    const others = [
      ...moves.slice(2),
      header.bill !== null && {
        label: t('bill.title'),
        icon: FileLock,
        onPress: () => navigation.push('Bill', { id }),
      },
      copies.length > 0 && {
        label: t('sharing.history.title'),
        icon: Clock,
        onPress: () => navigation.push('History', { id }),
      },
      { label: t('projects.copyTo'), icon: FolderInput, onPress: copyToProject },
      isForClient(header) &&
        lines.length > 0 && {
          label: t('templates.save'),
          icon: LayoutTemplate,
          onPress: saveAsTemplate,
        },
    ];
    await dialogs.menu(title, [
      ...moves.slice(0, 2),
      { label: t('sharing.asExcel'), icon: FileSpreadsheet, onPress: () => shareAs('excel') },
      order,
      lines.length > 1 &&
        !isReadOnly(header) && {
          label: t('selection.title'),
          icon: ListChecks,
          onPress: () => open.changeView({ selected: new Set() }),
        },
      group(t('editor.menu.prices'), Tag, [...dealActions, priceToMargin(), updatePrices]),
      {
        label: t(isForClient(header) ? 'editor.duplicateEstimate' : 'editor.duplicateList'),
        icon: Copy,
        onPress: duplicate,
      },
      group(t('editor.menu.others'), Ellipsis, others),
      { label: t('common.delete'), icon: Trash, destructive: true, onPress: remove },
    ]);
  };
}
