import { forEachEntry, type TradeEntry } from '@/domain/catalogue/trade-catalogue';
import { DECIMALS, decimalText } from '@/domain/numbers/decimal';
import { roundTo } from '@/domain/numbers/fraction';
import type { Locale } from '@/i18n/locale';
import {
  itemsOf,
  needsRate,
  openCatalogue,
  refuseIfEmpty,
  type SourceFile,
} from '@/import/formats/catalogue';
import { writeScratch } from '@/platform/scratch.web';
import { questionText } from '@/screens/pricelists/import/question-text';

import { Stop } from './command';
import { itemJson, priceJson } from './item-json';
import type { readOptions } from './pricelist-options';

const QUANTITY_DECIMALS = 2 * DECIMALS.quantity;
const withoutPause = () => undefined;

/** What the pricelist command prints for DATANORM and BC3. */
export async function catalogueReport(
  files: SourceFile[],
  options: ReturnType<typeof readOptions>,
  locale: Locale,
) {
  const { t, format } = locale;
  const catalogue = await openCatalogue(files, withoutPause, { writeScratch });
  const { regions, indirectCosts, unreadFiles } = catalogue;
  const currency = catalogue.currency ?? '';
  const business = { currency: options.currency ?? currency, ownUnits: [] };
  const choices = { ...options.catalogue, rate: options.choices.rates?.[currency] };
  if (needsRate(catalogue, business) && !choices.rate) {
    throw new Stop(
      `${questionText({ kind: 'rate', currency }, locale, business.currency)} (--rate CODE=WORTH)`,
    );
  }
  if (choices.region !== undefined && !regions.includes(choices.region)) {
    throw new Stop(
      `There is no region ${choices.region}. The file has: ${regions.join(', ') || 'none'}.`,
    );
  }

  const entries: TradeEntry[] = [];
  await forEachEntry(
    itemsOf(catalogue, choices, business),
    withoutPause,
    (some) => void entries.push(...some),
  );
  const accepted = entries.filter((entry) => entry.kind === 'item');
  const rejected = entries.filter((entry) => entry.kind === 'rejected');
  const groups = [...new Set(accepted.map(({ group }) => group ?? ''))];
  const lacking = choices.groups?.find((key) => !groups.includes(key));
  if (lacking !== undefined) throw new Stop(`There is no product group ${lacking}.`);
  refuseIfEmpty(catalogue, accepted.length + rejected.length);

  const surcharged = accepted.filter(({ hasSurcharge }) => hasSurcharge).length;
  if (surcharged > 0) console.error(t('pricelists.trade.surcharged', { count: surcharged }));
  if (indirectCosts > 0)
    console.error(t('pricelists.trade.indirectCosts', { rate: format.percent(indirectCosts) }));
  if (unreadFiles.length > 0)
    console.error(t('pricelists.trade.unreadFiles', { files: unreadFiles.join(', ') }));
  return {
    format: catalogue.format,
    currency: catalogue.currency,
    region: choices.region ?? regions[0] ?? null,
    groups: groups.map((key) => ({ key, name: catalogue.groupName(key) })),
    accepted: accepted.map(({ item, breakdown }) => ({
      ...itemJson(item),
      recipe: breakdown && {
        labourCost: priceJson(breakdown.labourCost),
        materials: breakdown.materials.map(({ item: { code, description, unit }, quantity }) => ({
          ...{ code, description, unit },
          quantity: decimalText(roundTo(quantity, QUANTITY_DECIMALS), QUANTITY_DECIMALS),
        })),
      },
    })),
    rejected: rejected.map(({ code, description, reason }) => ({
      code,
      description,
      reason: t(`import.rejected.${reason}`),
    })),
    skipped: [],
  };
}
