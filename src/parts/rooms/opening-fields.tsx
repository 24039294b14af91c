import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';

import {
  blankOpening,
  type DraftRoom,
  isAllOpenings,
  openingLimits,
} from '@/domain/measuring/draft-room';
import type { Entry } from '@/domain/measuring/draft-row';
import { lengthText } from '@/domain/measuring/length';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { Button, IconButton } from '@/ui/controls/button';
import { FieldError } from '@/ui/forms/fields/field-frame';
import { NumberField } from '@/ui/forms/fields/number-field';
import { Inline, Pair, Stack } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { lengthInput } from './length-input';
import type { ChainedField } from './use-field-chain';

const SIZES = ['width', 'height'] as const;

interface Props {
  room: DraftRoom;
  onChange: (openings: DraftRoom['openings']) => void;
  /** The error for an entry that is still empty, once that is one. */
  missing: (opening: DraftRoom['openings'][number], entry: Entry) => string | undefined;
  chained: ChainedField;
}

export function OpeningFields({ room, onChange, missing, chained }: Props) {
  const locale = useLocale();
  const { t, format } = locale;
  const { openings, system } = room;
  const limits = openingLimits(room);

  return (
    <>
      {openings.map((opening, index) => {
        const name = t(`measure.parts.${opening.kind}`);
        const field = (key: 'count' | 'width' | 'height') => ({
          grow: true,
          optional: true,
          label: t(`measure.${key}`),
          entry: opening[key],
          error: missing(opening, opening[key]),
          onChange: (entry: Entry) =>
            onChange(openings.map((each) => (each === opening ? { ...each, [key]: entry } : each))),
        });
        const tooLarge = SIZES.find(
          (size) => typeof opening[size] === 'number' && opening[size] > limits[size],
        );
        return (
          <Stack key={index} gap="xs" role="group" aria-label={name}>
            <Inline>
              <Stack grow>
                <Text variant="strong">{name}</Text>
              </Stack>
              <IconButton
                icon={Trash}
                color="muted"
                label={t('measure.removeOpening', { name })}
                onPress={() => onChange(openings.filter((each) => each !== opening))}
              />
            </Inline>
            <Pair>
              <NumberField {...field('count')} rule={NUMBER_RULES.quantity} />
              {SIZES.map((size) => (
                <NumberField
                  key={size}
                  {...field(size)}
                  {...lengthInput(system, locale)}
                  {...chained(`${index}/${size}`)}
                />
              ))}
            </Pair>
            {tooLarge && (
              <FieldError
                message={t(`measure.doesNotFit.${system}`, {
                  size: lengthText(limits[tooLarge], system, format.number),
                })}
              />
            )}
          </Stack>
        );
      })}
      {isAllOpenings(room) && <FieldError message={t('measure.noWallLeft')} />}
      <Pair>
        {(['door', 'window'] as const).map((kind) => (
          <Button
            grow
            key={kind}
            icon={Plus}
            label={t(`measure.add.${kind}`)}
            onPress={() => onChange([...openings, blankOpening(kind)])}
          />
        ))}
      </Pair>
    </>
  );
}
