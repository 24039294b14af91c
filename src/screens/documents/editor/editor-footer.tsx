import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share-2';
import { StyleSheet } from 'react-native';

import { isReadOnly } from '@/domain/documents/document';
import { KINDS } from '@/domain/documents/kinds';
import { staleAgreedTotal } from '@/domain/pricing/agreement';
import { AgreementQuestion } from '@/parts/document/agreement-question';
import { SaveFailure } from '@/parts/document/save-failure';
import { useAddLine } from '@/parts/document/use-add-line';
import type { DocumentProps } from '@/parts/document/with-document';
import { Button } from '@/ui/controls/button';
import { useIsKeyboardUp } from '@/ui/layout/keyboard';
import { Inline, Pair, Stack } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { useIsDesk } from '@/ui/theme/use-is-desk';

import { MarginLine } from '../margin/margin-line';
import { useShareDocument } from '../sharing/use-share-document';
import { AddByHand } from './add-by-hand';
import { Totals } from './totals';
import { useOrderingActions } from './use-ordering-actions';

export function EditorFooter(props: DocumentProps) {
  const { header } = props.state.document;
  const { t } = useLocale();
  const { addLine } = useAddLine();
  const { offer } = useShareDocument(props.open);
  const { order } = useOrderingActions(props);
  const { document, pricing } = props.state;
  const hasRoom = !useIsKeyboardUp();
  const isAsking = staleAgreedTotal(header, pricing) !== null;
  const isDesk = useIsDesk();

  // Until there is something to share, adding a line is the thing to do.
  const isEmpty = document.lines.length === 0;

  const notices = (
    <>
      <SaveFailure {...props} />
      {hasRoom && <AgreementQuestion {...props} />}
      <MarginLine document={document} />
    </>
  );
  const totals = KINDS[header.kind].hasTotals && (
    <Totals header={header} totals={pricing} isFolded={isAsking && !isDesk} />
  );
  const buttons = (
    <Pair>
      {header.status === 'accepted' && order && <Button grow {...order} />}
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
        grow
        variant={isEmpty ? 'outlined' : 'primary'}
        disabled={isEmpty}
        icon={Share}
        label={t('sharing.share')}
        onPress={() => offer()}
      />
    </Pair>
  );

  if (!isDesk)
    return (
      <>
        {notices}
        {totals}
        {buttons}
      </>
    );
  return (
    <>
      {notices}
      <Inline gap="xl" style={styles.desk}>
        <Stack grow gap="sm" style={styles.actions}>
          {!isReadOnly(header) && <AddByHand documentId={header.id} />}
          {buttons}
        </Stack>
        <Stack gap="sm" style={styles.totals}>
          {totals}
        </Stack>
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  desk: { alignItems: 'flex-end', justifyContent: 'space-between' },
  actions: { maxWidth: 440 },
  totals: { width: '45%', maxWidth: 360 },
});
