import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';

import { useNavigator } from '@/data/navigation';
import { isFixed } from '@/domain/bills/lock';
import { SaveFailure } from '@/parts/document/save-failure';
import { withEditableDocument } from '@/parts/document/with-document';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/forms/fields/text-field';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

import { FixedDetails, FixedText } from './fixed-text';
import { useLineDraft } from './use-line-draft';

interface Params {
  lineId: string;
  /** The line that a new text follows. */
  belowId?: string;
}

/** A line of words alone, with no quantity or amount. */
export const TextScreen = withEditableDocument<Params>(function TextLine(props) {
  const { lineId, belowId } = props;
  const { t } = useLocale();
  const navigation = useNavigator();
  const draft = useLineDraft(props, { lineId, kind: 'text', place: { belowId } });
  const { line } = draft;
  const isLocked = isFixed(props.state.document.header, line);
  const remove = () => draft.remove({ title: t('line.deleteQuestion'), message: line.description });

  return (
    <Screen
      title={t('line.text')}
      subtitle={props.state.document.header.title}
      layout="form"
      actions={[
        draft.isStored && !isLocked && { label: t('line.delete'), icon: Trash, onPress: remove },
      ]}
      footer={
        <>
          <SaveFailure {...props} />
          <Button
            variant="primary"
            icon={Check}
            label={t('common.done')}
            onPress={() => draft.finish(navigation.goBack)}
          />
        </>
      }
    >
      {isLocked ? (
        <>
          <FixedText line={line} />
          <FixedDetails open={props.open} line={line} />
        </>
      ) : (
        <TextField multiline label={t('line.text')} {...draft.descriptionField} />
      )}
    </Screen>
  );
});
