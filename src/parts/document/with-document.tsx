import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';

import type { DocumentState, OpenDocument } from '@/data/document/open-document';
import { useOpenDocument } from '@/data/document/open-documents';
import { useDocumentState } from '@/data/document/use-document-state';
import { isReadOnly } from '@/domain/documents/document';
import { EmptyState } from '@/ui/layout/empty-state';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';

import { type CostHiding, HiddenCostsScreen, useHidesPricesOf } from '../common/hidden-costs';

export interface DocumentProps {
  open: OpenDocument;
  state: DocumentState;
}

/**
 * Makes a screen of a component that works on a document. Screens with the same `id` share one open
 * document, and so its edits and its undo.
 */
export function withDocument<Params extends object = object>(
  Component: (props: DocumentProps & Params) => ReactNode,
  { hidesCostsItself }: CostHiding = {},
): (params: { id: string } & Params) => ReactNode {
  function Loaded({ open, params }: { open: OpenDocument; params: Params }) {
    const state = useDocumentState(open);
    const { kind, title } = state.document.header;
    const isHidden = useHidesPricesOf(kind) && !hidesCostsItself;
    // A field that goes with its screen is never told that it has lost the focus.
    useEffect(() => open.endTyping, [open]);
    useLockNotice(state.lockedKeystrokes);
    return useMemo(
      () =>
        isHidden ? (
          <HiddenCostsScreen title={title} />
        ) : (
          <Component {...params} open={open} state={state} />
        ),
      [params, open, state, isHidden, title],
    );
  }

  return function DocumentScreen(params) {
    const open = useOpenDocument(params.id);
    return open ? <Loaded open={open} params={params} /> : <LoadingScreen />;
  };
}

/** Says why a keystroke did nothing. */
function useLockNotice(lockedKeystrokes: number) {
  const { t } = useLocale();
  const seen = useRef(lockedKeystrokes);
  useEffect(() => {
    if (lockedKeystrokes > seen.current)
      showToast({ message: t('errors.store.billLocked'), isError: true });
    seen.current = lockedKeystrokes;
  }, [lockedKeystrokes, t]);
}

/** The same for a screen that only edits, which a browser's history can reach after acceptance. */
export function withEditableDocument<Params extends object = object>(
  Component: (props: DocumentProps & Params) => ReactNode,
): (params: { id: string } & Params) => ReactNode {
  return withDocument<Params>(function Editable(props) {
    const { t } = useLocale();
    const { header } = props.state.document;
    if (!isReadOnly(header)) return <Component {...props} />;
    return (
      <Screen title={header.title}>
        <EmptyState
          icon={Lock}
          title={t('editor.locked')}
          hint={t('errors.store.estimateAccepted')}
        />
      </Screen>
    );
  });
}
