import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isReadOnly } from '@/domain/documents/document';
import { KINDS } from '@/domain/documents/kinds';
import { AgreementQuestion } from '@/parts/document/agreement-question';
import { SaveFailure } from '@/parts/document/save-failure';
import { useAddLine } from '@/parts/document/use-add-line';
import type { DocumentProps } from '@/parts/document/with-document';
import { Button } from '@/ui/controls/button';
import { useIsKeyboardUp } from '@/ui/layout/keyboard';
import { Inline, Pair } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { TARGET } from '@/ui/theme/theme';
import { useIsDesk } from '@/ui/theme/use-is-desk';

import { MarginLine } from '../margin/margin-line';
import { useShareDocument } from '../sharing/use-share-document';
import { AddByHand } from './add-by-hand';
import { Breakdown, Total } from './totals';
import { useOrderingActions } from './use-ordering-actions';

export function EditorFooter(props: DocumentProps) {
  const { header } = props.state.document;
  const { t } = useLocale();
  const { addLine } = useAddLine();
  const { offer } = useShareDocument(props.open);
  const { order } = useOrderingActions(props);
  const { document, pricing } = props.state;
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
  const buttons = (
    <>
      {header.status === 'accepted' && order && <Button grow={!isDesk} {...order} />}
      {!isReadOnly(header) && !isDesk && (
        <Button
          grow
          variant={isEmpty ? 'primary' : 'outlined'}
          icon={Plus}
          label={t('editor.addLine')}
          onPress={() => addLine(header.id, header.kind)}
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
        <Inline wrap gap="md">
          {!isReadOnly(header) && <AddByHand documentId={header.id} />}
          <View style={styles.beside}>{totals}</View>
          {buttons}
        </Inline>
      ) : (
        <>
          {totals && <View style={styles.above}>{totals}</View>}
          <Pair>{buttons}</Pair>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  beside: { marginLeft: 'auto', minWidth: 200 },
  // The total's target is taller than its text, and may reach into the gaps around it.
  above: { marginVertical: -6, minHeight: TARGET, justifyContent: 'center' },
});
