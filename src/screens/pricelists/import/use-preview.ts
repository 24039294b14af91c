import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import type { StoredItem } from '@/domain/catalogue/pricelist';
import { planReimport } from '@/domain/catalogue/reimport';
import type { Unit } from '@/domain/catalogue/units';
import { checkFileSize, type ImportChoices, openWorkbook, previewImport } from '@/import';
import { createPace } from '@/pacing/pace';
import type { PickedFile } from '@/platform/pick-file';

/** A refusal is an answer to show, and 20,000 rows are too many to compare with the last ones. */
const READING = { throwOnError: false, structuralSharing: false } as const;

/** Reads the file under the choices, again when they change. Leaving the screen stops the work. */
export function usePreview(
  file: PickedFile,
  choices: ImportChoices,
  ownUnits: readonly Unit[],
  reimport: { items: readonly StoredItem[]; keepsEditedPrices: boolean } | undefined,
) {
  const key = useId();
  const [progress, onProgress] = useProgress();

  const opened = useQuery({
    ...READING,
    queryKey: ['workbook', key],
    async queryFn({ signal }) {
      if (file.size !== undefined) checkFileSize(file.size);
      return openWorkbook(await file.read(), createPace({ signal }));
    },
  });
  const workbook = opened.data;
  const read = useQuery({
    ...READING,
    queryKey: ['import-preview', key, choices, reimport?.keepsEditedPrices],
    queryFn: !workbook
      ? skipToken
      : async ({ signal }) => {
          const pace = createPace({ signal, onProgress });
          const preview = await previewImport(workbook, choices, { ownUnits, pace });
          if (!reimport) return { preview };
          const { items, keepsEditedPrices } = reimport;
          return {
            preview,
            plan: await planReimport(items, preview.accepted, { keepsEditedPrices, pace }),
          };
        },
    placeholderData: keepPreviousData,
  });

  return {
    sheets: workbook?.sheets ?? [],
    preview: read.data?.preview,
    plan: read.data?.plan,
    /** The preview is still that of earlier choices. */
    isOutdated: read.isPlaceholderData,
    error: opened.error ?? read.error,
    progress,
  };
}

/** Moves in tenths, since drawing each step would slow the work that it reports. */
export function useProgress() {
  const [progress, setProgress] = useState(0);
  return [progress, (fraction: number) => setProgress(Math.floor(fraction * 10) / 10)] as const;
}
