import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import Pen from 'lucide-react-native/icons/signature';
import { useEffect, useState } from 'react';

import { useRead, useStore } from '@/data/reads';
import { canBeSigned, type Signature } from '@/domain/documents/document';
import { useSettleAgreement } from '@/parts/document/agreement-question';
import { SaveFailure } from '@/parts/document/save-failure';
import { useChangeStatus } from '@/parts/document/use-change-status';
import { usePrintable } from '@/parts/document/use-printable';
import { type DocumentProps, withDocument } from '@/parts/document/with-document';
import { getLogo } from '@/store/directory/logo';
import { hideCosts } from '@/store/directory/settings';
import { getDocumentContext } from '@/store/documents/context';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/layout/banner';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { LocaleContext, useLocale } from '@/ui/theme/locale';

import { PrintableView } from '../sharing/printable-view';
import { useAcceptsMissingPrices } from '../sharing/use-missing-prices';
import { useShareDocument } from '../sharing/use-share-document';
import { PrintedTotal } from './printed-total';
import { Signing } from './signing';

/** What the client may see, in their language. All of it comes from the printable. */
export const ClientViewScreen = withDocument(function ClientView(props: DocumentProps) {
  const { open, state } = props;
  const { header } = state.document;
  const store = useStore();
  const printed = usePrintable(state.document);
  const logo = useRead(getLogo);
  const client = useRead(getDocumentContext, header.id)?.client;
  const settleAgreement = useSettleAgreement(open);
  const acceptsMissingPrices = useAcceptsMissingPrices(useLocale().t('signing.anyway'));
  const changeStatus = useChangeStatus(open);
  const share = useShareDocument(open);
  const [isSigning, setIsSigning] = useState(false);

  // The editor has done this already, unless a browser's history or a link led here.
  useEffect(() => void store.write(hideCosts).catch(() => undefined), [store]);

  if (!printed || !client) return <LoadingScreen />;
  const { printable, locale } = printed;
  const { t } = locale;
  const isOpen = canBeSigned(header);

  async function startSigning() {
    setIsSigning((await settleAgreement()) && (await acceptsMissingPrices(await open.settle())));
  }

  async function sign(signature: Signature) {
    await changeStatus('accepted', signature);
    setIsSigning(false);
  }

  return (
    <LocaleContext value={locale}>
      {isSigning ? (
        <Signing
          // Strokes never outlast the figures that they were drawn under.
          key={printable.fingerprint}
          printable={printable}
          clientName={client.name}
          onSign={sign}
          onCancel={() => setIsSigning(false)}
        />
      ) : (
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
              {isOpen && (
                <Button
                  variant="primary"
                  icon={Pen}
                  label={t('signing.sign')}
                  onPress={startSigning}
                />
              )}
              {header.signature && (
                <Button
                  variant="primary"
                  icon={Send}
                  label={t('signing.send')}
                  onPress={share.offer}
                />
              )}
            </>
          }
        >
          <PrintableView
            printable={printable}
            logo={logo}
            onChoose={isOpen ? (choice) => open.edit(choice) : undefined}
          />
        </Screen>
      )}
    </LocaleContext>
  );
});
