import { hasInvalidText } from '@/data/document/invalid-text';
import type { OpenDocument } from '@/data/document/open-document';
import type { Translate } from '@/i18n/translator';
import { showToast } from '@/ui/overlays/toast';

/** Says what the last edit did, with an Undo that stays for as long as that edit is the last. */
export function offerUndo(open: OpenDocument, message: string, t: Translate) {
  const edited = open.getState().document;
  async function undo() {
    open.undo();
    // The editor may have been left, and could then not show that the save failed.
    await open.settle();
  }
  const watch = (onStale: () => void) =>
    open.subscribe(() => {
      const { document, invalidText } = open.getState();
      if (document !== edited || hasInvalidText(invalidText)) onStale();
    });
  showToast({ message, action: { label: t('common.undo'), onPress: undo, watch } });
}
