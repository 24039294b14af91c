import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { Fragment } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead } from '@/data/reads';
import { type Pricelist, PRICELIST_KINDS } from '@/domain/catalogue/pricelist';
import { calendarDateOf } from '@/domain/numbers/calendar-date';
import { useImportPricelist } from '@/parts/catalogue/use-import-pricelist';
import { listPricelists } from '@/store/pricelists/read';
import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/layout/empty-state';
import { Pair, Stack } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import { joinDetails } from '@/ui/lists/details';
import { Row, SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

import { usePricelistFiles } from './use-pricelist-files';

export function PricelistsScreen() {
  const { t } = useLocale();
  const navigator = useNavigator();
  const lists = useRead(listPricelists);
  const importList = useImportPricelist();
  const { shareTemplate } = usePricelistFiles();
  const createList = () => navigator.navigate('PricelistForm');

  return (
    <Screen
      title={t('pricelists.title')}
      footer={
        <Pair>
          <Button grow icon={Plus} label={t('pricelists.newList')} onPress={createList} />
          <Button
            grow
            variant="primary"
            icon={FileUp}
            label={t('pricelists.importShort')}
            onPress={importList}
          />
        </Pair>
      }
    >
      {lists?.length === 0 && (
        <EmptyState icon={Tags} title={t('pricelists.empty')} hint={t('pricelists.emptyHint')} />
      )}
      {PRICELIST_KINDS.map((kind) => {
        const ofKind = lists?.filter((list) => list.kind === kind) ?? [];
        return (
          <Fragment key={kind}>
            {ofKind.length > 0 && <SectionHeading title={t(`common.pricelistKinds.${kind}`)} />}
            {ofKind.map((list) => (
              <PricelistRow key={list.id} list={list} />
            ))}
          </Fragment>
        );
      })}
      {lists && (
        <Stack padded>
          <Button
            variant="quiet"
            icon={FileDown}
            label={t('pricelists.template.action')}
            onPress={shareTemplate}
          />
        </Stack>
      )}
    </Screen>
  );
}

function PricelistRow({ list }: { list: Pricelist }) {
  const { t, format } = useLocale();
  const navigator = useNavigator();
  const date = format.date(calendarDateOf(list.importedAt));
  const origin = t(list.sourceFileName ? 'pricelists.imported' : 'pricelists.created', { date });
  return (
    <Row
      title={list.name}
      detail={joinDetails(list.supplier, origin)}
      figure={t('common.items', { count: list.itemCount })}
      onPress={() => navigator.navigate('Pricelist', { id: list.id })}
    />
  );
}
