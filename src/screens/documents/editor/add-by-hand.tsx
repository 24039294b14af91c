import Pencil from 'lucide-react-native/icons/pencil-line';
import Rows from 'lucide-react-native/icons/rows-3';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { OpenDocument } from '@/data/document/open-document';
import { useNavigator } from '@/data/navigation';
import { useAddLine } from '@/parts/document/use-add-line';
import { Button, IconButton } from '@/ui/controls/button';
import { Inline } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { space } from '@/ui/theme/theme';
import { useIsDesk } from '@/ui/theme/use-is-desk';

/** In a narrower window, words would give the table's footer a second row. */
const WIDTH_FOR_WORDS = 1180;

/** The ways to add to a document without a pricelist. */
export const AddByHand = memo(function AddByHand({ open }: { open: OpenDocument }) {
  const documentId = open.getState().document.header.id;
  const { t } = useLocale();
  const navigation = useNavigator();
  const { blankLine } = useAddLine();
  const isDesk = useIsDesk();
  const isNarrowDesk = useWindowDimensions().width < WIDTH_FOR_WORDS && isDesk;
  const actions = [
    {
      icon: Pencil,
      label: t('editor.addCustomLine'),
      // On a phone it stands under the last line, and adds there.
      onPress: () =>
        navigation.push('Line', blankLine(documentId, isDesk ? open.sectionInView() : undefined)),
    },
    {
      icon: Rows,
      label: t('editor.addSection'),
      onPress: () => navigation.push('Section', blankLine(documentId)),
    },
  ];
  return (
    <Inline wrap style={!isDesk && styles.underLines}>
      {actions.map((action) =>
        isNarrowDesk ? (
          <IconButton key={action.label} {...action} />
        ) : (
          <Button key={action.label} variant={isDesk ? 'outlined' : 'quiet'} {...action} />
        ),
      )}
    </Inline>
  );
});

const styles = StyleSheet.create({
  underLines: { justifyContent: 'center', padding: space.sm, rowGap: 0 },
});
