import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';

import { addLines, sectionEnd } from '@/domain/document-edits';
import type { Item } from '@/domain/pricelist';
import { costPickedLines } from '@/store/ordering/sources';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Pair } from '@/ui/layout';
import { useLocale } from '@/ui/locale';
import { Screen } from '@/ui/screen';

import { LoadingScreen } from '../../common/loading-screen';
import { useNavigator } from '../../common/navigation';
import { useStore } from '../../common/store';
import { ItemBrowser } from '../../pricelists/browser/item-browser';
import { KindChoice } from '../margin/kind-choice';
import { useSupplyPicking } from '../margin/use-supply-picking';
import { useAddLine } from '../use-add-line';
import { type DocumentProps, withDocument } from '../with-document';

interface Params {
  /** The heading that the lines go under. */
  sectionId?: string;
}

export const PickerScreen = withDocument<Params>(function Picker(props: DocumentProps & Params) {
  const { open, sectionId } = props;
  const { header, lines } = props.state.document;
  const { t } = useLocale();
  const navigation = useNavigator();
  const store = useStore();
  const { newId } = store.environment;
  const { blankLine } = useAddLine();
  // Kept in the order of picking, and across searches.
  const [picked, setPicked] = useState<ReadonlyMap<string, Item>>(new Map());
  const picking = useSupplyPicking(header.kind);
  if (!picking) return <LoadingScreen />;
  const { kind, lineOf, asOffered, asksForMarkup } = picking;

  function toggle(item: Item) {
    const next = new Map(picked);
    if (!next.delete(item.id)) next.set(item.id, item);
    setPicked(next);
    if (next.has(item.id)) asksForMarkup([item]);
  }

  async function addPickedThen(leave: () => void) {
    if (asksForMarkup([...picked.values()])) return;
    const copies = [...picked.values()].map((item) => lineOf(newId(), item));
    const added = await store.read(costPickedLines, copies);
    if (added.length > 0)
      open.edit(addLines(added, sectionId ? sectionEnd(lines, sectionId) : undefined));
    leave();
  }

  return (
    <Screen
      title={t('picker.title')}
      subtitle={header.title}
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
      <KindChoice {...picking} />
      <ItemBrowser
        kind={kind}
        present={asOffered}
        selectedIds={picked}
        onPressItem={toggle}
        empty={<EmptyState icon={Tags} title={t('picker.empty')} hint={t('picker.emptyHint')} />}
      />
    </Screen>
  );
});
