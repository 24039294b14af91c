import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import { countingIds } from '@/domain/documents/line';
import type { Room } from '@/domain/measuring/draft-room';
import type { RowLabels } from '@/domain/measuring/room';
import { priceDocument } from '@/domain/pricing/pricing';
import { addFitted, fit, type FittedLine, sectionFor } from '@/domain/templates/fit';
import { noteworthy } from '@/domain/templates/remarks';
import { type Origin, workCount } from '@/domain/templates/template';
import { todaysLines } from '@/domain/templates/todays-lines';
import { offerUndo } from '@/parts/document/offer-undo';
import { type DocumentProps, withEditableDocument } from '@/parts/document/with-document';
import { useRowLabels } from '@/parts/rooms/room-words';
import { listRooms } from '@/store/directory/rooms';
import { readStart, saveOwnRecipes, type Start } from '@/store/templates/origins';
import { Button } from '@/ui/controls/button';
import { FieldError } from '@/ui/forms/fields/field-frame';
import { FigureLine } from '@/ui/layout/figure-line';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { joinDetails } from '@/ui/lists/details';
import { List } from '@/ui/lists/list';
import { SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { FittedRow } from './fitted-row';
import { RoomSlot } from './room-slot';
import { useRoomChoices } from './use-room-choices';

interface Placing {
  /** The heading that the lines go under. */
  sectionId?: string;
}

export const AddTemplateScreen = withEditableDocument<Origin & Placing>(
  function AddTemplate(props) {
    const { open, state } = props;
    const { projectId } = state.document.header;
    const origin =
      'templateId' in props
        ? { templateId: props.templateId }
        : { fromId: props.fromId, headingId: props.headingId };
    const labels = useRowLabels(projectId);
    const start = useRead(readStart, origin, labels);
    const rooms = useRead(listRooms, projectId);
    if (!labels || !start || !rooms) return <LoadingScreen />;
    const sectionId = sectionFor(start.contents, state.document.lines, props.sectionId);
    return <Fitting {...{ open, state, sectionId, start, rooms, labels }} />;
  },
);

interface Props extends DocumentProps, Placing {
  start: Start;
  rooms: Room[];
  labels: RowLabels;
}

/** Asks for the rooms, and shows the lines with their new quantities and today's prices. */
function Fitting({ open, state: { document }, sectionId, start, rooms, labels }: Props) {
  const { header, lines: present } = document;
  const { contents, sources } = start;
  const { t, format } = useLocale();
  const store = useStore();
  const navigation = useNavigator();
  const choices = useRoomChoices(contents, header.projectId, rooms);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const today = useMemo(() => todaysLines(contents, sources, header), [contents, sources, header]);
  const fitWith = (newId: () => string) =>
    fit(today, { rooms: choices.rooms, labels, present, sectionId, newId });
  const preview = fitWith(countingIds());
  const count = workCount({ lines: preview.map(({ line }) => line) });
  const notable = noteworthy(preview);
  const groups = (['changed', 'toCheck'] as const)
    .filter((name) => notable[name].length > 0)
    .map((name) => ({
      title: t(`templates.${name}`, { count: notable[name].length }),
      lines: notable[name],
    }));
  const summary = joinDetails(...groups.map(({ title }) => title));
  const { total } = priceDocument(addFitted(preview, sectionId)(document).lines, header);

  async function add() {
    setWasSubmitted(true);
    if (!choices.isComplete) return;
    await choices.save();
    const fitted = fitWith(store.environment.newId);
    const recipes = fitted.flatMap(({ line, recipe }) =>
      recipe ? { ...recipe, id: line.id } : [],
    );
    if (recipes.length > 0) await store.write(saveOwnRecipes, header.id, recipes);
    open.edit(addFitted(fitted, sectionId));
    navigation.popTo('Editor', { id: header.id });
    offerUndo(open, joinDetails(t('templates.added', { count }), summary), t);
  }

  // What needs a look comes first, since the rest can be read in the editor.
  const entries: (FittedLine | string)[] = [
    ...groups.flatMap(({ title, lines }) => [title, ...lines]),
    t('templates.allLines'),
    ...preview,
  ];

  return (
    <Screen
      title={start.name || t('picker.title')}
      subtitle={header.title}
      exit="close"
      layout="fill"
      footer={
        <>
          {!!summary && <Text variant="label">{summary}</Text>}
          {choices.isComplete && (
            <FigureLine
              variant="display"
              label={t('totals.total')}
              figure={format.money(total, header)}
            />
          )}
          {wasSubmitted && !choices.isComplete && (
            <FieldError
              message={t(choices.hasNone ? 'templates.needsRoom' : 'templates.finishRoom')}
            />
          )}
          <Button
            variant="primary"
            icon={Plus}
            label={t('picker.add', { count })}
            disabled={preview.length === 0}
            onPress={add}
          />
        </>
      }
    >
      <List
        data={entries}
        keyExtractor={(_entry, index) => `${index}`}
        getItemType={(entry) => (typeof entry === 'string' ? 'section' : entry.line.kind)}
        ListHeaderComponent={
          <>
            {choices.slots.map((slot) => (
              <RoomSlot key={slot} {...{ contents, slot, choices }} showsMissing={wasSubmitted} />
            ))}
          </>
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionHeading title={item} />
          ) : (
            <FittedRow fitted={item} money={header} />
          )
        }
      />
    </Screen>
  );
}
