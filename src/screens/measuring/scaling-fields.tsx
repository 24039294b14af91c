import Percent from 'lucide-react-native/icons/percent';
import { useState } from 'react';

import type { Scaling } from '@/domain/measuring/draft-row';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { Button } from '@/ui/controls/button';
import { NumberField } from '@/ui/forms/fields/number-field';
import { Pair, Stack } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

interface Props {
  scaling: Scaling;
  onChange: (fields: Scaling) => void;
}

/** A factor and waste for all of a line's rows, out of sight until they are wanted. */
export function ScalingFields({ scaling: { factor, waste }, onChange }: Props) {
  const { t } = useLocale();
  const [isShown, setIsShown] = useState(!!(factor || waste));
  if (!isShown) {
    return (
      <Button
        variant="quiet"
        icon={Percent}
        label={t('measure.scaling')}
        onPress={() => setIsShown(true)}
      />
    );
  }
  return (
    <Stack gap="xs">
      <Pair>
        <NumberField
          grow
          optional
          label={t('measure.factor')}
          suffix="×"
          rule={NUMBER_RULES.quantity}
          entry={factor ?? null}
          onChange={(entry) => onChange({ factor: entry ?? undefined })}
        />
        <NumberField
          grow
          optional
          label={t('measure.waste')}
          suffix="%"
          rule={NUMBER_RULES.share}
          entry={waste ?? null}
          onChange={(entry) => onChange({ waste: entry ?? undefined })}
        />
      </Pair>
      <Text variant="detail">{t('measure.scalingHint')}</Text>
    </Stack>
  );
}
