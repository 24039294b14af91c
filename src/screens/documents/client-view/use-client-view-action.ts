import Eye from 'lucide-react-native/icons/eye';

import { useNavigator } from '@/data/navigation';
import { useStore } from '@/data/reads';
import { isForClient } from '@/domain/documents/kinds';
import { useSettleAgreement } from '@/parts/document/agreement-question';
import type { DocumentProps } from '@/parts/document/with-document';
import { hideCosts } from '@/store/directory/settings';
import { useLocale } from '@/ui/theme/locale';

/** The editor's eye. Costs are hidden before the phone changes hands, or it does not open. */
export function useClientViewAction({ open, state }: DocumentProps) {
  const { header, lines } = state.document;
  const { t } = useLocale();
  const store = useStore();
  const navigation = useNavigator();
  const settleAgreement = useSettleAgreement(open);

  async function enter() {
    if (!(await settleAgreement())) return;
    await store.write(hideCosts);
    navigation.push('ClientView', { id: header.id });
  }
  const action = { label: t('signing.clientView'), icon: Eye, onPress: enter };
  return isForClient(header) && lines.length > 0 && action;
}
