import { View } from 'react-native';

import { useRead } from '@/data/reads';
import { ClientRow } from '@/parts/directory/client-row';
import { type ClientSummary, listClients } from '@/store/directory/clients';
import { useFieldStyles } from '@/ui/forms/fields/field-frame';
import { Stack } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

const FIRST_FEW = { offset: 0, limit: 4 };

interface Props {
  typed: string;
  onChoose: (client: ClientSummary) => void;
}

export function ClientSuggestions({ typed, onChoose }: Props) {
  return typed.trim() === '' ? null : <Matches typed={typed} onChoose={onChoose} />;
}

function Matches({ typed, onChoose }: Props) {
  const { t } = useLocale();
  const { outline } = useFieldStyles();
  const clients = useRead(listClients, typed, FIRST_FEW);
  if (!clients?.length) return null;
  return (
    <Stack gap="xs">
      <Text variant="detail">{t('home.knownClients')}</Text>
      <View style={[outline, clipped]}>
        {clients.map((client) => (
          <ClientRow key={client.id} client={client} onPress={() => onChoose(client)} />
        ))}
      </View>
    </Stack>
  );
}

const clipped = { overflow: 'hidden' } as const;
