import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';

import { useNavigator } from '@/data/navigation';
import { SaveFailure } from '@/parts/document/save-failure';
import { withEditableDocument } from '@/parts/document/with-document';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/forms/fields/text-field';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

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
  const remove = () =>
    draft.remove({ title: t('line.deleteQuestion'), message: draft.line.description });

  return (
    <Screen
      title={t('line.text')}
      subtitle={props.state.document.header.title}
      layout="form"
      actions={[draft.isStored && { label: t('line.delete'), icon: Trash, onPress: remove }]}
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
      <TextField multiline label={t('line.text')} {...draft.descriptionField} />
    </Screen>
  );
});
