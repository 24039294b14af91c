import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share-2';

import { isReadOnly, KINDS } from '@/domain/document';
import { Button } from '@/ui/button';
import { Pair } from '@/ui/layout';
import { useLocale } from '@/ui/locale';

import { useOrderingActions } from '../../ordering/use-ordering-actions';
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
  return (
    <>
      <SaveFailure {...props} />
      {KINDS[header.kind].hasTotals && <Totals header={header} totals={props.state.pricing} />}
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
