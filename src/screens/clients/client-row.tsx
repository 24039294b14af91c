import { firstLineOf } from '@/domain/project';
import type { ClientSummary } from '@/store/clients';
import { Row } from '@/ui/row';
import type { Action } from '@/ui/use-action';

import { joinDetails } from '../common/details';

export function ClientRow({ client, onPress }: { client: ClientSummary; onPress: Action }) {
  const detail = joinDetails(client.company, firstLineOf(client.address), client.phone);
  return <Row title={client.name} detail={detail} onPress={onPress} />;
}
