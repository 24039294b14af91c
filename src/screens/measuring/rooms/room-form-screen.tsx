import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import { keepRoom } from '@/data/typed-rooms';
import { completeRoom, type DraftRoom, mapSizes, type Room } from '@/domain/measuring/draft-room';
import type { Entry } from '@/domain/measuring/draft-row';
import {
  convertLength,
  LENGTH_SYSTEMS,
  type LengthSystem,
  lengthText,
  relabelLength,
} from '@/domain/measuring/length';
import { readLength } from '@/domain/measuring/typed-length';
import { describeFailure } from '@/parts/common/failure';
import { getProject } from '@/store/directory/projects';
import { deleteRoom, listRooms } from '@/store/directory/rooms';
import { Button } from '@/ui/controls/button';
import { Segments } from '@/ui/controls/choices';
import { NumberField } from '@/ui/forms/fields/number-field';
import { TextField } from '@/ui/forms/fields/text-field';
import { useLeaveGuard } from '@/ui/forms/use-leave-guard';
import { Banner } from '@/ui/layout/banner';
import { Pair } from '@/ui/layout/layout';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { lengthInput } from './length-input';
import { OpeningFields } from './opening-fields';

const SIZES = ['length', 'width', 'height'] as const;

interface Params {
  projectId: string;
  id?: string;
  system?: LengthSystem;
}

export function RoomFormScreen({ projectId, id, system }: Params) {
  const { region } = useLocale();
  const rooms = useRead(listRooms, projectId);
  const project = useRead(getProject, projectId);
  if (!rooms || !project) return <LoadingScreen />;

  const room = rooms.find((other) => other.id === id);
  const last = rooms.at(-1);
  const usual = system ?? last?.system ?? (region === 'US' ? 'imperial' : 'metric');
  // The rooms of one house mostly share a height.
  const height = last?.system === usual && typeof last.height === 'number' ? last.height : null;
  const blank = { name: '', system: usual, length: null, width: null, height, openings: [] };
  return <RoomForm projectId={projectId} room={room} values={room ?? blank} />;
}

interface Props {
  projectId: string;
  room: Room | undefined;
  values: DraftRoom;
}

/** Every keystroke is saved. A room that is not complete stays in its list, marked as unfinished. */
function RoomForm({ projectId, room, values }: Props) {
  const locale = useLocale();
  const { t, format } = locale;
  const store = useStore();
  const dialogs = useDialogs();
  const navigation = useNavigator();
  const [id] = useState(() => room?.id ?? store.environment.newId());
  const [draft, setDraft] = useState(values);
  const [showsMissing, setShowsMissing] = useState(room !== undefined);
  const [saveError, setSaveError] = useState<unknown>(null);
  const allowLeaving = useLeaveGuard(saveError !== null);
  const { system } = draft;

  async function save(next: DraftRoom) {
    setDraft(next);
    // A browser's reload then comes back to this room, and not to a new one.
    if (!room) navigation.setParams({ id });
    try {
      await keepRoom(store, { ...next, id, projectId });
      setSaveError(null);
    } catch (error) {
      setSaveError(error);
    }
  }
  const change = (fields: Partial<DraftRoom>) => void save({ ...draft, ...fields });

  /** Sizes may have been measured with the other tape, or typed before the right one was chosen. */
  async function changeSystem(next: LengthSystem) {
    if (next === system) return;
    const example = SIZES.map((size) => draft[size]).find((size) => typeof size === 'number');
    const write = (size: number, tape: LengthSystem) =>
      lengthText(size, tape, format.number) + (tape === 'metric' ? ' m' : '');
    const options = [
      { value: { resize: convertLength }, label: t('measure.changeTape.convert') },
      { value: { resize: relabelLength }, label: t('measure.changeTape.keep') },
    ].map((option) => ({
      ...option,
      detail: example
        ? `${write(example, system)} → ${write(option.value.resize(example, system, next), next)}`
        : undefined,
    }));
    const chosen = example
      ? await dialogs.choose({ title: t('measure.changeTape.title'), options })
      : { resize: relabelLength };
    if (!chosen) return;
    const resized = mapSizes(draft, (entry) => {
      if (typeof entry !== 'string') return entry && chosen.resize(entry, system, next);
      const reading = readLength(entry, next, format.decimalMark);
      return reading.problem ? entry : reading.value;
    });
    if (room || draft !== values) await save({ ...resized, system: next });
    else setDraft({ ...resized, system: next });
  }

  async function remove(stored: Room) {
    if (!(await dialogs.confirmDelete(t('measure.deleteRoom', { returnObjects: true })))) return;
    await store.write(deleteRoom, stored);
    allowLeaving();
    navigation.goBack();
  }

  function finish() {
    setShowsMissing(true);
    if (completeRoom(draft)) navigation.goBack();
  }

  const missing = (entry: Entry) =>
    showsMissing && entry === null ? t('errors.field.notANumber') : undefined;

  return (
    <Screen
      title={t(room ? 'measure.room' : 'measure.newRoom')}
      layout="form"
      actions={[!!room && { label: t('common.delete'), icon: Trash, onPress: () => remove(room) }]}
      footer={
        <>
          {saveError !== null && (
            <Banner
              tone="danger"
              title={describeFailure(saveError, t)}
              actions={[{ label: t('common.retry'), onPress: () => save(draft) }]}
            />
          )}
          <Button variant="primary" icon={Check} label={t('common.done')} onPress={finish} />
        </>
      }
    >
      <TextField
        label={t('measure.roomName')}
        autoFocus={!room}
        value={draft.name}
        onChangeText={(name) => change({ name })}
        error={showsMissing && !draft.name.trim() ? t('errors.field.required') : undefined}
      />
      <Segments
        label={t('measure.tape')}
        options={LENGTH_SYSTEMS.map((value) => ({ value, label: t(`measure.systems.${value}`) }))}
        value={system}
        onChange={changeSystem}
      />
      <Pair>
        {SIZES.map((size) => (
          <NumberField
            grow
            optional
            key={size}
            label={t(`measure.${size}`)}
            entry={draft[size]}
            error={missing(draft[size])}
            onChange={(entry) => change({ [size]: entry })}
            {...lengthInput(system, locale)}
          />
        ))}
      </Pair>
      {system === 'imperial' && <Text variant="detail">{t('measure.feetHint')}</Text>}
      <OpeningFields room={draft} missing={missing} onChange={(openings) => change({ openings })} />
    </Screen>
  );
}
