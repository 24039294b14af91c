import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import PackageCheck from 'lucide-react-native/icons/package-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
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
import { useDialogs } from '@/ui/overlays/dialogs';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';

import { useDealActions } from '../agree/use-deal-actions';
import { useSharingActions } from '../sharing/use-sharing-actions';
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
  const sharingActions = useSharingActions(open, id);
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

  async function remove() {
    if (!(await askToDelete('documents', id, title))) return;
    await store.write(deleteDocument, id);
    allowLeaving();
    navigation.goBack();
  }

  const moves = nextStatuses(header).map((status) => ({
    label: t(`editor.moveTo.${status}`),
    icon: STATUS_ICONS[status],
    onPress: () => moveTo(status),
  }));
  const reorder = lines.length > 1 &&
    !isReadOnly(header) && {
      label: t('reorder.title'),
      icon: ArrowUpDown,
      onPress: () => navigation.push('Reorder', { id }),
    };
  const copyLabel = t(isForClient(header) ? 'editor.duplicateEstimate' : 'editor.duplicateList');

  return () =>
    dialogs.groupedMenu(title, [
      [...moves, ...sharingActions],
      [...dealActions, reorder, updatePrices],
      [
        { label: copyLabel, icon: Copy, onPress: duplicate },
        { label: t('projects.copyTo'), icon: FolderInput, onPress: copyToProject },
        order,
        { label: t('common.delete'), icon: Trash, destructive: true, onPress: remove },
      ],
    ]);
}
