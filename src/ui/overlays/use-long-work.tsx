import { createRef, type Dispatch, type Ref, useImperativeHandle, useState } from 'react';

import { createPace, type Pace } from '@/pacing/pace';

import { Button } from '../controls/button';
import { Stack } from '../layout/layout';
import { Progress } from '../layout/progress';
import { useLocale } from '../theme/locale';
import { useDialogs } from './dialogs';

class Cancelled extends Error {}

/**
 * Does work under a sheet that shows how far it is. The result is undefined if the user cancels.
 * Work that is usually quick gets the sheet only once it has taken `quietMs`.
 */
export function useLongWork({ quietMs = 0 } = {}) {
  const dialogs = useDialogs();

  return async <Result,>(title: string, work: (pace: Pace) => Promise<Result>) => {
    const bar = createRef<Dispatch<number>>();
    let close: (() => void) | undefined;
    let isClosed = false;
    async function show() {
      await dialogs.ask<void>({ title }, (answer) => {
        close = answer;
        return <WorkProgress ref={bar} onCancel={() => answer()} />;
      });
      isClosed = true;
    }
    const timer = quietMs > 0 ? setTimeout(show, quietMs) : void show();

    try {
      const letDraw = createPace({ onProgress: (done) => bar.current?.(done) });
      return await work((done) => {
        if (isClosed) throw new Cancelled();
        return letDraw(done);
      });
    } catch (error) {
      if (error instanceof Cancelled) return undefined;
      throw error;
    } finally {
      clearTimeout(timer);
      if (!isClosed) close?.();
    }
  };
}

/** Work that reports no progress is a single step, which cannot be cancelled. */
function WorkProgress({ ref, onCancel }: { ref: Ref<Dispatch<number>>; onCancel: () => void }) {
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
