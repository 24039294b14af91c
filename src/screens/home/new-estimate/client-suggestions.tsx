import { View } from 'react-native';

import { type ClientSummary, listClients } from '@/store/clients';
import { useFieldStyles } from '@/ui/fields/field-frame';
import { Stack } from '@/ui/layout';
import { useLocale } from '@/ui/locale';
import { Text } from '@/ui/text';

import { ClientRow } from '../../clients/client-row';
import { useRead } from '../../common/store';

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
