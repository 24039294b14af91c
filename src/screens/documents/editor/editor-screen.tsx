import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListX from 'lucide-react-native/icons/list-x';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';

import { hasInvalidText } from '@/data/document/invalid-text';
import { foundLines } from '@/data/document/view';
import { isReadOnly } from '@/domain/documents/document';
import { type DocumentProps, withDocument } from '@/parts/document/with-document';
import { useLeaveGuard } from '@/ui/forms/use-leave-guard';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';
import { useIsDesk } from '@/ui/theme/use-is-desk';

import { useClientViewAction } from '../client-view/use-client-view-action';
import { PickerPane } from '../picker/picker-pane';
import { EditorFooter } from './editor-footer';
import { LineList } from './line-list';
import { useEditorMenu } from './use-editor-menu';

export const EditorScreen = withDocument(function Editor(props: DocumentProps) {
  const { open, state } = props;
  const { header, lines } = state.document;
  const { t } = useLocale();
  const isDesk = useIsDesk();
  const isInvalid = hasInvalidText(state.invalidText);
  const hasUnsaved = state.saveError !== null || isInvalid;
  const showMenu = useEditorMenu(props, useLeaveGuard(hasUnsaved));
  const clientView = useClientViewAction(props);

  const name = header.number ?? t(`common.kinds.${header.kind}`);
  const naming = { title: header.title, subtitle: `${name} · ${t(`statuses.${header.status}`)}` };
  const { selected } = state.view;
  const count = selected ? lines.filter(({ id }) => selected.has(id)).length : 0;
  const selecting = selected && {
    title: t('selection.count', { count }),
    subtitle: header.title,
    exit: 'close' as const,
    onExit: () => open.changeView({ selected: null }),
  };
  const selectAll = !!selected && {
    label: t(count > 0 ? 'selection.none' : 'selection.all'),
    icon: count > 0 ? ListX : ListChecks,
    // An empty search finds every line.
    onPress: () =>
      open.changeView({
        selected: count > 0 ? new Set() : foundLines(lines, state.view.query ?? ''),
      }),
  };
  return (
    <Screen
      {...(selecting ?? naming)}
      layout="fill"
      wide={isDesk}
      aside={
        isDesk && !selected && !isReadOnly(header) && <PickerPane open={open} kind={header.kind} />
      }
      footer={<EditorFooter {...props} />}
      actions={[
        state.future.length > 0 && {
          label: t('editor.redo'),
          icon: Redo,
          onPress: open.redo,
          repeats: true,
        },
        !isReadOnly(header) && {
          label: t('common.undo'),
          icon: Undo,
          onPress: open.undo,
          repeats: true,
          disabled: state.past.length === 0 && !isInvalid,
        },
        selectAll,
        !selected && clientView,
        !selected && { label: t('common.more'), icon: EllipsisVertical, onPress: showMenu },
      ]}
    >
      <LineList {...props} />
    </Screen>
  );
});
