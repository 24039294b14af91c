import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { useState } from 'react';

import { Button } from '@/ui/controls/button';
import { Stack } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import type { StepProps } from './draft';

/** The sheets that hold a table, to tick those that make up the list. */
export function SheetsStep({ draft: { preview, choose }, onDone }: StepProps) {
  const { t } = useLocale();
  const read = [preview.sheet, ...preview.moreSheets];
  const [ticked, setTicked] = useState(read);
  const names = preview.sheets
    .map(({ name }) => name)
    .filter((name) => read.includes(name) || preview.otherSheets.includes(name));

  function finish() {
    const chosen = names.filter((name) => ticked.includes(name));
    const sheet = chosen.includes(preview.sheet) ? preview.sheet : chosen[0];
    choose({ sheet, moreSheets: chosen.filter((name) => name !== sheet) });
    onDone();
  }

  return (
    <Screen
      title={t('import.sheets.title')}
      onExit={onDone}
      footer={
        <Button
          variant="primary"
          label={t('common.done')}
          disabled={ticked.length === 0}
          onPress={finish}
        />
      }
    >
      <Stack padded>
        <Text variant="detail">{t('import.sheets.hint')}</Text>
      </Stack>
      {names.map((name) => {
        const isTicked = ticked.includes(name);
        return (
          <Row
            key={name}
            title={name}
            role="checkbox"
            aria-checked={isTicked}
            icon={isTicked ? SquareCheck : Square}
            onPress={() =>
              setTicked(isTicked ? ticked.filter((other) => other !== name) : [...ticked, name])
            }
          />
        );
      })}
    </Screen>
  );
}
