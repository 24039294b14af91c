import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';

import { useNavigator } from '@/data/navigation';
import { isFixed } from '@/domain/bills/lock';
import { isForClient, KINDS } from '@/domain/documents/kinds';
import { isCharge, isCredit, parentTextOf } from '@/domain/documents/line';
import { bindText } from '@/parts/document/bind-field';
import { SaveFailure } from '@/parts/document/save-failure';
import { useAddLine } from '@/parts/document/use-add-line';
import { withEditableDocument } from '@/parts/document/with-document';
import { StoreError } from '@/store/db/errors';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/forms/fields/text-field';
import { FigureLine } from '@/ui/layout/figure-line';
import { Pair } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { DescriptionField } from './description-field';
import { FixedDetails, FixedText } from './fixed-text';
import { MoreFields } from './more-fields';
import { PriceFields } from './price-fields';
import { useLineDraft } from './use-line-draft';
import { useLineMenu } from './use-line-menu';

interface Params {
  lineId: string;
  /** The heading that a new line goes under. */
  sectionId?: string;
  /** It was opened in place of the picker, which has no items but has templates or past jobs. */
  offers?: 'templates';
}

export const LineScreen = withEditableDocument<Params>(function LineEditor(props) {
  const { open, state, lineId, sectionId } = props;
  const { header, lines } = state.document;
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const { blankLine } = useAddLine();
  const kind = KINDS[header.kind].lineKind;
  const draft = useLineDraft(props, { lineId, kind, place: { sectionId } });
  const { line, change, isStored } = draft;
  const showMenu = useLineMenu(props, line);
  // Headings and credits have screens of their own.
  if (!isCharge(line) || isCredit(line)) throw new StoreError('notFound');
  const amount = state.pricing.amounts[lines.indexOf(line)] ?? 0n;
  const isLocked = isFixed(header, line);
  const addAnother = () => navigation.replace('Line', blankLine(header.id, sectionId));
  const offersTemplates = props.offers === 'templates' && !isStored;
  const openTemplates = () =>
    navigation.replace('Picker', { id: header.id, ...(sectionId && { sectionId }) });

  return (
    <Screen
      title={t(draft.isNew ? 'line.new' : 'line.title')}
      subtitle={header.title}
      layout="form"
      actions={[
        isStored &&
          !isLocked && {
            label: t('line.delete'),
            icon: Trash,
            onPress: () =>
              draft.remove({ title: t('line.deleteQuestion'), message: line.description }),
          },
        isStored && {
          label: t('common.more'),
          icon: EllipsisVertical,
          onPress: () => draft.finish(showMenu),
        },
      ]}
      footer={
        <>
          <SaveFailure {...props} />
          {KINDS[header.kind].hasTotals && (
            <FigureLine
              variant="display"
              label={t('line.amount')}
              figure={format.money(amount, header)}
            />
          )}
          <Pair>
            {offersTemplates && (
              <Button
                grow
                icon={LayoutTemplate}
                label={t('templates.title')}
                onPress={openTemplates}
              />
            )}
            {draft.isNew && !offersTemplates && (
              <Button
                grow
                icon={Plus}
                label={t('line.addAnother')}
                onPress={() => draft.finish(addAnother)}
              />
            )}
            <Button
              grow
              variant="primary"
              icon={Check}
              label={t('common.done')}
              onPress={() => draft.finish(navigation.goBack)}
            />
          </Pair>
        </>
      }
    >
      {parentTextOf(line) ? <Text color="muted">{parentTextOf(line)}</Text> : null}
      {isLocked ? <FixedText line={line} /> : <DescriptionField {...props} draft={draft} />}
      <PriceFields {...props} draft={draft} />
      {isLocked ? (
        <FixedDetails {...{ open, line }} />
      ) : (
        <TextField
          multiline
          label={t(isForClient(header) ? 'line.clientNote' : 'line.note')}
          {...bindText(open, `${lineId}/note`, line.note, (note) => change({ note }))}
        />
      )}
      <MoreFields {...props} draft={draft} />
    </Screen>
  );
});
