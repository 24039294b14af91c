import { firstLineOf } from '@/domain/project';
import type { ClientSummary } from '@/store/clients';
import { Row } from '@/ui/row';
import type { Action } from '@/ui/use-action';

import { joinDetails } from '../common/details';

export function ClientRow({ client, onPress }: { client: ClientSummary; onPress: Action }) {
  return <Row title={client.name} detail={describeClient(client)} onPress={onPress} />;
}

export function describeClient({ company, address, phone }: ClientSummary): string {
  return joinDetails(company, firstLineOf(address), phone);
}
