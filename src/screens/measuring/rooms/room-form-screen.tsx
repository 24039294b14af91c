import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import Slope from 'lucide-react-native/icons/triangle-right';
import { useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import { keepRoom } from '@/data/typed-rooms';
import {
  blankRoom,
  completeRoom,
  type DraftRoom,
  isRoomStarted,
  type Room,
} from '@/domain/measuring/draft-room';
import { type LengthSystem, usualSystem } from '@/domain/measuring/length';
import { USUAL_PITCH_KIND } from '@/domain/measuring/pitch';
import type { RowLabels } from '@/domain/measuring/room';
import { describeFailure } from '@/parts/common/failure';
import { RoomFields } from '@/parts/rooms/room-fields';
import { useRowLabels } from '@/parts/rooms/room-words';
import { deleteRoom, listRooms } from '@/store/directory/rooms';
import { Button } from '@/ui/controls/button';
import { useLeaveGuard } from '@/ui/forms/use-leave-guard';
import { Banner } from '@/ui/layout/banner';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import { useDraftsOffer } from './use-drafts-offer';

interface Params {
  projectId: string;
  id?: string;
  system?: LengthSystem;
}

export function RoomFormScreen({ projectId, id, system }: Params) {
  const { region } = useLocale();
  const rooms = useRead(listRooms, projectId);
  const labels = useRowLabels(projectId);
  if (!rooms || !labels) return <LoadingScreen />;

  const room = rooms.find((other) => other.id === id);
  const values = room ?? blankRoom(rooms, usualSystem(region), system);
  return <RoomForm {...{ projectId, room, values, labels }} />;
}

interface Props {
  projectId: string;
  room: Room | undefined;
  values: DraftRoom;
  labels: RowLabels;
}

/** Every keystroke is saved. A room that is not complete stays in its list, marked as unfinished. */
function RoomForm({ projectId, room, values, labels }: Props) {
  const { t } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();
  const navigation = useNavigator();
  const [id] = useState(() => room?.id ?? store.environment.newId());
  const [first] = useState({ values, isNew: !room });
  const [draft, setDraft] = useState(values);
  const [showsMissing, setShowsMissing] = useState(room !== undefined);
  const [saveError, setSaveError] = useState<unknown>(null);
  const allowLeaving = useLeaveGuard(saveError !== null);
  const isCorrected = !first.isNew && draft !== first.values && saveError === null;
  const drafts = useDraftsOffer({ ...draft, id, projectId }, labels, isCorrected);

  async function save(next: DraftRoom) {
    setDraft(next);
    if (!room && !isRoomStarted(next, first.values)) return;
    // A browser's reload then comes back to this room, and not to a new one.
    if (!room) navigation.setParams({ id });
    try {
      await keepRoom(store, { ...next, id, projectId });
      setSaveError(null);
    } catch (error) {
      setSaveError(error);
    }
  }

  async function remove(stored: Room) {
    if (!(await dialogs.confirmDelete(t('measure.deleteRoom', { returnObjects: true })))) return;
    await store.write(deleteRoom, stored);
    allowLeaving();
    drafts.skip();
    navigation.goBack();
  }

  async function finish() {
    setShowsMissing(true);
    if (!completeRoom(draft)) return;
    if (!first.isNew && saveError === null) await drafts.offer();
    navigation.goBack();
  }

  const togglePitch = () =>
    save({
      ...draft,
      pitch: draft.pitch ? null : { kind: USUAL_PITCH_KIND[draft.system], value: null },
    });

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
      <RoomFields room={draft} onChange={save} showsMissing={showsMissing} autoFocus={!room} />
      <Button
        variant="quiet"
        icon={Slope}
        label={t(draft.pitch ? 'measure.noPitch' : 'measure.addPitch')}
        onPress={togglePitch}
      />
    </Screen>
  );
}
