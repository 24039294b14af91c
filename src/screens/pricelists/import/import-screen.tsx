import FileUp from 'lucide-react-native/icons/file-up';
import { useCallback, useState } from 'react';

import { useStore } from '@/data/reads';
import { useTask } from '@/data/use-task';
import { type ImportTarget, usePickedFile } from '@/parts/catalogue/use-import-pricelist';
import { HiddenCostsScreen, useAreCostsHidden } from '@/parts/common/hidden-costs';
import { pickFile } from '@/platform/pick-file';
import { knownUnits } from '@/store/pricelists/known-units';
import { getImportHistory } from '@/store/pricelists/read';
import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/layout/empty-state';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

import { ImportFlow } from './import-flow';

export function ImportScreen({ id, kind = 'service' }: ImportTarget) {
  const { t } = useLocale();
  const store = useStore();
  const areCostsHidden = useAreCostsHidden();
  const [{ file, attempt }, setPick] = useState({ file: usePickedFile(), attempt: 0 });
  // Read once: this screen's own save must not set off a second reading of the whole list.
  const readStored = useCallback(
    async () => ({
      ownUnits: await store.read(knownUnits),
      history: id ? await store.read(getImportHistory, id) : undefined,
    }),
    [store, id],
  );
  const { result: stored, error } = useTask(readStored);
  if (error) throw error;

  async function chooseFile() {
    const picked = await pickFile();
    if (picked) setPick({ file: picked, attempt: attempt + 1 });
  }

  if (!stored) return <LoadingScreen />;
  if (stored.history && areCostsHidden) return <HiddenCostsScreen title={stored.history.name} />;
  if (file) return <ImportFlow key={attempt} {...stored} {...{ file, kind, chooseFile }} />;
  return (
    <Screen
      exit="close"
      title={t('pricelists.preview.title')}
      footer={
        <Button variant="primary" label={t('pricelists.preview.chooseFile')} onPress={chooseFile} />
      }
    >
      <EmptyState
        icon={FileUp}
        title={t('pricelists.import')}
        hint={t('pricelists.preview.fileHint')}
      />
    </Screen>
  );
}
