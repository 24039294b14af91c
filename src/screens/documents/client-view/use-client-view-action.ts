import Eye from 'lucide-react-native/icons/eye';

import { hideCosts } from '@/store/settings';
import { useLocale } from '@/ui/locale';

import { useNavigator } from '../../common/navigation';
import { useStore } from '../../common/store';
import { useSettleAgreement } from '../agree/agreement-question';
import type { DocumentProps } from '../with-document';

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
  return header.kind === 'estimate' && lines.length > 0 && action;
}
