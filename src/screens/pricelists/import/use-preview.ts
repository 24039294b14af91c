import { useCallback, useState } from 'react';

import { useTask } from '@/data/use-task';
import type { StoredItem } from '@/domain/catalogue/pricelist';
import { planReimport } from '@/domain/catalogue/reimport';
import type { Unit } from '@/domain/catalogue/units';
import { checkFileSize, type ImportChoices, openWorkbook, previewImport } from '@/import';
import { createPace } from '@/pacing/pace';
import type { PickedFile } from '@/platform/pick-file';

/** Reads the file under the choices, again when they change. Leaving the screen stops the work. */
export function usePreview(
  file: PickedFile,
  choices: ImportChoices,
  ownUnits: readonly Unit[],
  reimport: { items: readonly StoredItem[]; keepsEditedPrices: boolean } | undefined,
) {
  const [progress, onProgress] = useProgress();
  const { items, keepsEditedPrices = false } = reimport ?? {};

  const openFile = useCallback(
    async (signal: AbortSignal) => {
      if (file.size !== undefined) checkFileSize(file.size);
      return openWorkbook(await file.read(), createPace({ signal }));
    },
    [file],
  );
  const opened = useTask(openFile);
  const workbook = opened.result;

  const readRows = useCallback(
    async (signal: AbortSignal) => {
      if (!workbook) return undefined;
      const pace = createPace({ signal, onProgress });
      const preview = await previewImport(workbook, choices, { ownUnits, pace });
      const plan =
        items && (await planReimport(items, preview.accepted, { keepsEditedPrices, pace }));
      return { preview, plan };
    },
    [workbook, choices, ownUnits, items, keepsEditedPrices, onProgress],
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

/** Moves in tenths, since drawing each step would slow the work that it reports. */
export function useProgress() {
  const [progress, setProgress] = useState(0);
  const report = useCallback((done: number) => setProgress(Math.floor(done * 10) / 10), []);
  return [progress, report] as const;
}
