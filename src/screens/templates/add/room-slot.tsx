import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { useNavigator } from '@/data/navigation';
import { completeRoom, type Room } from '@/domain/measuring/draft-room';
import { lackOf, needsOf, takesIn, type TemplateContents } from '@/domain/templates/template';
import { RoomFields } from '@/parts/rooms/room-fields';
import { describeSize } from '@/parts/rooms/room-words';
import { Button, IconButton } from '@/ui/controls/button';
import { Stack } from '@/ui/layout/layout';
import { SectionHint } from '@/ui/layout/section-hint';
import { Row, SectionHeading } from '@/ui/lists/row';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import type { NewRoom, RoomChoices } from './use-room-choices';

/** Enough lines to tell which of a template's rooms is meant. */
const EXAMPLES = 3;

interface Props {
  contents: TemplateContents;
  slot: number;
  choices: RoomChoices;
  showsMissing: boolean;
}

/** Asks for the room that takes the place of one of the template's: one of the project's, or a new one. */
export function RoomSlot({ contents, slot, choices, showsMissing }: Props) {
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const dialogs = useDialogs();
  const { hasHeight, openings } = needsOf(contents, slot);
  const { existing, slots } = choices;
  const newRooms = choices.newRoomsOf(slot);
  const isOnlySlot = slots.length === 1;
  const examples = contents.lines.filter((line) => takesIn({ lines: [line] }, slot).length > 0);

  function roomRow(room: Room) {
    const { id, projectId } = room;
    const complete = completeRoom(room);
    const title = room.name.trim() || t('measure.room');
    const lack = complete && lackOf(complete, contents, slot);
    if (!complete || lack) {
      const detail = t(lack ? `templates.${lack}` : 'measure.unfinishedRoom');
      const edit = () => navigation.push('RoomForm', { projectId, id });
      return <Row key={id} title={title} detail={detail} detailColor="danger" onPress={edit} />;
    }
    const isChosen = choices.isChosen(slot, id);
    return (
      <Row
        key={id}
        title={title}
        detail={describeSize(complete, format)}
        role="checkbox"
        aria-checked={isChosen}
        icon={isChosen ? SquareCheck : Square}
        onPress={() => (isChosen ? choices.drop(slot, id) : choices.choose(slot, id))}
      />
    );
  }

  async function remove(room: NewRoom) {
    const isSure =
      !choices.isStarted(room) ||
      (await dialogs.confirmDelete({ title: t('measure.deleteRoom.title') }));
    if (isSure) await choices.removeRoom(slot, room);
  }

  function roomForm(room: NewRoom) {
    const name = room.typed.name.trim() || room.defaultName;
    const hasOthers = existing.length > 0 || newRooms.length > 1;
    return (
      <View key={room.id} role="group" aria-label={name}>
        {hasOthers && (
          <SectionHeading title={name}>
            <IconButton
              icon={Trash}
              color="muted"
              label={t('measure.removeOpening', { name })}
              onPress={() => remove(room)}
            />
          </SectionHeading>
        )}
        <Stack padded>
          <RoomFields
            room={room.typed}
            onChange={(typed) => choices.type(room, typed)}
            showsMissing={showsMissing && (choices.hasNone || choices.isStarted(room))}
            autoFocus={slot === 0 || hasOthers}
            defaultName={room.defaultName}
            needsHeight={hasHeight}
            hidesOpenings={openings.length === 0}
          />
        </Stack>
      </View>
    );
  }

  return (
    <>
      {isOnlySlot ? (
        existing.length > 0 && <SectionHeading title={t('templates.whichRooms')} />
      ) : (
        <>
          <SectionHeading title={t('templates.roomOf', { number: slot + 1, all: slots.length })} />
          <SectionHint
            text={t('templates.roomFor', {
              lines: examples
                .slice(0, EXAMPLES)
                .map(({ description }) => description)
                .join(', '),
            })}
          />
        </>
      )}
      {existing.map(roomRow)}
      {newRooms.map(roomForm)}
      {(isOnlySlot || newRooms.length === 0) && (
        <Stack padded>
          <Button
            icon={Plus}
            label={t(newRooms.length > 0 ? 'templates.anotherRoom' : 'measure.newRoom')}
            onPress={() => choices.addRoom(slot)}
          />
        </Stack>
      )}
    </>
  );
}
