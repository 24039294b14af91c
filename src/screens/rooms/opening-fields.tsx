import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type Control, useFieldArray } from 'react-hook-form';

import { ONE_UNIT } from '@/domain/decimal';
import type { LengthSystem } from '@/domain/measuring/length';
import type { Opening, RoomFields } from '@/domain/measuring/room';
import { NUMBER_RULES } from '@/domain/number-rules';
import { Button, IconButton } from '@/ui/button';
import { FormNumber } from '@/ui/form/form-fields';
import { Inline, Pair, Stack } from '@/ui/layout';
import { useLocale } from '@/ui/locale';
import { Text } from '@/ui/text';

import { lengthInput } from './length-input';

interface Props {
  control: Control<RoomFields>;
  system: LengthSystem;
}

export function OpeningFields({ control, system }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const { fields, append, remove } = useFieldArray({ control, name: 'openings' });
  // Its sizes start empty, and the form's rules keep it from being saved that way.
  const add = (kind: Opening['kind']) =>
    append({ kind, count: ONE_UNIT } as Opening, { shouldFocus: false });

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
