import { memo } from 'react';
import { View } from 'react-native';

import type { OpenDocument } from '@/data/document/open-document';
import { useSettings } from '@/data/reads';
import type { Item } from '@/domain/catalogue/pricelist';
import { isBusinessSetUp } from '@/domain/directory/settings';
import type { DocumentKind } from '@/domain/documents/kinds';
import { hasKeyboard, rememberFocus } from '@/platform/keys';
import { SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { space } from '@/ui/theme/theme';

import { cellFocusOf } from '../editor/cell-focus';
import { SetUpBanner } from '../editor/editor-head';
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
  const needsSetUp = !isBusinessSetUp(useSettings());
  /** Adds an item, and goes on to its quantity. */
  const addAndGoOn = (find: () => Promise<Item | undefined>, goBack?: () => void) =>
    cellFocusOf(open)?.toAddedLine(async () => {
      const item = await find();
      if (item) await picking.add([item]);
    }, goBack);

  return (
    <>
      {needsSetUp && (
        <View style={inset}>
          <SetUpBanner documentId={open.getState().document.header.id} />
        </View>
      )}
      <SectionHeading title={t('picker.title')} />
      <PickableItems
        picking={picking}
        onPressItem={(item) => (hasKeyboard() ? addAndGoOn(async () => item) : picking.add([item]))}
        onEnter={(takeFirst) => addAndGoOn(takeFirst, rememberFocus())}
      />
    </>
  );
});

const inset = { padding: space.sm, paddingBottom: 0 };
