import { useNavigator } from '@/data/navigation';
import { useSettings } from '@/data/reads';
import type { Edit } from '@/domain/documents/edits';
import type { Price } from '@/domain/numbers/decimal';
import { priceRule } from '@/domain/numbers/number-rules';
import { markedUp, withCost } from '@/domain/pricing/markup';
import { marginFor } from '@/domain/pricing/target-margin';
import { bindNumber } from '@/parts/document/bind-field';
import { priceEntry } from '@/parts/document/price-entry';
import type { DocumentProps } from '@/parts/document/with-document';
import { Button } from '@/ui/controls/button';
import { NumberField } from '@/ui/forms/fields/number-field';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import type { LineDraft } from '../line/use-line-draft';

/** A line's cost, which gives it a price by the markup unless it has a price of its own. */
export function CostField({ open, state, draft }: DocumentProps & { draft: LineDraft }) {
  const { line, change } = draft;
  const { currency, decimals } = state.document.header;
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const { showMargin, markup } = useSettings();
  if (!showMargin || line.kind !== 'work') return null;

  // Each keystroke is given the line as it was before the first, with the price that it had then.
  const toEdit =
    (cost: Price | null): Edit =>
    (document) => {
      const before = document.lines.find(({ id }) => id === line.id);
      return change(withCost(before, cost, markup, decimals))(document);
    };
  const unitPrice = markedUp(line.cost, markup, decimals);

  function takePrice() {
    open.discardInvalidText(`${line.id}/unitPrice`);
    open.edit(change({ unitPrice }));
  }

  return (
    <>
      <NumberField
        optional
        label={t('margin.cost')}
        hint={t('margin.private')}
        suffix={currency}
        {...priceEntry(priceRule(decimals), currency, format)}
        {...bindNumber(
          { open, invalidText: state.invalidText },
          `${line.id}/cost`,
          line.cost,
          toEdit,
        )}
      />
      {!!line.cost && markup === null && (
        <Button label={t('margin.setMarkup')} onPress={() => navigation.push('Markup')} />
      )}
      {unitPrice !== null && unitPrice !== line.unitPrice && (
        <Button
          label={t('margin.useMarkup', { price: format.price(unitPrice, decimals) })}
          onPress={takePrice}
        />
      )}
      {unitPrice !== null && markup !== null && (
        <Text variant="detail">
          {t('margin.markupIsMargin', {
            markup: format.percent(markup),
            margin: format.percent(marginFor(markup)),
          })}
        </Text>
      )}
    </>
  );
}
