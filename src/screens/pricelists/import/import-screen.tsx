import { useCallback, useState } from 'react';

import { useStore } from '@/data/reads';
import { useTask } from '@/data/use-task';
import { LIMITS } from '@/import';
import {
  CatalogueRefusal,
  fileOfBytes,
  isCatalogue,
  type SourceFile,
} from '@/import/formats/catalogue';
import { type ImportTarget, usePickedFiles } from '@/parts/catalogue/use-import-pricelist';
import { HiddenCostsScreen, useAreCostsHidden } from '@/parts/common/hidden-costs';
import { NoFile } from '@/parts/preview/without-preview';
import { type PickedFile, pickFiles } from '@/platform/pick-file';
import { StoreError } from '@/store/db/errors';
import { knownUnits } from '@/store/pricelists/known-units';
import { getImportHistory } from '@/store/pricelists/read';
import { getTradeTarget } from '@/store/pricelists/trade-compare';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { useLocale } from '@/ui/theme/locale';

import { TradeFlow } from '../trade/trade-flow';
import { ImportFlow } from './import-flow';
import { Refused } from './refused';

export function ImportScreen({ id, kind = 'service' }: ImportTarget) {
  const { t } = useLocale();
  const store = useStore();
  const areCostsHidden = useAreCostsHidden();
  const [files, setFiles] = useState(usePickedFiles() ?? []);
  // Read once: this screen's own save must not set off a second reading of the whole list.
  const readStored = useCallback(async () => {
    const ownUnits = await store.read(knownUnits);
    const list = id ? await store.read(getTradeTarget, id) : undefined;
    const sources = await Promise.all(files.map(sourceOf));
    if (await isCatalogue(sources)) return { ownUnits, list, sources };
    // A spreadsheet is compared with the whole list in memory.
    if (list && list.itemCount > LIMITS.rows && files.length > 0)
      throw new CatalogueRefusal('listTooLarge');
    const history = id && files.length > 0 ? await store.read(getImportHistory, id) : undefined;
    return { ownUnits, list, history };
  }, [store, id, files]);
  const { result: stored, error, isOutdated } = useTask(readStored);

  async function chooseFile() {
    const picked = await pickFiles();
    if (picked.length > 0) setFiles(picked);
  }

  const [file] = files;
  const bar = { exit: 'close', title: t('pricelists.preview.title') } as const;
  if (error instanceof StoreError) throw error;
  if (error) return <Refused {...{ bar, error, chooseFile }} />;
  if (!stored || isOutdated) return <LoadingScreen />;
  const { ownUnits, list, sources, history } = stored;
  if (list && areCostsHidden) return <HiddenCostsScreen title={list.name} />;
  if (sources) return <TradeFlow {...{ ownUnits, list, sources, chooseFile }} />;
  if (file) return <ImportFlow {...{ ownUnits, history, file, kind, chooseFile }} />;
  return (
    <NoFile
      {...{ bar, chooseFile }}
      title={t('pricelists.import')}
      hint={t('pricelists.preview.fileHint')}
    />
  );
}

/** Some of Android's file providers do not tell a file's size. */
async function sourceOf({ name, size, read, readPart }: PickedFile): Promise<SourceFile> {
  return size === undefined ? fileOfBytes(name, await read()) : { name, size, readPart };
}
