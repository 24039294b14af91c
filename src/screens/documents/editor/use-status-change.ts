import type { DocumentStatus } from '@/domain/document';
import type { OpenDocument } from '@/store/documents/open-document';
import { changeStatus } from '@/store/documents/status';
import { useLocale } from '@/ui/locale';
import { useDialogs } from '@/ui/overlays/dialogs';

import { useStore } from '../../common/store';

export function useStatusChange(open: OpenDocument) {
  const { t } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();

  return async (status: DocumentStatus) => {
    const { header } = await open.settle();
    if (header.signature) {
      const question = t('editor.reopenSigned', { returnObjects: true });
      if (!(await dialogs.confirm({ ...question, confirm: t('editor.moveTo.draft') }))) return;
    }
    await store.write(changeStatus, header.id, status);
  };
}
