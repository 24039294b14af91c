import type { OpenDocument } from '@/data/document/open-document';
import type { DocumentStatus } from '@/domain/documents/kinds';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import { useSettleAgreement } from './agreement-question';
import { useChangeStatus } from './use-change-status';

export function useStatusChange(open: OpenDocument) {
  const { t } = useLocale();
  const changeStatus = useChangeStatus(open);
  const settleAgreement = useSettleAgreement(open);
  const dialogs = useDialogs();

  return async (status: DocumentStatus) => {
    const { header } = await open.settle();
    if (header.signature) {
      const question = t('editor.reopenSigned', { returnObjects: true });
      if (!(await dialogs.confirm({ ...question, confirm: t('editor.moveTo.draft') }))) return;
    }
    if ((status === 'sent' || status === 'accepted') && !(await settleAgreement())) return;
    await changeStatus(status);
  };
}
