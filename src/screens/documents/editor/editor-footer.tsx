import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { isReadOnly } from '@/domain/documents/document';
import { KINDS } from '@/domain/documents/kinds';
import { AgreementQuestion } from '@/parts/document/agreement-question';
import { SaveFailure } from '@/parts/document/save-failure';
import { useAddLine } from '@/parts/document/use-add-line';
import type { DocumentProps } from '@/parts/document/with-document';
import { Button, IconButton } from '@/ui/controls/button';
import { Box } from '@/ui/layout/box';
import { useIsKeyboardUp } from '@/ui/layout/keyboard';
import { Inline, Pair } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { TARGET } from '@/ui/theme/theme';
import { useIsDesk } from '@/ui/theme/use-is-desk';

import { MarginLine } from '../margin/margin-line';
import { SelectionButtons } from '../selection/selection-buttons';
import { useShareDocument } from '../sharing/use-share-document';
import { AddByHand } from './add-by-hand';
import { Breakdown, Total } from './totals';
import { useOrderingActions } from './use-ordering-actions';

/** Up to this many lines are in view at once, and need no search. */
const LINES_AT_A_GLANCE = 7;

export function EditorFooter(props: DocumentProps) {
  const { open } = props;
  const { header } = props.state.document;
  const { t } = useLocale();
  const { addLine } = useAddLine();
  const { offer } = useShareDocument(open);
  const { order } = useOrderingActions(props);
  const { document, pricing, view } = props.state;
  const hasRoom = !useIsKeyboardUp();
  const [showsBreakdown, setShowsBreakdown] = useState(false);
  const isDesk = useIsDesk();

  // Until there is something to share, adding a line is the thing to do.
  const isEmpty = document.lines.length === 0;

  const notices = (
    <>
      <SaveFailure {...props} />
      {hasRoom && <AgreementQuestion {...props} />}
      <MarginLine document={document} />
      {showsBreakdown && hasRoom && <Breakdown header={header} totals={pricing} />}
    </>
  );
  const totals = KINDS[header.kind].hasTotals && (
    <Total
      header={header}
      totals={pricing}
      isOpen={showsBreakdown}
      onToggle={() => setShowsBreakdown(!showsBreakdown)}
    />
  );
  const isFinding = view.query !== null;
  const find = (isFinding || document.lines.length > LINES_AT_A_GLANCE) && (
    <IconButton
      icon={isFinding ? SearchX : Search}
      label={t(isFinding ? 'editor.find.close' : 'editor.find.open')}
      onPress={() => open.changeView({ query: isFinding ? null : '' })}
    />
  );
  const buttons = view.selected ? (
    <SelectionButtons {...props} selected={view.selected} />
  ) : (
    <>
      {header.status === 'accepted' && order && <Button grow={!isDesk} {...order} />}
      {!isReadOnly(header) && !isDesk && (
        <Button
          grow
          variant={isEmpty ? 'primary' : 'outlined'}
          icon={Plus}
          label={t('editor.addLine')}
          onPress={() => addLine(header.id, header.kind, open.sectionInView())}
        />
      )}
      <Button
        grow={!isDesk}
        variant={isEmpty ? 'outlined' : 'primary'}
        disabled={isEmpty}
        icon={Share}
        label={t('sharing.share')}
        onPress={() => offer()}
      />
    </>
  );

  return (
    <>
      {notices}
      {isDesk ? (
        <Inline wrap>
          {find}
          {!isReadOnly(header) && !view.selected && <AddByHand open={open} />}
          <Box style={styles.beside}>{totals}</Box>
          {buttons}
        </Inline>
      ) : (
        <>
          {(totals || find) && (
            <Box style={styles.above}>
              {find}
              <Box style={styles.total}>{totals}</Box>
            </Box>
          )}
          <Pair>{buttons}</Pair>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  beside: { marginLeft: 'auto', minWidth: 200 },
  // The total's target is taller than its text, and may reach into the gaps around it.
  above: { marginVertical: -6, minHeight: TARGET, flexDirection: 'row', alignItems: 'center' },
  total: { flex: 1 },
});
