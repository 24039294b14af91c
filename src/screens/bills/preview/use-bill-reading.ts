import { useCallback, useState } from 'react';

import { useStore } from '@/data/reads';
import { useTask } from '@/data/use-task';
import { linesOfBill } from '@/domain/bills/lines';
import type { BillSource } from '@/domain/bills/source';
import { type BillChoices, checkBillSize, previewBill } from '@/import/bill';
import { createPace } from '@/pacing/pace';
import { useWaitingBill } from '@/parts/bills/use-open-bill';
import { useProgress } from '@/parts/preview/use-saving';
import { sha256 } from '@/platform/device';
import { pickFile } from '@/platform/pick-file';

export type BillReading = ReturnType<typeof useBillReading>;
export type ReadBill = NonNullable<BillReading['read']>;

/** Reads the picked file under the choices, and again when they change. Leaving the screen stops it. */
export function useBillReading(firstChoices: BillChoices = {}) {
  const { newId } = useStore().environment;
  const [file, setFile] = useState(useWaitingBill()?.file);
  const [choices, setChoices] = useState(firstChoices);
  const [progress, onProgress] = useProgress();

  const load = useCallback(async () => {
    if (!file) return undefined;
    if (file.size !== undefined) checkBillSize(file.size);
    const bytes = await file.read();
    return { file, bytes, fileId: hexOf(await sha256(bytes as Uint8Array<ArrayBuffer>)) };
  }, [file]);
  const loading = useTask(load);
  const loaded = loading.result;

  const readLoaded = useCallback(
    async (signal: AbortSignal) => {
      if (!loaded) return undefined;
      const { file, bytes, fileId } = loaded;
      const preview = await previewBill(bytes, createPace({ signal, onProgress }), choices);
      const { format } = preview.bill;
      const source: BillSource = {
        fileId,
        fileName: file.name,
        format,
        choices: JSON.stringify(choices),
        isLocked: true,
      };
      return { ...preview, file, bytes, source, lines: linesOfBill(preview.bill, newId) };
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
    choose: (changes: BillChoices) => setChoices((last) => ({ ...last, ...changes })),
    async chooseFile() {
      const picked = await pickFile();
      if (!picked) return;
      setFile(picked);
      setChoices(firstChoices);
    },
  };
}

function hexOf(digest: ArrayBuffer): string {
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
