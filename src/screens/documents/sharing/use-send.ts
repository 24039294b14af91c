import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';

import type { Logo } from '@/domain/directory/logo';
import { fileName } from '@/domain/documents/file-name';
import type { Printable } from '@/domain/documents/printable';
import { toHtml } from '@/export/html/html';
import { PAPER } from '@/export/paper';
import { toSheet } from '@/export/workbook/workbook';
import type { Translate } from '@/i18n/translator';
import { useShareFile } from '@/parts/files/use-share-file';
import { useWorkbookFile } from '@/parts/files/use-workbook-file';
import { ATTACHES_TO_MAIL, mailFile } from '@/platform/mail';
import type { Deliver, ShareOutcome } from '@/platform/outgoing';
import { printPdf } from '@/platform/print';
import { PAGE_MARGIN } from '@/spreadsheet/write/worksheet';
import type { Option } from '@/ui/overlays/dialogs';

export type Format = 'excel' | 'pdf' | 'email';

const ICONS = { excel: FileSpreadsheet, pdf: FileText, email: Mail };

export function formatOptions(t: Translate): Option<Format>[] {
  const formats: Format[] = ATTACHES_TO_MAIL ? ['excel', 'pdf', 'email'] : ['excel', 'pdf'];
  return formats.map((value) => ({
    value,
    icon: ICONS[value],
    label: t(`sharing.formats.${value}`),
    detail: t(`sharing.formatHints.${value}`),
  }));
}

/** Makes the file and hands it over. It changes nothing that is stored. */
export function useSend() {
  const shareFile = useShareFile();
  const workbookFile = useWorkbookFile();

  return async (
    format: Format,
    printable: Printable,
    logo: Logo | null,
    onSaved?: () => unknown,
  ): Promise<ShareOutcome> => {
    const share: Deliver = (file) => shareFile(file, onSaved);
    if (format === 'excel') {
      const file = await workbookFile(toSheet(printable, logo));
      return file ? share(file) : 'cancelled';
    }

    // An iPhone whose owner uses another mail app has no composer, but its share sheet has that app.
    const mail: Deliver = async (file) => {
      const outcome = await mailFile(printable.mail, file);
      return outcome === 'unavailable' ? share(file) : outcome;
    };
    const page = {
      ...PAPER[printable.paper],
      margin: PAGE_MARGIN,
      name: fileName(printable.name, 'pdf'),
      html: toHtml(printable, logo),
    };
    return printPdf(page, format === 'email' ? mail : share);
  };
}
