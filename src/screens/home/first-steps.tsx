import FileUp from 'lucide-react-native/icons/file-up';
import HardHat from 'lucide-react-native/icons/hard-hat';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { useNavigator } from '@/data/navigation';
import { useImportPricelist } from '@/parts/catalogue/use-import-pricelist';
import { useRestore } from '@/parts/files/use-restore';
import type { Overview } from '@/store/directory/home';
import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/layout/empty-state';
import { Inline } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { space } from '@/ui/theme/theme';

import { TrySamplesButton } from './sample-actions';

/** Home until there is a project. Each step goes once it is done. */
export function FirstSteps({ counts, hasSamples }: Overview) {
  const { t } = useLocale();
  const navigator = useNavigator();
  const importPricelist = useImportPricelist();
  const restore = useRestore();
  const createClient = () => navigator.navigate('ClientForm');
  const hasPrices = counts.pricelists > 0;
  return (
    <EmptyState
      icon={HardHat}
      title={t('home.empty')}
      hint={t(hasPrices ? 'home.readyHint' : 'home.emptyHint')}
    >
      {!hasPrices && (
        <Button icon={FileUp} label={t('pricelists.import')} onPress={importPricelist} />
      )}
      {counts.clients === 0 && (
        <Button icon={UserPlus} label={t('home.createClient')} onPress={createClient} />
      )}
      <Inline wrap gap="none" style={centred}>
        <Button variant="quiet" label={t('backup.restoreOne')} onPress={restore.fromFile} />
        {!hasSamples && <TrySamplesButton />}
      </Inline>
    </EmptyState>
  );
}

const centred = { justifyContent: 'center', marginHorizontal: -space.lg } as const;
