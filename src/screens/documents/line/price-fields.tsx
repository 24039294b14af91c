import { useState } from 'react';

import { hasFixedQuantity, isFixed } from '@/domain/bills/lock';
import { priceRuleOf } from '@/domain/bills/source';
import type { Unit } from '@/domain/catalogue/units';
import { changeQuantity } from '@/domain/documents/edits';
import { quantityRuleOf, shownQuantity } from '@/domain/documents/line';
import { givePrice } from '@/domain/known-prices/positions';
import { inUnit } from '@/domain/measuring/conversion';
import { ONE_UNIT } from '@/domain/numbers/decimal';
import { NUMBER_RULES, ruleProblem } from '@/domain/numbers/number-rules';
import { readTypedNumber } from '@/domain/numbers/typed-number';
import { UnitField } from '@/parts/common/unit-field';
import { bindNumber } from '@/parts/document/bind-field';
import { priceEntry } from '@/parts/document/price-entry';
import type { DocumentProps } from '@/parts/document/with-document';
import { describeOrigin } from '@/parts/known-prices/describe';
import { NumberField } from '@/ui/forms/fields/number-field';
import { Banner } from '@/ui/layout/banner';
import { Pair } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { CostField } from '../margin/cost-field';
import { MeasureButton } from '../measure/measure-button';
import type { LineDraft } from './use-line-draft';

export function PriceFields({ open, state, draft }: DocumentProps & { draft: LineDraft }) {
  const { fields: line, change } = draft;
  const isPercent = line.kind === 'percent';
  // A percent line has no price, so a slip onto % and back must not lose the one that was typed.
  const [lastGoods, setLastGoods] = useState(line);
  const { header, lines } = state.document;
  const locale = useLocale();
  const { t, format } = locale;
  const [isLocked, isQuantityFree] = [isFixed(header, line), !hasFixedQuantity(header, line)];
  const typing = { open, invalidText: state.invalidText };
  const quantityKey = `${line.id}/quantity` as const;
  const percentBase = state.pricing.percentBases.get(lines.indexOf(draft.line)) ?? 0n;

  /** Each letter of a unit's name changes the unit, always from the line as it was before the first. */
  const [before, setBefore] = useState(line);
  const converted = convertedTo(line.unit);
  const wasConverted = converted?.quantity === line.quantity && before.quantity !== line.quantity;

  function convertedTo(unit: Unit) {
    const isUntouched = before.quantity === ONE_UNIT && !before.measurements && !before.draftRows;
    return isUntouched ? null : inUnit(before, unit);
  }

  function startChangingUnit() {
    open.endTyping();
    setBefore(line);
    if (!isPercent) setLastGoods(line);
  }

  /** The quantity is read again: 250 m² cannot become 250 %, but stays on screen to be corrected. */
  function changeUnit(unit: Unit) {
    const rule = quantityRuleOf({ unit, bill: line.bill });
    const sized = convertedTo(unit) ?? { quantity: before.quantity };
    const fits = !ruleProblem(sized.quantity, rule);
    const unfit = fits ? undefined : format.entry(sized.quantity, NUMBER_RULES.quantity);
    const text = state.invalidText[quantityKey] ?? unfit;
    const { unitPrice, cost, sourcePrice, sourceCost, packSize, materialShare, isAllowance } =
      lastGoods;
    const kept = {
      unit,
      unitPrice,
      cost,
      sourcePrice,
      sourceCost,
      packSize,
      materialShare,
      isAllowance,
    };
    open.type(`${line.id}/unit`, change({ ...kept, ...(fits ? sized : { quantity: ONE_UNIT }) }));
    if (text === undefined) return;
    const reading = readTypedNumber(text, rule, format.decimalMark);
    open.type(quantityKey, reading.problem ? text : change({ quantity: reading.value }));
  }

  return (
    <>
      {isQuantityFree && (
        <Pair>
          <NumberField
            grow
            offersSums
            label={t('line.quantity')}
            hint={
              line.packSize === null
                ? undefined
                : t('ordering.packsOf', { size: format.quantity(line.packSize, line.unit) })
            }
            rule={quantityRuleOf(line)}
            optional={!!line.bill?.openQuantity}
            suffix={isLocked ? format.unit(line.unit) : undefined}
            {...bindNumber(typing, quantityKey, shownQuantity(line), (quantity) =>
              quantity === null ? changeQuantity(line, null) : change({ quantity }),
            )}
          />
          {!isLocked && (
            <UnitField grow value={line.unit} onOpen={startChangingUnit} onChange={changeUnit} />
          )}
        </Pair>
      )}
      {wasConverted && (
        <Banner
          title={t('measure.converted', {
            quantity: format.quantity(before.quantity, before.unit),
          })}
          detail={
            line.unitPrice === null
              ? undefined
              : t('measure.priceNotConverted', { unit: format.unit(line.unit) })
          }
          actions={[
            {
              label: t('measure.keepFigure', {
                quantity: format.quantity(before.quantity, line.unit),
              }),
              onPress: () => open.edit(change({ quantity: before.quantity })),
            },
          ]}
        />
      )}
      {!isPercent && isQuantityFree && <MeasureButton documentId={header.id} draft={draft} />}
      {isPercent ? (
        <Text variant="detail">
          {t(line.baseIds ? 'bill.percentOf' : 'line.percentHint', {
            sum: format.amount(percentBase, header.decimals),
          })}
        </Text>
      ) : (
        <NumberField
          optional
          label={t('line.unitPrice')}
          hint={
            describeOrigin(draft.line, locale) ??
            (line.sourceItemId ? t('line.priceHint') : undefined)
          }
          suffix={header.currency}
          offersSums={!!line.bill}
          {...priceEntry(priceRuleOf(header, line), header.currency, format)}
          {...bindNumber(typing, `${line.id}/unitPrice`, line.unitPrice, (unitPrice) =>
            line.bill ? givePrice(line.id, { unitPrice }) : change({ unitPrice }),
          )}
        />
      )}
      {!isPercent && <CostField {...{ open, state, draft }} />}
    </>
  );
}
