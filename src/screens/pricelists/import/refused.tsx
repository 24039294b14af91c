import FileX from 'lucide-react-native/icons/file-x';

import { type ImportPreview, Refusal } from '@/import';
import { Button } from '@/ui/controls/button';
import type { Action } from '@/ui/controls/use-action';
import { EmptyState } from '@/ui/layout/empty-state';
import { Screen } from '@/ui/layout/screen';
import type { TopBarProps } from '@/ui/layout/top-bar';
import { useLocale } from '@/ui/theme/locale';

import type { Choose } from './draft';
import { refusalText } from './question-text';
import { useChoosers } from './use-choosers';

interface Props {
  bar: TopBarProps;
  error: Error;
  /** A spreadsheet may be readable with another sheet or encoding. */
  sheets?: ImportPreview['sheets'];
  choose?: Choose;
  chooseFile: Action;
}

/** Why a file cannot be read, and each way on. */
export function Refused({ bar, error, sheets = [], choose = () => undefined, chooseFile }: Props) {
  const { t } = useLocale();
  const { chooseSheet, chooseEncoding } = useChoosers(choose);
  return (
    <Screen
      {...bar}
      footer={
        <Button variant="primary" label={t('pricelists.preview.chooseFile')} onPress={chooseFile} />
      }
    >
      <EmptyState
        icon={FileX}
        title={t('pricelists.preview.refused')}
        hint={refusalText(error, t) ?? t('pricelists.preview.unreadable')}
      >
        {sheets.length > 1 && (
          <Button label={t('pricelists.preview.chooseSheet')} onPress={() => chooseSheet(sheets)} />
        )}
        {error instanceof Refusal && error.code === 'unknownEncoding' && (
          <Button label={t('pricelists.preview.encoding')} onPress={() => chooseEncoding()} />
        )}
      </EmptyState>
    </Screen>
  );
}
