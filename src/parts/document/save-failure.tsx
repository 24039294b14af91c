import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Banner } from '@/ui/layout/banner';
import { useLocale } from '@/ui/theme/locale';

import { describeFailure } from '../common/failure';
import type { DocumentProps } from './with-document';

/** Stays in the footer for as long as an edit exists only on screen. */
export function SaveFailure({ open, state }: DocumentProps) {
  const { t } = useLocale();
  if (!state.saveError) return null;
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      title={describeFailure(state.saveError, t)}
      actions={[{ label: t('common.retry'), onPress: open.save }]}
    />
  );
}
