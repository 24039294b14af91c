import Plus from 'lucide-react-native/icons/plus';

import { isReadOnly, KINDS } from '@/domain/document';
import { Button } from '@/ui/button';
import { Pair } from '@/ui/layout';
import { useLocale } from '@/ui/locale';

import { SaveFailure } from '../save-failure';
import { useAddLine } from '../use-add-line';
import type { DocumentProps } from '../with-document';
import { Totals } from './totals';

export function EditorFooter(props: DocumentProps) {
  const { header } = props.state.document;
  const { t } = useLocale();
  const { addLine } = useAddLine();
  return (
    <>
      <SaveFailure {...props} />
      {KINDS[header.kind].hasTotals && <Totals header={header} totals={props.state.pricing} />}
      <Pair>
        {!isReadOnly(header) && (
          <Button
            grow
            icon={Plus}
            label={t('editor.addLine')}
            onPress={() => addLine(header.id, header.kind)}
          />
        )}
      </Pair>
    </>
  );
}
