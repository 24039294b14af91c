import Handshake from 'lucide-react-native/icons/handshake';

import type { DocumentState, OpenDocument } from '@/data/document/open-document';
import { useNavigator } from '@/data/navigation';
import { isReadOnly } from '@/domain/documents/document';
import { keepDiscount, staleAgreedTotal } from '@/domain/pricing/agreement';
import type { Locale } from '@/i18n/locale';
import { Banner } from '@/ui/layout/banner';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import type { DocumentProps } from './with-document';

/** "Agreed 8,000.00, now 8,514.80", or null while there is nothing to ask. */
function describeChange({ document: { header }, pricing }: DocumentState, { t, format }: Locale) {
  const agreed = staleAgreedTotal(header, pricing);
  if (agreed === null || isReadOnly(header)) return null;
  return t('agree.changed', {
    agreed: format.amount(agreed, header.decimals),
    total: format.amount(pricing.total, header.decimals),
  });
}

/** Shown in the editor from the first change after an agreement until it is answered. */
export function AgreementQuestion({ open, state }: DocumentProps) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigator();
  const title = describeChange(state, locale);
  if (!title) return null;
  const { id } = state.document.header;
  return (
    <Banner
      icon={Handshake}
      title={title}
      actions={[
        { label: t('agree.keep'), onPress: () => open.edit(keepDiscount) },
        { label: t('agree.again'), onPress: () => navigation.push('Agree', { id }) },
      ]}
    />
  );
}

/** Asks the same before sharing or signing. The result says whether to go on. */
export function useSettleAgreement(open: OpenDocument): () => Promise<boolean> {
  const locale = useLocale();
  const { t } = locale;
  const dialogs = useDialogs();
  const navigation = useNavigator();

  return async () => {
    const { header } = await open.settle();
    const title = describeChange(open.getState(), locale);
    if (!title) return true;
    const options = (['keep', 'again'] as const).map((value) => ({
      value,
      label: t(`agree.${value}`),
    }));
    const answer = await dialogs.choose({ title, message: t('agree.question'), options });
    if (answer === 'again') navigation.push('Agree', { id: header.id });
    if (answer !== 'keep') return false;
    open.edit(keepDiscount);
    await open.settle();
    return true;
  };
}
