import Link from 'lucide-react-native/icons/link';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import { type DocumentHeader, isReadOnly } from '@/domain/documents/document';
import { isExtraWork } from '@/domain/documents/kinds';
import { useReadersLocale } from '@/parts/document/use-printable';
import { createExtraWork } from '@/store/documents/create-extra';
import { discardIfUntouched } from '@/store/documents/empty-extras';
import { getHeader } from '@/store/documents/read';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/layout/banner';
import { Inline } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { useIsDesk } from '@/ui/theme/use-is-desk';

interface Props {
  header: DocumentHeader;
}

export function AddExtraWorkButton({ header }: Props) {
  const { t } = useLocale();
  const store = useStore();
  const navigation = useNavigator();
  const isDesk = useIsDesk();
  const forClient = useReadersLocale(header)?.t ?? t;
  async function add() {
    const title = isExtraWork(header)
      ? header.title
      : forClient('extras.titleFor', { title: header.title });
    const id = await store.write(createExtraWork, header.id, title);
    navigation.push('Editor', { id });
    const stopListening = navigation.addListener('focus', () => {
      stopListening();
      // If this fails, the empty draft stays, with no number and in nobody's way.
      store.write(discardIfUntouched, id).catch(() => undefined);
    });
  }
  return (
    <Inline>
      <Button grow={!isDesk} icon={Plus} label={t('extras.add')} onPress={add} />
    </Inline>
  );
}

/** Says which estimate the extra work belongs to, and leads to its credits. */
export function ExtraWorkBanner({ header }: Props) {
  const { t } = useLocale();
  const navigation = useNavigator();
  const parent = useRead(getHeader, header.parentId ?? header.id);
  const credit = {
    label: t('extras.creditWork'),
    icon: Minus,
    onPress: () => navigation.push('Credit', { id: header.id }),
  };
  return (
    <Banner
      tone="info"
      icon={Link}
      title={t('extras.linked', { number: parent?.number ?? '' })}
      actions={isReadOnly(header) ? [] : [credit]}
    />
  );
}
