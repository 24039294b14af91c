import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import { array, object } from 'yup';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import {
  LENGTH_SYSTEMS,
  type LengthSystem,
  readLength,
  relabelLength,
} from '@/domain/measuring/length';
import type { Room, RoomFields } from '@/domain/measuring/room';
import { getProject } from '@/store/directory/projects';
import { deleteRoom, listRooms, saveRoom } from '@/store/directory/rooms';
import { Segments } from '@/ui/controls/choices';
import { SaveButton } from '@/ui/controls/save-button';
import { fieldRules } from '@/ui/forms/field-rules';
import type { NumberEntry } from '@/ui/forms/fields/use-number-entry';
import { FormNumber, FormText } from '@/ui/forms/form-fields';
import { useScreenForm } from '@/ui/forms/use-screen-form';
import { Pair } from '@/ui/layout/layout';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { lengthInput } from './length-input';
import { OpeningFields, type RoomDraft } from './opening-fields';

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
  const height = last?.system === usual ? last.height : null;
  const blank = { name: '', system: usual, length: null, width: null, height, openings: [] };
  return <RoomForm projectId={projectId} room={room} values={room ?? blank} />;
}

interface Props {
  projectId: string;
  room: Room | undefined;
  values: RoomDraft;
}

function RoomForm({ projectId, room, values }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const store = useStore();
  const dialogs = useDialogs();
  const navigation = useNavigator();
  const { number, requiredText } = fieldRules(t);
  const { control, submit, getValues, setValue, release } = useScreenForm({
    values,
    schema: object({
      ...{ name: requiredText, length: number, width: number, height: number },
      openings: array(object({ count: number, width: number, height: number })),
    }),
    save: (fields) => store.write(saveRoom, projectId, fields as RoomFields, room?.id),
    onSaved: () => navigation.goBack(),
  });
  const system = useWatch({ control, name: 'system' });

  /** The figures stay as they were typed, and are read again as feet or as metres. */
  function changeSystem(next: LengthSystem) {
    function reread(entry: NumberEntry): NumberEntry {
      if (typeof entry !== 'string') return entry && relabelLength(entry, system, next);
      const reading = readLength(entry, next, locale.format.decimalMark);
      return reading.problem ? entry : reading.value;
    }
    const openingSizes = getValues('openings').flatMap(
      (_, index) => [`openings.${index}.width`, `openings.${index}.height`] as const,
    );
    for (const name of [...SIZES, ...openingSizes]) {
      setValue(name, reread(getValues(name)));
    }
    setValue('system', next, { shouldDirty: true });
  }

  async function remove(stored: Room) {
    if (!(await dialogs.confirmDelete(t('measure.deleteRoom', { returnObjects: true })))) return;
    await store.write(deleteRoom, stored);
    release();
    navigation.goBack();
  }

  return (
    <Screen
      title={t(room ? 'measure.room' : 'measure.newRoom')}
      exit="close"
      layout="form"
      actions={[!!room && { label: t('common.delete'), icon: Trash, onPress: () => remove(room) }]}
      footer={<SaveButton onPress={submit} />}
    >
      <FormText control={control} name="name" label={t('measure.roomName')} autoFocus={!room} />
      <Segments
        label={t('measure.tape')}
        options={LENGTH_SYSTEMS.map((value) => ({ value, label: t(`measure.systems.${value}`) }))}
        value={system}
        onChange={changeSystem}
      />
      <Pair>
        {SIZES.map((size) => (
          <FormNumber
            grow
            key={size}
            control={control}
            name={size}
            label={t(`measure.${size}`)}
            {...lengthInput(system, locale)}
          />
        ))}
      </Pair>
      {system === 'imperial' && <Text variant="detail">{t('measure.feetHint')}</Text>}
      <OpeningFields control={control} system={system} />
    </Screen>
  );
}
