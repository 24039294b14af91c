import type { OpenDocument } from '@/data/document/open-document';
import { useFromDocument } from '@/data/document/use-document-state';
import { useSettings } from '@/data/reads';
import { isTaxSet } from '@/domain/directory/settings';
import { type DocumentHeader, partsInForce, rateOfParts } from '@/domain/documents/document';
import { changeDiscount, changeHeader, type Edit } from '@/domain/documents/edits';
import { takesDiscount } from '@/domain/documents/kinds';
import { isDiscountTooLarge } from '@/domain/documents/readiness';
import { amountRule, NUMBER_RULES } from '@/domain/numbers/number-rules';
import { describeParts } from '@/parts/common/money-fields';
import { bindNumber, bindText } from '@/parts/document/bind-field';
import { Button } from '@/ui/controls/button';
import { DateField } from '@/ui/forms/fields/date-field';
import { NumberField } from '@/ui/forms/fields/number-field';
import { TextField } from '@/ui/forms/fields/text-field';
import { Pair, Spread, Stack } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { useIsDesk } from '@/ui/theme/use-is-desk';

export function RateFields({ open }: { open: OpenDocument }) {
  const { header, invalidText, subtotal, isTooLarge } = useFromDocument(open, (state) => ({
    header: state.document.header,
    invalidText: state.invalidText,
    // Only a fixed discount depends on it, so the usual keystroke leaves these fields alone.
    subtotal: state.document.header.discountAmount === null ? 0n : state.pricing.subtotal,
    isTooLarge: isDiscountTooLarge(state.document, state.pricing),
  }));
  const { t, format } = useLocale();
  const typing = { open, invalidText };
  const field = { grow: true, optional: true, placeholder: format.count(0) };
  const isRate = header.discountAmount === null;
  const discount = Number(header.discountAmount ?? header.discountRate);
  // Until there is work to take it from, any amount may turn out to be right.
  const fixedRule = {
    ...amountRule(header.decimals),
    ...(subtotal > 0n && { max: Number(subtotal) }),
  };
  const tooLarge = t('agree.discountTooLarge', {
    subtotal: format.amount(subtotal, header.decimals),
  });
  const toDiscount = (value: number | null) =>
    changeDiscount(
      isRate
        ? { discountRate: value ?? 0, discountAmount: null }
        : { discountRate: 0, discountAmount: BigInt(value ?? 0) },
    );

  const settings = useSettings();
  function toRate(rate: number | null): Edit {
    // A field that is emptied before Settings has a rate waits for that rate again.
    const setOwnership = changeHeader({ hasOwnRate: rate !== null || isTaxSet(settings) });
    return (document) => setOwnership(changeHeader({ vatRate: rate ?? 0 })(document));
  }
  const hasParts = header.chargesTax && header.taxParts.length > 0;

  return (
    <Stack gap="xs">
      <Pair>
        {takesDiscount(header) && (
          <NumberField
            {...field}
            grow={isRate || 'wide'}
            label={t('totals.discount')}
            suffix={isRate ? '%' : header.currency}
            rule={isRate ? NUMBER_RULES.share : fixedRule}
            error={isTooLarge ? tooLarge : undefined}
            {...bindNumber(typing, `${header.id}/discount`, discount || null, toDiscount)}
          />
        )}
        {header.chargesTax && (
          <NumberField
            {...field}
            label={hasParts ? t('settings.tax') : format.taxName(header.taxName)}
            suffix="%"
            rule={NUMBER_RULES.taxRate}
            {...bindNumber(typing, `${header.id}/vatRate`, header.vatRate || null, toRate)}
          />
        )}
      </Pair>
      {hasParts && <TaxParts open={open} header={header} />}
    </Stack>
  );
}

/** What the rate is made of, or that it has taken the place of the parts. */
function TaxParts({ open, header }: { open: OpenDocument; header: DocumentHeader }) {
  const locale = useLocale();
  const { t } = locale;
  const { id, vatRate, taxParts } = header;
  if (partsInForce(header).length > 0) {
    return (
      <Text variant="caption" style={toTheRight}>
        {describeParts(taxParts, locale)}
      </Text>
    );
  }
  function restoreParts() {
    open.discardInvalidText(`${id}/vatRate`);
    open.edit(changeHeader({ vatRate: rateOfParts(taxParts) }));
  }
  const parts = taxParts.map(({ name }) => name).join(' + ');
  return (
    <Spread
      aside={
        <Button variant="quiet" label={t('details.useParts', { parts })} onPress={restoreParts} />
      }
    >
      {vatRate > 0 && <Text variant="detail">{t('details.oneTax')}</Text>}
    </Spread>
  );
}

const toTheRight = { textAlign: 'right' } as const;

export function OrderFields({ open }: { open: OpenDocument }) {
  const { id, supplier, neededBy } = useFromDocument(open, ({ document }) => document.header);
  const { t } = useLocale();
  // At a desk the head does not scroll away, so it keeps to one row.
  const isDesk = useIsDesk();
  const Fields = isDesk ? Pair : Stack;
  return (
    <Fields gap="sm">
      <TextField
        grow={isDesk}
        label={t('details.supplier')}
        autoCapitalize="words"
        {...bindText(open, `${id}/supplier`, supplier, (text) => changeHeader({ supplier: text }))}
      />
      <DateField
        grow={isDesk}
        label={t('details.neededBy')}
        value={neededBy}
        onChange={(date) => open.edit(changeHeader({ neededBy: date }))}
        onClear={() => open.edit(changeHeader({ neededBy: null }))}
      />
    </Fields>
  );
}
