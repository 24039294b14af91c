import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useEffect, useRef, useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { moveToSection, stepLine } from '@/domain/documents/edits';
import { isSection, type Line } from '@/domain/documents/line';
import { outline } from '@/domain/documents/outline';
import { withLineStepped } from '@/domain/documents/placing';
import { isUnnamed } from '@/domain/documents/readiness';
import { SaveFailure } from '@/parts/document/save-failure';
import { withEditableDocument } from '@/parts/document/with-document';
import { Button } from '@/ui/controls/button';
import { Badge } from '@/ui/layout/badge';
import { Pair } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import { List, type ListRef } from '@/ui/lists/list';
import { Row } from '@/ui/lists/row';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

interface Params {
  lineId?: string;
}

/** The buttons stay under the thumb while the line travels, which dragging cannot offer one hand. */
export const ReorderScreen = withEditableDocument<Params>(function Reorder(props) {
  const { open } = props;
  const { lines } = props.state.document;
  const { t } = useLocale();
  const dialogs = useDialogs();
  const navigation = useNavigator();
  const list = useRef<ListRef>(null);
  const first = lines.find((line) => line.id === props.lineId) ?? lines[0];
  const [movingId, setMovingId] = useState(first?.id ?? '');
  const index = lines.findIndex((line) => line.id === movingId);
  const headings = lines.filter(isSection);
  useEffect(() => void list.current?.scrollToIndex({ index, viewPosition: 0.5 }), [index]);

  function nameOf(line: Line) {
    const { sections, isNested } = outline(lines);
    const name = isUnnamed(line) ? t('editor.unfinished') : line.description;
    if (!isNested || !isSection(line)) return name;
    return `${sections.get(lines.indexOf(line))?.number} ${name}`;
  }

  async function pickSection() {
    const options = headings.map((line) => ({ value: line.id, label: nameOf(line) }));
    const headingId = await dialogs.choose({ title: t('reorder.toSection'), options });
    if (headingId) open.edit(moveToSection(movingId, headingId));
  }

  const step = (by: 1 | -1) => ({
    repeats: true,
    disabled: !withLineStepped(lines, movingId, by),
    onPress: () => open.edit(stepLine(movingId, by)),
  });

  return (
    <Screen
      title={t('reorder.title')}
      subtitle={t('reorder.hint')}
      layout="fill"
      footer={
        <>
          <SaveFailure {...props} />
          <Pair>
            <Button grow icon={ArrowUp} label={t('reorder.up')} {...step(-1)} />
            <Button grow icon={ArrowDown} label={t('reorder.down')} {...step(1)} />
            {headings.length > 0 && (
              <Button
                grow
                label={t('reorder.toSection')}
                disabled={lines[index]?.kind === 'section'}
                onPress={pickSection}
              />
            )}
            <Button grow variant="primary" label={t('common.done')} onPress={navigation.goBack} />
          </Pair>
        </>
      }
    >
      <List
        ref={list}
        data={lines}
        extraData={movingId}
        keyExtractor={(line) => line.id}
        renderItem={({ item: line }) => (
          <Row
            role="radio"
            aria-checked={line.id === movingId}
            icon={line.id === movingId ? CircleDot : Circle}
            title={nameOf(line)}
            aside={isSection(line) && <Badge tone="info" label={t('line.section.title')} />}
            onPress={() => setMovingId(line.id)}
          />
        )}
      />
    </Screen>
  );
});
