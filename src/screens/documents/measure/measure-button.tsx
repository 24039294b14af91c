import Ruler from 'lucide-react-native/icons/ruler';

import { useNavigator } from '@/data/navigation';
import { Button } from '@/ui/controls/button';
import { FieldError } from '@/ui/forms/fields/field-frame';
import { Stack } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import type { LineDraft } from '../line/use-line-draft';

export function MeasureButton({ documentId, draft }: { documentId: string; draft: LineDraft }) {
  const { t } = useLocale();
  const navigation = useNavigator();
  const line = draft.fields;
  return (
    <Stack gap="xs">
      <Button
        icon={Ruler}
        label={t('measure.title')}
        disabled={!draft.isStored}
        onPress={() => navigation.push('Measure', { id: documentId, lineId: line.id })}
      />
      {line.draftRows && <FieldError message={t('measure.unfinished')} />}
      {line.measurements && <Text variant="caption">{t('measure.measured')}</Text>}
    </Stack>
  );
}
