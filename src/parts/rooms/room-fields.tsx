import { type DraftRoom, isBlankOpening, mapSizes } from '@/domain/measuring/draft-room';
import type { Entry } from '@/domain/measuring/draft-row';
import {
  convertLength,
  LENGTH_SYSTEMS,
  type LengthSystem,
  lengthText,
  relabelLength,
} from '@/domain/measuring/length';
import { USUAL_PITCH_KIND } from '@/domain/measuring/pitch';
import { readLength } from '@/domain/measuring/typed-length';
import { Segments } from '@/ui/controls/choices';
import { NumberField } from '@/ui/forms/fields/number-field';
import { TextField } from '@/ui/forms/fields/text-field';
import { Pair } from '@/ui/layout/layout';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { lengthInput } from './length-input';
import { OpeningFields } from './opening-fields';
import { PitchField } from './pitch-field';
import { useFieldChain } from './use-field-chain';

const SIZES = ['length', 'width', 'height'] as const;

interface Props {
  room: DraftRoom;
  onChange: (room: DraftRoom) => unknown;
  /** Whether an empty field is an error yet. */
  showsMissing: boolean;
  autoFocus: boolean;
  /** With this, the name and any door or window may be left empty. */
  defaultName?: string;
  hidesOpenings?: boolean;
  /** Even if it is a roof. */
  needsHeight?: boolean;
}

export function RoomFields(props: Props) {
  const { room, onChange, showsMissing, autoFocus, defaultName, hidesOpenings } = props;
  const locale = useLocale();
  const { t } = locale;
  const { system, pitch, openings } = room;
  const mayLackHeight = !!pitch && !props.needsHeight;
  const inSystem = useOtherTape(room);
  const chained = useFieldChain([
    'name',
    ...SIZES,
    ...(pitch ? ['pitch'] : []),
    ...openings.flatMap((_, index) => [`${index}/width`, `${index}/height`]),
  ]);
  const change = (fields: Partial<DraftRoom>) => void onChange({ ...room, ...fields });
  const missing = (entry: Entry) =>
    showsMissing && entry === null ? t('errors.field.notANumber') : undefined;

  async function changeSystem(next: LengthSystem) {
    const changed = next !== system && (await inSystem(next));
    if (changed) await onChange(changed);
  }

  return (
    <>
      <TextField
        {...chained('name')}
        label={t('measure.roomName')}
        autoFocus={autoFocus}
        value={room.name}
        placeholder={defaultName}
        onChangeText={(name) => change({ name })}
        error={
          showsMissing && !room.name.trim() && !defaultName ? t('errors.field.required') : undefined
        }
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
            entry={room[size]}
            error={size === 'height' && mayLackHeight ? undefined : missing(room[size])}
            onChange={(entry) => change({ [size]: entry })}
            {...lengthInput(system, locale)}
            {...chained(size)}
          />
        ))}
      </Pair>
      {system === 'imperial' && <Text variant="detail">{t('measure.feetHint')}</Text>}
      {pitch && (
        <PitchField
          {...chained('pitch')}
          pitch={pitch}
          hint={t('measure.roofHint')}
          error={missing(pitch.value)}
          onChange={(typed) => change({ pitch: typed })}
        />
      )}
      {!hidesOpenings && (
        <OpeningFields
          {...{ room, chained }}
          missing={(opening, entry) =>
            defaultName && isBlankOpening(opening) ? undefined : missing(entry)
          }
          onChange={(typed) => change({ openings: typed })}
        />
      )}
    </>
  );
}

/** Sizes may have been measured with the other tape, or typed before the right one was chosen. */
function useOtherTape(room: DraftRoom) {
  const { t, format } = useLocale();
  const dialogs = useDialogs();
  const { system } = room;

  return async (next: LengthSystem): Promise<DraftRoom | undefined> => {
    const example = SIZES.map((size) => room[size]).find((size) => typeof size === 'number');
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
    if (!chosen) return undefined;
    const resized = mapSizes(room, (entry) => {
      if (typeof entry !== 'string') return entry && chosen.resize(entry, system, next);
      const reading = readLength(entry, next, format.decimalMark);
      return reading.problem ? entry : reading.value;
    });
    const pitch =
      room.pitch?.value === null ? { kind: USUAL_PITCH_KIND[next], value: null } : room.pitch;
    return { ...resized, pitch, system: next };
  };
}
