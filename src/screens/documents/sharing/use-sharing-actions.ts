import Clock from 'lucide-react-native/icons/clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import type { OpenDocument } from '@/data/document/open-document';
import { useNavigator } from '@/data/navigation';
import { useRead } from '@/data/reads';
import { listCopies } from '@/store/documents/history';
import type { MenuAction } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import { useShareDocument } from './use-share-document';

/** For the editor's menu. */
export function useSharingActions(open: OpenDocument, id: string): (MenuAction | false)[] {
  const { t } = useLocale();
  const navigation = useNavigator();
  const { shareAs } = useShareDocument(open);
  const copies = useRead(listCopies, id) ?? [];
  return [
    { label: t('sharing.asExcel'), icon: FileSpreadsheet, onPress: () => shareAs('excel') },
    copies.length > 0 && {
      label: t('sharing.history.title'),
      icon: Clock,
      onPress: () => navigation.push('History', { id }),
    },
  ];
}
