import Share from 'lucide-react-native/icons/share-2';

import { useRead } from '@/data/reads';
import { HiddenCostsScreen, useHidesPricesOf } from '@/parts/common/hidden-costs';
import { getCopy } from '@/store/documents/history';
import { Button } from '@/ui/controls/button';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import { PrintableView } from '../sharing/printable-view';
import { formatOptions, useSend } from '../sharing/use-send';
import { eventName } from './history-screen';

export function KeptCopyScreen({ copyId }: { copyId: string }) {
  const { t, format } = useLocale();
  const dialogs = useDialogs();
  const send = useSend();
  const copy = useRead(getCopy, copyId);
  const isHidden = useHidesPricesOf(copy?.kind);
  if (!copy) return <LoadingScreen />;
  if (isHidden) return <HiddenCostsScreen title={copy.printable.heading} />;

  const { printable, logo, event, createdAt } = copy;
  const label = t('sharing.history.shareAgain');
  async function shareAgain() {
    const chosen = await dialogs.choose({ title: label, options: formatOptions(t) });
    if (chosen) await send(chosen, printable, logo);
  }

  return (
    <Screen
      title={printable.number || printable.heading}
      subtitle={`${t(eventName(event))} · ${format.dateTime(createdAt)}`}
      layout="fill"
      footer={<Button variant="primary" icon={Share} label={label} onPress={shareAgain} />}
    >
      <PrintableView printable={printable} logo={logo} />
    </Screen>
  );
}
