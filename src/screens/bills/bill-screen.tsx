import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { useCallback } from 'react';

import { useStore } from '@/data/reads';
import { useTask } from '@/data/use-task';
import type { Bill } from '@/domain/bills/bill';
import { linesOfBillInSteps } from '@/domain/bills/lines';
import { lockBill } from '@/domain/bills/lock';
import { differencesFromBill } from '@/domain/bills/returning';
import { restoredLines, takeBill } from '@/domain/bills/revision';
import { isReadOnly } from '@/domain/documents/document';
import { createPace } from '@/pacing/pace';
import { billRefusalText, outgoingBill, readSource } from '@/parts/bills/source-file';
import { useOpenBill } from '@/parts/bills/use-open-bill';
import { describeFailure } from '@/parts/common/failure';
import { offerUndo } from '@/parts/document/offer-undo';
import { SaveFailure } from '@/parts/document/save-failure';
import { withDocument } from '@/parts/document/with-document';
import { useShareFile } from '@/parts/files/use-share-file';
import { useProgress } from '@/parts/preview/use-saving';
import { getBillFile } from '@/store/bills/files';
import { found } from '@/store/db/errors';
import { SwitchField } from '@/ui/forms/fields/switch-field';
import { Banner } from '@/ui/layout/banner';
import { Stack } from '@/ui/layout/layout';
import { Progress } from '@/ui/layout/progress';
import { Screen } from '@/ui/layout/screen';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

import { BillRows, groupsOf } from './bill-rows';

/** The client's file behind an estimate: its lock, and where the estimate has come to differ from it. */
export const BillScreen = withDocument(function ClientsBill({ open, state }) {
  const { header, lines } = state.document;
  const source = found(header.bill ?? undefined);
  const { fileId, fileName, choices } = source;
  const { t } = useLocale();
  const store = useStore();
  const openBill = useOpenBill();
  const shareFile = useShareFile();
  const [progress, onProgress] = useProgress();
  const readOnly = isReadOnly(header);

  const read = useCallback(
    (signal: AbortSignal) =>
      readSource(store, { fileId, choices }, createPace({ signal, onProgress })),
    [store, fileId, choices, onProgress],
  );
  const reading = useTask(read);
  const bill = reading.isOutdated ? undefined : reading.result?.bill;
  const compare = useCallback(
    async (signal: AbortSignal) => bill && differencesFromBill(bill, lines, createPace({ signal })),
    [bill, lines],
  );
  const comparing = useTask(compare);
  const differences = bill && comparing.result;
  const error = reading.error ?? comparing.error;
  const groups = differences ? groupsOf(differences) : [];
  const differs = groups.some(({ entries }) => entries.length > 0);
  const canRestore =
    !readOnly && groups.some(({ name, entries }) => name !== 'added' && entries.length > 0);

  async function restore(original: Bill) {
    const pace = createPace();
    const theirs = await linesOfBillInSteps(original, store.environment.newId, pace);
    open.edit(takeBill(source, await restoredLines(lines, theirs, pace)));
    offerUndo(open, t('bill.restored'), t);
  }

  const shareOriginal = async () =>
    shareFile(outgoingBill(fileName, await store.read(getBillFile, fileId)));

  return (
    <Screen title={t('bill.title')} subtitle={fileName} layout="fill">
      <BillRows groups={groups} decimals={header.decimals}>
        {!readOnly && (
          <>
            <Stack padded>
              <SaveFailure {...{ open, state }} />
              <SwitchField
                label={t('bill.lock')}
                hint={t('bill.lockHint')}
                value={source.isLocked}
                onChange={(isLocked) => open.edit(lockBill(isLocked))}
              />
            </Stack>
            <Row
              icon={FileUp}
              title={t('bill.revision.open')}
              detail={t('bill.revision.openHint')}
              onPress={() => openBill.overEstimate(header.id)}
            />
          </>
        )}
        <Row icon={FileDown} title={t('bill.shareOriginal')} onPress={shareOriginal} />
        <Stack padded>
          {error && (
            <Banner tone="danger" title={billRefusalText(error, t) ?? describeFailure(error, t)} />
          )}
          {!error && !differences && <Progress label={t('bill.comparing')} done={progress} />}
          {bill && differences && (
            <Banner
              tone={differs ? 'warning' : 'success'}
              title={t(differs ? 'bill.differs' : 'bill.same')}
              actions={
                canRestore ? [{ label: t('bill.restore'), onPress: () => restore(bill) }] : []
              }
            />
          )}
        </Stack>
      </BillRows>
    </Screen>
  );
});
