import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share-2';
import { StyleSheet } from 'react-native';

import { staleAgreedTotal } from '@/domain/agreement';
import { isReadOnly, KINDS } from '@/domain/document';
import { Button } from '@/ui/button';
import { useIsKeyboardUp } from '@/ui/keyboard';
import { Inline, Pair, Stack } from '@/ui/layout';
import { useLocale } from '@/ui/locale';
import { useIsDesk } from '@/ui/use-is-desk';

import { useOrderingActions } from '../../ordering/use-ordering-actions';
import { AgreementQuestion } from '../agree/agreement-question';
import { MarginLine } from '../margin/margin-line';
import { SaveFailure } from '../save-failure';
import { useShareDocument } from '../sharing/use-share-document';
import { useAddLine } from '../use-add-line';
import type { DocumentProps } from '../with-document';
import { AddByHand } from './add-by-hand';
import { Totals } from './totals';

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
      {notices}{' '}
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
