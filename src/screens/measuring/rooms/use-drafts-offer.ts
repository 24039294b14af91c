import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useNavigator } from '@/data/navigation';
import { useStore } from '@/data/reads';
import type { Document } from '@/domain/documents/document';
import { isForClient } from '@/domain/documents/kinds';
import { measuredRoom, type Room } from '@/domain/measuring/draft-room';
import type { RowLabels } from '@/domain/measuring/room';
import { priceDocument } from '@/domain/pricing/pricing';
import { listDraftsBehind, updateDraftsFrom } from '@/store/directory/measured-drafts';
import { useAction } from '@/ui/controls/use-action';
import { joinDetails } from '@/ui/lists/details';
import { useDialogs } from '@/ui/overlays/dialogs';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';

/** Offers to update the drafts that were measured from a room. A corrected one asks on any way out. */
export function useDraftsOffer(typed: Room, labels: RowLabels, isCorrected: boolean) {
  const { t, format } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();
  const navigation = useNavigator();
  const isSettled = useRef(false);
  const skip = () => void (isSettled.current = true);
  const totalOf = ({ header, lines }: Document) =>
    format.money(priceDocument(lines, header).total, header);

  /** A list's total is a cost, and the client may be looking on. */
  function describe({ before, after }: { before: Document; after: Document }) {
    const { number, title } = before.header;
    const totals = isForClient(before.header) && `${totalOf(before)} → ${totalOf(after)}`;
    return joinDetails(number, title, totals);
  }

  async function offer() {
    const room = measuredRoom(typed);
    const corrected = room && { room, labels, projectId: typed.projectId };
    const behind = corrected ? await store.read(listDraftsBehind, corrected) : [];
    const count = behind.length;
    if (corrected && count > 0) {
      const isWanted = await dialogs.confirm({
        title: t('measure.drafts.title', { count }),
        message: [...behind.map(describe), t('measure.drafts.hint')].join('\n'),
        confirm: t('settings.drafts.update'),
        cancel: t('measure.drafts.leave'),
      });
      if (isWanted) await store.write(updateDraftsFrom, corrected);
      if (isWanted) showToast({ message: t('settings.drafts.updated', { count }) });
    }
    skip();
  }

  const leaving = useRef<Parameters<typeof navigation.dispatch>[0]>(undefined);
  const leave = () => leaving.current && navigation.dispatch(leaving.current);
  const offerThenLeave = useAction(async () => {
    await offer();
    leave();
  });
  usePreventRemove(isCorrected, ({ data }) => {
    leaving.current = data.action;
    if (isSettled.current) leave();
    else offerThenLeave();
  });

  return { offer, skip };
}
