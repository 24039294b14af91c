import { createRef, type Ref, useImperativeHandle, useState } from 'react';

import type { OnProgress } from '@/store/backup/inspect';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { useLocale } from '@/ui/locale';
import { useDialogs } from '@/ui/overlays/dialogs';
import { Progress } from '@/ui/progress';

class Cancelled extends Error {}

/** Does work under a sheet that shows how far it is. The result is undefined if the user cancels. */
export function useLongWork() {
  const dialogs = useDialogs();

  return async <Result,>(title: string, work: (onProgress: OnProgress) => Promise<Result>) => {
    const bar = createRef<OnProgress>();
    let close: (() => void) | undefined;
    const sheet = dialogs.ask<void>({ title }, (answer) => {
      close = answer;
      return <WorkProgress ref={bar} onCancel={() => answer()} />;
    });
    void sheet.then(() => (close = undefined));
    const onProgress = (done: number) => {
      if (!close) throw new Cancelled();
      bar.current?.(done);
    };

    try {
      return await work(onProgress).finally(() => close?.());
    } catch (error) {
      if (error instanceof Cancelled) return undefined;
      throw error;
    }
  };
}

/** Work that reports no progress is a single step, which cannot be cancelled. */
function WorkProgress({ ref, onCancel }: { ref: Ref<OnProgress>; onCancel: () => void }) {
  const { t } = useLocale();
  const [done, setDone] = useState<number>();
  useImperativeHandle(ref, () => setDone);
  return (
    <Stack padded gap="lg">
      <Progress label={t('backup.keepOpen')} done={done} />
      {done !== undefined && <Button label={t('common.cancel')} onPress={onCancel} />}
    </Stack>
  );
}
