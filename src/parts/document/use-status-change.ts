import type { OpenDocument } from '@/data/document/open-document';
import type { DocumentStatus } from '@/domain/documents/kinds';
import { WAIVABLE_DOUBTS } from '@/domain/documents/readiness';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import { useChangeStatus } from './use-change-status';
import { useReadyCheck } from './use-ready-check';

export function useStatusChange(open: OpenDocument) {
  const { t } = useLocale();
  const changeStatus = useChangeStatus(open);
  const { check } = useReadyCheck(open);
  const dialogs = useDialogs();

  return async (status: DocumentStatus) => {
    const { header } = await open.settle();
    if (header.signature) {
      const question = t('editor.reopenSigned', { returnObjects: true });
      if (!(await dialogs.confirm({ ...question, confirm: t('editor.moveTo.draft') }))) return;
    }
    // This records what has happened already, so only what would make the record wrong is asked.
    const isReady = () => check({ ignored: WAIVABLE_DOUBTS });
    if (status !== 'draft' && status !== 'rejected' && !(await isReady())) return;
    await changeStatus(status);
  };
}
