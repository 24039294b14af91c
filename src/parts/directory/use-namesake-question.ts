import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { useStore } from '@/data/reads';
import { type ClientSummary, listNamesakes } from '@/store/directory/clients';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import { describeClient } from './client-row';

/**
 * Two people can share a name, so a known one is neither taken nor doubled unasked. The answer is
 * the client, null for a new one, or undefined when the question was dismissed.
 */
export function useNamesakeQuestion() {
  const { t } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();

  return async (name: string) => {
    const namesakes = name.trim() ? await store.read(listNamesakes, name) : [];
    if (namesakes.length === 0) return null;
    const known = namesakes.map((client) => ({
      value: client,
      icon: User,
      label: client.name,
      detail: describeClient(client),
    }));
    return dialogs.choose<ClientSummary | null>({
      title: t('home.knownClients'),
      options: [...known, { value: null, icon: UserPlus, label: t('clients.new') }],
    });
  };
}
