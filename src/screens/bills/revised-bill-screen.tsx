import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback } from 'react';

import { useNavigator } from '@/data/navigation';
import { useStore } from '@/data/reads';
import { useTask } from '@/data/use-task';
import { compareLines } from '@/domain/bills/comparison';
import { revisedLines, takeBill } from '@/domain/bills/revision';
import type { Line } from '@/domain/documents/line';
import { withTwinsFilled } from '@/domain/known-prices/positions';
import { createPace } from '@/pacing/pace';
import { offerUndo } from '@/parts/document/offer-undo';
import { withEditableDocument } from '@/parts/document/with-document';
import { useSaving } from '@/parts/preview/use-saving';
import { keepBillFile } from '@/store/bills/files';
import { found } from '@/store/db/errors';
import { priceWhatIsKnown } from '@/store/known-prices/price-known';
import { Banner } from '@/ui/layout/banner';
import { Progress } from '@/ui/layout/progress';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { groupsOf } from './bill-rows';
import { BillPreview } from './preview/bill-preview';
import { type ReadBill, useBillReading } from './preview/use-bill-reading';

/** A revised bill, opened over the estimate that prices the one before it. */
export const RevisedBillScreen = withEditableDocument(function RevisedBill({ open, state }) {
  const { header, lines } = state.document;
  const { t } = useLocale();
  const [store, navigator] = [useStore(), useNavigator()];
  const reading = useBillReading(found(header.bill ?? undefined));
  const { run, saving } = useSaving();
  const { read } = reading;

  const revise = useCallback(
    async (signal: AbortSignal) => {
      if (!read) return undefined;
      const pace = createPace({ signal });
      const revised = await revisedLines(lines, read.lines, found(read.earlierBill), pace);
      return { revised, changes: groupsOf(await compareLines(lines, revised, pace)) };
    },
    [lines, read],
  );
  const { result, error, isOutdated } = useTask(revise);
  if (error) throw error;
  const revision = isOutdated ? undefined : result;

  async function confirm({ source, bytes }: ReadBill, revised: readonly Line[]) {
    const isSaved = await run(async (pace) => {
      const filled = await withTwinsFilled(revised, pace);
      const priced = await priceWhatIsKnown(store, filled, { ...header, bill: source }, pace);
      await pace(1);
      await store.write(keepBillFile, { id: source.fileId, bytes });
      open.edit(takeBill(source, priced));
    });
    if (!isSaved) return;
    navigator.popTo('Editor', { id: header.id });
    offerUndo(open, t('bill.revision.done'), t);
  }

  const foreign = read?.bill.currency === header.currency ? null : read?.bill.currency;
  const hasChanges = revision?.changes.some(({ entries }) => entries.length > 0);
  return (
    <BillPreview
      {...{ reading, saving }}
      title={t('bill.revision.title')}
      denomination={header}
      changes={revision?.changes}
      onConfirm={read && revision && (() => confirm(read, revision.revised))}
    >
      {revision ? (
        <Text>{t(hasChanges ? 'bill.revision.hint' : 'bill.revision.same')}</Text>
      ) : (
        <Progress label={t('bill.comparing')} />
      )}
      {foreign && (
        <Banner
          icon={TriangleAlert}
          title={t('bill.gap.currency', { foreign, own: header.currency })}
        />
      )}
    </BillPreview>
  );
});
