import Building from 'lucide-react-native/icons/building';
import Tags from 'lucide-react-native/icons/tags';
import User from 'lucide-react-native/icons/user';

import { useNavigator } from '@/data/navigation';
import type { Overview } from '@/store/directory/home';
import { Touchable } from '@/ui/controls/touchable';
import { Inline } from '@/ui/layout/layout';
import { Icon } from '@/ui/theme/icon';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { makeStyles, RADIUS, space } from '@/ui/theme/theme';

const TILES = [
  { name: 'clients', icon: User, route: 'Clients', label: 'clients.title' },
  { name: 'projects', icon: Building, route: 'Projects', label: 'projects.title' },
  { name: 'pricelists', icon: Tags, route: 'Pricelists', label: 'home.pricelists' },
] as const;

export function Counts({ counts }: Pick<Overview, 'counts'>) {
  const { t, format } = useLocale();
  const navigator = useNavigator();
  const styles = useStyles();
  return (
    <Inline wrap>
      {TILES.map(({ name, icon, route, label }) => (
        <Touchable key={name} onPress={() => navigator.navigate(route)} style={styles.tile}>
          <Icon glyph={icon} color="muted" />
          {/* The name comes first, so that it reads as a heading and needs no singular. */}
          <Text variant="detail" style={styles.name}>
            {t(label)}
          </Text>
          <Text variant="display">{format.count(counts[name])}</Text>
        </Touchable>
      ))}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    padding: space.md,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  name: { marginTop: space.xs },
}));
