import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { Fragment } from 'react';

import { calendarDateOf } from '@/domain/calendar-date';
import { type Pricelist, PRICELIST_KINDS } from '@/domain/pricelist';
import { listPricelists } from '@/store/pricelists/read';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Pair, Stack } from '@/ui/layout';
import { useLocale } from '@/ui/locale';
import { Row, SectionHeading } from '@/ui/row';
import { Screen } from '@/ui/screen';

import { joinDetails } from '../common/details';
import { useNavigator } from '../common/navigation';
import { useRead } from '../common/store';
import { useImportPricelist } from './import/use-import-pricelist';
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
