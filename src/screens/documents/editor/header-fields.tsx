import type { OpenDocument } from '@/data/document/open-document';
import { useFromDocument } from '@/data/document/use-document-state';
import { changeDiscount, changeHeader } from '@/domain/documents/edits';
import { takesDiscount } from '@/domain/documents/kinds';
import { isDiscountTooLarge } from '@/domain/documents/readiness';
import { amountRule, NUMBER_RULES } from '@/domain/numbers/number-rules';
import { bindNumber, bindText } from '@/parts/document/bind-field';
import { DateField } from '@/ui/forms/fields/date-field';
import { NumberField } from '@/ui/forms/fields/number-field';
import { TextField } from '@/ui/forms/fields/text-field';
import { Pair, Stack } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';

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

  return (
    <Pair>
      {takesDiscount(header) && (
        <NumberField
          {...field}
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
          label={format.taxName(header.taxName)}
          suffix="%"
          rule={NUMBER_RULES.taxRate}
          {...bindNumber(typing, `${header.id}/vatRate`, header.vatRate || null, (rate) =>
            changeHeader({ vatRate: rate ?? 0 }),
          )}
        />
      )}
    </Pair>
  );
}

export function OrderFields({ open }: { open: OpenDocument }) {
  const { id, supplier, neededBy } = useFromDocument(open, ({ document }) => document.header);
  const { t } = useLocale();
  return (
    <Stack gap="sm">
      <TextField
        label={t('details.supplier')}
        autoCapitalize="words"
        {...bindText(open, `${id}/supplier`, supplier, (text) => changeHeader({ supplier: text }))}
      />
      <DateField
        label={t('details.neededBy')}
        value={neededBy}
        onChange={(date) => open.edit(changeHeader({ neededBy: date }))}
        onClear={() => open.edit(changeHeader({ neededBy: null }))}
      />
    </Stack>
  );
}
