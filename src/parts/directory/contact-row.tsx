import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';

import { dialledNumber } from '@/domain/directory/phone';
import { type ContactKind, openContact } from '@/platform/open-contact';
import { Row } from '@/ui/lists/row';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';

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
