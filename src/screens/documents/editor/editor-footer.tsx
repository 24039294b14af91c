import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share-2';

import { staleAgreedTotal } from '@/domain/agreement';
import { isReadOnly, KINDS } from '@/domain/document';
import { Button } from '@/ui/button';
import { useIsKeyboardUp } from '@/ui/keyboard';
import { Pair } from '@/ui/layout';
import { useLocale } from '@/ui/locale';

import { useOrderingActions } from '../../ordering/use-ordering-actions';
import { AgreementQuestion } from '../agree/agreement-question';
import { MarginLine } from '../margin/margin-line';
import { SaveFailure } from '../save-failure';
import { useShareDocument } from '../sharing/use-share-document';
import { useAddLine } from '../use-add-line';
import type { DocumentProps } from '../with-document';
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
  return (
    <>
      <SaveFailure {...props} />
      {hasRoom && <AgreementQuestion {...props} />}
      <MarginLine document={document} />
      {KINDS[header.kind].hasTotals && (
        <Totals header={header} totals={pricing} isFolded={isAsking} />
      )}
      <Pair>
        {header.status === 'accepted' && order && <Button grow {...order} />}
        {!isReadOnly(header) && (
          <Button
            grow
            icon={Plus}
            label={t('editor.addLine')}
            onPress={() => addLine(header.id, header.kind)}
          />
        )}
        <Button
          grow
          variant="primary"
          icon={Share}
          label={t('sharing.share')}
          onPress={() => offer()}
        />
      </Pair>
    </>
  );
}
