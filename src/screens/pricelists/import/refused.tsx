import { type ImportPreview, Refusal } from '@/import';
import { useEncodingChooser } from '@/parts/preview/choices';
import { RefusedFile } from '@/parts/preview/without-preview';
import { Button } from '@/ui/controls/button';
import type { Action } from '@/ui/controls/use-action';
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
  const { chooseSheet } = useChoosers(choose);
  const chooseEncoding = useEncodingChooser(choose);
  return (
    <RefusedFile bar={bar} reason={refusalText(error, t)} chooseFile={chooseFile}>
      {sheets.length > 1 && (
        <Button label={t('pricelists.preview.chooseSheet')} onPress={() => chooseSheet(sheets)} />
      )}
      {error instanceof Refusal && error.code === 'unknownEncoding' && (
        <Button label={t('pricelists.preview.encoding')} onPress={() => chooseEncoding()} />
      )}
    </RefusedFile>
  );
}
