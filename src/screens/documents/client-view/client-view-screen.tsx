import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hand from 'lucide-react-native/icons/hand';
import Send from 'lucide-react-native/icons/send';
import Pen from 'lucide-react-native/icons/signature';
import { useEffect, useState } from 'react';

import { useRead, useStore } from '@/data/reads';
import { canBeSigned, type Signature } from '@/domain/documents/document';
import type { Printable } from '@/domain/documents/printable';
import { WAIVABLE_DOUBTS } from '@/domain/documents/readiness';
import { withDiscountKept } from '@/domain/pricing/agreement';
import { useAreCostsHidden } from '@/parts/common/hidden-costs';
import { SaveFailure } from '@/parts/document/save-failure';
import { useChangeStatus } from '@/parts/document/use-change-status';
import { usePrintable } from '@/parts/document/use-printable';
import { useReadyCheck } from '@/parts/document/use-ready-check';
import { type DocumentProps, withDocument } from '@/parts/document/with-document';
import { hideCosts } from '@/store/directory/settings';
import { getDocumentLogo } from '@/store/documents/accepted';
import { getDocumentContext } from '@/store/documents/context';
import { declareLanguage } from '@/ui/controls/access';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/layout/banner';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { DialogProvider } from '@/ui/overlays/dialogs';
import { useHoldToasts } from '@/ui/overlays/toast';
import { LocaleContext, useLocale } from '@/ui/theme/locale';

import { PrintableView } from '../sharing/printable-view';
import { useShareDocument } from '../sharing/use-share-document';
import { PrintedTotal, Signing } from './signing';

interface Params {
  /** The doubts that the builder chose to go ahead with, joined by commas. They outlive a reload. */
  waived?: string;
}

/** What the client may see. All of it comes from the printable, and every word is in their language. */
export const ClientViewScreen = withDocument<Params>(function ClientView(props) {
  const store = useStore();
  const own = useLocale().language;
  const printed = usePrintable(props.state.document);
  const language = printed?.locale.language ?? own;
  const [wereCostsHidden] = useState(useAreCostsHidden());
  useHoldToasts();

  // The editor has done this already, unless a browser's history or a link led here.
  useEffect(() => {
    if (!wereCostsHidden) store.write(hideCosts).catch(() => undefined);
  }, [store, wereCostsHidden]);
  useEffect(() => {
    declareLanguage(language);
    return () => declareLanguage(own);
  }, [language, own]);

  if (!printed) return <LoadingScreen />;
  return (
    <LocaleContext value={printed.locale}>
      <DialogProvider>
        <InClientsHands {...props} printable={printed.printable} />
      </DialogProvider>
    </LocaleContext>
  );
});

function InClientsHands(props: DocumentProps & Params & { printable: Printable }) {
  const { open, state, printable, waived = '' } = props;
  const { header } = state.document;
  const { t } = useLocale();
  const logo = useRead(getDocumentLogo, header.id);
  const clientName = useRead(getDocumentContext, header.id)?.client.name;
  const { doubts } = useReadyCheck(open);
  const changeStatus = useChangeStatus(open);
  const share = useShareDocument(open, { returnsBill: false });
  const [isSigning, setIsSigning] = useState(false);

  // A doubt is the builder's to settle, so the client is never asked about one.
  const isReady = doubts().every(
    (doubt) => WAIVABLE_DOUBTS.includes(doubt) && waived.split(',').includes(doubt),
  );
  const isOpen = canBeSigned(header);

  async function sign(signature: Signature) {
    await changeStatus('accepted', signature);
    setIsSigning(false);
  }

  if (isSigning && isReady && clientName !== undefined) {
    return (
      <Signing
        // Strokes never outlast the figures that they were drawn under.
        key={printable.fingerprint}
        {...{ printable, clientName }}
        onSign={sign}
        onCancel={() => setIsSigning(false)}
      />
    );
  }
  return (
    <Screen
      title={printable.heading}
      subtitle={printable.number}
      exit="close"
      layout="fill"
      footer={
        <>
          <SaveFailure {...props} />
          {header.signature && (
            <Banner
              tone="success"
              icon={CircleCheck}
              title={t('signing.signed', { name: header.signature.name })}
            />
          )}
          <PrintedTotal printable={printable} />
          {isOpen && !isReady && <Banner icon={Hand} title={t('signing.notReady')} />}
          {isOpen && isReady && (
            <Button
              variant="primary"
              icon={Pen}
              label={t('signing.sign')}
              onPress={() => setIsSigning(true)}
            />
          )}
          {header.signature && (
            <Button variant="primary" icon={Send} label={t('signing.send')} onPress={share.offer} />
          )}
        </>
      }
    >
      <PrintableView
        printable={printable}
        logo={logo}
        onChoose={isOpen ? (choice) => open.edit(withDiscountKept(choice)) : undefined}
      />
    </Screen>
  );
}
