import { memo } from 'react';

import type { DocumentKind } from '@/domain/document';
import type { OpenDocument } from '@/store/documents/open-document';
import { useLocale } from '@/ui/locale';
import { SectionHeading } from '@/ui/row';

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
      {picking && <PickableItems picking={picking} onPressItem={(item) => picking.add([item])} />}
    </>
  );
});
