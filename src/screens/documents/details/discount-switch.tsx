import type { Document } from '@/domain/documents/document';
import { switchDiscount } from '@/domain/pricing/agreement';
import { priceDocument } from '@/domain/pricing/pricing';
import { SwitchField } from '@/ui/forms/fields/switch-field';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

interface Props {
  document: Document;
  value: boolean;
  onChange: (isFixed: boolean) => void;
}

/** An amount seldom has an exact percentage, so the switch asks before it changes or unsettles a total. */
export function DiscountSwitch({ document, value, onChange }: Props) {
  const { t, format } = useLocale();
  const dialogs = useDialogs();

  async function change(isFixed: boolean) {
    const { header, lines } = document;
    const switched = switchDiscount(document).header;
    const [now, then] = [priceDocument(lines, header).total, priceDocument(lines, switched).total];
    const isAgreed = header.agreedTotal !== null;
    const isToPercent = !isFixed && header.discountAmount !== null;
    if (isToPercent && (isAgreed || now !== then)) {
      const totals = { now: format.money(now, header), then: format.money(then, header) };
      const isConfirmed = await dialogs.confirm({
        title: t('agree.toPercent.title', { rate: format.percent(switched.discountRate) }),
        message: t(isAgreed ? 'agree.toPercent.agreed' : 'agree.toPercent.message', totals),
        confirm: t('agree.toPercent.confirm'),
      });
      if (!isConfirmed) return;
    }
    onChange(isFixed);
  }

  return <SwitchField label={t('details.fixedDiscount')} value={value} onChange={change} />;
}
