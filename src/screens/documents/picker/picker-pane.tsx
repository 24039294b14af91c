import { memo } from 'react';

import type { OpenDocument } from '@/data/document/open-document';
import type { Item } from '@/domain/catalogue/pricelist';
import type { DocumentKind } from '@/domain/documents/kinds';
import { hasKeyboard, rememberFocus } from '@/platform/keys';
import { SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

import { cellFocusOf } from '../editor/cell-focus';
import { PickableItems } from './pickable-items';
import { usePicking } from './use-picking';

interface Props {
  open: OpenDocument;
  kind: DocumentKind;
}

/** The picker beside the table. The lines are in view, so each pick is added at once. */
export const PickerPane = memo(function PickerPane({ open, kind }: Props) {
  const { t } = useLocale();
  const picking = usePicking(open, kind);
  /** Adds an item, and goes on to its quantity. */
  const addAndGoOn = (find: () => Promise<Item | undefined>, goBack?: () => void) =>
    cellFocusOf(open)?.toAddedLine(async () => {
      const item = await find();
      if (item) await picking.add([item]);
    }, goBack);

  return (
    <>
      <SectionHeading title={t('picker.title')} />
      <PickableItems
        picking={picking}
        onPressItem={(item) => (hasKeyboard() ? addAndGoOn(async () => item) : picking.add([item]))}
        onEnter={(takeFirst) => addAndGoOn(takeFirst, rememberFocus())}
      />
    </>
  );
});
