import type { Translate } from '@/i18n/translator';
import { asStoreError } from '@/store/db/errors';
import type { WatchStaleness } from '@/ui/controls/use-action';
import { showToast } from '@/ui/overlays/toast';

/** What went wrong and what to do about it, in the user's words. */
export function describeFailure(error: unknown, t: Translate): string {
  return t(`errors.store.${asStoreError(error).code}`);
}

export function showFailure(
  error: unknown,
  retry: (() => void) | undefined,
  t: Translate,
  watch?: WatchStaleness,
) {
  const { code, cause } = asStoreError(error);
  if (code === 'unexpected') console.error(cause);
  const action =
    retry && code === 'storageFull'
      ? { label: t('common.retry'), onPress: retry, watch }
      : undefined;
  showToast({ message: describeFailure(error, t), action, isError: true, isUrgent: true });
}
