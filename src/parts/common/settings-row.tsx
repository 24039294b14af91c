import ChevronRight from 'lucide-react-native/icons/chevron-right';

import type { Action } from '@/ui/controls/use-action';
import { Row } from '@/ui/lists/row';
import { type Glyph, Icon } from '@/ui/theme/icon';

/** Leads to a group of settings, and says in `detail` how they stand. */
export function SettingsRow(props: {
  icon: Glyph;
  title: string;
  detail?: string;
  onPress: Action;
}) {
  return <Row {...props} aside={<Icon glyph={ChevronRight} color="muted" />} />;
}
