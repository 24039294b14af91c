import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type Control, useFieldArray } from 'react-hook-form';

import type { LengthSystem } from '@/domain/measuring/length';
import type { Opening, RoomFields } from '@/domain/measuring/room';
import { ONE_UNIT } from '@/domain/numbers/decimal';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { Button, IconButton } from '@/ui/controls/button';
import type { NumberEntry } from '@/ui/forms/fields/use-number-entry';
import { FormNumber } from '@/ui/forms/form-fields';
import { Inline, Pair, Stack } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { lengthInput } from './length-input';

type Typed<Fields> = {
  [Key in keyof Fields]: Fields[Key] extends number ? NumberEntry : Fields[Key];
};

/** A room while it is being typed. The form's rules make it whole before it is saved. */
export type RoomDraft = Typed<Omit<RoomFields, 'openings'>> & { openings: Typed<Opening>[] };

interface Props {
  control: Control<RoomDraft>;
  system: LengthSystem;
}

export function OpeningFields({ control, system }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const { fields, append, remove } = useFieldArray({ control, name: 'openings' });
  const add = (kind: Opening['kind']) =>
    append({ kind, count: ONE_UNIT, width: null, height: null }, { shouldFocus: false });

  return (
    <>
      {fields.map(({ id, kind }, index) => {
        const name = t(`measure.parts.${kind}`);
        return (
          <Stack key={id} gap="none" role="group" aria-label={name}>
            <Inline>
              <Stack grow>
                <Text variant="strong">{name}</Text>
              </Stack>
              <IconButton
                icon={Trash}
                color="muted"
                label={t('measure.removeOpening', { name })}
                onPress={() => remove(index)}
              />
            </Inline>
            <Pair>
              <FormNumber
                grow
                control={control}
                name={`openings.${index}.count`}
                label={t('measure.count')}
                rule={NUMBER_RULES.quantity}
              />
              {(['width', 'height'] as const).map((size) => (
                <FormNumber
                  grow
                  key={size}
                  control={control}
                  name={`openings.${index}.${size}`}
                  label={t(`measure.${size}`)}
                  {...lengthInput(system, locale)}
                />
              ))}
            </Pair>
          </Stack>
        );
      })}
      <Pair>
        {(['door', 'window'] as const).map((kind) => (
          <Button
            grow
            key={kind}
            icon={Plus}
            label={t(`measure.add.${kind}`)}
            onPress={() => add(kind)}
          />
        ))}
      </Pair>
    </>
  );
}
