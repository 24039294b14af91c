import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { type Glyph, Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import type { Action } from '@/ui/use-action';

/** Leads to a group of settings, and says in `detail` how they stand. */
export function SettingsRow(props: {
  icon: Glyph;
  title: string;
  detail?: string;
  onPress: Action;
}) {
  return <Row {...props} aside={<Icon glyph={ChevronRight} color="muted" />} />;
}
