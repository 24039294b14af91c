import { fileName } from '@/domain/documents/file-name';
import type { OutgoingFile } from '@/platform/outgoing';
import type { Sheet } from '@/spreadsheet/write/sheet';
import { writeXlsx, XLSX_TYPE } from '@/spreadsheet/write/xlsx';
import { useLongWork } from '@/ui/overlays/use-long-work';

/** Writes a sheet as a file of the same name. Undefined if it takes long and the user cancels. */
export function useWorkbookFile() {
  const withProgress = useLongWork({ quietMs: 300 });
  return async (sheet: Sheet): Promise<OutgoingFile | undefined> => {
    const name = fileName(sheet.name, 'xlsx');
    const bytes = await withProgress(name, (pace) => writeXlsx(sheet, pace));
    return bytes && { name, bytes, type: XLSX_TYPE };
  };
}
