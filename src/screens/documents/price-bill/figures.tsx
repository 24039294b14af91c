import { type PropsWithChildren, useRef, useState } from 'react';
import { StyleSheet, type TextInputInstance } from 'react-native';

import { priceRuleOf } from '@/domain/bills/source';
import { changeQuantity } from '@/domain/documents/edits';
import { hasTypedQuantity, quantityRuleOf, shownQuantity } from '@/domain/documents/line';
import { givePrice, originOf, type Position, twinsOf } from '@/domain/known-prices/positions';
import type { PriceBook } from '@/domain/known-prices/price-book';
import { bindNumber } from '@/parts/document/bind-field';
import type { DocumentProps } from '@/parts/document/with-document';
import { describeOrigin } from '@/parts/known-prices/describe';
import { NumberField } from '@/ui/forms/fields/number-field';
import { Pair } from '@/ui/layout/layout';
import { joinDetails } from '@/ui/lists/details';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { useTextSize } from '@/ui/theme/text-size';

interface Props extends DocumentProps, PropsWithChildren {
  position: Position;
  book: PriceBook | undefined;
  onArrow: (by: number) => void;
  onType: () => void;
  onEnter: () => void;
}

const ARROWS: Record<string, number | undefined> = { ArrowDown: 1, ArrowUp: -1 };

/** The fields that a position leaves to the bidder, beside the button that goes on. */
export function Figures(props: Props) {
  const { open, state, position, onArrow, onType, onEnter, children } = props;
  const { header } = state.document;
  const { id, bill } = position;
  const { t, format } = useLocale();
  const { isCramped } = useTextSize();
  const priceInput = useRef<TextInputInstance>(null);
  const typing = { open, invalidText: state.invalidText };
  const isWork = position.kind === 'work';
  const asksQuantity = !!bill?.openQuantity && hasTypedQuantity(position);
  const [startsAtQuantity] = useState(asksQuantity && shownQuantity(position) === null);
  const keys = { enterKeyHint: 'next', blurOnSubmit: false } as const;

  const giveQuantity = (quantity: number | null) => changeQuantity(position, quantity);
  const quantityField = asksQuantity && (
    <NumberField
      {...keys}
      grow={!isWork && !isCramped}
      optional
      offersSums
      autoFocus={startsAtQuantity || !isWork}
      label={t(isWork ? 'line.quantity' : 'pricelists.item.percentage')}
      suffix={format.unit(position.unit)}
      rule={quantityRuleOf(position)}
      {...bindNumber(typing, `${id}/quantity`, shownQuantity(position), giveQuantity)}
      onSubmitEditing={() => (isWork ? priceInput.current?.focus() : onEnter())}
    />
  );

  return (
    <>
      {isWork && quantityField}
      <Remark {...props} />
      <Pair style={isCramped ? styles.column : styles.row}>
        {isWork ? (
          <NumberField
            {...keys}
            grow={!isCramped}
            optional
            ref={priceInput}
            autoFocus={!startsAtQuantity}
            label={t('line.unitPrice')}
            suffix={header.currency}
            offersSums
            rule={priceRuleOf(header, position)}
            {...bindNumber(typing, `${id}/unitPrice`, position.unitPrice, (unitPrice) =>
              givePrice(id, { unitPrice }),
            )}
            onKeyPress={({ nativeEvent: { key } }) => {
              const by = ARROWS[key];
              if (by) onArrow(by);
              else if (key.length === 1) onType();
            }}
            onSubmitEditing={onEnter}
          />
        ) : (
          quantityField
        )}
        {children}
      </Pair>
    </>
  );
}

/** What the price comes to and what else it fills, or that it is far from the usual one. */
function Remark({ state, position, book }: Props) {
  const { header, lines } = state.document;
  const locale = useLocale();
  const { t, format } = locale;
  const unusual = book?.unusual(position);
  const amount = state.pricing.amounts[lines.indexOf(position)];
  const twins =
    position.kind === 'work' && position.unitPrice !== null ? twinsOf(position, lines) : [];
  const count = twins.filter((twin) => originOf(twin)?.kind === 'twin').length;
  const text = joinDetails(
    !!amount && `${t('line.amount')} ${format.money(amount, header)}`,
    !!unusual &&
      t('known.unusual.usually', { usual: format.price(unusual.usual, header.decimals) }),
    describeOrigin(position, locale) ?? '',
    count > 0 && originOf(position)?.kind !== 'twin' && t('known.fillsTwins', { count }),
  );
  if (!text) return null;
  return (
    <Text variant="detail" color={unusual ? 'warning' : undefined}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  column: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch' },
});
