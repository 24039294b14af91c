import Eye from 'lucide-react-native/icons/eye';

import { useNavigator } from '@/data/navigation';
import { useStore } from '@/data/reads';
import { isForClient } from '@/domain/documents/kinds';
import { useAreCostsHidden } from '@/parts/common/hidden-costs';
import { useReadyCheck } from '@/parts/document/use-ready-check';
import type { DocumentProps } from '@/parts/document/with-document';
import { hideCosts } from '@/store/directory/settings';
import { useLocale } from '@/ui/theme/locale';

/** The editor's eye. Before the phone changes hands, costs are hidden and the builder's questions settled. */
export function useClientViewAction({ open, state }: DocumentProps) {
  const { header, lines } = state.document;
  const { t } = useLocale();
  const store = useStore();
  const navigation = useNavigator();
  const areCostsHidden = useAreCostsHidden();
  const { check } = useReadyCheck(open);

  async function enter() {
    const waived = await check({});
    if (!waived) return;
    if (!areCostsHidden) await store.write(hideCosts);
    navigation.push('ClientView', {
      id: header.id,
      ...(waived.length > 0 && { waived: waived.join() }),
    });
  }
  const action = { label: t('signing.clientView'), icon: Eye, onPress: enter };
  return isForClient(header) && lines.length > 0 && action;
}
