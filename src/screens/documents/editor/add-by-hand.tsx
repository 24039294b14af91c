import Pencil from 'lucide-react-native/icons/pencil-line';
import Rows from 'lucide-react-native/icons/rows-3';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useNavigator } from '@/data/navigation';
import { useAddLine } from '@/parts/document/use-add-line';
import { Button } from '@/ui/controls/button';
import { Inline } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { space } from '@/ui/theme/theme';
import { useIsDesk } from '@/ui/theme/use-is-desk';

/** The ways to add to a document without a pricelist. */
export const AddByHand = memo(function AddByHand({ documentId }: { documentId: string }) {
  const { t } = useLocale();
  const navigation = useNavigator();
  const { blankLine } = useAddLine();
  const isDesk = useIsDesk();
  const variant = isDesk ? 'outlined' : 'quiet';
  return (
    <Inline wrap style={!isDesk && styles.underLines}>
      <Button
        variant={variant}
        grow={isDesk}
        icon={Pencil}
        label={t('editor.addCustomLine')}
        onPress={() => navigation.push('Line', blankLine(documentId))}
      />
      <Button
        variant={variant}
        grow={isDesk}
        icon={Rows}
        label={t('editor.addSection')}
        onPress={() => navigation.push('Section', blankLine(documentId))}
      />
    </Inline>
  );
});

const styles = StyleSheet.create({
  underLines: { justifyContent: 'center', padding: space.sm, rowGap: 0 },
});
