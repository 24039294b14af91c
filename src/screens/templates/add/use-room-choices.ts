import { useState } from 'react';

import { useStore } from '@/data/reads';
import { keepRoom } from '@/data/typed-rooms';
import {
  blankOpening,
  blankRoom,
  type DraftRoom,
  isBlankOpening,
  isRoomStarted,
  measuredRoom,
  type Room,
} from '@/domain/measuring/draft-room';
import { usualSystem } from '@/domain/measuring/length';
import { USUAL_PITCH_KIND } from '@/domain/measuring/pitch';
import { lackOf, needsOf, type TemplateContents } from '@/domain/templates/template';
import { deleteRoom } from '@/store/directory/rooms';
import { useLeaveGuard } from '@/ui/forms/use-leave-guard';
import { useLocale } from '@/ui/theme/locale';

export interface NewRoom {
  id: string;
  blank: DraftRoom;
  typed: DraftRoom;
  defaultName: string;
}

/** One of the project's rooms, or a new one, in the place of one of the template's. */
interface Choice {
  slot: number;
  id: string;
  fresh?: NewRoom;
}

export type RoomChoices = ReturnType<typeof useRoomChoices>;

/** The rooms that a template is measured from. A new one is saved to the project as it is typed. */
export function useRoomChoices(
  contents: TemplateContents,
  projectId: string,
  stored: readonly Room[],
) {
  const { t, region } = useLocale();
  const store = useStore();
  const slots = Array.from({ length: contents.roomCount }, (_, slot) => slot);
  const [choices, setChoices] = useState<readonly Choice[]>(() =>
    stored.length > 0 ? [] : slots.map((slot) => newChoice(slot, [], slot + 1)),
  );
  const [isUnsaved, setIsUnsaved] = useState(false);
  const allowLeaving = useLeaveGuard(isUnsaved);
  const newRooms = choices.flatMap(({ fresh }) => fresh ?? []);
  const existing = stored.filter(({ id }) => !newRooms.some((room) => room.id === id));
  const isStarted = ({ typed, blank }: NewRoom) => isRoomStarted(typed, blank);

  function newChoice(slot: number, others: readonly DraftRoom[], number: number): Choice {
    const { hasPitch, openings } = needsOf(contents, slot);
    const usual = blankRoom(others, usualSystem(region));
    const pitch = hasPitch ? { kind: USUAL_PITCH_KIND[usual.system], value: null } : null;
    const blank = { ...usual, pitch, openings: openings.map(blankOpening) };
    const id = store.environment.newId();
    return {
      slot,
      id,
      fresh: { id, blank, typed: blank, defaultName: t('templates.room', { number }) },
    };
  }

  function asRoom({ id, typed, defaultName }: NewRoom): Room {
    const openings = typed.openings.filter((opening) => !isBlankOpening(opening));
    return { ...typed, id, projectId, openings, name: typed.name.trim() || defaultName };
  }

  /** A template of one room is repeated for each that is chosen. In any other, a room has one place. */
  function choose(choice: Choice) {
    const isKept = ({ slot, fresh }: Choice) =>
      slot !== choice.slot ||
      (slots.length === 1 && (!fresh || isStarted(fresh) || !!choice.fresh));
    setChoices([...choices.filter(isKept), choice]);
  }
  const drop = (slot: number, id: string) =>
    setChoices(choices.filter((each) => each.slot !== slot || each.id !== id));

  // A form that was never typed in is left out. Null stands for a room that is not complete.
  const chosen = slots.map((slot) =>
    choices
      .filter((each) => each.slot === slot && (!each.fresh || isStarted(each.fresh)))
      .map(({ id, fresh }) => {
        const room = fresh ? asRoom(fresh) : stored.find((each) => each.id === id);
        const complete = room && measuredRoom(room);
        return complete && !lackOf(complete, contents, slot) ? complete : null;
      }),
  );
  const all = chosen.flat();

  return {
    slots,
    existing,
    rooms: chosen.map((rooms) => rooms.filter((room) => room !== null)),
    isComplete: slots.length === 0 || (all.length > 0 && !all.includes(null)),
    hasNone: all.length === 0,
    isStarted,
    newRoomsOf: (slot: number) =>
      choices.flatMap((each) => (each.slot === slot && each.fresh) || []),
    isChosen: (slot: number, id: string) =>
      choices.some((each) => each.slot === slot && each.id === id),
    choose: (slot: number, id: string) => choose({ slot, id }),
    drop,
    addRoom(slot: number) {
      const others = [...existing, ...newRooms.map(({ typed }) => typed)];
      choose(newChoice(slot, others, others.length + 1));
    },
    async removeRoom(slot: number, room: NewRoom) {
      await store.write(deleteRoom, asRoom(room));
      drop(slot, room.id);
    },
    async type(room: NewRoom, typed: DraftRoom) {
      const fresh = { ...room, typed };
      setChoices((before) =>
        before.map((each) => (each.id === room.id ? { ...each, fresh } : each)),
      );
      // A failure is shown when the lines are added, which saves the rooms again.
      const saving = isStarted(fresh)
        ? keepRoom(store, asRoom(fresh))
        : store.write(deleteRoom, asRoom(fresh));
      setIsUnsaved(
        await saving.then(
          () => false,
          () => true,
        ),
      );
    },
    async save() {
      for (const room of newRooms.filter(isStarted)) await keepRoom(store, asRoom(room));
      allowLeaving();
    },
  };
}
