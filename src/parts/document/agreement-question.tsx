import Handshake from 'lucide-react-native/icons/handshake';

import type { DocumentState } from '@/data/document/open-document';
import { useNavigator } from '@/data/navigation';
import { isReadOnly } from '@/domain/documents/document';
import { keepDiscount, staleAgreedTotal } from '@/domain/pricing/agreement';
import type { Locale } from '@/i18n/locale';
import { Banner } from '@/ui/layout/banner';
import { useLocale } from '@/ui/theme/locale';

import type { DocumentProps } from './with-document';

/** "Agreed 8,000.00, now 8,514.80", or null while there is nothing to ask. */
export function describeAgreementChange(
  { document: { header }, pricing }: DocumentState,
  { t, format }: Locale,
) {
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
  const title = describeAgreementChange(state, locale);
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
