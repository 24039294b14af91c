import { useCallback, useMemo, useState } from 'react';

import { useStore } from '@/data/reads';
import { useTask } from '@/data/use-task';
import { linesOfBillInSteps } from '@/domain/bills/lines';
import type { BillSource } from '@/domain/bills/source';
import { type BillChoices, checkBillSize, previewBill } from '@/import/bill';
import { inheritedChoices } from '@/import/bill/inherited-choices';
import { createPace } from '@/pacing/pace';
import { useWaitingBill } from '@/parts/bills/use-open-bill';
import { useProgress } from '@/parts/preview/use-saving';
import { sha256 } from '@/platform/device';
import { pickFile } from '@/platform/pick-file';
import { getBillFile } from '@/store/bills/files';

export type BillReading = ReturnType<typeof useBillReading>;
export type ReadBill = NonNullable<BillReading['read']>;

/**
 * Reads the picked file under the choices, and again when they change. Leaving the screen stops it. A
 * revision starts from the corrections of the `earlier` file.
 */
export function useBillReading(earlier?: Pick<BillSource, 'fileId' | 'choices'>) {
  const store = useStore();
  const { newId } = store.environment;
  const [revises] = useState(earlier);
  const [file, setFile] = useState(useWaitingBill()?.file);
  const [corrections, setCorrections] = useState<BillChoices>({});
  const [progress, onProgress] = useProgress();

  const load = useCallback(
    async (signal: AbortSignal) => {
      if (!file) return undefined;
      if (file.size !== undefined) checkBillSize(file.size);
      const bytes = await file.read();
      const fileId = hexOf(await sha256(bytes as Uint8Array<ArrayBuffer>));
      if (!revises) return { file, bytes, fileId };
      const pace = createPace({ signal });
      const choices: BillChoices = JSON.parse(revises.choices);
      const before = await previewBill(
        await store.read(getBillFile, revises.fileId),
        pace,
        choices,
      );
      const inherited = await inheritedChoices(choices, before, bytes, pace);
      return { file, bytes, fileId, inherited, earlierBill: before.bill };
    },
    [file, revises, store],
  );
  const loading = useTask(load);
  const loaded = loading.result;
  const choices = useMemo(() => ({ ...loaded?.inherited, ...corrections }), [loaded, corrections]);

  const readLoaded = useCallback(
    async (signal: AbortSignal) => {
      if (!loaded) return undefined;
      const { file, bytes, fileId, earlierBill } = loaded;
      const pace = createPace({ signal, onProgress });
      const preview = await previewBill(bytes, pace, choices);
      const { format } = preview.bill;
      const source: BillSource = {
        fileId,
        fileName: file.name,
        format,
        choices: JSON.stringify(choices),
        isLocked: true,
      };
      const lines = await linesOfBillInSteps(preview.bill, newId, pace);
      return { ...preview, file, bytes, source, lines, earlierBill };
    },
    [loaded, choices, onProgress, newId],
  );
  const { result, error, isOutdated } = useTask(readLoaded);

  return {
    fileName: file?.name,
    read: result?.file === file ? result : undefined,
    /** What is read is still that of earlier choices. */
    isOutdated,
    error: loading.error ?? (loaded?.file === file ? error : undefined),
    progress,
    choices,
    choose: (changes: BillChoices) => setCorrections((last) => ({ ...last, ...changes })),
    async chooseFile() {
      const picked = await pickFile();
      if (!picked) return;
      setFile(picked);
      setCorrections({});
    },
  };
}

function hexOf(digest: ArrayBuffer): string {
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
