import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';

import { useNavigator } from '@/data/navigation';
import { isFixed } from '@/domain/bills/lock';
import { removeLine } from '@/domain/documents/edits';
import { priceDocument } from '@/domain/pricing/pricing';
import { SaveFailure } from '@/parts/document/save-failure';
import { useAddLine } from '@/parts/document/use-add-line';
import { withEditableDocument } from '@/parts/document/with-document';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/forms/fields/text-field';
import { Pair } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

import { FixedDetails, FixedText } from './fixed-text';
import { SectionFields } from './section-fields';
import { useLineDraft } from './use-line-draft';
import { useSectionMenu } from './use-section-menu';

interface Params {
  lineId: string;
  /** The line that a new section starts with. */
  aboveId?: string;
  /** The section that a new one is part of. */
  sectionId?: string;
}

export const SectionScreen = withEditableDocument<Params>(function Section(props) {
  const { lineId, aboveId, sectionId } = props;
  const { document, pricing } = props.state;
  const { header } = document;
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const { routeToNewLine } = useAddLine();
  const draft = useLineDraft(props, { lineId, kind: 'section', place: { aboveId, sectionId } });
  const { line } = draft;
  const isLocked = isFixed(header, line);
  const showMenu = useSectionMenu(props, line);
  const done = () => draft.finish(navigation.goBack);

  async function addLines() {
    const route = await routeToNewLine(header.id, header.kind, lineId);
    draft.finish(() => navigation.replace(...route));
  }

  /** Without the heading of a choice or of an alternative, other lines are counted. */
  function remove() {
    const { title, message } = t('line.section.deleteQuestion', { returnObjects: true });
    const { total } = priceDocument(removeLine(lineId)(document).lines, header);
    const effect = t('line.section.totalBecomes', { total: format.money(total, header) });
    return draft.remove({
      title,
      message: total === pricing.total ? message : `${message} ${effect}`,
    });
  }

  return (
    <Screen
      title={t('line.section.title')}
      subtitle={header.title}
      layout="form"
      actions={[
        draft.isStored &&
          !isLocked && {
            label: t('line.section.delete'),
            icon: Trash,
            onPress: remove,
          },
        draft.isStored && {
          label: t('common.more'),
          icon: EllipsisVertical,
          onPress: () => draft.finish(showMenu),
        },
      ]}
      footer={
        <>
          <SaveFailure {...props} />
          <Pair>
            <Button
              grow
              icon={Plus}
              label={t('picker.title')}
              disabled={!draft.isStored}
              onPress={addLines}
            />
            <Button grow variant="primary" icon={Check} label={t('common.done')} onPress={done} />
          </Pair>
        </>
      }
    >
      {isLocked ? (
        <>
          <FixedText line={line} />
          <FixedDetails open={props.open} line={line} />
        </>
      ) : (
        <TextField
          label={t('line.section.name')}
          hint={t('line.section.hint')}
          onSubmitEditing={done}
          {...draft.descriptionField}
        />
      )}
      {line.kind === 'section' && !isLocked && <SectionFields {...props} heading={line} />}
    </Screen>
  );
});
