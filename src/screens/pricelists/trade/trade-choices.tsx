import { unitsToOffer } from '@/domain/catalogue/unit-spellings';
import { PERCENT_UNIT } from '@/domain/catalogue/units';
import {
  type Business,
  type Catalogue,
  type CatalogueChoices,
  type CatalogueOverview,
  needsRate,
  type ProductGroup,
} from '@/import/formats/catalogue';
import { ChoiceRow } from '@/parts/preview/choices';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import { someOf } from '../import/draft';

/** A sound catalogue has a few dozen. */
const MOST_UNITS = 100;

interface Props {
  catalogue: Catalogue;
  overview: CatalogueOverview;
  taken: ProductGroup[];
  choices: CatalogueChoices;
  business: Business;
  choose: (changes: CatalogueChoices) => void;
  openStep: (step: 'groups' | 'rate') => void;
}

/** How the catalogue is being read. Each row leads to where that is changed. */
export function TradeChoices({
  catalogue,
  overview,
  taken,
  choices,
  business,
  choose,
  openStep,
}: Props) {
  const { t, format, isUS } = useLocale();
  const dialogs = useDialogs();
  const { regions, currency, isUpdate } = catalogue;
  const region = regions.find((name) => name === choices.region) ?? regions[0];
  const units = [...overview.units].slice(0, MOST_UNITS).map(([spelling, unit]) => ({
    value: spelling,
    label: format.unit(unit) === spelling ? spelling : `${spelling} → ${format.unit(unit)}`,
  }));
  const groups = { taken: format.count(taken.length), all: format.count(overview.groups.length) };

  async function chooseRegion() {
    const options = [...new Set(regions)].map((value) => ({ value, label: value }));
    const chosen = await dialogs.choose({
      title: t('pricelists.trade.region'),
      options,
      chosen: region,
    });
    if (chosen !== undefined) choose({ region: chosen });
  }

  async function correctUnit() {
    const spelling = await dialogs.choose({ title: t('pricelists.trade.units'), options: units });
    if (spelling === undefined) return;
    const chosen = overview.units.get(spelling) ?? spelling;
    const offered = unitsToOffer([...business.ownUnits, spelling, chosen], isUS).filter(
      (unit) => unit !== PERCENT_UNIT,
    );
    const unit = await dialogs.choose({
      title: spelling,
      message: t('pricelists.preview.unitHint'),
      options: offered.map((value) => ({ value, label: format.unit(value) })),
      chosen,
    });
    if (unit !== undefined && unit !== chosen)
      choose({ units: { ...choices.units, [spelling]: unit } });
  }

  return (
    <>
      {/* A file of changes shows too few of the groups to choose among. */}
      {!isUpdate && (overview.groups.length > 1 || choices.groups) && (
        <ChoiceRow
          title={t('pricelists.trade.groups')}
          detail={t('pricelists.trade.groupsTaken', groups)}
          onPress={() => openStep('groups')}
        />
      )}
      {region !== undefined && (
        <ChoiceRow title={t('pricelists.trade.region')} detail={region} onPress={chooseRegion} />
      )}
      {needsRate(catalogue, business) && (
        <ChoiceRow
          title={t('pricelists.trade.rate')}
          detail={`1 ${currency} = ${choices.rate?.replace('.', format.decimalMark)} ${business.currency}`}
          onPress={() => openStep('rate')}
        />
      )}
      {units.length > 0 && (
        <ChoiceRow
          title={t('pricelists.trade.units')}
          detail={someOf(units.map(({ label }) => label))}
          onPress={correctUnit}
        />
      )}
    </>
  );
}
