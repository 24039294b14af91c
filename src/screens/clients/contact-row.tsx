import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';

import { dialledNumber } from '@/domain/phone';
import { type ContactKind, openContact } from '@/platform/open-contact';
import { useLocale } from '@/ui/locale';
import { showToast } from '@/ui/overlays/toast';
import { Row } from '@/ui/row';

const ICONS = { phone: Phone, email: Mail, address: MapPin };

/** Opens the dialler, mail or maps. A blank detail has no row. */
export function ContactRow({ kind, value }: { kind: ContactKind; value: string }) {
  const { t } = useLocale();
  async function open() {
    const isOpened = await openContact(kind, kind === 'phone' ? dialledNumber(value) : value);
    if (!isOpened) showToast({ message: t('clients.noApp'), isError: true });
  }
  if (value === '') return null;
  return <Row role="link" icon={ICONS[kind]} title={value} titleLines={6} onPress={open} />;
}
