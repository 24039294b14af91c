import Ruler from 'lucide-react-native/icons/ruler';

import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { useLocale } from '@/ui/locale';
import { Text } from '@/ui/text';

import { useNavigator } from '../../common/navigation';
import type { LineDraft } from '../line/use-line-draft';

export function MeasureButton({ documentId, draft }: { documentId: string; draft: LineDraft }) {
  const { t } = useLocale();
  const navigation = useNavigator();
  const { line } = draft;
  return (
    <Stack gap="xs">
      <Button
        icon={Ruler}
        label={t('measure.title')}
        disabled={!draft.isStored}
        onPress={() => navigation.push('Measure', { id: documentId, lineId: line.id })}
      />
      {line.measurements && <Text variant="caption">{t('measure.measured')}</Text>}
    </Stack>
  );
}
