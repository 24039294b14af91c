import { type PropsWithChildren, useState } from 'react';

import type { ItemChange, ItemFields } from '@/domain/catalogue/pricelist';
import { type Change, CHANGES } from '@/domain/catalogue/reimport';
import type { CatalogueOverview, ProductGroup } from '@/import/formats/catalogue';
import { Stack } from '@/ui/layout/layout';
import { joinDetails } from '@/ui/lists/details';
import { List } from '@/ui/lists/list';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { EntryRow } from '../import/entry-row';
import { Tabs } from '../import/tabs';
import type { TradePreview } from './use-catalogue';

const SHOWN = 50;

interface Tab {
  value: Change | 'accepted' | 'rejected';
  count: number;
  samples: readonly (ItemFields | ItemChange | CatalogueOverview['rejected'][number])[];
}

interface Props extends PropsWithChildren {
  preview: TradePreview;
  taken: ProductGroup[];
  count: number;
}

/** The first few items, or on a re-import the first few of each kind of change. */
export function TradeRows({ preview: { overview, comparison }, taken, count, children }: Props) {
  const { t, format } = useLocale();
  const [chosen, setChosen] = useState<Tab['value']>();
  const items: Tab[] = comparison
    ? CHANGES.map((value) => ({
        value,
        count: comparison.counts[value],
        samples: comparison.samples[value],
      }))
    : [
        {
          value: 'accepted',
          count,
          samples: taken.flatMap(({ samples }) => samples).slice(0, SHOWN),
        },
      ];
  const rejected: Tab = {
    value: 'rejected',
    count: overview.rejectedCount,
    samples: overview.rejected,
  };
  const tabs = [...items, rejected].filter((tab) => tab.count > 0);
  const shown = tabs.find(({ value }) => value === chosen) ?? tabs[0];
  const options = tabs.map((tab) => ({
    value: tab.value,
    label: `${t(`pricelists.groups.${tab.value}`)} ${format.count(tab.count)}`,
  }));
  const more = shown ? shown.count - shown.samples.length : 0;

  return (
    <List
      data={shown?.samples}
      getItemType={() => shown?.value}
      ListHeaderComponent={
        <>
          {children}
          {comparison && items.every((tab) => tab.count === 0) && (
            <Note text={t('pricelists.reimport.unchanged')} />
          )}
          {shown && <Tabs options={options} value={shown.value} onChange={setChosen} />}
        </>
      }
      ListFooterComponent={
        more > 0 ? <Note text={t('pricelists.trade.more', { more: format.count(more) })} /> : null
      }
      renderItem={({ item }) =>
        'reason' in item ? (
          <Row
            title={item.description || item.code}
            detail={joinDetails(item.code, t(`import.rejected.${item.reason}`))}
            detailColor="danger"
          />
        ) : (
          <EntryRow entry={item} />
        )
      }
    />
  );
}

function Note({ text }: { text: string }) {
  return (
    <Stack padded>
      <Text>{text}</Text>
    </Stack>
  );
}
