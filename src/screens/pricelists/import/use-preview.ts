import { useCallback } from 'react';

import { useTask } from '@/data/use-task';
import type { StoredItem } from '@/domain/catalogue/pricelist';
import { planReimport } from '@/domain/catalogue/reimport';
import type { Unit } from '@/domain/catalogue/units';
import { checkFileSize, type ImportChoices, openWorkbook, previewImport } from '@/import';
import { createPace } from '@/pacing/pace';
import { useProgress } from '@/parts/preview/use-saving';
import type { PickedFile } from '@/platform/pick-file';

/** Reads the file under the choices, again when they change. Leaving the screen stops the work. */
export function usePreview(
  file: PickedFile,
  choices: ImportChoices,
  { ownUnits, currency }: { ownUnits: readonly Unit[]; currency: string },
  reimport: { items: readonly StoredItem[]; keeps: Parameters<typeof planReimport>[2] } | undefined,
) {
  const [progress, onProgress] = useProgress();
  const { items, keeps } = reimport ?? {};

  const openFile = useCallback(
    async (signal: AbortSignal) => {
      if (file.size !== undefined) checkFileSize(file.size);
      return openWorkbook(await file.read(), createPace({ signal, onProgress }));
    },
    [file, onProgress],
  );
  const opened = useTask(openFile);
  const workbook = opened.result;

  const readRows = useCallback(
    async (signal: AbortSignal) => {
      if (!workbook) return undefined;
      const pace = createPace({ signal, onProgress });
      const preview = await previewImport(workbook, choices, { ownUnits, currency, pace });
      const plan = items && (await planReimport(items, preview.accepted, { ...keeps, pace }));
      return { preview, plan };
    },
    [workbook, choices, ownUnits, currency, items, keeps, onProgress],
  );
  const read = useTask(readRows);

  return {
    sheets: workbook?.sheets ?? [],
    preview: read.result?.preview,
    plan: read.result?.plan,
    /** The preview is still that of earlier choices. */
    isOutdated: read.isOutdated,
    error: opened.error ?? read.error,
    progress,
  };
}
