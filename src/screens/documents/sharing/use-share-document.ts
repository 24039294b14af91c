import Building from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';

import type { OpenDocument } from '@/data/document/open-document';
import { useNavigator } from '@/data/navigation';
import { useStore } from '@/data/reads';
import { isForSupplier } from '@/domain/documents/kinds';
import type { Printable } from '@/domain/documents/printable';
import type { Doubt } from '@/domain/documents/readiness';
import type { Version } from '@/export/printable/build';
import { showFailure } from '@/parts/common/failure';
import { useMakePrintable } from '@/parts/document/use-printable';
import { useReadyCheck } from '@/parts/document/use-ready-check';
import { useShareFile } from '@/parts/files/use-share-file';
import type { ShareOutcome } from '@/platform/outgoing';
import { getDocumentLogo } from '@/store/documents/accepted';
import { numberOrder, returnOrderNumber } from '@/store/documents/order-number';
import { recordOfficeCopy, recordSending, undoSending } from '@/store/documents/status';
import { dateOrder } from '@/store/ordering/order';
import { type Option, useDialogs } from '@/ui/overlays/dialogs';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';

import { returnOption, useReturnBill } from './use-return-bill';
import { type Format, formatOptions, useSend } from './use-send';

/** From the tap on Share to the status "sent". Returning a bill can lead to prices, so a client cannot. */
export function useShareDocument(open: OpenDocument, { returnsBill = true } = {}) {
  const { t } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();
  const navigation = useNavigator();
  const makePrintable = useMakePrintable();
  const send = useSend();
  const shareFile = useShareFile();
  const makeReturn = useReturnBill(open);
  const { check, doubts } = useReadyCheck(open);

  /** Asks how, and then shares. A list can also go to a supplier, as an order. */
  async function offer() {
    const { header } = await open.settle();
    const options: Option<Format | 'bill' | 'order' | 'setUp'>[] = formatOptions(t);
    if (header.bill && returnsBill) options.unshift(returnOption(header.bill, t));
    if (isForSupplier(header)) {
      for (const option of options) option.detail = t('sharing.forOffice');
      options.unshift({
        value: 'order',
        icon: Truck,
        label: t('sharing.order.title'),
        detail: t('sharing.order.hint'),
      });
    }
    // Asking on the same sheet keeps a first estimate as quick as any other.
    const isNotSetUp = doubts().includes('notSetUp');
    if (isNotSetUp)
      options.unshift({ value: 'setUp', icon: Building, label: t('sharing.setUpFirst') });
    const message = isNotSetUp ? t('sharing.notSetUp') : undefined;
    const choice = await dialogs.choose({ title: t('sharing.share'), message, options });
    if (choice === 'order') navigation.push('SendOrder', { id: header.id });
    else if (choice === 'setUp') navigation.push('BusinessSetup', { documentId: header.id });
    else if (choice) await shareAs(choice, 'full', ['notSetUp']);
  }

  /** Says whether a file was handed over. */
  async function shareAs(
    asked: Format | 'bill',
    version: Version = 'full',
    answered: Doubt[] = [],
  ) {
    const { header } = await open.settle();
    const { id, showsPricesToSupplier } = header;
    const isForOffice = version === 'full' && isForSupplier(header);
    const showsPrices = version === 'full' || showsPricesToSupplier;
    const ignored: Doubt[] = showsPrices ? answered : [...answered, 'missingPrices'];
    if (!(await check({ anyway: t('sharing.missing.confirm'), ignored }))) return false;

    const form = asked === 'bill' ? await makeReturn() : asked;
    if (!form) return false;

    // The number is stored before the file leaves, since a phone may close the app meanwhile.
    const taken = version === 'order' ? await store.write(numberOrder, id) : null;
    if (version === 'order') {
      await store.write(dateOrder, id);
      await open.refresh();
    }
    const printable = await makePrintable(await open.settle(), version);
    const record = () => markSent(isForOffice ? recordOfficeCopy : recordSending, id, printable);
    let outcome: ShareOutcome = 'cancelled';
    try {
      outcome =
        typeof form === 'string'
          ? await send(form, printable, await store.read(getDocumentLogo, id), record)
          : await shareFile(form, record);
    } finally {
      if (taken && outcome === 'cancelled') await store.write(returnOrderNumber, taken);
    }
    if (outcome === 'shared' || (outcome === 'unknown' && (await saysItWasSent()))) await record();
    return outcome !== 'cancelled';
  }

  function saysItWasSent() {
    return dialogs.confirm(t('sharing.didYouSend', { returnObjects: true }));
  }

  /** The file has gone by now, so Retry after a failure must record it and not send it again. */
  async function markSent(write: typeof recordSending, id: string, printable: Printable) {
    try {
      const sending = await store.write(write, id, printable);
      showToast({
        message: t(sending.wasDraft ? 'sharing.markedSent' : 'sharing.copyKept'),
        action: { label: t('common.undo'), onPress: () => store.write(undoSending, sending) },
      });
    } catch (error) {
      showFailure(error, () => void markSent(write, id, printable), t);
    }
  }

  return { offer, shareAs };
}
