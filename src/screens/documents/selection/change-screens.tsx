// The changes to selected lines that need a number typed.
import type { ReactNode } from 'react';
import { useState } from 'react';

import { useNavigator } from '@/data/navigation';
import {
  adjustableLines,
  giveTaxRate,
  pricesChangedBy,
  setPrices,
} from '@/domain/documents/arranging/selection';
import type { Edit } from '@/domain/documents/edits';
import { KINDS } from '@/domain/documents/kinds';
import type { Price } from '@/domain/numbers/decimal';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { priceDocument } from '@/domain/pricing/pricing';
import { type DocumentProps, withEditableDocument } from '@/parts/document/with-document';
import { Button } from '@/ui/controls/button';
import { Segments } from '@/ui/controls/choices';
import { NumberField } from '@/ui/forms/fields/number-field';
import type { NumberEntry } from '@/ui/forms/fields/use-number-entry';
import { FigureLine } from '@/ui/layout/figure-line';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

const selectedIn = ({ state }: DocumentProps) => state.view.selected ?? new Set<string>();

export const LinesTaxRateScreen = withEditableDocument(function LinesTaxRate(props) {
  const { header, lines } = props.state.document;
  const { t, format } = useLocale();
  const [rate, setRate] = useState<NumberEntry>(null);
  const ids = selectedIn(props);
  return (
    <ChangeScreen
      {...props}
      title={t('selection.taxRate')}
      count={adjustableLines(lines, ids).length}
      edit={typeof rate === 'string' ? null : giveTaxRate(ids, rate)}
    >
      <NumberField
        autoFocus
        optional
        label={format.taxName(header.taxName)}
        hint={t('line.ownRateHint', { rate: format.percent(header.vatRate) })}
        suffix="%"
        rule={NUMBER_RULES.taxRate}
        entry={rate}
        onChange={setRate}
      />
    </ChangeScreen>
  );
});

export const LinesPricesScreen = withEditableDocument(function LinesPrices(props) {
  const { document } = props.state;
  const { t } = useLocale();
  const [sign, setSign] = useState<1 | -1>(1);
  const [by, setBy] = useState<NumberEntry>(null);
  const percent = typeof by === 'number' ? by : 0;
  const prices = pricesChangedBy(document, selectedIn(props), sign * percent);
  const error = usePriceLimit(prices, document.header.decimals);
  return (
    <ChangeScreen
      {...props}
      title={t('selection.changePrices')}
      count={prices.size}
      edit={percent === 0 || error ? null : setPrices(prices)}
    >
      <Segments
        label={t('selection.changePrices')}
        options={[
          { value: 1, label: t('selection.raise') },
          { value: -1, label: t('selection.lower') },
        ]}
        value={sign}
        onChange={setSign}
      />
      <NumberField
        autoFocus
        optional
        label={t('pricelists.item.percentage')}
        hint={t('selection.changePricesHint')}
        error={error}
        suffix="%"
        rule={NUMBER_RULES.share}
        entry={by}
        onChange={setBy}
      />
    </ChangeScreen>
  );
});

/** Why these prices cannot be set, if one of them is too high. */
export function usePriceLimit(prices: ReadonlyMap<string, Price>, decimals: number) {
  const { t, format } = useLocale();
  const { max } = NUMBER_RULES.price;
  if ([...prices.values()].every((price) => price <= max)) return undefined;
  return t('pricelists.raise.pastLimit', { limit: format.price(max, decimals) });
}

interface Props extends DocumentProps {
  title: string;
  subtitle?: string;
  /** How many lines it changes, and how. Null until what is typed gives a change. */
  count: number;
  edit: Edit | null;
  children: ReactNode;
}

/** Shows what a change to many lines does to the total before it is made. */
export function ChangeScreen({ open, state, title, subtitle, count, edit, children }: Props) {
  const { document, pricing } = state;
  const { header } = document;
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const { total } = edit ? priceDocument(edit(document).lines, header) : pricing;
  const totals = [...new Set([pricing.total, total])].map((each) => format.money(each, header));

  function apply() {
    if (edit) open.edit(edit);
    navigation.goBack();
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle ?? header.title}
      exit="close"
      layout="form"
      footer={
        <>
          {KINDS[header.kind].hasTotals && (
            <FigureLine variant="strong" label={t('totals.total')} figure={totals.join(' → ')} />
          )}
          <Button
            variant="primary"
            label={t('selection.change', { count })}
            disabled={!edit || count === 0}
            onPress={apply}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
