import Tags from 'lucide-react-native/icons/tags';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useRead, useSettings, useStore } from '@/data/reads';
import { isReadOnly } from '@/domain/documents/document';
import { changeLines } from '@/domain/documents/edits';
import { itemFromLine, linkToItem } from '@/domain/documents/item-lines';
import type { LineFields } from '@/domain/documents/line';
import { isCustomWork, unlistedLines } from '@/domain/known-prices/custom-lines';
import type { DocumentProps } from '@/parts/document/with-document';
import {
  readSavingBasis,
  saveCustomLines,
  type SavedLines,
  unsaveCustomLines,
} from '@/store/known-prices/save-custom-lines';
import { Banner } from '@/ui/layout/banner';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';
import { space } from '@/ui/theme/theme';

const UNLINKED = { sourceItemId: null, sourcePrice: null, sourceCost: null };

/** Offers to keep a sent estimate's custom lines as items. One signed on the spot counts as just sent. */
export function SaveLinesBanner(props: DocumentProps) {
  const { header, lines } = props.state.document;
  const [wasAccepted] = useState(isReadOnly(header));
  const isJustSent = header.status === 'sent' || (isReadOnly(header) && !wasAccepted);
  // Items are in the business's currency.
  const canBeItems = useSettings().currency === header.currency;
  return isJustSent && canBeItems && lines.some(isCustomWork) && <Offer {...props} />;
}

function Offer({ open, state }: DocumentProps) {
  const { header, lines } = state.document;
  const { t } = useLocale();
  const store = useStore();
  const basis = useRead(readSavingBasis, header.projectId);
  const count = useMemo(
    () => basis && unlistedLines(lines, basis.listed, basis.job).length,
    [lines, basis],
  );

  function relink(
    { saved }: SavedLines,
    fieldsFor: (each: SavedLines['saved'][number]) => Partial<LineFields>,
  ) {
    if (isReadOnly(open.getState().document.header)) return;
    const changes = new Map(saved.map((each) => [each.line.id, fieldsFor(each)]));
    open.edit(changeLines(({ id }) => changes.get(id)));
  }

  async function save() {
    await open.settle();
    const done = await store.write(saveCustomLines, header.id, t('pricelists.item.myPrices'));
    if (!done) return;
    relink(done, ({ line, itemId }) => linkToItem(itemId, itemFromLine(line)));
    const undo = async () => {
      await store.write(unsaveCustomLines, done);
      relink(done, () => UNLINKED);
      await open.settle();
    };
    showToast({
      message: t('known.save.done', { count: done.saved.length, name: done.list.name }),
      action: { label: t('common.undo'), onPress: undo },
    });
  }

  if (!count) return null;
  return (
    <View style={{ padding: space.sm }}>
      <Banner
        tone="info"
        icon={Tags}
        title={t('known.save.title', { count })}
        actions={[{ label: t('known.save.action'), onPress: save }]}
      />
    </View>
  );
}
