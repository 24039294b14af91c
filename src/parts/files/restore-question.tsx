import { StyleSheet } from 'react-native';

import type { Contents } from '@/store/backup/contents';
import { Button } from '@/ui/controls/button';
import { Inline, Pair, Stack } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

const COUNTED = ['clients', 'projects', 'estimates', 'lists', 'pricelists'] as const;

interface Props {
  backup: Contents;
  current: Contents | null;
  onAnswer: (isConfirmed: boolean) => void;
}

/** What a backup holds, beside what it would replace. */
export function RestoreQuestion({ backup, current, onAnswer }: Props) {
  const { t, format } = useLocale();
  const sides = current ? [current, backup] : [backup];
  const headings = [t('backup.confirm.now'), t('backup.confirm.backup')].slice(-sides.length);
  const isOtherBusiness = current?.companyName !== backup.companyName;
  return (
    <Stack padded gap="lg">
      <Stack gap="xs">
        <TableRow label="" cells={headings} isHeading />
        {isOtherBusiness && (
          <TableRow label="" cells={sides.map(({ companyName }) => companyName)} isHeading />
        )}
        {COUNTED.map((kind) => (
          <TableRow
            key={kind}
            label={t(`backup.counts.${kind}`)}
            cells={sides.map(({ counts }) => format.count(counts[kind]))}
          />
        ))}
      </Stack>
      <Pair>
        <Button grow label={t('common.cancel')} onPress={() => onAnswer(false)} />
        <Button
          grow
          variant="primary"
          label={t('backup.confirm.restore')}
          onPress={() => onAnswer(true)}
        />
      </Pair>
    </Stack>
  );
}

function TableRow(props: { label: string; cells: string[]; isHeading?: boolean }) {
  const { label, cells, isHeading } = props;
  return (
    <Inline accessible role="group" aria-label={[label, ...cells].join(' ').trim()}>
      <Text style={styles.label}>{label}</Text>
      {cells.map((cell, index) => (
        <Text
          key={index}
          figure
          variant={isHeading ? 'detail' : 'strong'}
          numberOfLines={2}
          style={styles.cell}
        >
          {cell}
        </Text>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ label: { flex: 4 }, cell: { flex: 3 } });
