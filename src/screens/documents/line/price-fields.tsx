import { ONE_UNIT } from '@/domain/decimal';
import { isPercentLine, quantityRule } from '@/domain/line';
import { NUMBER_RULES, ruleProblem } from '@/domain/number-rules';
import type { Unit } from '@/domain/units';
import { NumberField } from '@/ui/fields/number-field';
import { Pair } from '@/ui/layout';
import { useLocale } from '@/ui/locale';
import { Text } from '@/ui/text';

import { UnitField } from '../../common/unit-field';
import { bindNumber } from '../bind-field';
import { CostField } from '../margin/cost-field';
import { MeasureButton } from '../measure/measure-button';
import type { DocumentProps } from '../with-document';
import type { LineDraft } from './use-line-draft';

export function PriceFields({ open, state, draft }: DocumentProps & { draft: LineDraft }) {
  const { line, change } = draft;
  const { header, lines } = state.document;
  const { t, format } = useLocale();
  const typing = { open, invalidText: state.invalidText };
  const quantityKey = `${line.id}/quantity` as const;
  const percentBase = state.pricing.percentBases.get(lines.indexOf(line)) ?? 0n;

  function changeUnit(unit: Unit) {
    const typed = state.invalidText[quantityKey];
    const fits = !ruleProblem(line.quantity, quantityRule(unit));
    open.discardInvalidText(line.id);
    open.edit(change(fits ? { unit } : { unit, quantity: ONE_UNIT }));
    // 250 m² cannot become 250 %, but the figure stays on screen to be corrected.
    if (!fits) open.type(quantityKey, typed ?? format.entry(line.quantity, NUMBER_RULES.quantity));
  }

  return (
    <>
      <Pair>
        <NumberField
          grow
          offersSums
          label={t('line.quantity')}
          rule={quantityRule(line.unit)}
          {...bindNumber(typing, quantityKey, line.quantity, (quantity) => change({ quantity }))}
        />
        <UnitField grow value={line.unit} onChange={changeUnit} />
      </Pair>
      {!isPercentLine(line) && <MeasureButton documentId={header.id} draft={draft} />}
      {isPercentLine(line) ? (
        <Text variant="detail">{t('line.percentHint', { sum: format.money(percentBase) })}</Text>
      ) : (
        <NumberField
          optional
          label={t('line.unitPrice')}
          hint={line.sourceItemId ? t('line.priceHint') : undefined}
          suffix={header.currency}
          rule={NUMBER_RULES.price}
          {...bindNumber(typing, `${line.id}/unitPrice`, line.unitPrice, (unitPrice) =>
            change({ unitPrice }),
          )}
        />
      )}
      {!isPercentLine(line) && <CostField {...{ open, state, draft }} />}
    </>
  );
}
