import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { type Glyph, Icon } from '../theme/icon';
import { useLocale } from '../theme/locale';
import { Text } from '../theme/text';
import { makeStyles, space } from '../theme/theme';
import { Box } from './box';
import { Stack } from './layout';

interface Props {
  icon: Glyph;
  title: string;
  /** What to do next. */
  hint: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props) {
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.empty}>
      <Box style={styles.disc}>
        <Icon glyph={icon} color="neutral" size={28} />
      </Box>
      <Text variant="title" style={styles.centred}>
        {title}
      </Text>
      <Text color="muted" style={styles.centred}>
        {hint}
      </Text>
      {children ? <Stack style={styles.actions}>{children}</Stack> : null}
    </Stack>
  );
}

export function NoMatches() {
  const { t } = useLocale();
  return (
    <EmptyState icon={SearchX} title={t('common.noMatches')} hint={t('common.noMatchesHint')} />
  );
}

const useStyles = makeStyles((colors) => ({
  empty: { padding: space.xl, width: '100%', maxWidth: 440, alignSelf: 'center' },
  disc: {
    alignSelf: 'center',
    padding: space.lg,
    borderRadius: 30,
    backgroundColor: colors.neutralFill,
  },
  centred: { textAlign: 'center' },
  actions: { marginTop: space.md },
}));
