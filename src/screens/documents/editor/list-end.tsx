import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil-line';
import Heading from 'lucide-react-native/icons/rows-3';
import { StyleSheet } from 'react-native';

import type { DocumentHeader } from '@/domain/document';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Inline } from '@/ui/layout';
import { useLocale } from '@/ui/locale';
import { space } from '@/ui/theme';

import { useNavigator } from '../../common/navigation';
import { useAddLine } from '../use-add-line';

/** Under the last line: the less usual ways to add one. */
export function ListEnd({ header, isEmpty }: { header: DocumentHeader; isEmpty: boolean }) {
  const { t } = useLocale();
  const navigation = useNavigator();
  const { blankLine } = useAddLine();
  return (
    <>
      {isEmpty && (
        <EmptyState icon={ListPlus} title={t('editor.empty')} hint={t('editor.emptyHint')} />
      )}
      <Inline wrap style={styles.actions}>
        <Button
          variant="quiet"
          icon={Pencil}
          label={t('editor.addCustomLine')}
          onPress={() => navigation.push('Line', blankLine(header.id))}
        />
        <Button
          variant="quiet"
          icon={Heading}
          label={t('editor.addSection')}
          onPress={() => navigation.push('Section', blankLine(header.id))}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'center', padding: space.sm, rowGap: 0 },
});
