import type { Translate } from '@/i18n/translator';
import { asStoreError } from '@/store/db/errors';
import { showToast } from '@/ui/overlays/toast';

/** What went wrong and what to do about it, in the user's words. */
export function describeFailure(error: unknown, t: Translate): string {
  return t(`errors.store.${asStoreError(error).code}`);
}

export function showFailure(error: unknown, retry: () => void, t: Translate) {
  const { code, cause } = asStoreError(error);
  if (code === 'unexpected') console.error(cause);
  const action = code === 'storageFull' ? { label: t('common.retry'), onPress: retry } : undefined;
  showToast({ message: describeFailure(error, t), action, isError: true });
}
