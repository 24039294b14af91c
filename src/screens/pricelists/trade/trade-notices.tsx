import CircleAlert from 'lucide-react-native/icons/circle-alert';

import type { Catalogue, ProductGroup } from '@/import/formats/catalogue';
import type { TradeComparison, TradeOptions } from '@/store/pricelists/trade-compare';
import { Banner } from '@/ui/layout/banner';
import { joinDetails } from '@/ui/lists/details';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { someOf } from '../import/draft';
import { KeepMine } from '../import/notices';

interface Props {
  catalogue: Catalogue & { unreadFiles: string[] };
  taken: ProductGroup[];
  comparison: TradeComparison | undefined;
  options: TradeOptions;
  setOptions: (options: TradeOptions) => void;
}

/** What the prices leave out, and on a re-import what becomes of the user's own changes. */
export function TradeNotices({ catalogue, taken, comparison, options, setOptions }: Props) {
  const { t, format } = useLocale();
  const { indirectCosts, unreadFiles, isUpdate } = catalogue;
  const total = (figure: 'unpriced' | 'surcharged') =>
    taken.reduce((sum, group) => sum + group[figure], 0);
  const [unpriced, surcharged] = [total('unpriced'), total('surcharged')];
  const { keepsMissing = false, keepsEditedPrices = false, keepsCorrections = true } = options;
  const { items: missing = 0, codes: unknown = 0 } = comparison?.unmatched ?? {};

  return (
    <>
      <Text variant="detail">
        {joinDetails(
          catalogue.format,
          isUpdate && t('pricelists.trade.isUpdate'),
          indirectCosts > 0 &&
            t('pricelists.trade.indirectCosts', { rate: format.percent(indirectCosts) }),
          catalogue.kind === 'service' && t('pricelists.trade.recipes'),
        )}
      </Text>
      {surcharged > 0 && (
        <Banner
          icon={CircleAlert}
          title={t('pricelists.trade.surcharged', { count: surcharged })}
        />
      )}
      {unpriced > 0 && (
        <Banner tone="info" title={t('pricelists.trade.unpriced', { count: unpriced })} />
      )}
      {unreadFiles.length > 0 && (
        <Banner
          tone="info"
          title={t('pricelists.trade.unreadFiles', { files: someOf(unreadFiles) })}
        />
      )}
      {isUpdate && unknown > 0 && (
        <Banner tone="info" title={t('pricelists.trade.unknown', { count: unknown })} />
      )}
      {!isUpdate && missing > 0 && (
        <Banner
          tone={keepsMissing ? 'info' : 'warning'}
          title={t(`pricelists.trade.${keepsMissing ? 'missingStay' : 'missingGo'}`, {
            count: missing,
          })}
          actions={[
            {
              label: t(
                keepsMissing ? 'import.removesMost.confirm' : 'pricelists.trade.keepMissing',
              ),
              onPress: () => setOptions({ ...options, keepsMissing: !keepsMissing }),
            },
          ]}
        />
      )}
      {comparison && (
        <>
          <KeepMine
            subject="prices"
            changes={comparison.samples.edited}
            count={comparison.counts.edited}
            areKept={keepsEditedPrices}
            onChange={(areKept) => setOptions({ ...options, keepsEditedPrices: areKept })}
          />
          <KeepMine
            subject="corrections"
            changes={comparison.samples.corrected}
            count={comparison.counts.corrected}
            areKept={keepsCorrections}
            onChange={(areKept) => setOptions({ ...options, keepsCorrections: areKept })}
          />
        </>
      )}
    </>
  );
}
