import FileOutput from 'lucide-react-native/icons/file-output';

import type { OpenDocument } from '@/data/document/open-document';
import { useNavigator } from '@/data/navigation';
import { useSettings, useStore } from '@/data/reads';
import { bidOf } from '@/domain/bills/bid';
import type { BillFormat } from '@/domain/bills/bill';
import { type ReturnGap, returnGap, spreadDiscount } from '@/domain/bills/returning';
import type { BillSource } from '@/domain/bills/source';
import { type Document, isReadOnly } from '@/domain/documents/document';
import type { Edit } from '@/domain/documents/edits';
import { calendarDateOf } from '@/domain/numbers/calendar-date';
import { returnBill } from '@/export/bill';
import type { Translate } from '@/i18n/translator';
import { type Pace, stage } from '@/pacing/pace';
import { billRefusalText, outgoingBill, readSource } from '@/parts/bills/source-file';
import { offerUndo } from '@/parts/document/offer-undo';
import type { OutgoingFile } from '@/platform/outgoing';
import { found } from '@/store/db/errors';
import { type Option, useDialogs } from '@/ui/overlays/dialogs';
import { useLongWork } from '@/ui/overlays/use-long-work';
import { useLocale } from '@/ui/theme/locale';

/** What a bill of each format goes back as. The others cannot be written without losing their formulas. */
const RETURNED_AS: Partial<Record<BillFormat, string>> = {
  xlsx: '.xlsx',
  'gaeb-xml': 'GAEB X84',
  'gaeb-90': 'GAEB D84',
  bc3: 'BC3',
};

/** The first way to share an estimate that prices a bill. */
export function returnOption({ format }: BillSource, t: Translate): Option<'bill' | 'excel'> {
  const returnedAs = RETURNED_AS[format];
  return {
    value: returnedAs ? 'bill' : 'excel',
    icon: FileOutput,
    label: t('bill.return.title'),
    detail: returnedAs
      ? t('bill.return.theirs', { format: returnedAs })
      : t('bill.return.ours', { format }),
  };
}

/**
 * Makes the client's file with the estimate's prices in it. Where the two would differ it asks first,
 * and gives `excel` if the user would rather send our workbook, or undefined if they stop.
 */
export function useReturnBill(open: OpenDocument) {
  const { t, format } = useLocale();
  const [store, dialogs, navigator] = [useStore(), useDialogs(), useNavigator()];
  const { companyName, headerLines } = useSettings();
  const withProgress = useLongWork({ quietMs: 300 });

  async function write(document: Document, source: BillSource, pace: Pace) {
    const { bytes, bill } = await readSource(store, source, stage(pace, 0, 0.5));
    const bid = bidOf(bill, document.lines, {
      bidder: { name: companyName, address: headerLines },
      currency: document.header.currency,
      date: calendarDateOf(store.environment.now()),
    });
    const returned = await returnBill(bytes, bill, bid, stage(pace, 0.5, 1));
    return {
      file: returned && outgoingBill(source.fileName, returned.bytes, returned.extension),
      spread: spreadDiscount(bill),
      gap: returned && (await returnGap(document, bill, bid, returned.net, pace)),
    };
  }

  function askAbout(gap: ReturnGap, document: Document, spread: Edit) {
    const { header } = document;
    const money = (amount: bigint) => format.money(amount, header);
    const counted = (['added', 'removed', 'revised', 'takenUp'] as const).filter(
      (key) => gap[key] > 0,
    );
    const causes = [
      gap.discount !== 0n && t('bill.gap.discount', { amount: money(gap.discount) }),
      ...counted.map((key) => t(`bill.gap.${key}`, { count: gap[key] })),
      gap.currency && t('bill.gap.currency', { foreign: gap.currency, own: header.currency }),
      gap.addsUpOtherwise && t('bill.gap.addsUpOtherwise'),
    ];
    const answers = [
      !isReadOnly(header) && spread(document) !== document && 'spread',
      gap.added + gap.removed + gap.revised > 0 && 'show',
      'excel',
      'anyway',
    ] as const;
    return dialogs.choose({
      title:
        gap.fileNet === gap.ownNet
          ? t('bill.gap.title')
          : t('bill.gap.totals', { file: money(gap.fileNet), own: money(gap.ownNet) }),
      message: causes.filter(Boolean).join('\n'),
      options: answers.flatMap((value) =>
        value ? { value, label: t(`bill.gap.answer.${value}`) } : [],
      ),
    });
  }

  async function offerOurWorkbook(message: string) {
    const question = {
      title: t('bill.return.refused'),
      message,
      confirm: t('bill.gap.answer.excel'),
    };
    return (await dialogs.confirm(question)) ? 'excel' : undefined;
  }

  return async (): Promise<OutgoingFile | 'excel' | undefined> => {
    const document = await open.settle();
    const source = found(document.header.bill ?? undefined);
    let written;
    try {
      written = await withProgress(t('bill.return.title'), (pace) => write(document, source, pace));
    } catch (error) {
      const reason = billRefusalText(error, t);
      if (reason === undefined) throw error;
      return offerOurWorkbook(reason);
    }
    if (!written) return undefined;
    const { file, gap, spread } = written;
    if (!file) return offerOurWorkbook(t('bill.return.ours', { format: source.format }));

    const answer = gap ? await askAbout(gap, document, spread) : 'anyway';
    if (answer === 'show') navigator.push('Bill', { id: document.header.id });
    if (answer === 'spread') {
      open.edit(spread);
      const net = format.money(open.getState().pricing.net, document.header);
      offerUndo(open, t('bill.gap.spreadDone', { net }), t);
    }
    if (answer === 'anyway') return file;
    return answer === 'excel' ? answer : undefined;
  };
}
