import { memo } from 'react';

import type { OpenDocument } from '@/data/document/open-document';
import type { DocumentKind } from '@/domain/documents/kinds';
import { SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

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
  return (
    <>
      <SectionHeading title={t('picker.title')} />
      <PickableItems picking={picking} onPressItem={(item) => picking.add([item])} />
    </>
  );
});
