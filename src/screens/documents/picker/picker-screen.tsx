import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useNavigator } from '@/data/navigation';
import type { Item } from '@/domain/catalogue/pricelist';
import { addLines } from '@/domain/documents/edits';
import type { Suggestion } from '@/domain/known-prices/suggestions';
import { useAddLine } from '@/parts/document/use-add-line';
import { withEditableDocument } from '@/parts/document/with-document';
import { useSuggestedLine } from '@/parts/known-prices/use-line-suggestions';
import { hasKeyboard } from '@/platform/keys';
import { Button } from '@/ui/controls/button';
import { useLeaveGuard } from '@/ui/forms/use-leave-guard';
import { Pair } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

import { PastMatches } from './past-matches';
import { PickableItems } from './pickable-items';
import { usePicking } from './use-picking';

interface Params {
  /** The heading that the lines go under. */
  sectionId?: string;
}

export const PickerScreen = withEditableDocument<Params>(function Picker(props) {
  const { open, sectionId } = props;
  const { header, lines } = props.state.document;
  const section = lines.find(({ id, kind }) => id === sectionId && kind === 'section');
  const { t } = useLocale();
  const navigation = useNavigator();
  const { blankLine } = useAddLine();
  // Kept in the order of picking, and across searches.
  const [picked, setPicked] = useState<ReadonlyMap<string, Item>>(new Map());
  const picking = usePicking(open, header.kind, sectionId);
  const allowLeaving = useLeaveGuard(picked.size > 0, {
    question: t('picker.discard', { returnObjects: true }),
  });
  const { add, asksForMarkup } = picking;
  const lineFrom = useSuggestedLine();

  function toggle(item: Item) {
    const next = new Map(picked);
    if (!next.delete(item.id)) next.set(item.id, item);
    setPicked(next);
    if (next.has(item.id)) asksForMarkup([item]);
  }

  function addPickedThen(leave: () => void, items = picked) {
    return add([...items.values()], () => {
      allowLeaving();
      leave();
    });
  }

  async function addFirstMatch(takeFirst: () => Promise<Item | undefined>) {
    const item = await takeFirst();
    if (!item) return;
    // It stays ticked if the markup has to be asked for first.
    const all = new Map(picked).set(item.id, item);
    setPicked(all);
    await addPickedThen(navigation.goBack, all);
  }

  async function addPast(suggestion: Suggestion) {
    const line = await lineFrom(suggestion, 'work');
    await addPickedThen(() => {
      open.edit(addLines([line], { sectionId }));
      navigation.goBack();
    });
  }

  return (
    <Screen
      title={t('picker.title')}
      subtitle={section?.description ?? header.title}
      exit="close"
      layout="fill"
      footer={
        <Pair>
          <Button
            grow
            label={t('picker.custom')}
            onPress={() =>
              addPickedThen(() => navigation.replace('Line', blankLine(header.id, sectionId)))
            }
          />
          <Button
            grow
            variant="primary"
            icon={Plus}
            label={picked.size > 0 ? t('picker.add', { count: picked.size }) : t('picker.none')}
            disabled={picked.size === 0}
            onPress={() => addPickedThen(navigation.goBack)}
          />
        </Pair>
      }
    >
      <PickableItems
        picking={picking}
        selectedIds={picked}
        onPressItem={toggle}
        renderMore={(query, items) => (
          <PastMatches {...{ header, query, items }} onPress={addPast} />
        )}
        // On a phone that key is how the keyboard is put away.
        onEnter={hasKeyboard() ? addFirstMatch : undefined}
        onPressOrigin={(origin) =>
          addPickedThen(() => navigation.replace('AddTemplate', picking.paramsFor(origin)))
        }
      />
    </Screen>
  );
});
