import { useState } from 'react';

import { useSettings } from '@/data/reads';
import { withContents } from '@/domain/documents/arranging/moving';
import { setPrices } from '@/domain/documents/arranging/selection';
import { HUNDRED_PERCENT, ONE_PRICE } from '@/domain/numbers/decimal';
import { raisePrice } from '@/domain/numbers/money';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { marginOf } from '@/domain/pricing/margin';
import { marginFor, markupFor, priceToMargin } from '@/domain/pricing/target-margin';
import { HiddenCostsScreen, useAreCostsHidden } from '@/parts/common/hidden-costs';
import { withEditableDocument } from '@/parts/document/with-document';
import { NumberField } from '@/ui/forms/fields/number-field';
import type { NumberEntry } from '@/ui/forms/fields/use-number-entry';
import { Banner } from '@/ui/layout/banner';
import { FigureLine } from '@/ui/layout/figure-line';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { ChangeScreen, usePriceLimit } from '../selection/change-screens';

/** No price leaves a margin of 100 %. */
const MARGIN_RULE = { ...NUMBER_RULES.share, max: 0.99 * HUNDRED_PERCENT };
const EXAMPLE = { margin: 0.3 * HUNDRED_PERCENT, cost: 100 * ONE_PRICE };

interface Params {
  sectionId?: string;
}

/** Prices a section, the selected lines or the whole estimate from their costs. */
export const PriceToMarginScreen = withEditableDocument<Params>(function PriceToMargin(props) {
  const { document, view, pricing } = props.state;
  const { header, lines } = document;
  const { t, format } = useLocale();
  const [entry, setEntry] = useState<NumberEntry>(useSettings().marginFloor || null);
  const margin = typeof entry === 'number' ? entry : null;
  const named = props.sectionId ? [props.sectionId] : view.selected;
  const ids = named && withContents(lines, named);
  const { prices, withoutCost, allowances } = priceToMargin(document, ids, margin ?? 0);
  const error = usePriceLimit(prices, header.decimals);
  const title = t('margin.target.title');
  if (useAreCostsHidden()) return <HiddenCostsScreen title={title} />;

  const edit = margin === null || error ? null : setPrices(prices);
  const rates = [document, edit?.(document) ?? document].map((each) => marginOf(each).rate);
  const shownRates = [...new Set(rates)].map((rate) =>
    rate === null ? '–' : format.percent(rate),
  );
  const example = margin || EXAMPLE.margin;
  const price = (markup: number) =>
    format.price(raisePrice(EXAMPLE.cost, markup, header.decimals), header.decimals);
  const leftOut = [
    withoutCost > 0 && t('margin.target.withoutCost', { count: withoutCost }),
    allowances > 0 && t('margin.target.allowances', { count: allowances }),
    pricing.discount > 0n && t('margin.target.discount'),
    pricing.percentBases.size > 0 && t('margin.target.percentLines'),
  ].filter(Boolean);
  const scope = view.selected
    ? t('selection.count', { count: ids?.size ?? 0 })
    : lines.find(({ id }) => id === props.sectionId)?.description;

  return (
    <ChangeScreen {...props} {...{ title, edit }} subtitle={scope} count={prices.size}>
      <NumberField
        autoFocus
        optional
        label={t('margin.title')}
        hint={t('margin.private')}
        error={error}
        suffix="%"
        rule={MARGIN_RULE}
        entry={entry}
        onChange={setEntry}
      />
      {prices.size === 0 ? (
        <Banner title={t('margin.noCosts')} detail={t('margin.target.needsCosts')} />
      ) : (
        <FigureLine
          variant="strong"
          label={t('margin.target.result')}
          figure={shownRates.join(' → ')}
        />
      )}
      {prices.size > 0 && leftOut.length > 0 && (
        <Banner title={t('margin.target.leavesOut')} detail={leftOut.join('\n')} />
      )}
      <Text variant="label">{t('margin.target.differ')}</Text>
      <Text variant="detail">
        {t('margin.target.example', {
          margin: format.percent(example),
          markup: format.percent(markupFor(example)),
          lesser: format.percent(marginFor(example)),
          cost: price(0),
          price: price(markupFor(example)),
        })}
      </Text>
    </ChangeScreen>
  );
});
